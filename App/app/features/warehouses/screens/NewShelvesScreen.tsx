import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import * as z from 'zod';

import { newId } from '@unbolt/data/records/record';
import { MAX_NEW_SHELVES, shelfFields } from '@unbolt/data/warehouses/schema';
import { shelfRange } from '@unbolt/data/warehouses/shelfRange';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useAnswer } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';

import { useWarehouses } from '../hooks/useWarehouses';

const schema = z.object({ first: shelfFields.code, last: z.string() });
type Range = z.infer<typeof schema>;

function codesOf({ first, last }: Range): string[] {
  const range = first.trim() ? shelfRange(first, last) : [];
  return Array.isArray(range) ? range : [];
}

const abridged = (codes: string[]) =>
  (codes.length > 4 ? [...codes.slice(0, 3), '…', codes.at(-1)] : codes).join(
    '  ',
  );

export default function NewShelvesScreen({
  warehouseId,
}: {
  warehouseId: string;
}) {
  const { t } = useTranslation();
  const answer = useAnswer('NewShelves');
  const { tell } = useNotices();
  const { nameOf } = useWarehouses();
  const add = useCommand('addShelves');
  // Made once, so that a second try after a lost reply is the same request.
  const [ids] = useState(() =>
    Array.from({ length: MAX_NEW_SHELVES }, () => newId()),
  );
  const form = useForm<Range>({
    schema,
    initial: { first: '', last: '' },
    moreFaults({ first, last }) {
      const range = shelfRange(first, last);
      return Array.isArray(range) ? [] : [{ field: 'last', ...range }];
    },
    async onSubmit(range) {
      const shelves = codesOf(range).map((code, index) => ({
        id: ids[index] ?? newId(),
        code,
      }));
      const { data } = await add.run({ warehouseId, shelves });
      tell(
        data.length > 0
          ? t('warehouses.added', { count: data.length })
          : t('warehouses.existAlready'),
      );
      answer(data);
    },
  });
  const codes = codesOf(form.values);

  return (
    <FormSheet
      title={t('warehouses.addShelves')}
      submitLabel={t('common.create')}
      form={form}
      needsConnection
    >
      <Group caption={nameOf(warehouseId)} footer={t('warehouses.rangeHint')}>
        <TextField
          label={t('warehouses.firstCode')}
          placeholder="S-01"
          isCode
          autoFocus
          {...form.field('first')}
        />
        <TextField
          label={t('warehouses.lastCode')}
          placeholder="S-40"
          isCode
          {...form.field('last')}
        />
      </Group>
      <Group>
        {codes.length > 0 && (
          <Row
            label={t('warehouses.count', { count: codes.length })}
            detail={abridged(codes)}
          />
        )}
      </Group>
    </FormSheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import * as z from 'zod';

import { MAX_COPIES } from '@unbolt/data/items/schema';
import { newId } from '@unbolt/data/records/record';

import FormSheet from '@app/components/form/FormSheet';
import NumberField from '@app/components/form/NumberField';
import Group from '@app/components/Group';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRead } from '@app/data/hooks/useRead';
import { useHeld } from '@app/data/session/held';
import { useForm } from '@app/hooks/useForm';

import ItemSummary from '../components/ItemSummary';

const schema = z.object({ count: z.int().min(1).max(MAX_COPIES) });

export default function DuplicateScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tell } = useNotices();
  const { data: item } = useRead('getItem', { id });
  const duplicate = useCommand('duplicateItem');
  // Made once, so that a second try after a lost reply is the same request.
  const freshIds = useHeld('ids', () =>
    Array.from({ length: MAX_COPIES }, () => newId()),
  );
  const form = useForm<{ count: number | null }>({
    schema,
    initial: { count: 1 },
    async onSubmit({ count }) {
      const { data } = await duplicate.run({
        id,
        copyIds: freshIds.slice(0, count ?? 0),
      });
      tell(
        t('items.duplicated', {
          articles: [...new Set([data[0]?.article, data.at(-1)?.article])].join(
            ' – ',
          ),
        }),
      );
      navigation.goBack();
    },
  });

  return (
    <FormSheet
      title={t('items.duplicate')}
      submitLabel={t('common.create')}
      form={form}
      needsConnection
      isThrowaway
    >
      <Group>{item && <ItemSummary row={item} />}</Group>
      <Group footer={t('items.duplicateHint')}>
        <NumberField
          label={t('items.copies')}
          autoFocus
          selectTextOnFocus
          {...form.field('count')}
        />
      </Group>
    </FormSheet>
  );
}

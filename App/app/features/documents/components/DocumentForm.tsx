import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiMinusCircleOutline } from '@mdi/js';

import { neededFields } from '@unbolt/data/documents/rules';
import type {
  DocumentLine,
  DocumentType,
  StockDocument,
} from '@unbolt/data/documents/schema';

import Button from '@app/components/Button';
import ChoiceField from '@app/components/form/ChoiceField';
import FieldError from '@app/components/form/FieldError';
import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import AddPartRow from '@app/features/deals/components/AddPartRow';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';

import { documentTitle } from '../documentTitle';
import { useDocumentForm } from '../hooks/useDocumentForm';
import { typeTable } from '../typeTable';
import DocumentLineRow from './DocumentLineRow';

interface Props {
  type: DocumentType;
  draft: StockDocument | undefined;
  onDone(saved: StockDocument): void;
}

export default function DocumentForm({ type, draft, onDone }: Props) {
  const { t } = useTranslation();
  const form = useDocumentForm(type, draft, onDone);
  const { value: lines, onChange, error } = form.field('lines');
  const { toWarehouseId } = form.values;
  const { partStatus, lineOf } = typeTable[type];
  const warehouses = useWarehouses();
  // Two scans can be answered before the next render.
  const latest = useRef(lines);
  const count = lines.length;

  function replace(itemId: string, ...added: DocumentLine[]) {
    const others = latest.current.filter(line => line.itemId !== itemId);
    latest.current = [...others, ...added];
    onChange(latest.current);
  }

  return (
    <FormSheet
      form={form}
      title={draft ? documentTitle(draft, t) : t(`documents.types.${type}.new`)}
      submitLabel={t('documents.post')}
      isDisabled={count === 0}
    >
      <Group>
        {neededFields[type] === 'toWarehouseId' && (
          <ChoiceField
            label={t('documents.toWarehouse')}
            options={warehouses.options}
            {...form.field('toWarehouseId')}
          />
        )}
        <TextField label={t('documents.reason')} {...form.field('reason')} />
      </Group>
      <Group
        caption={count ? t('deals.partCount', { count }) : t('deals.parts')}
        footer={t(`documents.types.${type}.hint`)}
      >
        <AddPartRow
          status={partStatus}
          isDisabled={form.isSubmitting}
          onAdd={item => replace(item.id, lineOf(item))}
        />
        {[...lines].reverse().map(line => (
          <DocumentLineRow
            key={line.itemId}
            line={line}
            among={lines}
            draft={form.isSubmitting ? undefined : { type, toWarehouseId }}
            menu={[
              {
                label: t('documents.removePart'),
                icon: mdiMinusCircleOutline,
                isDestructive: true,
                onPress: () => replace(line.itemId),
              },
            ]}
          />
        ))}
      </Group>
      <FieldError error={error} />
      <Button
        label={t('documents.saveDraft')}
        isDisabled={!form.isDirty || form.isSubmitting}
        onPress={form.saveDraft}
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { mdiMinusCircleOutline } from '@mdi/js';
import useLatestCallback from 'use-latest-callback';

import type {
  DocumentLine,
  DocumentType,
  StockDocument,
} from '@unbolt/data/documents/schema';
import type { Item } from '@unbolt/data/items/schema';

import Button from '@app/components/Button';
import FieldError from '@app/components/form/FieldError';
import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import AddPartRow from '@app/features/deals/components/AddPartRow';

import { documentTitle } from '../documentTitle';
import { useDocumentForm } from '../hooks/useDocumentForm';
import { typeTable } from '../typeTable';
import DocumentLineRow from './DocumentLineRow';

interface Props {
  type: DocumentType;
  draft: StockDocument | undefined;
  onDone(saved: StockDocument): void;
}

const lineOf = ({
  id,
  article,
  name,
  status,
  dealId,
  dealNumber,
}: Item): DocumentLine => ({
  itemId: id,
  article,
  name,
  ...(status === 'sold'
    ? { dealId, dealNumber }
    : { dealId: null, dealNumber: null }),
});

export default function DocumentForm({ type, draft, onDone }: Props) {
  const { t } = useTranslation();
  const form = useDocumentForm(type, draft, onDone);
  const { value: lines, onChange, error } = form.field('lines');
  const without = (itemId: string) =>
    lines.filter(line => line.itemId !== itemId);
  const add = useLatestCallback((item: Item) =>
    onChange([...without(item.id), lineOf(item)]),
  );
  const count = lines.length;

  return (
    <FormSheet
      form={form}
      title={draft ? documentTitle(draft, t) : t(`documents.types.${type}.new`)}
      submitLabel={t('documents.post')}
      isDisabled={count === 0}
    >
      <Group>
        <TextField label={t('documents.reason')} {...form.field('reason')} />
      </Group>
      <Group
        caption={count ? t('deals.partCount', { count }) : t('deals.parts')}
        footer={t(`documents.types.${type}.hint`)}
      >
        <AddPartRow status={typeTable[type].partStatus} onAdd={add} />
        {[...lines].reverse().map(line => (
          <DocumentLineRow
            key={line.itemId}
            line={line}
            draftOf={form.isSubmitting ? undefined : type}
            menu={[
              {
                label: t('documents.removePart'),
                icon: mdiMinusCircleOutline,
                isDestructive: true,
                onPress: () => onChange(without(line.itemId)),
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

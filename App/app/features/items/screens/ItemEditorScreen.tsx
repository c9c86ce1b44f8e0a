import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import ItemForm from '../components/ItemForm';

export default function ItemEditorScreen({
  id,
  donorId,
  warehouseId,
  shelfId,
}: Routes['ItemEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('ItemEditor');
  const read = useRead('getItem', id ? { id } : null);
  const warehouses = useWarehouses();
  const title = t(id ? 'items.edit' : 'items.new');
  const preset = {
    donorId,
    shelfId,
    warehouseId: warehouseId ?? warehouses.options[0]?.value,
  };
  return (
    <EditorGate title={title} awaits={id ? read : warehouses.read}>
      <ItemForm
        title={title}
        item={read.data}
        preset={id ? {} : preset}
        onSaved={answer}
      />
    </EditorGate>
  );
}

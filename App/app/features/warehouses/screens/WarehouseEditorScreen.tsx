import { useTranslation } from 'react-i18next';

import {
  blankWarehouse,
  warehouseFields,
} from '@unbolt/data/warehouses/schema';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useCan } from '@app/data/session/member';
import PositionFields from '@app/features/time/components/PositionFields';
import { useAnswer } from '@app/hooks/useAsk';
import { useEditor } from '@app/hooks/useEditor';

import { useWarehouses } from '../hooks/useWarehouses';

export default function WarehouseEditorScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const hasWorkTime = useCan('time.manage');
  const form = useEditor('saveWarehouse', {
    fields: warehouseFields,
    record: useWarehouses().all.find(warehouse => warehouse.id === id),
    blank: blankWarehouse,
    onSaved: useAnswer('WarehouseEditor'),
  });
  return (
    <FormSheet
      title={t(id ? 'warehouses.edit' : 'warehouses.new')}
      form={form}
      needsConnection
    >
      <Group>
        <TextField
          label={t('warehouses.name')}
          autoFocus={!id}
          {...form.field('name')}
        />
      </Group>
      {hasWorkTime && <PositionFields form={form} />}
    </FormSheet>
  );
}

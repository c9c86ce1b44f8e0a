import { useTranslation } from 'react-i18next';

import ChoiceField from '@app/components/form/ChoiceField';
import PickerField from '@app/components/form/PickerField';
import Group from '@app/components/Group';
import { useRead } from '@app/data/hooks/useRead';
import { useAsk } from '@app/hooks/useAsk';
import type { Binding } from '@app/hooks/useForm';

import { useWarehouses } from '../hooks/useWarehouses';

interface Props {
  warehouse: Binding<string>;
  shelf: Binding<string | null>;
}

export default function PlaceFields({ warehouse, shelf }: Props) {
  const { t } = useTranslation();
  const ask = useAsk();
  const { options } = useWarehouses();
  const chosen = useRead(
    'getShelf',
    shelf.value ? { id: shelf.value } : null,
  ).data;

  async function pickShelf() {
    const picked = await ask('ShelfPicker', {
      warehouseId: warehouse.value,
      chosenId: shelf.value,
    });
    if (picked !== undefined) shelf.onChange(picked?.id ?? null);
  }

  return (
    <Group caption={t('items.location')}>
      <ChoiceField
        label={t('items.fields.warehouseId')}
        options={options}
        {...warehouse}
        onChange={id => {
          if (id !== warehouse.value) shelf.onChange(null);
          warehouse.onChange(id);
        }}
      />
      <PickerField
        label={t('items.fields.shelfCode')}
        value={shelf.value && (chosen?.code ?? '…')}
        isCode
        error={shelf.error}
        onPress={pickShelf}
      />
    </Group>
  );
}

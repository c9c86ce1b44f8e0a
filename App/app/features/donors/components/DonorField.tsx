import { useTranslation } from 'react-i18next';

import { carTitle } from '@unbolt/data/donors/car';

import PickerField from '@app/components/form/PickerField';
import { useRead } from '@app/data/hooks/useRead';
import { useAsk } from '@app/hooks/useAsk';
import type { Binding } from '@app/hooks/useForm';

export default function DonorField({
  value,
  onChange,
  error,
}: Binding<string | null>) {
  const { t } = useTranslation();
  const ask = useAsk();
  const donor = useRead('getDonor', value ? { id: value } : null).data;

  async function pick() {
    const picked = await ask('DonorPicker', { chosenId: value });
    if (picked !== undefined) onChange(picked?.id ?? null);
  }

  return (
    <PickerField
      label={t('items.fields.car')}
      value={value && (donor ? carTitle(donor) : '…')}
      error={error}
      onPress={pick}
    />
  );
}

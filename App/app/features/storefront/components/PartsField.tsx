import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sum } from '@unbolt/data/money';
import type { PricedPart } from '@unbolt/data/storefront/schema';

import PickerField from '@app/components/form/PickerField';
import { useAsk } from '@app/hooks/useAsk';
import type { Binding } from '@app/hooks/useForm';
import { useFormat } from '@app/hooks/useFormat';

interface Props extends Binding<string[]> {
  donorId: string;
  /** The parts that the offer has now. */
  known?: PricedPart[];
}

export default function PartsField({
  donorId,
  known = [],
  value,
  onChange,
  error,
}: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const ask = useAsk();
  const [picked, setPicked] = useState<PricedPart[]>();
  const chosen = (picked ?? known).filter(part => value.includes(part.itemId));
  const count = chosen.length;
  const amount = money(sum(chosen.map(part => part.price)));

  async function pick() {
    const parts = await ask('KitPartsPicker', { donorId, chosen });
    if (!parts) return;
    setPicked(parts);
    onChange(parts.map(part => part.itemId));
  }

  return (
    <PickerField
      label={t('storefront.parts')}
      detail={count ? t('storefront.offer.apart', { amount }) : undefined}
      value={count ? t('storefront.partCount', { count }) : t('common.select')}
      error={error}
      onPress={pick}
    />
  );
}

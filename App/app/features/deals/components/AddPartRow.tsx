import { useTranslation } from 'react-i18next';

import { mdiPlusCircleOutline } from '@mdi/js';

import type { Item, ItemStatus } from '@unbolt/data/items/schema';

import Row from '@app/components/Row';
import { useAsk } from '@app/hooks/useAsk';

interface Props {
  /** Of the parts that the picker offers. */
  status: ItemStatus | undefined;
  isDisabled?: boolean;
  onAdd(item: Item): unknown;
}

export default function AddPartRow({ status, isDisabled, onAdd }: Props) {
  const { t } = useTranslation();
  const ask = useAsk();

  async function pick() {
    const item = await ask('ItemPicker', { status });
    if (item) onAdd(item);
  }

  return (
    <Row
      label={t('deals.addPart')}
      icon={mdiPlusCircleOutline}
      ink="accent"
      isDisabled={isDisabled}
      onPress={pick}
    />
  );
}

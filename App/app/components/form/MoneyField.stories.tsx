import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '../Group';
import MoneyField from './MoneyField';

export default { component: MoneyField };

export function FilledAndEmpty() {
  const { t } = useTranslation();
  const [price, setPrice] = useState<number | undefined>(1_250_050);
  const [cost, setCost] = useState<number>();
  return (
    <Group>
      <MoneyField
        label={t('items.fields.price')}
        value={price}
        onChange={setPrice}
      />
      <MoneyField
        isOptional
        label={t('items.fields.cost')}
        value={cost}
        onChange={setCost}
      />
    </Group>
  );
}

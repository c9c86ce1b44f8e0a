import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '../Group';
import NumberField from './NumberField';

export default { component: NumberField };

export function Count() {
  const { t } = useTranslation();
  const [value, onChange] = useState<number | null>(4);
  return (
    <Group>
      <NumberField
        label={t('items.copies')}
        value={value}
        onChange={onChange}
      />
    </Group>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '../Group';
import ListField from './ListField';

export default { component: ListField };

export function Codes() {
  const { t } = useTranslation();
  const [value, onChange] = useState(['81150-33650', '81170-06320']);
  return (
    <Group footer={t('items.oneALine')}>
      <ListField
        isCode
        label={t('items.fields.crossNumbers')}
        value={value}
        onChange={onChange}
      />
    </Group>
  );
}

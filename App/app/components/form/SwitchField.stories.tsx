import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '../Group';
import SwitchField from './SwitchField';

export default { component: SwitchField };

export function WithDetail() {
  const { t } = useTranslation();
  const [value, onChange] = useState(true);
  return (
    <Group>
      <SwitchField
        label={t('deals.toBalance')}
        detail={t('deals.toBalanceHint')}
        value={value}
        onChange={onChange}
      />
    </Group>
  );
}

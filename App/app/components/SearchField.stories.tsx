import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiLineScan } from '@mdi/js';

import SearchField from './SearchField';

export default { component: SearchField };

export function Empty() {
  const { t } = useTranslation();
  const [value, onChange] = useState('');
  return (
    <SearchField
      placeholder={t('deals.search')}
      value={value}
      onChange={onChange}
    />
  );
}

export function FilledWithAnAction() {
  const { t } = useTranslation();
  const [value, onChange] = useState('A1042');
  return (
    <SearchField
      placeholder={t('home.search')}
      value={value}
      onChange={onChange}
      action={{ icon: mdiLineScan, label: t('items.recognize'), onPress() {} }}
    />
  );
}

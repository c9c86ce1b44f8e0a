import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiAccountOutline, mdiPlus } from '@mdi/js';

import Row from '../Row';
import PickerSheet from './PickerSheet';

export default { component: PickerSheet, parameters: { isScreen: true } };

const customers = ['Harbour Garage', 'East Motors', 'Taxi Depot 4'];

export function Customers() {
  const { t } = useTranslation();
  const [value, onChange] = useState('');
  const data = customers.filter(name =>
    name.toLowerCase().includes(value.toLowerCase()),
  );
  return (
    <PickerSheet
      title={t('customers.pick')}
      search={{ placeholder: t('customers.search'), value, onChange }}
      list={{
        key: value,
        data,
        failure: undefined,
        hasMore: false,
        loadMore() {},
        retry() {},
      }}
      keyOf={name => name}
      renderRow={name => <Row label={name} onPress={() => {}} />}
      empty={{ icon: mdiAccountOutline, title: t('customers.empty') }}
    >
      <Row
        ink="accent"
        icon={mdiPlus}
        label={t('customers.new')}
        onPress={() => {}}
      />
    </PickerSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../Button';
import Row from '../Row';
import PullSheet from './PullSheet';

export default { component: PullSheet, parameters: { isScreen: true } };

export function PulledDownToClose() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  return isOpen ? (
    <PullSheet ground="card" onClose={() => setIsOpen(false)}>
      <Row label={t('customers.fields.name')} value="Harbour Garage" />
      <Row label={t('customers.fields.car')} value="Toyota Camry" />
    </PullSheet>
  ) : (
    <Button
      isPlain
      label={t('deals.openCustomer')}
      onPress={() => setIsOpen(true)}
    />
  );
}

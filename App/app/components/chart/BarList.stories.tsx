import { useTranslation } from 'react-i18next';

import { useFormat } from '@app/hooks/useFormat';

import Group from '../Group';
import BarList from './BarList';

export default { component: BarList };

const paybacks = Object.entries({
  'Toyota Camry': 14_200_000,
  'Honda Fit': 3_650_000,
  'Nissan X-Trail': -5_100_000,
});

export function GainsAndLosses() {
  const { t } = useTranslation();
  const { signedMoney } = useFormat();
  const bars = paybacks.map(([car, amount]) => ({
    key: car,
    label: car,
    amount,
    value: signedMoney(amount),
    onPress() {},
  }));
  return (
    <Group caption={t('analytics.paybacks')}>
      <BarList bars={bars} />
    </Group>
  );
}

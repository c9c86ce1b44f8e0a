import { useTranslation } from 'react-i18next';

import { tints } from '@app/theme';

import Ring from './Ring';

export default { component: Ring };

export function Shares() {
  const { t } = useTranslation();
  return (
    <Ring
      description={t('analytics.cash')}
      parts={[
        { amount: 55, color: tints.green },
        { amount: 30, color: tints.blue },
        { amount: 15, color: tints.orange },
      ]}
    />
  );
}

export function Empty() {
  const { t } = useTranslation();
  return <Ring description={t('analytics.noSales')} parts={[]} />;
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payback } from '@unbolt/data/analytics/routes';
import { carTitle } from '@unbolt/data/donors/car';

import { useFormat } from '@app/hooks/useFormat';

import { signedPercentText } from '../percent';

export function usePaybackWords() {
  const { t } = useTranslation();
  const { money, signedMoney } = useFormat();
  return useCallback(
    (donor: Payback) => ({
      title: carTitle(donor),
      detail: t('analytics.soldOfCost', {
        number: donor.number,
        cost: money(donor.purchaseCost),
        sold: money(donor.revenue),
      }),
      amount: signedMoney(donor.payback),
      percent: signedPercentText(donor.percent),
      ink: donor.payback < 0 ? ('danger' as const) : ('good' as const),
    }),
    [t, money, signedMoney],
  );
}

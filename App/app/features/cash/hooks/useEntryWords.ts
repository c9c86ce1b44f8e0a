import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CashRow } from '@unbolt/data/cash/schema';

import { useFormat } from '@app/hooks/useFormat';
import type { Ink } from '@app/theme';

/** What the entry did to the money in its desk. */
const changeOf = ({ direction, amount }: CashRow) =>
  direction === 'in' ? amount : -amount;

export function useEntryWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    () => ({
      title({ source, direction, dealNumber }: CashRow) {
        if (source === 'manual') return t(`cash.directions.${direction}`);
        const operation = t(`cash.sources.${source}`);
        return dealNumber === null
          ? operation
          : t('cash.ofDeal', { operation, number: dealNumber });
      },
      about: ({ customerName, note }: CashRow) =>
        [customerName, note].filter(Boolean).join(' · '),
      amount: (entry: CashRow) => format.signedMoney(changeOf(entry)),
      ink(entry: CashRow): Ink {
        if (entry.isReversed || entry.reversesId) return 'secondary';
        return entry.direction === 'in' ? 'good' : 'text';
      },
    }),
    [t, format],
  );
}

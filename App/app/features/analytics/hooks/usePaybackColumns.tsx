import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payback } from '@unbolt/data/analytics/routes';

import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';

import { usePaybackWords } from './usePaybackWords';

export function usePaybackColumns() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const wordsOf = usePaybackWords();
  return useMemo((): Column<Payback>[] => {
    const amount = (
      field: 'purchaseCost' | 'revenue' | 'stockValue',
      needsWidth: number,
    ): Column<Payback> => ({
      title: t(`analytics.donor.${field}`),
      width: 130,
      needsWidth,
      isNumber: true,
      render: donor => <Text>{money(donor[field])}</Text>,
    });
    return [
      {
        title: t('donors.car'),
        render: donor => (
          <TitleCell
            title={wordsOf(donor).title}
            detail={t('donors.numbered', { number: donor.number })}
          />
        ),
      },
      amount('purchaseCost', 720),
      amount('revenue', 720),
      {
        title: t('analytics.donor.payback'),
        width: 140,
        isNumber: true,
        render(donor) {
          const words = wordsOf(donor);
          return (
            <Text weight="semibold" ink={words.ink}>
              {words.amount}
            </Text>
          );
        },
      },
      {
        title: '%',
        width: 96,
        needsWidth: 440,
        isNumber: true,
        render: donor => wordsOf(donor).percent,
      },
      amount('stockValue', 900),
    ];
  }, [t, money, wordsOf]);
}

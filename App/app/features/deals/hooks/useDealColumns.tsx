import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@unbolt/data/deals/schema';

import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import { useFormat } from '@app/hooks/useFormat';

import DealBadge from '../components/DealBadge';
import { partNames } from '../partNames';

export function useDealColumns() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    (): Column<Deal>[] => [
      {
        title: t('deals.columns.number'),
        width: 68,
        isCode: true,
        render: deal => deal.number,
      },
      {
        title: t('deals.columns.customer'),
        render: deal => (
          <TitleCell
            title={deal.customerName ?? t('deals.walkIn')}
            detail={partNames(deal.lines)}
            isGreyed={deal.archived}
          />
        ),
      },
      {
        title: t('deals.columns.author'),
        width: 170,
        needsWidth: 900,
        render: deal => deal.history[0]?.byName,
      },
      {
        title: t('deals.columns.date'),
        width: 160,
        needsWidth: 680,
        render: deal => format.moment(deal.createdAt),
      },
      {
        title: t('deals.columns.status'),
        width: 116,
        render: deal => <DealBadge deal={deal} />,
      },
      {
        title: t('deals.total'),
        width: 140,
        needsWidth: 460,
        isNumber: true,
        render: deal => format.money(deal.total),
      },
    ],
    [t, format],
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiPackageVariantClosed } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import type { OrderRow } from '@unbolt/data/storefront/schema';

import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import { useList } from '@app/data/hooks/useList';
import DealScreen from '@app/features/deals/screens/DealScreen';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import KitBadge from './KitBadge';
import OrderSummary from './OrderSummary';
import StorefrontTabs from './StorefrontTabs';

/** An order is paid, issued and refunded as its deal, so that is the card it opens. */
export default function OrdersTab(params: NonNullable<Routes['Storefront']>) {
  const { t } = useTranslation();
  const { money, moment } = useFormat();
  const pane = useDetailPane('Deal', params.open);

  const columns = useMemo(
    (): Column<OrderRow>[] => [
      {
        title: t('storefront.order.deal'),
        width: 80,
        needsWidth: 600,
        isCode: true,
        render: order => String(order.dealNumber),
      },
      {
        title: t('storefront.kit'),
        render: ({ title, car }) => (
          <TitleCell title={title} detail={carTitle(car)} />
        ),
      },
      {
        title: t('storefront.buyer'),
        needsWidth: 720,
        render: order => order.customerName ?? t('deals.walkIn'),
      },
      {
        title: t('storefront.order.made'),
        width: 160,
        needsWidth: 900,
        render: order => moment(order.createdAt),
      },
      {
        title: t('storefront.status'),
        width: 130,
        render: order => <KitBadge state={order.status} />,
      },
      {
        title: t('storefront.amount'),
        width: 130,
        needsWidth: 480,
        isNumber: true,
        render: order => money(order.total),
      },
    ],
    [t, money, moment],
  );

  return (
    <SplitListPage
      pane={pane}
      card={DealScreen}
      bar={{ title: t('storefront.title') }}
      list={useList('listKitOrders', {})}
      keyOf={order => order.dealId}
      columns={columns}
      summary={OrderSummary}
      empty={{
        icon: mdiPackageVariantClosed,
        title: t('storefront.order.empty'),
        hint: t('storefront.order.emptyHint'),
      }}
    >
      <StorefrontTabs current="orders" />
    </SplitListPage>
  );
}

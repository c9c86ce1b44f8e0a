import type { Routes } from '@app/routes';

import OffersTab from '../components/OffersTab';
import OrdersTab from '../components/OrdersTab';
import RequestsTab from '../components/RequestsTab';
import { tabs } from '../components/StorefrontTabs';

const views = { offers: OffersTab, requests: RequestsTab, orders: OrdersTab };

export default function StorefrontScreen(
  params: NonNullable<Routes['Storefront']>,
) {
  const Tab = views[tabs.find(tab => tab === params.tab) ?? 'offers'];
  return <Tab {...params} />;
}

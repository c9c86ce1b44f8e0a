import type { Shop } from '@unbolt/data/storefront/shopRoutes';

import CataloguePage from './catalogue/CataloguePage';
import KitPage from './catalogue/KitPage';
import ChatPage from './chat/ChatPage';
import { place, useReply } from './server';
import ShopFrame from './ShopFrame';
import Waiting, { noPage } from './Waiting';

const [section, kitId] = place;

function pageOf(shop: Shop) {
  if (section === 'chat') return shop.hasChat && <ChatPage shop={shop} />;
  if (!shop.hasCatalogue) return false;
  if (section === 'kits' && kitId) return <KitPage shop={shop} id={kitId} />;
  return !section && <CataloguePage shop={shop} />;
}

/** Pages are joined by plain links, so the browser keeps history and scroll by itself. */
export default function ShopApp() {
  const { data: shop, ...loading } = useReply<Shop>('');
  if (!shop) return <Waiting loading={loading} />;
  const page = pageOf(shop);
  if (!page) return noPage;
  return (
    <ShopFrame shop={shop} isChat={section === 'chat'}>
      {page}
    </ShopFrame>
  );
}

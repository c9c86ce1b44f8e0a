import './kit.css';

import { mdiArrowLeft, mdiCarCog, mdiMessageTextOutline } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import { cataloguePath, chatPath } from '@unbolt/data/storefront/paths';
import type { Kit, Shop } from '@unbolt/data/storefront/shopRoutes';

import Blank from '../Blank';
import Icon from '../Icon';
import { money, words } from '../locales';
import { useReply } from '../server';
import Waiting from '../Waiting';
import Gallery from './Gallery';
import KitDetails from './KitDetails';
import RequestForm from './RequestForm';

export default function KitPage({ shop, id }: { shop: Shop; id: string }) {
  const { data: kit, ...loading } = useReply<Kit>(`/kits/${id}`);
  const back = (
    <a className="back" href={cataloguePath(shop.slug)}>
      <Icon path={mdiArrowLeft} />
      {words.allKits}
    </a>
  );
  if (!kit) {
    const gone = (
      <Blank icon={mdiCarCog} title={words.noKit}>
        {back}
      </Blank>
    );
    return <Waiting loading={loading} whenMissing={gone} />;
  }

  const { title, price, partsTotal, photos } = kit;
  const about = `${title}, ${carTitle(kit.car)}`;
  return (
    <>
      <title>{`${about} · ${shop.name}`}</title>
      <div>{back}</div>
      <div className="kit">
        {photos.length > 0 && <Gallery photos={photos} />}
        <div className="buying">
          <section className="card offer">
            <h1>{title}</h1>
            <p className="quiet">{carTitle(kit.car)}</p>
            <p className="price">
              <strong>{money(price, shop)}</strong>
              {partsTotal > price && (
                <span className="badge">
                  {words.saving(money(partsTotal - price, shop))}
                </span>
              )}
            </p>
            {partsTotal > price && (
              <p className="quiet">{words.apart(money(partsTotal, shop))}</p>
            )}
          </section>
          <section className="card">
            <RequestForm kit={kit} onOutdated={loading.retry} />
            {shop.hasChat && (
              <a
                className="button"
                href={`${chatPath(shop.slug)}?${new URLSearchParams({ about })}`}
              >
                <Icon path={mdiMessageTextOutline} />
                {words.askAbout}
              </a>
            )}
          </section>
        </div>
        <KitDetails kit={kit} />
      </div>
    </>
  );
}

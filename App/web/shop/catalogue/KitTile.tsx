import { carTitle } from '@unbolt/data/donors/car';
import { kitPath } from '@unbolt/data/storefront/paths';
import type { KitCard, Shop } from '@unbolt/data/storefront/shopRoutes';

import { money, words } from '../locales';
import Cover from './Cover';

export default function KitTile({ shop, kit }: { shop: Shop; kit: KitCard }) {
  const { car, price, partsTotal } = kit;
  const percentOff = Math.floor(((partsTotal - price) * 100) / partsTotal);
  return (
    <a className="tile" href={kitPath(shop.slug, kit.id)}>
      <Cover photo={kit.cover} width="(max-width: 600px) 40vw, 290px" />
      {percentOff > 0 && <span className="badge">−{percentOff}%</span>}
      <h2>{kit.title}</h2>
      <p>{carTitle(car)}</p>
      <p className="quiet">
        {[car.body, car.engine].filter(Boolean).join(' · ')}
      </p>
      <p className="tile-foot">
        <strong>{money(price, shop)}</strong>
        <span className="quiet">{words.partCount(kit.partCount)}</span>
      </p>
    </a>
  );
}

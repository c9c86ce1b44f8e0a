import { sql } from 'kysely';

import type { Company } from '@unbolt/data/companies/schema';
import type { Feed } from '@unbolt/data/feeds/schema';
import { cataloguePath, chatPath } from '@unbolt/data/storefront/paths';
import { publicFields } from '@unbolt/integration-feeds/Format';
import { formats } from '@unbolt/integration-feeds/formats';
import { escaped } from '@unbolt/integration-feeds/xml';

import { plannedEachTime } from '../../database/statements';
import type { CompanyData } from '../../records/CompanyData';
import { inSlices } from '../../records/inSlices';
import { oldestFirst, pageOf } from '../../records/paging';
import type { Services } from '../../Services';
import { findShop } from '../storefront/shops';
import { partPhotos } from './partPhotos';
import { isPublished, priceIn } from './queries';

const donorColor = sql<
  string | null
>`(select color from donors where donors.id = items."donorId")`;

/** The foot is written only after the last part, so a file that fails midway is not XML. */
export async function* feedFile(
  { publicUrl, clock }: Services,
  data: CompanyData,
  { name, legalName, currency }: Company,
  feed: Feed,
) {
  const origin = publicUrl();
  const photoOrigin = escaped(origin);
  const shop = await findShop(data);
  const url =
    shop && origin + (shop.hasCatalogue ? cataloguePath : chatPath)(shop.slug);
  const seller = { name, legalName, currency, url };
  const format = formats[feed.marketplace](feed, seller, clock.now());

  const published = data
    .from('items')
    .select(['id', 'createdAt', 'photos', ...publicFields])
    .select([priceIn(feed).as('price'), donorColor.as('color')])
    .where(isPublished(feed))
    .modifyEnd(plannedEachTime);
  // No edit moves a part in this order, so none is missed or repeated.
  const slices = inSlices(paging => pageOf(published, oldestFirst, paging));

  yield format.head;
  for await (const parts of slices) {
    yield parts
      .map(part => {
        const card = { id: part.id, companyId: data.companyId };
        const photoUrls = part.photos.map(
          photo => photoOrigin + partPhotos.pathOf(card, photo, 'display'),
        );
        return format.part(part, photoUrls);
      })
      .join('');
  }
  yield format.foot;
}

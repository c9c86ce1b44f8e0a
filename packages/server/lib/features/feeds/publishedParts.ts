import { sql } from 'kysely';

import type { Feed } from '@unbolt/data/feeds/schema';
import type { Photo } from '@unbolt/data/photos/schema';
import {
  type FeedDonor,
  publicDonorFields,
  publicFields,
} from '@unbolt/integration-feeds/Format';

import { plannedEachTime } from '../../database/statements';
import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { inSlices } from '../../records/inSlices';
import { oldestFirst, pageOf } from '../../records/paging';
import { isPublished, priceIn } from './queries';

/** Parsing whole photos would be a fifth of a feed's work. */
const ofEachPhoto = <Field extends keyof Photo>(field: Field) =>
  sql<
    Photo[Field][]
  >`jsonb_path_query_array(photos, ${sql.lit(`$[*].${field}`)})`;

/** In slices, oldest first. No edit moves a part in that order, so none is missed or repeated. */
export function publishedParts(data: CompanyData, feed: Feed) {
  const published = data
    .from('items')
    .select(['id', 'createdAt', 'donorId', ...publicFields])
    .select([
      priceIn(feed).as('price'),
      ofEachPhoto('id').as('photoIds'),
      ofEachPhoto('rotation').as('rotations'),
      sql<FeedDonor | undefined>`null`.as('donor'),
    ])
    .where(isPublished(feed))
    .modifyEnd(plannedEachTime);
  const donors = new Map<string | null, FeedDonor>();

  return inSlices(async paging => {
    const page = await pageOf(published, oldestFirst, paging);
    const unmet = page.data
      .map(part => part.donorId)
      .filter(id => id && !donors.has(id));
    if (unmet.length > 0) {
      const found = await data
        .from('donors')
        .select(['id', ...publicDonorFields])
        .where(isAnyOf('id', [...new Set(unmet)]))
        .execute();
      for (const donor of found) donors.set(donor.id, donor);
    }
    for (const part of page.data) part.donor = donors.get(part.donorId);
    return page;
  });
}

import { sql, type SqlBool } from 'kysely';

import { sum } from '@unbolt/data/money';
import { searchWords } from '@unbolt/data/search/folding';
import type { Offer } from '@unbolt/data/storefront/schema';

import { type CompanyData, isAnyOf } from '../../records/CompanyData';

const MAX_WORDS = 8;

const partsOfOffer = sql`from items where items.id = any("kitOffers"."itemIds")`;

const isOnHand = sql<boolean>`(status = 'in_stock' and not deleted)`;

export const isComplete = sql<SqlBool>`(
  select bool_and(${isOnHand} and items."donorId" is not distinct from "kitOffers"."donorId")
  ${partsOfOffer})`;

/** Each typed word is in the title or in some part, whose text also names its car. */
export function matchingOffers(data: CompanyData, q = '') {
  const tests = searchWords(q)
    .slice(0, MAX_WORDS)
    .map(spellings => spellings.map(word => sql`strpos(words, ${word}) > 0`))
    .map(spellings => sql`(${sql.join(spellings, sql` or `)})`);
  return data.records('kitOffer').$if(tests.length > 0, offers =>
    offers.where(sql<SqlBool>`(
      select ${sql.join(tests, sql` and `)} from (
        select "kitOffers"."searchText" || ' ' || string_agg(items."searchText", ' ') as words
        ${partsOfOffer}
      ) as kit)`),
  );
}

/** Offers with their donors and parts as they are now. */
export async function assembleKits(data: CompanyData, offers: Offer[]) {
  const itemIds = offers.flatMap(offer => offer.itemIds);
  const donorIds = offers.map(offer => offer.donorId);
  const [donors, items] = await Promise.all([
    data.getMany('donor', donorIds),
    data
      .from('items')
      .select(['id', 'donorId', 'article', 'name', 'price', 'photos'])
      .select(['side', 'frontRear', 'condition', 'oemNumber', 'dealId'])
      .select(isOnHand.as('isOnHand'))
      .where(isAnyOf('id', itemIds))
      .execute(),
  ]);
  const itemsById = new Map(items.map(item => [item.id, item]));

  return offers.flatMap(offer => {
    const donor = donors.find(each => each.id === offer.donorId);
    if (!donor) return [];
    const parts = offer.itemIds.flatMap(id => itemsById.get(id) ?? []);
    const photos = [
      ...(offer.showsCar ? donor.photos : []),
      ...parts.flatMap(part => part.photos),
    ];
    return {
      offer,
      donor,
      parts,
      partsTotal: sum(parts.map(part => part.price)),
      missing: parts.filter(
        part => !part.isOnHand || part.donorId !== donor.id,
      ),
      // Copies of a part share its photos.
      photos: [...new Map(photos.map(photo => [photo.id, photo])).values()],
    };
  });
}

export type AssembledKit = Awaited<ReturnType<typeof assembleKits>>[number];

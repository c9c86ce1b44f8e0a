import { sql, type SqlBool } from 'kysely';

import type { suggestionRoutes } from '@unbolt/data/suggestions/routes';
import {
  carsToConsult,
  commonNames,
  modelKey,
  type Precedent,
  precedentFields,
  suggestedParts,
} from '@unbolt/data/suggestions/suggestedParts';

import { isAnyOf } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import type { ReadsFor } from '../../records/Reads';

/** Only the latest are read, so that a suggestion costs the same in a big yard. */
const LATEST_CARDS = 10_000;

const sale = sql<Precedent['sale']>`(
  select json_build_object('price', line.price, 'order', deals."issuedOn" || lpad(deals.number::text, 12))
  from "dealLines" as line join deals on deals.id = line."dealId"
  where items.status = 'sold' and line."dealId" = items."dealId" and line."itemId" = items.id
)`;

export const suggestionReads: ReadsFor<typeof suggestionRoutes> = {
  async listSuggestedParts({ data }, { id }) {
    const donor = await data.get('donor', id);
    const model = modelKey(donor);
    const similar = await data
      .from('donors')
      .select(['id', 'make', 'model', 'body', 'createdAt'])
      .where(sql<SqlBool>`starts_with("searchText", ${model})`)
      // Says nothing more, but the index serves it.
      .where(containing([model]))
      .execute();
    const items = await data
      .from('items')
      .select([...precedentFields, sale.as('sale')])
      .where(isAnyOf('donorId', carsToConsult(donor, similar)))
      .orderBy(sql`"donorId", id desc`)
      .execute();
    return { data: suggestedParts(donor, items) };
  },

  async listPartNames({ data }) {
    const cards = await data
      .from('items')
      .select('name')
      .where(sql<SqlBool>`not deleted`)
      .orderBy('createdAt', 'desc')
      .limit(sql.lit(LATEST_CARDS))
      .execute();
    return { names: commonNames(cards.map(card => card.name)) };
  },
};

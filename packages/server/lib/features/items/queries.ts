import { sql, type SqlBool } from 'kysely';

import {
  exactFilters,
  type ItemFilter,
  type ItemSort,
} from '@unbolt/data/items/filters';
import { type Item, stockStatuses } from '@unbolt/data/items/schema';
import type { Page } from '@unbolt/data/route';
import { sortKeys } from '@unbolt/data/search/itemIndex';
import { type WantedWord, wantedWords } from '@unbolt/data/search/itemText';
import type { ItemQuery } from '@unbolt/data/search/search';

import { plannedEachTime } from '../../database/statements';
import type { CompanyData, RecordQuery } from '../../records/CompanyData';
import { holdsSpelling } from '../../records/containing';
import { pageAndOneMore, pageOf } from '../../records/paging';
import { areRareTogether } from './wordSample';

const sortColumns: Record<ItemSort, string> = {
  createdAt: 'createdAt',
  article: 'articleOrder',
  name: 'nameOrder',
  shelf: 'shelfOrder',
  price: 'price',
};

// Literals, here and below, so that a prepared statement can use the partial indexes.
export const inYard = sql<SqlBool>`not deleted and status in (${sql.join(stockStatuses.map(sql.lit))})`;

const searchLinesAt = (indexes: number[]) =>
  sql`concat_ws(' ', ${sql.join(
    indexes.map(
      index => sql`split_part("searchText", chr(10), ${sql.lit(index + 1)})`,
    ),
  )})`;

/** A trigram index has nothing on a shorter word. */
const isIndexed = ({ spellings }: WantedWord) =>
  spellings.every(spelling => spelling.length >= 3);

function hasWords(words: WantedWord[]) {
  const tests = words.flatMap(({ spellings, lines }) => [
    // Unwrapped, a short word could have the whole index read, for seconds.
    isIndexed({ spellings })
      ? holdsSpelling(spellings)
      : sql`${holdsSpelling(spellings)} is true`,
    ...(lines ? [holdsSpelling(spellings, searchLinesAt(lines))] : []),
  ]);
  return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

export function matchingItems(
  data: CompanyData,
  filter: Partial<ItemQuery>,
  deleted?: boolean,
  { keepsPlan = false } = {},
) {
  let items = data.records('item');
  if (deleted !== undefined) {
    items = items.where(sql.raw<SqlBool>(deleted ? 'deleted' : 'not deleted'));
  }
  const exact = exactFilters.filter(field => filter[field] !== undefined);
  for (const field of exact) {
    items = items.where(sql.ref(field), '=', filter[field]);
  }
  // The same filter may leave nearly every part of one yard, and a handful of another's.
  if (exact.length > 0 || filter.noPhoto)
    items = items.modifyEnd(plannedEachTime);
  const { noShelf, noPhoto, addedFrom, addedBefore } = filter;
  if (filter.inYard || noShelf || noPhoto) items = items.where(inYard);
  if (noShelf) items = items.where('shelfId', 'is', null);
  if (noPhoto) items = items.where(sql<SqlBool>`photos = '[]'`);
  if (addedFrom) items = items.where('createdAt', '>=', addedFrom);
  if (addedBefore) items = items.where('createdAt', '<', addedBefore);
  if (filter.numberKey !== undefined) {
    const holders = data
      .from('itemNumbers')
      .select('itemId')
      .where('key', '=', filter.numberKey);
    items = items.where(sql<SqlBool>`id = any(array${holders})`);
  }
  const words = wantedWords(filter);
  if (words.length === 0) return items;
  items = items.where(hasWords(words));
  return keepsPlan ? items : items.modifyEnd(plannedEachTime);
}

/** The usual search. Its statements are few enough to prepare. */
const isPlain = (words: WantedWord[]) =>
  words.length <= 3 &&
  words.every(word => word.spellings.length === 1 && !word.lines);

/**
 * Parts with a word in common lie together by name, shelf and price, maybe at
 * the far end, so they are found first and then sorted.
 */
const isSortedAfterwards = ({ sort = 'createdAt', ...filter }: ItemQuery) =>
  sort !== 'createdAt' &&
  sort !== 'article' &&
  wantedWords(filter).some(isIndexed);

const NEAREST_CARDS = 1000;

/** A query for the few ids among which a page lies, where that saves reading very many cards. */
function shortlist(data: CompanyData, query: ItemQuery, descending: boolean) {
  const { sort = 'createdAt', cursor } = query;
  const order = { columns: [sortColumns[sort], 'id'], descending };
  const idsOf = (filter: ItemFilter) =>
    matchingItems(data, { ...query, ...filter }, false)
      .clearSelect()
      .select('id');

  if (isSortedAfterwards(query)) {
    // A word as common as a make fills the page from the nearest cards.
    const unworded = idsOf({ q: '', name: '', number: '', car: '' });
    const nearest = pageAndOneMore(unworded, order, {
      limit: NEAREST_CARDS,
      cursor,
    });
    return { ids: sql`${nearest}`, mayFallShort: true };
  }
  if (sort === 'shelf' && (query.inYard || query.status === 'in_stock')) {
    // In the index, parts on no shelf lie among all that were ever sold.
    // A code of invisible characters sorts with them.
    const blank = data.from('shelves').select('id').where('codeOrder', '=', '');
    const byId = { columns: [sql`''::text`, sql`coalesce(id)`], descending };
    const pages = [
      pageAndOneMore(idsOf({}).where('shelfOrder', '>', ''), order, query),
      pageAndOneMore(idsOf({ noShelf: true }), byId, query),
      idsOf({}).where(sql<SqlBool>`"shelfId" = any(array${blank})`),
    ];
    return {
      ids: sql`(${sql.join(pages, sql` union all `)})`,
      mayFallShort: false,
    };
  }
  return undefined;
}

/** The whole of the list that `findItems` pages, as it stands at one moment. */
export async function findItemIds(
  data: CompanyData,
  query: Partial<ItemQuery>,
): Promise<string[]> {
  const { deleted = 'hidden', sort, descending = !sort } = query;
  const direction = descending ? 'desc' : 'asc';
  const among = deleted === 'last' ? undefined : deleted === 'only';
  const rows = await matchingItems(data, query, among)
    .clearSelect()
    .select('id')
    .$if(deleted === 'last', items => items.orderBy('deleted'))
    .orderBy(sql.ref(sortColumns[sort ?? 'createdAt']), direction)
    .orderBy('id', direction)
    .modifyEnd(plannedEachTime)
    .execute();
  return rows.map(row => row.id);
}

/** Starts a cursor that has passed the last undeleted card. */
const AMONG_DELETED = '~';

export async function findItems(
  data: CompanyData,
  query: ItemQuery,
): Promise<Page<Item>> {
  const { deleted = 'hidden', sort, descending = !sort, cursor = '' } = query;
  const column = sortColumns[sort ?? 'createdAt'];
  const valueOf = sortKeys[sort ?? 'createdAt'];
  // Few cards share a number, so one query can sort the deleted ones last.
  if (query.numberKey !== undefined && deleted === 'last') {
    const rank = sql`(deleted <> ${sql.lit(descending)})`;
    return pageOf(
      matchingItems(data, query),
      { columns: [rank, column, 'id'], descending },
      query,
      item => [item.deleted !== descending, valueOf(item), item.id],
    );
  }

  const words = wantedWords(query);
  const isRare =
    words.some(isIndexed) &&
    (await areRareTogether(data, words.filter(isIndexed)));
  const keepsPlan = isRare && !sort && isPlain(words);

  // Wrapping a column or a test keeps PostgreSQL from using its index.
  const unindexed = sql`coalesce(${sql.ref(column)})`;
  async function pageAmong(isDeleted: boolean, limit: number, from: string) {
    const pageFrom = (items: RecordQuery<'item'>, isFew: boolean) =>
      pageOf(
        items,
        { columns: [isFew ? unindexed : column, 'id'], descending },
        { limit, cursor: from },
        item => [valueOf(item), item.id],
      );
    const few = !isDeleted && !isRare && shortlist(data, query, descending);
    if (few) {
      const isListed = sql<SqlBool>`id = any(array${few.ids}) and ${hasWords(words)} is true ${plannedEachTime}`;
      const page = await pageFrom(data.records('item').where(isListed), true);
      if (page.nextCursor || !few.mayFallShort) return page;
    }
    return pageFrom(
      matchingItems(data, query, isDeleted, { keepsPlan }),
      isRare || isSortedAfterwards(query),
    );
  }

  const isPastUndeleted = cursor.startsWith(AMONG_DELETED);
  let found: Item[] = [];
  if (deleted !== 'only' && !isPastUndeleted) {
    const page = await pageAmong(false, query.limit, cursor);
    if (page.nextCursor || deleted === 'hidden') return page;
    found = page.data;
  }

  const room = query.limit - found.length;
  const from = isPastUndeleted ? cursor.slice(1) : '';
  const tail = await pageAmong(true, Math.max(room, 1), from);
  return room === 0
    ? { data: found, nextCursor: tail.data.length > 0 ? AMONG_DELETED : null }
    : {
        data: [...found, ...tail.data],
        nextCursor: tail.nextCursor && AMONG_DELETED + tail.nextCursor,
      };
}

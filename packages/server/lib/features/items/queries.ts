import { sql, type SqlBool } from 'kysely';

import { exactFilters, type ItemSort } from '@unbolt/data/items/filters';
import { type Item, stockStatuses } from '@unbolt/data/items/schema';
import type { Page } from '@unbolt/data/route';
import { sortKeys } from '@unbolt/data/search/itemIndex';
import { type WantedWord, wantedWords } from '@unbolt/data/search/itemText';
import type { ItemQuery } from '@unbolt/data/search/search';

import { plannedEachTime } from '../../database/statements';
import type { CompanyData } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import { pageOf } from '../../records/paging';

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

export function matchingItems(
  data: CompanyData,
  filter: Partial<ItemQuery>,
  deleted?: boolean,
) {
  let items = data.records('item');
  if (deleted !== undefined) {
    items = items.where(sql.raw<SqlBool>(deleted ? 'deleted' : 'not deleted'));
  }
  const exact = exactFilters.filter(field => filter[field] !== undefined);
  for (const field of exact) {
    items = items.where(sql.ref(field), '=', filter[field]);
  }
  // One warehouse or status may hold nearly every part, and another a handful.
  if (exact.length > 0) items = items.modifyEnd(plannedEachTime);
  if (filter.inYard || filter.noShelf) items = items.where(inYard);
  if (filter.noShelf) items = items.where('shelfId', 'is', null);
  const { addedFrom, addedBefore } = filter;
  if (addedFrom) items = items.where('createdAt', '>=', addedFrom);
  if (addedBefore) items = items.where('createdAt', '<', addedBefore);
  if (filter.numberKey !== undefined) {
    const holders = data
      .from('itemNumbers')
      .select('itemId')
      .where('key', '=', filter.numberKey);
    items = items.where(sql<SqlBool>`id = any(array${holders})`);
  }
  for (const { spellings, lines } of wantedWords(filter)) {
    items = items.where(containing(spellings));
    if (lines) items = items.where(containing(spellings, searchLinesAt(lines)));
  }
  return items;
}

/**
 * Parts with a word in common lie together by name, shelf and price, maybe at
 * the far end. Wrapping the column makes PostgreSQL find them first and then sort.
 */
function sortKey(column: string, query: ItemQuery) {
  const isIndexed = ({ spellings }: WantedWord) =>
    spellings.every(spelling => spelling.length >= 3);
  const isByAge = column === 'createdAt' || column === 'articleOrder';
  return !isByAge && wantedWords(query).some(isIndexed)
    ? sql`coalesce(${sql.ref(column)})`
    : column;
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

  const pageAmong = (isDeleted: boolean, limit: number, from: string) =>
    pageOf(
      matchingItems(data, query, isDeleted),
      { columns: [sortKey(column, query), 'id'], descending },
      { limit, cursor: from },
      item => [valueOf(item), item.id],
    );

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

import { sql, type SqlBool } from 'kysely';

import { exactFilters, type ItemSort } from '@unbolt/data/items/filters';
import { type Item, stockStatuses } from '@unbolt/data/items/schema';
import type { Page } from '@unbolt/data/route';
import { wantedWords } from '@unbolt/data/search/itemText';
import type { ItemQuery } from '@unbolt/data/search/search';

import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import { pageOf } from '../../records/paging';
import { articleOrder, nameOrder, shelfOrder } from './store';

const sorts: Record<ItemSort, [column: string, (item: Item) => unknown]> = {
  createdAt: ['createdAt', item => item.createdAt],
  article: ['articleOrder', articleOrder],
  name: ['nameOrder', nameOrder],
  shelf: ['shelfOrder', shelfOrder],
  price: ['price', item => item.price],
};

const searchLinesAt = (indexes: number[]) =>
  sql`concat_ws(' ', ${sql.join(
    indexes.map(
      index => sql`split_part("searchText", chr(10), ${sql.lit(index + 1)})`,
    ),
  )})`;

export function matchingItems(
  data: CompanyData,
  filter: Partial<ItemQuery>,
  deleted: boolean,
) {
  // Literals, so that a prepared statement can use the partial indexes.
  let items = data
    .records('item')
    .where(sql.raw<SqlBool>(deleted ? 'deleted' : 'not deleted'));
  for (const field of exactFilters) {
    const value = filter[field];
    if (value === undefined) continue;
    items = items.where(
      sql.ref(field),
      '=',
      field === 'status' ? sql.lit(value) : value,
    );
  }
  if (filter.inYard || filter.noShelf) {
    items = items.where(isAnyOf('status', deleted ? [] : stockStatuses));
  }
  if (filter.noShelf) items = items.where('shelfId', 'is', null);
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

/** Starts a cursor that has passed the last undeleted card. */
const AMONG_DELETED = '~';

export async function findItems(
  data: CompanyData,
  query: ItemQuery,
): Promise<Page<Item>> {
  const { deleted = 'hidden', sort, descending = !sort, cursor = '' } = query;
  const [column, valueOf] = sorts[sort ?? 'createdAt'];
  const pageAmong = (isDeleted: boolean, limit: number, from: string) =>
    pageOf(
      matchingItems(data, query, isDeleted),
      { columns: [column, 'id'], descending },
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

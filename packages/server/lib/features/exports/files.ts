import type { ParsedInput } from '@unbolt/data/api';
import { dayOf } from '@unbolt/data/days';
import type { exportRoutes } from '@unbolt/data/exports/routes';
import {
  stockColumnsIn,
  stockRowWriter,
} from '@unbolt/data/exports/stockTable';
import { nameIn } from '@unbolt/data/imports/columns';
import { refuse } from '@unbolt/data/Problem';
import { typedNumberKeys } from '@unbolt/data/search/search';

import type { FilesFor } from '../../FileReply';
import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { inSlices } from '../../records/inSlices';
import type { ReadContext } from '../../records/Reads';
import { findItemIds } from '../items/queries';

type Question = ParsedInput<'exportCsv'>;

/** Under the headers. A spreadsheet drops the rest when it opens the file. */
const MAX_SHEET_ROWS = 2 ** 20 - 1;

async function selected(data: CompanyData, itemIds: string[]) {
  const ids = [...new Set(itemIds)];
  const found = await data.getMany('item', ids);
  return found.length === ids.length ? ids : refuse('not_found');
}

async function listed(data: CompanyData, { mode, q = '', ...query }: Question) {
  if (mode === 'advanced') return findItemIds(data, { ...query, q });
  for (const numberKey of typedNumberKeys(q)) {
    const ids = await findItemIds(data, { ...query, numberKey });
    if (ids.length > 0) return ids;
  }
  return [];
}

async function withNames(data: CompanyData, ids: string[]) {
  const items = await data.getMany('item', ids);
  const donorIds = new Set(items.flatMap(item => item.donorId ?? []));
  const donors = await data
    .from('donors')
    .select(['id', 'number as name'])
    .where(isAnyOf('id', [...donorIds]))
    .execute();
  const warehouses = await data
    .from('warehouses')
    .select(['id', 'name'])
    .execute();
  const names = new Map<string | null, string>(
    [...donors, ...warehouses].map(({ id, name }) => [id, name]),
  );
  const byId = new Map(items.map(item => [item.id, item]));
  return ids
    .flatMap(id => byId.get(id) ?? [])
    .map(item =>
      Object.assign(item, {
        warehouse: names.get(item.warehouseId),
        donorNumber: names.get(item.donorId),
      }),
    );
}

/** The parts and their order are settled first, so no edit meanwhile drops or repeats one. */
async function tableFor(
  { data, member, now }: ReadContext,
  question: Question,
) {
  const { itemIds, language } = question;
  const ids = await (itemIds
    ? selected(data, itemIds)
    : listed(data, question));
  async function* rows() {
    const slices = inSlices(async ({ cursor = '0', limit }) => {
      const end = Number(cursor) + limit;
      return {
        data: await withNames(data, ids.slice(Number(cursor), end)),
        nextCursor: end < ids.length ? String(end) : null,
      };
    });
    const rowOf = stockRowWriter(language);
    for await (const parts of slices) yield parts.map(rowOf);
  }
  return {
    name: `stock-${dayOf(now, member.timeZone)}`,
    columns: stockColumnsIn(language),
    rows: rows(),
    count: ids.length,
  };
}

// The writers are loaded on first use, so that an idle server stays small.
export const exportFiles: FilesFor<typeof exportRoutes> = {
  async exportCsv(context, question) {
    const { name, columns, rows } = await tableFor(context, question);
    const { csvStream } =
      await import('@unbolt/integration-spreadsheets/writeCsv');
    return {
      name: `${name}.csv`,
      content: csvStream(columns, rows, question.language),
    };
  },

  async exportXlsx(context, question) {
    const { name, columns, rows, count } = await tableFor(context, question);
    if (count > MAX_SHEET_ROWS) {
      refuse('too_many_rows', { limit: MAX_SHEET_ROWS });
    }
    const { xlsxStream } =
      await import('@unbolt/integration-spreadsheets/writeXlsx');
    const content = xlsxStream([
      {
        name: nameIn(question.language, ['Stock', 'Товары']),
        columns,
        frozen: 'firstRow',
        slices: rows,
        isImportable: true,
      },
    ]);
    return { name: `${name}.xlsx`, content };
  },
};

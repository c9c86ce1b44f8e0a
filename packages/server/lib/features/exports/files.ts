import type { ParsedInput } from '@unbolt/data/api';
import { dayOf } from '@unbolt/data/days';
import type { exportRoutes } from '@unbolt/data/exports/routes';
import {
  stockColumnsIn,
  stockRowWriter,
} from '@unbolt/data/exports/stockTable';
import { nameIn } from '@unbolt/data/imports/columns';
import type { Item } from '@unbolt/data/items/schema';
import { refuse } from '@unbolt/data/Problem';
import type { Page, Paging } from '@unbolt/data/route';

import type { FilesFor } from '../../FileReply';
import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { inSlices } from '../../records/inSlices';
import type { ReadContext } from '../../records/Reads';
import { searchReads } from '../search/reads';

type Question = ParsedInput<'exportCsv'>;

async function selected(data: CompanyData, ids: string[]): Promise<Page<Item>> {
  const found = await data.getMany('item', ids);
  const byId = new Map(found.map(item => [item.id, item]));
  return {
    data: [...new Set(ids)].map(id => byId.get(id) ?? refuse('not_found')),
    nextCursor: null,
  };
}

async function listed(context: ReadContext, question: Question & Paging) {
  const { deleted = 'hidden' } = question;
  const page = await searchReads.search(context, { ...question, deleted });
  const data = page.data.flatMap(hit => (hit.kind === 'item' ? hit.item : []));
  return { ...page, data };
}

async function withNames(data: CompanyData, page: Page<Item>) {
  const donorIds = new Set(page.data.flatMap(item => item.donorId ?? []));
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
  const parts = page.data.map(item =>
    Object.assign(item, {
      warehouse: names.get(item.warehouseId),
      donorNumber: names.get(item.donorId),
    }),
  );
  return { ...page, data: parts };
}

/** A selection is read first, so that a wrong id is refused before the file begins. */
async function tableFor(context: ReadContext, question: Question) {
  const { data, member, now } = context;
  const { itemIds, language } = question;
  const selection = itemIds && (await selected(data, itemIds));
  async function* rows() {
    const slices = inSlices(async paging =>
      withNames(
        data,
        selection ?? (await listed(context, { ...question, ...paging })),
      ),
    );
    const rowOf = stockRowWriter(language);
    for await (const parts of slices) yield parts.map(rowOf);
  }
  return {
    name: `stock-${dayOf(now, member.timeZone)}`,
    columns: stockColumnsIn(language),
    rows: rows(),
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
    const { name, columns, rows } = await tableFor(context, question);
    const { xlsxStream } =
      await import('@unbolt/integration-spreadsheets/writeXlsx');
    const sheet = nameIn(question.language, ['Stock', 'Товары']);
    return { name: `${name}.xlsx`, content: xlsxStream(sheet, columns, rows) };
  },
};

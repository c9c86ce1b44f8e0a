import type { CashFilter, cashRoutes } from '@unbolt/data/cash/routes';
import { refuse } from '@unbolt/data/Problem';

import type { FilesFor } from '../../FileReply';
import type { CompanyData } from '../../records/CompanyData';
import { pageOf } from '../../records/paging';
import { count } from '../analytics/aggregates';
import { cashOrder, cashRows } from './rows';
import { cashTotals } from './totals';

const MAX_ROWS = 250_000;

/** Page by page, so that other requests are served in between. */
async function* everyPage(data: CompanyData, filter: CashFilter) {
  let cursor: string | undefined;
  do {
    const page = await pageOf(
      cashRows(data, filter),
      { columns: cashOrder },
      { limit: 500, cursor },
    );
    yield page.data;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export const cashFiles: FilesFor<typeof cashRoutes> = {
  async exportCash({ data, member }, { language, ...filter }) {
    const size = await cashRows(data, filter)
      .clearSelect()
      .select(count)
      .executeTakeFirstOrThrow();
    if (size.count > MAX_ROWS) refuse('too_many_rows', { limit: MAX_ROWS });
    // Loaded on first use, so that an idle server stays small.
    const { writeCashBook } = await import('./workbook');
    return {
      name: `cash-book-${filter.from}-${filter.to}.xlsx`,
      content: await writeCashBook({
        language,
        company: member,
        filter,
        totals: await cashTotals(data, filter),
        pages: everyPage(data, filter),
      }),
    };
  },
};

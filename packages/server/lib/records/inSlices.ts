import { setImmediate } from 'node:timers/promises';

import type { Page, Paging } from '@unbolt/data/route';

const PAGE_ROWS = 300;
const SLICE_ROWS = 25;

/**
 * A long list, a few rows at a time, with other requests served in between.
 * Each page is a query of its own, so a slow reader holds no connection.
 */
export async function* inSlices<Row>(
  pageAt: (paging: Paging) => Promise<Page<Row>>,
): AsyncGenerator<Row[]> {
  let next: Promise<Page<Row>> | undefined = pageAt({ limit: PAGE_ROWS });
  while (next) {
    const { data, nextCursor: cursor }: Page<Row> = await next;
    // The database reads ahead. If that fails, it is thrown when its turn comes.
    next = cursor ? pageAt({ limit: PAGE_ROWS, cursor }) : undefined;
    next?.catch(() => {});
    for (let start = 0; start < data.length; start += SLICE_ROWS) {
      await setImmediate();
      yield data.slice(start, start + SLICE_ROWS);
    }
  }
}

import * as z from 'zod';

import { itemFilterFields } from '@unbolt/data/items/filters';

export const stockFilterSchema = z.object(itemFilterFields).omit({ q: true });

/** What narrows the stock list, apart from the words in its search field. */
export type StockFilter = z.output<typeof stockFilterSchema>;

/** The filters for parts that still need somebody's work. */
export const stockGaps = ['noPhoto', 'noShelf'] as const;

/** Every filter unset, for replacing one set of route parameters with another. */
export const noFilter: StockFilter = Object.fromEntries(
  Object.keys(stockFilterSchema.shape).map(field => [field, undefined]),
);

import * as z from 'zod';

import { cashFilterFields } from '@unbolt/data/cash/routes';

const schema = z.object(cashFilterFields).omit({ from: true, to: true });

/** What narrows the cash book, apart from its period. */
export type EntryFilter = z.output<typeof schema>;

export const noEntryFilter: EntryFilter = {
  deskId: undefined,
  method: undefined,
  direction: undefined,
};

export const entryFilterIn = (params: object): EntryFilter =>
  schema.safeParse(params).data ?? {};

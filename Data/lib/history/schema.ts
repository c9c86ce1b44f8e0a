import * as z from 'zod';

import { moment, version } from '../fields';

export const historyActions = [
  'created',
  'edited',
  'deleted',
  'restored',
  'reserved',
  'released',
  'sold',
  'returned',
  'written_off',
  'transferred',
  'photo_added',
  'photo_removed',
] as const;
export type HistoryAction = (typeof historyActions)[number];

export const historyEntrySchema = z.object({
  version,
  action: z.enum(historyActions),
  changes: z
    .record(z.string(), z.tuple([z.unknown(), z.unknown()]))
    .describe('Each changed field, with its value before and after.'),
  authorName: z.string(),
  at: moment,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

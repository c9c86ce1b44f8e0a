import * as z from 'zod';

import { id, moment, requiredText, text } from '../fields';
import { recordOf } from '../records/record';
import { encodings, MAX_COLUMNS } from './table';

export const importSubjects = ['items', 'donors', 'customers'] as const;
export type ImportSubject = (typeof importSubjects)[number];

export const importStatuses = [
  'checking',
  'ready',
  'running',
  'fetching',
  'done',
  'cancelled',
  'failed',
] as const;

/** What the user has set. The rest is told from the file. */
export const choicesSchema = z
  .object({
    subject: z.enum(importSubjects),
    encoding: z.enum(encodings),
    sheet: text(200),
    warehouseId: id.describe('For rows that name none. By default the first.'),
    fields: z
      .array(text(40).nullable())
      .max(MAX_COLUMNS)
      .describe(
        "Each column's field in the file's order, or null to leave it out.",
      ),
  })
  .partial();
export type Choices = z.infer<typeof choicesSchema>;

const layoutSchema = z.object({
  subject: z.enum(importSubjects),
  encoding: z.enum(encodings).nullable().describe('Null for a workbook.'),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headerRow: z.int(),
  width: z.int().describe('A CSV row with more cells has a stray separator.'),
  columns: z.array(
    z.object({
      header: z.string(),
      sample: z.string(),
      field: z.string().nullable(),
    }),
  ),
});
export type Layout = z.infer<typeof layoutSchema>;

const tallySchema = z.object({
  rows: z.int().describe('Rows dealt with so far.'),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  refused: z.int(),
  noted: z.int(),
  value: z.int().describe("The new parts' prices, or the opening balances."),
  newDonors: z.int(),
  newWarehouses: z.int(),
  newShelves: z.int(),
  photos: z.int().describe('Links to fetch.'),
});
export type Tally = z.infer<typeof tallySchema>;

const tallyOf = (count: (figure: keyof Tally) => number) =>
  Object.fromEntries(
    tallySchema.keyof().options.map(figure => [figure, count(figure)]),
  ) as Tally;

export const emptyTally = () => tallyOf(() => 0);

export const addTallies = (a: Tally, b: Tally) =>
  tallyOf(figure => a[figure] + b[figure]);

export const importSchema = recordOf({
  fileName: requiredText(255),
  hasFile: z.boolean().describe('Whether the server holds the file.'),
  userId: id.describe('In whose name its cards are written.'),
  status: z.enum(importStatuses),
  round: z
    .int()
    .describe('Rises with each check and start, which ends the one before.'),
  startedAt: moment.nullable().describe('Until then the tally is a preview.'),
  choices: choicesSchema,
  layout: layoutSchema.nullable(),
  totalRows: z.int().nullable(),
  tally: tallySchema,
  photosFetched: z.int(),
  photosFailed: z.int(),
  failure: z
    .object({
      code: z.string(),
      detail: z.string(),
      params: z
        .record(z.string(), z.union([z.string(), z.number()]).optional())
        .optional(),
    })
    .nullable(),
});
export type Import = z.infer<typeof importSchema>;

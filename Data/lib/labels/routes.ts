import * as z from 'zod';

import { id } from '../fields';
import { fileRoute, mediaTypes, route } from '../route';
import {
  a4Sheet,
  labelBatchSchema,
  labelPapers,
  MAX_LABELS,
  tagCountField,
} from './schema';

const access = 'stock.edit';
const ids = z.array(id).min(1).max(MAX_LABELS);

const sourceSchema = z.discriminatedUnion('of', [
  z.strictObject({ of: z.literal('items'), itemIds: ids }),
  z.strictObject({ of: z.literal('intake'), intakeId: id }),
  z.strictObject({ of: z.literal('unprinted') }),
  z.strictObject({ of: z.literal('shelves'), shelfIds: ids }),
  z.strictObject({ of: z.literal('warehouse'), warehouseId: id }),
  z.strictObject({
    of: z.literal('tags'),
    count: tagCountField,
  }),
]);
export type LabelSource = z.infer<typeof sourceSchema>;

const oneBatch = {
  access,
  kind: 'labelBatch',
  path: '/label-batches/:id',
  reply: labelBatchSchema,
} as const;

export const labelRoutes = {
  countUnprinted: route({
    method: 'GET',
    path: '/labels/unprinted',
    summary: 'How many parts in the yard have no printed label',
    access,
    follows: ['item'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  makeLabelBatch: route({
    ...oneBatch,
    method: 'PUT',
    summary: 'Choose labels to print, or set codes aside for blank tags',
    input: { id, source: sourceSchema },
  }),
  getLabelBatch: route({
    ...oneBatch,
    method: 'GET',
    summary: 'A batch of labels',
    input: { id },
  }),
  getLabels: fileRoute({
    path: '/label-batches/:labelBatchId/labels.pdf',
    summary: "A batch's labels, for a 58×40 mm roll or A4 sheets",
    access,
    mediaType: mediaTypes.pdf,
    input: {
      labelBatchId: id,
      paper: z.enum(labelPapers).default('roll'),
      skip: z.coerce
        .number<number>()
        .int()
        .min(0)
        .max(a4Sheet.columns * a4Sheet.rows - 1)
        .default(0)
        .describe('Labels already peeled off the first sheet.'),
    },
  }),
  markLabelsPrinted: route({
    ...oneBatch,
    method: 'POST',
    path: '/label-batches/:id/printed',
    summary: "Note that a batch's parts have their labels",
    input: { id },
  }),
};

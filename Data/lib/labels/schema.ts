import * as z from 'zod';

import { code, id } from '../fields';
import { recordOf } from '../records/record';

export const MAX_LABELS = 1000;
export const tagCountField = z.int().min(1).max(MAX_LABELS);

export const labelPapers = ['roll', 'a4'] as const;
export type LabelPaper = (typeof labelPapers)[number];

/** Self-adhesive A4 with 21 labels (L7160), in millimetres. */
export const a4Sheet = {
  columns: 3,
  rows: 7,
  width: 63.5,
  height: 38.1,
  left: 7.25,
  top: 15.15,
  gap: 2.5,
};
export const LABELS_PER_SHEET = a4Sheet.columns * a4Sheet.rows;

/** One print job. Only one of its lists has entries. */
export const labelBatchSchema = recordOf({
  itemIds: z.array(id),
  shelfIds: z.array(id),
  tags: z.array(code).describe('Codes set aside for blank tags.'),
});
export type LabelBatch = z.infer<typeof labelBatchSchema>;

export const countLabels = ({
  itemIds,
  shelfIds,
  tags,
}: Pick<LabelBatch, 'itemIds' | 'shelfIds' | 'tags'>) =>
  itemIds.length + shelfIds.length + tags.length;

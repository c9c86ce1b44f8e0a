import * as z from 'zod';

import { id } from '../fields';
import { recordOf } from '../records/record';

export const intakeStages = [
  'photos',
  'identify',
  'price',
  'shelve',
  'done',
] as const;
export type IntakeStage = (typeof intakeStages)[number];

/** What carries over from one part to the next, and to whoever resumes. */
export const intakeFields = {
  donorId: id,
  stage: z.enum(intakeStages),
  warehouseId: id,
  shelfId: id.nullable(),
};

export const intakeSchema = recordOf({
  ...intakeFields,
  userId: id.describe('Who began it.'),
  userName: z.string(),
});
export type Intake = z.infer<typeof intakeSchema>;

import * as z from 'zod';

import { periodFields } from '../cash/period';
import { carSchema } from '../donors/schema';
import { id, queryFlag } from '../fields';
import { itemSchema } from '../items/schema';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { intakeFields, intakeSchema } from './schema';

const access = 'intake.work';
const oneIntake = { access, kind: 'intake' } as const;

const summarySchema = intakeSchema.extend({
  car: carSchema,
  donorNumber: z.string(),
  itemIds: z.array(id).describe('Its undeleted parts, oldest first.'),
  points: z.int(),
});
export type IntakeSummary = z.infer<typeof summarySchema>;

export const intakeRoutes = {
  listIntakes: route({
    ...oneIntake,
    method: 'GET',
    path: '/intakes',
    summary: 'Intakes, newest first',
    follows: ['donor', 'item'],
    input: {
      donorId: id.optional(),
      open: queryFlag.optional().describe('Only those that are not done.'),
      mine: queryFlag.optional().describe('Only those that the caller began.'),
      ...paging,
    },
    reply: pageOf(summarySchema),
  }),
  getIntake: route({
    ...oneIntake,
    method: 'GET',
    path: '/intakes/:id',
    summary: 'An intake and its points',
    follows: ['donor', 'item'],
    input: { id },
    reply: summarySchema,
  }),
  listIntakeItems: route({
    method: 'GET',
    path: '/intakes/:id/items',
    summary: "An intake's undeleted parts, newest first",
    access,
    kind: 'item',
    input: { id, ...paging },
    reply: pageOf(itemSchema),
  }),
  saveIntake: route({
    ...oneIntake,
    method: 'PUT',
    path: '/intakes/:id',
    summary:
      'Begin an intake (the donor is required), or set its stage or place',
    input: editOf(intakeFields),
    reply: summarySchema,
  }),
  listPoints: route({
    method: 'GET',
    path: '/points',
    summary:
      "Points for the parts taken in during a period, most first. Only managers get others'",
    access,
    follows: ['item'],
    input: periodFields,
    reply: z.object({
      data: z.array(
        z.object({
          userId: id,
          name: z.string(),
          items: z.int(),
          points: z.int(),
        }),
      ),
    }),
  }),
};

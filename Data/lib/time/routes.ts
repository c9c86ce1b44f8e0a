import * as z from 'zod';

import { periodFields } from '../cash/period';
import { day, id, queryFlag, version } from '../fields';
import { fileRoute, mediaTypes, pageOf, paging, route } from '../route';
import {
  clockTime,
  fixSchema,
  markType,
  rejectReason,
  shiftSchema,
  shiftTimesSchema,
  timeMarkSchema,
  timesheetSchema,
} from './schema';

const markFilterFields = {
  userId: id
    .optional()
    .describe("Managers are given everybody's; others only their own."),
  from: day.optional(),
  to: day.optional(),
  toReview: queryFlag.optional().describe('Only what waits for a manager.'),
};
export type MarkFilter = z.output<z.ZodObject<typeof markFilterFields>>;

const review = <Shape extends z.ZodRawShape>(
  name: string,
  summary: string,
  fields: Shape,
) =>
  route({
    method: 'POST',
    path: `/time-marks/:id/${name}`,
    summary,
    access: 'time.manage',
    kind: 'timeMark',
    input: { id, version, ...fields },
    reply: timeMarkSchema,
  });

export const timeRoutes = {
  listTimeMarks: route({
    method: 'GET',
    path: '/time-marks',
    summary: 'Arrival and leave marks, latest first',
    access: 'time.own',
    kind: 'timeMark',
    input: { ...markFilterFields, ...paging },
    reply: pageOf(timeMarkSchema),
  }),
  addTimeMark: route({
    method: 'PUT',
    path: '/time-marks/:id',
    summary:
      'Mark your arrival or leave, now. A repeat gives the mark already made',
    access: 'time.own',
    kind: 'timeMark',
    input: {
      id,
      type: markType,
      ...fixSchema.partial().shape,
      ageS: fixSchema.shape.ageS.default(0),
    },
    reply: timeMarkSchema,
  }),
  acceptTimeMark: review(
    'accept',
    'Accept an off-site leave, or take back a rejection',
    {},
  ),
  rejectTimeMark: review('reject', 'Reject a mark', { reason: rejectReason }),
  completeShift: review(
    'complete',
    'Enter the leave that an arrival lacks, or the reverse. Gives the new mark',
    { time: clockTime.describe("HH:mm on the company's clock.") },
  ),
  enterShift: route({
    method: 'POST',
    path: '/time-marks/:id/enter',
    summary:
      'Enter a whole shift that somebody did not mark. Gives its arrival, under this new id',
    access: 'time.manage',
    kind: 'timeMark',
    input: { id, userId: id, ...shiftTimesSchema.shape },
    reply: timeMarkSchema,
  }),
  listShifts: route({
    method: 'GET',
    path: '/shifts',
    summary: 'Shifts with their marks, latest first',
    access: 'time.own',
    follows: ['timeMark'],
    input: { ...markFilterFields, ...paging },
    reply: pageOf(shiftSchema),
  }),
  countShiftsToReview: route({
    method: 'GET',
    path: '/shifts/review-count',
    summary: 'How many of the shifts that the asker sees wait for a manager',
    access: 'time.own',
    follows: ['timeMark'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  getShift: route({
    method: 'GET',
    path: '/time-marks/:id/shift',
    summary: 'The shift that a mark belongs to',
    access: 'time.own',
    follows: ['timeMark'],
    input: { id },
    reply: shiftSchema,
  }),
  getTimesheet: route({
    method: 'GET',
    path: '/timesheet',
    summary: "Each member's time by day, for at most 31 days",
    access: 'time.manage',
    follows: ['timeMark', 'member'],
    input: periodFields,
    reply: timesheetSchema,
  }),
  exportTimesheet: fileRoute({
    path: '/timesheet/export',
    summary: 'The timesheet and its shifts as a spreadsheet',
    access: 'time.manage',
    mediaType: mediaTypes.xlsx,
    input: periodFields,
  }),
};

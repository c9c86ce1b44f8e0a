import * as z from 'zod';

import { day, id, moment, requiredText } from '../fields';
import { recordOf } from '../records/record';
import { warehouseFields } from '../warehouses/schema';

/** Where a device says that it is. */
export const fixSchema = z.object({
  lat: warehouseFields.lat.unwrap(),
  lng: warehouseFields.lng.unwrap(),
  accuracyM: z.number().min(0),
  ageS: z.number().min(0).describe('Seconds since the device took the fix.'),
});
export type Fix = z.infer<typeof fixSchema>;

export const markType = z.enum(['in', 'out']);
export type MarkType = z.infer<typeof markType>;

export const rejectReason = requiredText(500);
export const clockTime = z.iso.time({ precision: -1, error: 'not_clock_time' });

export const shiftTimesSchema = z.object({
  day,
  arrival: clockTime.describe("HH:mm on the company's clock."),
  leave: clockTime.describe('The next morning, if it is before the arrival.'),
});
export type ShiftTimes = z.infer<typeof shiftTimesSchema>;

export const timeMarkSchema = recordOf({
  userId: id,
  userName: z.string(),
  type: markType,
  at: moment,
  shiftId: id.describe("The id of the first of its shift's marks to be made."),
  day: day.describe("The company's day on which its shift began."),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  warehouseName: z.string().nullable().describe('The nearest warehouse.'),
  distanceM: z.int().nullable(),
  offsite: z.boolean(),
  manual: z.boolean().describe('A manager entered it.'),
  state: z
    .enum(['pending', 'accepted', 'rejected'])
    .describe('Pending while its shift lacks the other mark.'),
  rejectReason: rejectReason.nullable(),
  reviewDueAt: moment
    .nullable()
    .describe('From when it is in the review queue. Null once it is settled.'),
  reviewedById: id.nullable(),
  reviewedByName: z.string().nullable(),
  reviewedAt: moment.nullable(),
});
export type TimeMark = z.infer<typeof timeMarkSchema>;

const shiftStatus = z.enum([
  'open',
  'awaiting',
  'flagged',
  'closed',
  'rejected',
]);
export type ShiftStatus = z.infer<typeof shiftStatus>;

export const shiftSchema = z.object({
  id,
  userId: id,
  userName: z.string(),
  day,
  status: shiftStatus,
  minutes: z.int(),
  marks: z.array(timeMarkSchema).describe('In order of time.'),
});
export type Shift = z.infer<typeof shiftSchema>;

const timesheetRowSchema = z.object({
  id: id.describe("The member's userId."),
  name: z.string(),
  minutes: z.int(),
  daysWorked: z.int(),
  toReview: z.int(),
  days: z.array(z.object({ day, minutes: z.int(), status: shiftStatus })),
});
export type TimesheetRow = z.infer<typeof timesheetRowSchema>;
export const timesheetSchema = z.object({ rows: z.array(timesheetRowSchema) });

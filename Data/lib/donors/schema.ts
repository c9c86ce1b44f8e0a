import * as z from 'zod';

import { capitals, money, requiredText, text } from '../fields';
import { photoSchema } from '../photos/schema';
import { recordOf } from '../records/record';

export const steeringSides = ['L', 'R'] as const;
export const drives = ['front', 'rear', 'all'] as const;
export const gearboxes = ['manual', 'automatic', 'variator', 'robot'] as const;

export const donorFields = {
  /** The yard's own number for the car. Left empty, it is the next free one. */
  number: capitals(20),
  make: requiredText(60),
  model: requiredText(60),
  generation: text(60),
  body: text(60),
  engine: text(60),
  year: z.int().min(1900).max(2100).nullable(),
  plate: capitals(20),
  // Frame numbers and bad check digits are normal, so only the length is checked.
  vin: capitals(17),
  color: text(60),
  paintCode: text(30),
  steering: z.enum(steeringSides).nullable(),
  drive: z.enum(drives).nullable(),
  gearbox: z.enum(gearboxes).nullable(),
  mileageKm: z.int().min(0).max(9_999_999).nullable(),
  trim: text(100),
  comment: text(4000),
  note: text(4000),
  purchaseCost: money.optional(),
};

export const donorSchema = recordOf({
  ...donorFields,
  photos: z.array(photoSchema),
});
export type Donor = z.infer<typeof donorSchema>;
export type DonorFields = Pick<Donor, keyof typeof donorFields>;

export const blankDonor: DonorFields = {
  number: '',
  make: '',
  model: '',
  generation: '',
  body: '',
  engine: '',
  year: null,
  plate: '',
  vin: '',
  color: '',
  paintCode: '',
  steering: null,
  drive: null,
  gearbox: null,
  mileageKm: null,
  trim: '',
  comment: '',
  note: '',
  purchaseCost: 0,
};

/** What each item carries of its donor, so that a row needs no second record. */
export const carSchema = donorSchema.pick({
  make: true,
  model: true,
  generation: true,
  body: true,
  engine: true,
  year: true,
});
export type Car = z.infer<typeof carSchema>;

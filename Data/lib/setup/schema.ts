import * as z from 'zod';

import { deskSchema } from '../cash/schema';
import { companySchema } from '../companies/schema';
import { warehouseFields } from '../warehouses/schema';

export const newCompanySchema = companySchema.pick({
  name: true,
  timeZone: true,
  currency: true,
});

/** The names of a new company's warehouse and cash desk. */
export const firstPlacesSchema = z.object({
  warehouse: warehouseFields.name,
  desk: deskSchema.shape.name,
});

const choiceSchema = z.object({ value: z.string(), detail: z.string() });
export type SetupChoice = z.infer<typeof choiceSchema>;

export type RegionField = 'timeZone' | 'currency';

export const regionChoicesSchema = z.object({
  timeZones: z.array(choiceSchema),
  currencies: z.array(choiceSchema),
});
export type RegionChoices = z.infer<typeof regionChoicesSchema>;

export const setupChoicesSchema = regionChoicesSchema.extend({
  suggested: newCompanySchema.omit({ name: true }),
});
export type SetupChoices = z.infer<typeof setupChoicesSchema>;

export const firstSteps = [
  'stock',
  'shelves',
  'team',
  'phone',
  'details',
] as const;
export type FirstStep = (typeof firstSteps)[number];

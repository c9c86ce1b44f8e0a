import * as z from 'zod';

import { id, requiredText, text } from '../fields';
import { recordOf } from '../records/record';
import { roles, sections } from '../rights';
import { isTimeZone } from '../timeZones';

/** What invoices and receipts say of the company. */
const detailFields = {
  legalName: text(200),
  address: text(300),
  phone: text(60),
  taxId: text(60),
  bankDetails: text(600),
  warrantyText: text(4000),
};

export const blankCompanyDetails: Record<keyof typeof detailFields, string> = {
  legalName: '',
  address: '',
  phone: '',
  taxId: '',
  bankDetails: '',
  warrantyText: '',
};

export const companyFields = {
  name: requiredText(100),
  ...detailFields,
  enabledSections: z.array(z.enum(sections)).max(sections.length),
  timeZone: text(60).refine(isTimeZone, 'not_time_zone'),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'not_currency'),
};

export const companySchema = recordOf(companyFields);
export type Company = z.infer<typeof companySchema>;

/** They are kept in the time zone's days and in the currency, so their first entry fixes both. */
export const books = ['cashEntry', 'revenueEntry'] as const;

/** A member, with what the rules need to know of their company. */
export const membershipSchema = z.object({
  id,
  companyId: id,
  userId: id,
  role: z.enum(roles),
  name: z.string(),
  companyName: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  enabledSections: companyFields.enabledSections,
});
export type Membership = z.infer<typeof membershipSchema>;

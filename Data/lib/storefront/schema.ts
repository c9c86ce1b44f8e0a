import * as z from 'zod';

import { digitsOf } from '../customers/dialling';
import { type Deal, MAX_DEAL_LINES } from '../deals/schema';
import { carSchema } from '../donors/schema';
import { id, money, requiredText, text } from '../fields';
import { photoSchema } from '../photos/schema';
import { recordOf } from '../records/record';
import { requestLengths } from './limits';

export const offerFields = {
  donorId: id,
  title: requiredText(120),
  description: text(4000).describe('Shown to buyers.'),
  itemIds: z.array(id).min(1, 'no_parts').max(MAX_DEAL_LINES),
  price: money.min(1, 'money_zero'),
  published: z.boolean(),
  showsCar: z
    .boolean()
    .describe("Publishes the donor's photos too, which may show its plate."),
};

export const offerSchema = recordOf({ ...offerFields, archived: z.boolean() });
export type Offer = z.infer<typeof offerSchema>;

export const blankOffer = {
  title: '',
  description: '',
  itemIds: [] as string[],
  price: 0,
  published: true,
  showsCar: false,
};

const partSchema = z.object({
  itemId: id,
  article: z.string(),
  name: z.string(),
});
export type KitPart = z.infer<typeof partSchema>;

/** An offer with its car and parts as they are now. */
export const offerRowSchema = offerSchema.extend({
  car: carSchema,
  cover: photoSchema.nullable(),
  parts: z.array(partSchema.extend({ price: money })),
  partsTotal: z.int().describe("The sum of the parts' own prices."),
  isOrdered: z.boolean().describe('One deal holds all its parts.'),
  missing: z
    .array(partSchema)
    .describe('Out of stock, which keeps the offer out of the catalogue.'),
});
export type OfferRow = z.infer<typeof offerRowSchema>;

export type PricedPart = OfferRow['parts'][number];

export function offerState(offer: OfferRow) {
  if (offer.archived) return 'archived';
  if (offer.isOrdered) return 'ordered';
  if (offer.missing.length > 0) return 'incomplete';
  return offer.published ? 'published' : 'hidden';
}

export const isEmail = (contact: string) =>
  z.regexes.unicodeEmail.test(contact);

const isPhone = (contact: string) =>
  /^\+?[\d ().-]{6,40}$/.test(contact) && /^\d{6,17}$/.test(digitsOf(contact));

export const contact = requiredText(requestLengths.contact)
  .refine(typed => !typed || isEmail(typed) || isPhone(typed), 'not_contact')
  .describe('A phone or an email.');

export const phoneAndEmail = (typed: string) =>
  isEmail(typed) ? { phone: '', email: typed } : { phone: typed, email: '' };

export const requestFields = {
  name: requiredText(requestLengths.name),
  contact,
  comment: text(requestLengths.comment).default(''),
};
export type RequestFields = z.infer<z.ZodObject<typeof requestFields>>;

export const requestStatuses = ['new', 'accepted', 'declined'] as const;

/** It keeps the title, parts and price that the buyer saw. */
export const requestSchema = recordOf({
  offerId: id,
  title: z.string(),
  car: carSchema,
  parts: z.array(partSchema),
  price: money,
  name: z.string(),
  contact: z.string(),
  comment: z.string(),
  takenByName: z.string().nullable().describe('Null if a buyer sent it.'),
  status: z.enum(requestStatuses),
  dealId: id.nullable(),
  dealNumber: z.int().nullable(),
});
export type KitRequest = z.infer<typeof requestSchema>;

export const orderSchema = recordOf({
  requestId: id,
  dealId: id,
  dealNumber: z.int(),
  title: z.string(),
  car: carSchema,
});

export const orderRowSchema = orderSchema.extend({
  status: z.enum([
    'released',
    'reserved',
    'paid',
    'issued',
    'refunded',
    'cancelled',
  ]),
  customerName: z.string().nullable(),
  total: z.int(),
});
export type OrderRow = z.infer<typeof orderRowSchema>;

/** An order has no status of its own: it is read off the deal. */
export function orderRowOf({
  status,
  archived,
  ...order
}: Omit<OrderRow, 'status'> & Pick<Deal, 'status' | 'archived'>): OrderRow {
  if (status !== 'draft') return { ...order, status };
  return { ...order, status: archived ? 'cancelled' : 'released' };
}

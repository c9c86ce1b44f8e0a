import * as z from 'zod';

import { id, moment, text } from '../fields';
import { recordOf } from '../records/record';

/** A parcel that is not at its end yet, in the order of its way. */
export const openStatuses = [
  'preparing',
  'shipped',
  'in_transit',
  'arrived',
] as const;
export const deliveryStatuses = [
  ...openStatuses,
  'delivered',
  'returned',
  'cancelled',
] as const;
export type DeliveryStatus = (typeof deliveryStatuses)[number];

export const deliveryStatus = z.enum(deliveryStatuses);

export const deliveryFields = {
  carrier: text(100),
  tracking: text(100),
  address: text(500),
  note: text(2000),
};

const stepSchema = z.object({
  status: deliveryStatus,
  at: moment,
  byName: z.string().nullable().describe('Null when the carrier reported it.'),
  note: z.string(),
});
export type DeliveryStep = z.infer<typeof stepSchema>;

export const deliverySchema = recordOf({
  dealId: id,
  dealNumber: z.int(),
  customerId: id.nullable(),
  customerName: z.string().nullable(),
  ...deliveryFields,
  trackingKey: z.string(),
  status: deliveryStatus,
  history: z.array(stepSchema).describe('Oldest first.'),
});
export type Delivery = z.infer<typeof deliverySchema>;
export type DeliveryFields = Pick<Delivery, keyof typeof deliveryFields>;

export const blankDelivery: DeliveryFields = {
  carrier: '',
  tracking: '',
  address: '',
  note: '',
};

/** A parcel's status, as its carrier tells of it. It names a tracking number, a deal or both. */
export const deliveryReportSchema = z.object({
  status: deliveryStatus,
  tracking: deliveryFields.tracking.optional(),
  dealNumber: z.int().min(1).optional(),
  carrier: deliveryFields.carrier.optional(),
  at: z.iso.datetime({ offset: true }).optional(),
  note: text(500).optional().describe('Such as where the parcel is.'),
});
export type DeliveryEvent = z.infer<typeof deliveryReportSchema>;

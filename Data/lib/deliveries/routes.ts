import * as z from 'zod';

import { id, queryFlag, text } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { deliveryFields, deliverySchema, deliveryStatus } from './schema';

const deliveryFilterFields = {
  q: text(200)
    .optional()
    .describe(
      "A deal's number, or words of the tracking number, customer, carrier or address.",
    ),
  status: deliveryStatus.optional(),
  open: queryFlag.optional().describe('Being prepared, or on the way.'),
  dealId: id.optional(),
  customerId: id.optional(),
};
export type DeliveryFilter = z.output<z.ZodObject<typeof deliveryFilterFields>>;

const access = 'deliveries.work';
const one = { access, kind: 'delivery', reply: deliverySchema } as const;

export const deliveryRoutes = {
  listDeliveries: route({
    method: 'GET',
    path: '/deliveries',
    summary: 'Deliveries, newest first',
    access,
    kind: 'delivery',
    input: { ...deliveryFilterFields, ...paging },
    reply: pageOf(deliverySchema),
  }),
  countOpenDeliveries: route({
    method: 'GET',
    path: '/deliveries/open-count',
    summary: 'How many deliveries are being prepared or on the way',
    access,
    follows: ['delivery'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  listCarriers: route({
    method: 'GET',
    path: '/carriers',
    summary: 'The carriers of recent deliveries, the most used first',
    access,
    follows: ['delivery'],
    input: {},
    reply: z.object({ data: z.array(z.string()) }),
  }),
  getDelivery: route({
    ...one,
    method: 'GET',
    path: '/deliveries/:id',
    summary: 'A delivery',
    input: { id },
  }),
  saveDelivery: route({
    ...one,
    method: 'PUT',
    path: '/deliveries/:id',
    summary: 'Create a delivery for a deal, or change one',
    input: editOf({ dealId: id, ...deliveryFields }),
  }),
  setDeliveryStatus: route({
    ...one,
    method: 'POST',
    path: '/deliveries/:id/status',
    summary: "Set a delivery's status by hand",
    input: { id, status: deliveryStatus },
  }),
};

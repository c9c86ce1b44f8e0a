import * as z from 'zod';

import { id, queryFlag, text } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route, serverOnly } from '../route';
import {
  offerFields,
  offerRowSchema,
  offerSchema,
  orderRowSchema,
  requestFields,
  requestSchema,
  requestStatuses,
} from './schema';
import { siteFields, siteSchema } from './site';

const access = 'storefront.work';

const offerRead = {
  method: 'GET',
  access,
  kind: 'kitOffer',
  follows: ['item', 'donor'],
} as const;

const ofRequest = { access, kind: 'kitRequest', reply: requestSchema } as const;

export const storefrontRoutes = {
  getSite: route({
    method: 'GET',
    path: '/site',
    summary: "The company's public address, and which pages are turned on",
    access: 'member',
    follows: ['site'],
    input: {},
    reply: z.object({ ...siteFields, origin: z.string() }),
  }),
  saveSite: serverOnly(
    route({
      method: 'PUT',
      path: '/site',
      summary: 'Choose the public address, and turn its pages on or off',
      access: 'company.manage',
      kind: 'site',
      input: z.object(siteFields).partial().shape,
      reply: siteSchema,
    }),
  ),

  listKitOffers: route({
    ...offerRead,
    path: '/kit-offers',
    summary: 'Kit offers, newest first',
    input: {
      q: text(200).optional().describe('Words of the title, car or parts.'),
      donorId: id.optional(),
      archived: queryFlag.optional().describe('The archived ones instead.'),
      complete: queryFlag
        .optional()
        .describe('Only those whose parts are all in stock.'),
      ...paging,
    },
    reply: pageOf(offerRowSchema),
  }),
  getKitOffer: route({
    ...offerRead,
    path: '/kit-offers/:id',
    summary: 'A kit offer',
    input: { id },
    reply: offerRowSchema,
  }),
  saveKitOffer: route({
    method: 'PUT',
    path: '/kit-offers/:id',
    summary: 'Create, change, archive or restore an offer. It reserves nothing',
    access,
    kind: 'kitOffer',
    input: editOf({ ...offerFields, archived: z.boolean() }),
    reply: offerSchema,
  }),

  listKitRequests: route({
    ...ofRequest,
    method: 'GET',
    path: '/kit-requests',
    summary: 'Requests for kits: the new ones, then the rest, newest first',
    input: {
      status: z.enum(requestStatuses).optional(),
      offerId: id.optional(),
      ...paging,
    },
    reply: pageOf(requestSchema),
  }),
  countNewKitRequests: route({
    method: 'GET',
    path: '/kit-requests/new-count',
    summary: 'How many requests wait for an answer',
    access,
    follows: ['kitRequest'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  getKitRequest: route({
    ...ofRequest,
    method: 'GET',
    path: '/kit-requests/:id',
    summary: 'A request for a kit',
    input: { id },
  }),
  addKitRequest: route({
    ...ofRequest,
    method: 'PUT',
    path: '/kit-offers/:offerId/requests/:id',
    summary: 'Enter a request that came by phone',
    input: { offerId: id, id, ...requestFields },
  }),
  declineKitRequest: route({
    ...ofRequest,
    method: 'POST',
    path: '/kit-requests/:id/decline',
    summary: 'Decline a request',
    input: { id },
  }),
  acceptKitRequest: route({
    ...ofRequest,
    method: 'POST',
    path: '/kit-requests/:id/accept',
    summary: 'Turn a request, once, into an order and a reserved deal',
    input: { id },
  }),

  listKitOrders: route({
    method: 'GET',
    path: '/kit-orders',
    summary: 'Orders, newest first, each in the state of its deal',
    access,
    kind: 'kitOrder',
    follows: ['deal'],
    input: paging,
    reply: pageOf(orderRowSchema),
  }),
};

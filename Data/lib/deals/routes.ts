import * as z from 'zod';

import { tillFields } from '../cash/schema';
import { day, id, moment, money, queryFlag, text, version } from '../fields';
import { itemSchema } from '../items/schema';
import { editOf } from '../records/record';
import { fileRoute, mediaTypes, pageOf, paging, route } from '../route';
import { dealSchema, dealStatuses, MAX_DEAL_LINES, payMethods } from './schema';

/** As many ids as fit in a URL that any proxy takes. */
export const MAX_PARTS_ASKED = 100;

const dealStep = <Shape extends z.ZodRawShape>(
  name: string,
  summary: string,
  input: Shape,
) =>
  route({
    method: 'POST',
    path: `/deals/:id/${name}`,
    summary,
    access: 'deals.work',
    kind: 'deal',
    input: { id, version, ...input },
    reply: dealSchema,
  });

const dealPaper = (name: string, summary: string) =>
  fileRoute({
    path: `/deals/:id/${name}`,
    summary,
    access: 'deals.work',
    mediaType: mediaTypes.pdf,
    input: { id },
  });

export const dealFilterFields = {
  q: text(200)
    .optional()
    .describe(
      "A deal's number, a phone, or words of the customer's name, articles and part names.",
    ),
  status: z.enum(dealStatuses).optional(),
  open: queryFlag.optional().describe('Reserved or paid.'),
  overdue: queryFlag.optional().describe('Reserved, and past the deadline.'),
  refundDue: queryFlag.optional(),
  archived: queryFlag.optional().describe('The archived drafts instead.'),
  customerId: id.optional(),
  issuedOn: day.optional().describe("The deals behind that day's count."),
  from: day.optional().describe('Moved revenue on this day or later.'),
  to: day.optional().describe('Moved revenue on this day or earlier.'),
  clerkId: id.optional().describe("Moved this user's revenue."),
  donorId: id.optional().describe('Has a sold part of this donor.'),
};
export type DealFilter = z.output<z.ZodObject<typeof dealFilterFields>>;

const reserveFields = {
  reservedUntil: moment.optional().describe('By default in three days.'),
};

const payBackFields = {
  ...tillFields,
  toBalance: z
    .boolean()
    .default(false)
    .describe("Leave the money on the customer's balance."),
};

export const dealRoutes = {
  listDeals: route({
    method: 'GET',
    path: '/deals',
    summary: 'Deals, newest first',
    access: 'deals.work',
    kind: 'deal',
    input: { ...dealFilterFields, ...paging },
    reply: pageOf(dealSchema),
  }),
  countOpenDeals: route({
    method: 'GET',
    path: '/deals/open-count',
    summary: 'How many deals wait for payment or hand-over',
    access: 'deals.work',
    follows: ['deal'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  listLineParts: route({
    method: 'GET',
    path: '/line-parts',
    summary: 'The cards behind some lines of a deal or a document',
    access: 'stock.read',
    kind: 'item',
    input: {
      itemIds: z
        .string()
        .transform(list => list.split(','))
        .pipe(z.array(id).max(MAX_PARTS_ASKED))
        .optional()
        .describe('Separated by commas.'),
    },
    reply: pageOf(itemSchema),
  }),
  getDeal: route({
    method: 'GET',
    path: '/deals/:id',
    summary: 'A deal',
    access: 'deals.work',
    kind: 'deal',
    input: { id },
    reply: dealSchema,
  }),
  saveDeal: route({
    method: 'PUT',
    path: '/deals/:id',
    summary: 'Create a draft, or change a deal that is not paid yet',
    access: 'deals.work',
    kind: 'deal',
    input: editOf({
      customerId: id.nullable(),
      reservedUntil: moment.describe('Only while the deal is reserved.'),
      lines: z
        .array(
          z.strictObject({
            itemId: id,
            price: money.optional().describe("By default the card's."),
          }),
        )
        .max(MAX_DEAL_LINES),
    }),
    reply: dealSchema,
  }),
  reserveItem: route({
    method: 'POST',
    path: '/items/:itemId/reserve',
    summary: 'Make a deal of one part and reserve it, all or nothing',
    access: 'deals.work',
    kind: 'deal',
    input: {
      itemId: id,
      dealId: id,
      customerId: id.nullish(),
      ...reserveFields,
    },
    reply: dealSchema,
  }),
  reserveDeal: dealStep(
    'reserve',
    'Reserve all the parts of a draft',
    reserveFields,
  ),
  payDeal: dealStep('pay', 'Take payment for a reserved deal', {
    payMethod: z.enum(payMethods),
    ...tillFields,
  }),
  issueDeal: dealStep('issue', 'Hand over a paid deal', {}),
  refundDeal: dealStep(
    'refund',
    'Take back the parts of a paid or issued deal, and pay its money back',
    payBackFields,
  ),
  stepBackDeal: dealStep('step-back', "Undo the deal's last step", {}),
  payOutDeal: dealStep('pay-out', 'Pay the refund that returns made due', {
    documentId: id.optional().describe('By default every unpaid return.'),
    ...payBackFields,
  }),
  undoPayOut: dealStep('undo-pay-out', "Reverse a return's mistaken payout", {
    documentId: id,
  }),
  archiveDeal: dealStep('archive', 'Archive a dropped draft', {}),
  restoreDeal: dealStep('restore', 'Bring an archived draft back', {}),
  getInvoice: dealPaper('invoice', "The deal's invoice"),
  getReceipt: dealPaper(
    'receipt',
    'The sales receipt of a paid deal. It is not a fiscal receipt',
  ),
};

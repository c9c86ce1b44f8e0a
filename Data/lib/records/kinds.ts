import type * as z from 'zod';

import { attachmentSchema } from '../attachments/schema';
import { callSchema } from '../calls/schema';
import { cashEntrySchema, deskSchema } from '../cash/schema';
import { channelSchema } from '../channels/schema';
import {
  chatMemberSchema,
  chatSchema,
  folderSchema,
  messageSchema,
} from '../chats/schema';
import { commentSchema } from '../comments/schema';
import { companySchema } from '../companies/schema';
import { balanceEntrySchema, customerSchema } from '../customers/schema';
import { dealSchema, revenueEntrySchema } from '../deals/schema';
import { deliverySchema } from '../deliveries/schema';
import { documentSchema } from '../documents/schema';
import { donorSchema } from '../donors/schema';
import { feedSchema } from '../feeds/schema';
import { importSchema } from '../imports/schema';
import { intakeSchema } from '../intakes/schema';
import { itemSchema } from '../items/schema';
import { labelBatchSchema } from '../labels/schema';
import { invitationSchema, memberSchema } from '../members/schema';
import { notificationSettingSchema } from '../notifications/schema';
import type { Right } from '../rights';
import { scanSchema, stocktakeSchema } from '../stocktakes/schema';
import { offerSchema, orderSchema, requestSchema } from '../storefront/schema';
import { siteSchema } from '../storefront/site';
import { taskSchema } from '../tasks/schema';
import { timeMarkSchema } from '../time/schema';
import { shelfSchema, warehouseSchema } from '../warehouses/schema';
import type { Stamp } from './record';

export interface KindRules {
  schema: z.ZodObject;
  /** Who is sent these records by the change feed. `sync/visibility.ts` narrows some. */
  right: Right;
  /** Making one leaves no history: the row itself says who made it, and when. */
  isLedger?: boolean;
  /** Fields that history leaves out. */
  untracked?: readonly string[];
}

/** Every kind of record that a company owns. */
export const kinds = {
  company: { schema: companySchema, right: 'member' },
  member: { schema: memberSchema, right: 'member' },
  invitation: { schema: invitationSchema, right: 'company.manage' },
  warehouse: { schema: warehouseSchema, right: 'member' },
  shelf: { schema: shelfSchema, right: 'stock.read' },
  donor: { schema: donorSchema, right: 'donors.read', untracked: ['photos'] },
  item: {
    schema: itemSchema,
    right: 'stock.read',
    untracked: ['lastShelfId', 'photos'],
  },
  comment: { schema: commentSchema, right: 'stock.read', isLedger: true },
  document: { schema: documentSchema, right: 'documents.work' },
  feed: { schema: feedSchema, right: 'stock.manage' },
  import: { schema: importSchema, right: 'stock.manage', isLedger: true },
  intake: { schema: intakeSchema, right: 'intake.work' },
  labelBatch: { schema: labelBatchSchema, right: 'stock.edit', isLedger: true },
  stocktake: {
    schema: stocktakeSchema,
    right: 'stocktake.work',
    untracked: ['scanned', 'shortages', 'surpluses', 'unknownCodes'],
  },
  scan: { schema: scanSchema, right: 'stocktake.work' },
  customer: { schema: customerSchema, right: 'customers.work' },
  balanceEntry: {
    schema: balanceEntrySchema,
    right: 'customers.work',
    isLedger: true,
  },
  deal: {
    schema: dealSchema,
    right: 'deals.work',
    untracked: ['history', 'undoneSteps'],
  },
  revenueEntry: {
    schema: revenueEntrySchema,
    right: 'analytics.read',
    isLedger: true,
  },
  call: { schema: callSchema, right: 'customers.work' },
  delivery: {
    schema: deliverySchema,
    right: 'deliveries.work',
    untracked: ['history'],
  },
  desk: { schema: deskSchema, right: 'member' },
  cashEntry: { schema: cashEntrySchema, right: 'cash.manage', isLedger: true },
  channel: { schema: channelSchema, right: 'customers.work' },
  chat: { schema: chatSchema, right: 'member' },
  chatMember: { schema: chatMemberSchema, right: 'member', isLedger: true },
  folder: { schema: folderSchema, right: 'chats.work' },
  message: { schema: messageSchema, right: 'member', isLedger: true },
  attachment: { schema: attachmentSchema, right: 'member', isLedger: true },
  task: { schema: taskSchema, right: 'tasks.work' },
  timeMark: { schema: timeMarkSchema, right: 'time.own' },
  notificationSetting: { schema: notificationSettingSchema, right: 'member' },
  site: { schema: siteSchema, right: 'member' },
  kitOffer: { schema: offerSchema, right: 'storefront.work' },
  kitRequest: { schema: requestSchema, right: 'storefront.work' },
  kitOrder: { schema: orderSchema, right: 'storefront.work' },
} satisfies Record<string, KindRules>;

export type Kind = keyof typeof kinds;
export const kindNames = Object.keys(kinds) as Kind[];

type Records = { [K in Kind]: z.infer<(typeof kinds)[K]['schema']> };
export type RecordOf<K extends Kind> = Records[K];
export type Draft<K extends Kind> = Omit<RecordOf<K>, keyof Stamp>;

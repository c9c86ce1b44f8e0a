import type { Generated } from 'kysely';

import type { User } from '@unbolt/data/auth/schema';
import type { Mailbox } from '@unbolt/data/channels/schema';
import type { HistoryEntry } from '@unbolt/data/history/schema';
import type { Kind, RecordOf } from '@unbolt/data/records/kinds';
import type { Position } from '@unbolt/integration-mail/inbox';

import type { ImportBatchRow, ImportedRow } from '../features/imports/rows';

interface Sales {
  companyId: string;
  revenue: number;
  parts: number;
}

/** Kept by triggers on items. A key may have several rows, to be summed. */
interface StockSums {
  companyId: string;
  count: number;
  value: number;
  cost: number;
}

/** Columns are named as the API's fields are, so rows need no mapping. */
export interface CompanyTables {
  companies: RecordOf<'company'>;
  members: RecordOf<'member'>;
  invitations: RecordOf<'invitation'>;
  counters: { companyId: string; name: string; value: number };
  changes: { companyId: string; kind: Kind; id: string; position: number };
  history: Omit<HistoryEntry, 'authorName'> & {
    companyId: string;
    kind: Kind;
    recordId: string;
    userId: string;
    deviceId: string | null;
  };
  outcomes: {
    companyId: string;
    userId: string;
    key: string;
    fingerprint: string;
    status: number;
    body: unknown;
    at: string;
  };

  warehouses: RecordOf<'warehouse'>;
  shelves: RecordOf<'shelf'> & { codeOrder: string; searchText: string };
  donors: RecordOf<'donor'> & { searchText: string };
  items: RecordOf<'item'> & {
    searchText: string;
    articleOrder: string;
    nameOrder: string;
    shelfOrder: string;
  };
  stockTotals: StockSums &
    Pick<
      RecordOf<'item'>,
      | 'warehouseId'
      | 'status'
      | 'deleted'
      | 'condition'
      | 'side'
      | 'frontRear'
      | 'exportGroup'
      | 'labelPrinted'
    >;
  stockDays: StockSums & { day: string };
  codes: { companyId: string; key: string; recordId: string | null };
  itemNumbers: { companyId: string; key: string; itemId: string };
  comments: RecordOf<'comment'>;

  feeds: RecordOf<'feed'>;
  imports: RecordOf<'import'>;
  importBatches: ImportBatchRow;
  importedRows: ImportedRow;

  intakes: RecordOf<'intake'>;
  labelBatches: RecordOf<'labelBatch'>;
  stocktakes: RecordOf<'stocktake'>;
  scans: RecordOf<'scan'>;
  documents: RecordOf<'document'>;
  customers: RecordOf<'customer'> & {
    nameOrder: string;
    phoneDigits: string;
    searchText: string;
  };
  balanceEntries: RecordOf<'balanceEntry'>;
  deals: RecordOf<'deal'> & { searchText: string };
  dealLines: {
    companyId: string;
    dealId: string;
    itemId: string;
    price: number;
    isLive: boolean;
  };
  revenueEntries: RecordOf<'revenueEntry'>;
  calls: RecordOf<'call'> & { phoneDigits: string; searchText: string };
  deliveries: RecordOf<'delivery'> & { searchText: string };
  desks: RecordOf<'desk'>;
  cashEntries: RecordOf<'cashEntry'>;

  cashDays: Pick<
    RecordOf<'cashEntry'>,
    'companyId' | 'day' | 'deskId' | 'method'
  > & { income: number; expense: number; payments: number };
  revenueDays: Sales & { day: string; clerkId: string };
  donorSales: Sales & { donorId: string };

  channels: RecordOf<'channel'>;
  channelSettings: {
    companyId: string;
    channelId: string;
    sealedSecret: string;
    providerUrl: string;
    mailbox: Mailbox | null;
    inboxPosition: Position | null;
  };
  channelEvents: {
    companyId: string;
    channelId: string;
    id: string;
    at: string;
  };

  chats: RecordOf<'chat'> & { searchText: string };
  chatMembers: RecordOf<'chatMember'>;
  /** Kept by triggers on messages and on read marks. */
  unreadChats: {
    companyId: string;
    memberId: string;
    chatId: string;
    readAt: string;
    writtenAt: string;
  };
  folders: RecordOf<'folder'>;
  notificationSettings: RecordOf<'notificationSetting'>;
  messages: RecordOf<'message'> & { searchText: string | null };
  attachments: RecordOf<'attachment'>;
  tasks: RecordOf<'task'> & { dueOrder: string };
  timeMarks: RecordOf<'timeMark'>;

  sites: RecordOf<'site'>;
  siteAddresses: { slug: string; companyId: string };
  kitOffers: RecordOf<'kitOffer'> & { searchText: string };
  kitRequests: RecordOf<'kitRequest'> & { isNew: boolean };
  kitOrders: RecordOf<'kitOrder'>;
}

export interface Tables extends CompanyTables {
  users: User & {
    passwordHash: string;
    /** The password goes back to the operator, and not to a company's link. */
    isVouchedFor: boolean;
  };
  passwordResets: {
    id: string;
    userId: string;
    managerId: string | null;
    expiresAt: string;
  };
  setupLinks: { id: string };
  sessions: {
    id: string;
    userId: string;
    generation: Generated<number>;
    receivedGeneration: Generated<number>;
    createdAt: string;
    rotatedAt: string;
    deviceName: string;
    isPhone: boolean;
  };
  housekeeping: { companyId: string; beganAt: string };
  strayFiles: { key: string; companyId: string; since: string };
  rateLimits: { key: string; count: number; resetsAt: string };
}

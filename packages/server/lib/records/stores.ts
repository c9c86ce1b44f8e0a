import type { Kind } from '@unbolt/data/records/kinds';

import { callStore } from '../features/calls/store';
import { chatStore, messageStore } from '../features/chats/store';
import { customerStore } from '../features/customers/store';
import { dealStore } from '../features/deals/store';
import { deliveryStore } from '../features/deliveries/store';
import { donorStore } from '../features/donors/store';
import { itemStore } from '../features/items/store';
import { labelBatchStore } from '../features/labels/store';
import { kitOfferStore, kitRequestStore } from '../features/storefront/store';
import { taskStore } from '../features/tasks/store';
import { shelfStore } from '../features/warehouses/store';
import type { Store } from './Store';

export const stores: { [K in Kind]: Store<K> } = {
  company: { table: 'companies' },
  member: { table: 'members' },
  invitation: { table: 'invitations' },
  warehouse: { table: 'warehouses' },
  shelf: shelfStore,
  donor: donorStore,
  item: itemStore,
  comment: { table: 'comments' },
  document: { table: 'documents' },
  feed: { table: 'feeds' },
  import: { table: 'imports' },
  intake: { table: 'intakes' },
  labelBatch: labelBatchStore,
  stocktake: { table: 'stocktakes' },
  scan: { table: 'scans' },
  customer: customerStore,
  balanceEntry: { table: 'balanceEntries' },
  deal: dealStore,
  revenueEntry: { table: 'revenueEntries' },
  call: callStore,
  delivery: deliveryStore,
  desk: { table: 'desks' },
  cashEntry: { table: 'cashEntries' },
  channel: { table: 'channels' },
  chat: chatStore,
  chatMember: { table: 'chatMembers' },
  folder: { table: 'folders' },
  notificationSetting: { table: 'notificationSettings' },
  message: messageStore,
  attachment: { table: 'attachments' },
  task: taskStore,
  timeMark: { table: 'timeMarks' },
  site: { table: 'sites' },
  kitOffer: kitOfferStore,
  kitRequest: kitRequestStore,
  kitOrder: { table: 'kitOrders' },
};

import type { Api } from '@unbolt/data/api';

import { analyticsReads } from './features/analytics/reads';
import { attachmentReads } from './features/attachments/reads';
import { callReads } from './features/calls/reads';
import { cashFiles } from './features/cash/files';
import { cashReads } from './features/cash/reads';
import { channelReads } from './features/channels/reads';
import { chatReads } from './features/chats/reads';
import { commentReads } from './features/comments/reads';
import { companyReads } from './features/companies/reads';
import { customerReads } from './features/customers/reads';
import { dealFiles } from './features/deals/files';
import { dealReads } from './features/deals/reads';
import { deliveryReads } from './features/deliveries/reads';
import { documentReads } from './features/documents/reads';
import { donorReads } from './features/donors/reads';
import { exportFiles } from './features/exports/files';
import { feedReads } from './features/feeds/reads';
import { historyReads } from './features/history/reads';
import { homeReads } from './features/home/reads';
import { importFiles } from './features/imports/files';
import { importReads } from './features/imports/reads';
import { inboxReads } from './features/inbox/reads';
import { intakeReads } from './features/intakes/reads';
import { itemReads } from './features/items/reads';
import { labelFiles } from './features/labels/files';
import { labelReads } from './features/labels/reads';
import { memberReads } from './features/members/reads';
import { notificationReads } from './features/notifications/reads';
import { photoReads } from './features/photos/reads';
import { searchReads } from './features/search/reads';
import { setupReads } from './features/setup/reads';
import { stocktakeReads } from './features/stocktakes/reads';
import { storefrontReads } from './features/storefront/reads';
import { suggestionReads } from './features/suggestions/reads';
import { syncReads } from './features/sync/reads';
import { taskReads } from './features/tasks/reads';
import { timeFiles } from './features/time/files';
import { timeReads } from './features/time/reads';
import { warehouseReads } from './features/warehouses/reads';
import type { FilesFor } from './FileReply';
import type { ReadsFor } from './records/Reads';

export const reads: ReadsFor<Api> = {
  ...analyticsReads,
  ...attachmentReads,
  ...callReads,
  ...cashReads,
  ...channelReads,
  ...chatReads,
  ...commentReads,
  ...companyReads,
  ...customerReads,
  ...dealReads,
  ...deliveryReads,
  ...documentReads,
  ...donorReads,
  ...historyReads,
  ...feedReads,
  ...homeReads,
  ...importReads,
  ...inboxReads,
  ...intakeReads,
  ...itemReads,
  ...labelReads,
  ...memberReads,
  ...photoReads,
  ...searchReads,
  ...setupReads,
  ...stocktakeReads,
  ...storefrontReads,
  ...suggestionReads,
  ...syncReads,
  ...taskReads,
  ...timeReads,
  ...notificationReads,
  ...warehouseReads,
};

export const files: FilesFor<Api> = {
  ...cashFiles,
  ...dealFiles,
  ...exportFiles,
  ...importFiles,
  ...labelFiles,
  ...timeFiles,
};

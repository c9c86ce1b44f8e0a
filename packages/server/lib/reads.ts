import type { Api } from '@unbolt/data/api';

import { analyticsReads } from './features/analytics/reads';
import { cashFiles } from './features/cash/files';
import { cashReads } from './features/cash/reads';
import { commentReads } from './features/comments/reads';
import { companyReads } from './features/companies/reads';
import { customerReads } from './features/customers/reads';
import { dealFiles } from './features/deals/files';
import { dealReads } from './features/deals/reads';
import { documentReads } from './features/documents/reads';
import { donorReads } from './features/donors/reads';
import { historyReads } from './features/history/reads';
import { homeReads } from './features/home/reads';
import { itemReads } from './features/items/reads';
import { searchReads } from './features/search/reads';
import { syncReads } from './features/sync/reads';
import { warehouseReads } from './features/warehouses/reads';
import type { FilesFor } from './FileReply';
import type { ReadsFor } from './records/Reads';

export const reads: ReadsFor<Api> = {
  ...analyticsReads,
  ...cashReads,
  ...commentReads,
  ...companyReads,
  ...customerReads,
  ...dealReads,
  ...documentReads,
  ...donorReads,
  ...historyReads,
  ...homeReads,
  ...itemReads,
  ...searchReads,
  ...syncReads,
  ...warehouseReads,
};

export const files: FilesFor<Api> = { ...cashFiles, ...dealFiles };

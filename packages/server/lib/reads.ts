import type { Api } from '@unbolt/data/api';

import { cashReads } from './features/cash/reads';
import { commentReads } from './features/comments/reads';
import { companyReads } from './features/companies/reads';
import { dealReads } from './features/deals/reads';
import { donorReads } from './features/donors/reads';
import { historyReads } from './features/history/reads';
import { homeReads } from './features/home/reads';
import { itemReads } from './features/items/reads';
import { searchReads } from './features/search/reads';
import { syncReads } from './features/sync/reads';
import { warehouseReads } from './features/warehouses/reads';
import type { ReadsFor } from './records/Reads';

export const reads: ReadsFor<Api> = {
  ...cashReads,
  ...commentReads,
  ...companyReads,
  ...dealReads,
  ...donorReads,
  ...historyReads,
  ...homeReads,
  ...itemReads,
  ...searchReads,
  ...syncReads,
  ...warehouseReads,
};

import type { companyRoutes } from '@unbolt/data/companies/routes';

import type { ReadsFor } from '../../records/Reads';

export const companyReads: ReadsFor<typeof companyRoutes> = {
  getCompany: ({ data }) => data.get('company', data.companyId),
};

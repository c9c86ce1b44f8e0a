import type { documentRoutes } from '@unbolt/data/documents/routes';

import { pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

export const documentReads: ReadsFor<typeof documentRoutes> = {
  listDocuments: ({ data }, { type, status, ...paging }) =>
    pageOf(
      data.records('document').where(where => where.and({ type, status })),
      { columns: ['number'], descending: true },
      paging,
    ),

  getDocument: ({ data }, { id }) => data.get('document', id),
};

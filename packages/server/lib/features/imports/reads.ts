import { type importRoutes, SHOWN_NOTES } from '@unbolt/data/imports/routes';

import { pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { wordedNotes } from './notes';

export const importReads: ReadsFor<typeof importRoutes> = {
  listImports: ({ data }, paging) =>
    pageOf(
      data.records('import'),
      { columns: ['createdAt', 'id'], descending: true },
      paging,
    ),

  getImport: ({ data }, { id }) => data.get('import', id),

  async listImportNotes({ data }, { id, language }) {
    const record = await data.get('import', id);
    const notes = [];
    for await (const page of wordedNotes(data, record, language, SHOWN_NOTES))
      notes.push(...page);
    return { notes };
  },
};

import * as z from 'zod';

import { id } from '../fields';
import { fileRoute, pageOf, paging, route } from '../route';
import { noteOutcomes } from './notes';
import { choicesSchema, importSchema } from './schema';
import { MAX_IMPORT_BYTES } from './table';

const ofImport = {
  access: 'stock.manage',
  kind: 'import',
  reply: importSchema,
} as const;

const getImportReport = fileRoute({
  path: '/imports/:id/report',
  summary: 'Every refused, skipped or noted row and every failed photo, as CSV',
  access: 'stock.manage',
  mediaType: 'text/csv',
  input: { id },
});

const wordedNoteSchema = z.object({
  outcome: z.enum(noteOutcomes),
  row: z.int(),
  column: z.string(),
  value: z.string(),
  cause: z.string().describe('A stable code.'),
  text: z.string(),
});
export type WordedNote = z.infer<typeof wordedNoteSchema>;

export const SHOWN_NOTES = 5;

export const importRoutes = {
  listImports: route({
    ...ofImport,
    method: 'GET',
    path: '/imports',
    summary: 'Imports, newest first',
    input: paging,
    reply: pageOf(importSchema),
  }),
  getImport: route({
    ...ofImport,
    method: 'GET',
    path: '/imports/:id',
    summary: 'An import, with its preview or its progress',
    input: { id },
  }),
  uploadImport: {
    ...route({
      ...ofImport,
      method: 'PUT',
      path: '/imports/:id',
      summary:
        'Begin to check a CSV or XLSX file, which is the body. Nothing is imported yet',
      input: {
        id,
        fileName: importSchema.shape.fileName,
        subject: choicesSchema.shape.subject,
      },
    }),
    maxBytes: MAX_IMPORT_BYTES,
  },
  checkImport: route({
    ...ofImport,
    method: 'POST',
    path: '/imports/:id/check',
    summary:
      'Check the file again with these choices, which replace the earlier ones',
    input: { id, ...choicesSchema.shape },
  }),
  startImport: route({
    ...ofImport,
    method: 'POST',
    path: '/imports/:id/start',
    summary:
      'Import what was previewed, go on after a stop, or try failed photos again',
    input: { id },
  }),
  cancelImport: route({
    ...ofImport,
    method: 'POST',
    path: '/imports/:id/cancel',
    summary: 'Stop. What has been imported stays',
    input: { id },
  }),
  listImportNotes: route({
    method: 'GET',
    path: '/imports/:id/notes',
    summary: `The report's first ${SHOWN_NOTES} lines of each outcome`,
    access: 'stock.manage',
    follows: ['import'],
    input: getImportReport.input.shape,
    reply: z.object({ notes: z.array(wordedNoteSchema) }),
  }),
  getImportReport,
};

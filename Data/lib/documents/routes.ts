import * as z from 'zod';

import { id, version } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import {
  documentSchema,
  documentStatuses,
  documentTypes,
  MAX_DOCUMENT_LINES,
} from './schema';

const wantedLineSchema = z.strictObject({
  itemId: id,
  dealId: id
    .nullish()
    .describe("In a return: the card's dealId as the client saw it."),
});
export type WantedLine = z.infer<typeof wantedLineSchema>;

const oneDocument = {
  access: 'documents.work',
  kind: 'document',
  reply: documentSchema,
} as const;

export const documentRoutes = {
  listDocuments: route({
    ...oneDocument,
    method: 'GET',
    path: '/documents',
    summary: 'Documents, newest first',
    input: {
      type: z.enum(documentTypes).optional(),
      status: z.enum(documentStatuses).optional(),
      ...paging,
    },
    reply: pageOf(documentSchema),
  }),
  getDocument: route({
    ...oneDocument,
    method: 'GET',
    path: '/documents/:id',
    summary: 'A document',
    input: { id },
  }),
  saveDocument: route({
    ...oneDocument,
    method: 'PUT',
    path: '/documents/:id',
    summary: 'Create or change a draft. Its lines are judged when it is posted',
    input: editOf({
      ...documentSchema.pick({ type: true, reason: true, toWarehouseId: true })
        .shape,
      lines: z.array(wantedLineSchema).max(MAX_DOCUMENT_LINES),
    }),
  }),
  postDocument: route({
    ...oneDocument,
    method: 'POST',
    path: '/documents/:id/post',
    summary:
      "Post a draft, all or nothing. A refusal has the bad line's itemId in its params",
    input: { id, version: version.optional() },
  }),
  cancelDocument: route({
    ...oneDocument,
    method: 'POST',
    path: '/documents/:id/cancel',
    summary: 'Drop a draft or, as a manager, undo a posted document',
    input: { id },
  }),
};

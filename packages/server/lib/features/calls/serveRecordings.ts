import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { id } from '@unbolt/data/fields';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';
import { requireRight } from '@unbolt/data/requireRight';

import { grantIn } from '../../media/MediaGrants';
import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { sendAttachment } from '../attachments/sendAttachment';

const pathOf = (callId: string) => `/api/calls/${callId}/recording`;
const pathSchema = z.object({ callId: id });

export const recordingUrl = (callId: string, grant: string) =>
  `${pathOf(callId)}?grant=${encodeURIComponent(grant)}`;

export function serveRecordings(
  app: FastifyInstance,
  { database, media, grants }: Services,
): void {
  app.get(pathOf(':callId'), async ({ params, query }, reply) => {
    const { callId } = parseOrRefuse(pathSchema, params);
    const grant = await grants.check(`call:${callId}`, grantIn(query));
    requireRight(grant.holder, 'customers.work');
    const data = new CompanyData(database.sql, grant.companyId);
    const { recording } = await data.get('call', callId);
    return sendAttachment(
      reply,
      media,
      grant,
      recording ?? refuse('not_found'),
    );
  });
}

import { PassThrough } from 'node:stream';

import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { fileVariants } from '@unbolt/data/attachments/url';
import { chatEventsPath, chatFilePath } from '@unbolt/data/buyerChat/paths';
import { id } from '@unbolt/data/fields';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';
import { slug } from '@unbolt/data/storefront/site';

import { visitorOf } from '../../http/visitorLimit';
import type { Services } from '../../Services';
import { sendAttachment } from '../attachments/sendAttachment';
import { enterChat } from './buyers';
import { ChatWatch } from './ChatWatch';

const shopSchema = z.object({ slug });
const fileSchema = shopSchema.extend({
  messageId: id,
  id,
  variant: z.enum(fileVariants),
});

export function serveBuyerChat(app: FastifyInstance, services: Services): void {
  const watch = new ChatWatch(services);
  app.addHook('preClose', async () => watch.stop());

  app.get(
    chatEventsPath(':slug'),
    { exposeHeadRoute: false },
    async (request, reply) => {
      const visit = { ...services, request };
      const asked = parseOrRefuse(shopSchema, request.params);
      const { data, externalId } = await enterChat(visit, asked.slug);
      const { companyId } = data;
      const stream = new PassThrough();
      watch.add({ companyId, externalId, visitor: visitorOf(visit), stream });
      return reply
        .type('text/event-stream')
        .headers({ 'cache-control': 'no-store', 'x-accel-buffering': 'no' })
        .send(stream);
    },
  );

  app.get(
    chatFilePath(':slug', ':messageId', ':id', ':variant'),
    async (request, reply) => {
      const asked = parseOrRefuse(fileSchema, request.params);
      const { data, messages } = await enterChat(
        { ...services, request },
        asked.slug,
      );
      const message = await messages
        ?.where('id', '=', asked.messageId)
        .executeTakeFirst();
      const file =
        message?.attachments.find(each => each.id === asked.id) ??
        refuse('not_found');
      const grant = { companyId: data.companyId, secondsLeft: 3600 };
      return sendAttachment(reply, services.media, grant, file, asked.variant);
    },
  );
}

import { timingSafeEqual } from 'node:crypto';
import { Readable } from 'node:stream';

import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { isLive } from '@unbolt/data/feeds/contents';
import { id } from '@unbolt/data/fields';
import { refuse } from '@unbolt/data/Problem';

import { limitVisitor } from '../../http/visitorLimit';
import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { feedFile } from './feedFile';
import { FEED_ROOT, secretFileName } from './link';
import { partPhotos } from './partPhotos';

const pace = { of: 'feeds', minutes: 1, perVisitor: 120 };

const pathSchema = z.object({
  id,
  secret: z.string().regex(/^[\da-f]{32}\.xml$/),
});

async function findFeed({ database, secretKey }: Services, params: unknown) {
  const asked = pathSchema.safeParse(params).data ?? refuse('not_found');
  const feed =
    (await database.sql
      .selectFrom('feeds')
      .selectAll()
      .where('id', '=', asked.id)
      .executeTakeFirst()) ?? refuse('not_found');
  const expected = Buffer.from(secretFileName(secretKey, feed));
  return timingSafeEqual(Buffer.from(asked.secret), expected)
    ? feed
    : refuse('not_found');
}

export function serveFeeds(app: FastifyInstance, services: Services): void {
  partPhotos.serve(app, services);
  app.get(`${FEED_ROOT}/:id/:secret`, async (request, reply) => {
    void reply.headers({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    });
    await limitVisitor({ ...services, request }, pace);
    const feed = await findFeed(services, request.params);
    const data = new CompanyData(services.database.sql, feed.companyId);
    const company = await data.get('company', feed.companyId);
    // An error, since an empty file would say that every part is gone.
    if (!isLive(feed, company.enabledSections)) refuse('feed_paused');
    const chunks =
      request.method === 'HEAD' ? [] : feedFile(services, data, company, feed);
    return reply
      .type('application/xml; charset=utf-8')
      .send(Readable.from(chunks, { objectMode: false }));
  });
}

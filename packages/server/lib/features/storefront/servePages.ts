import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { Problem } from '@unbolt/data/Problem';
import {
  cataloguePath,
  chatPath,
  kitPath,
  SHOP_ROOT,
} from '@unbolt/data/storefront/paths';
import { type PublicPage, slug } from '@unbolt/data/storefront/site';

import type { Services } from '../../Services';
import { enterShop } from './shops';

const pages: [path: string, needs?: PublicPage][] = [
  [cataloguePath(':slug'), 'hasCatalogue'],
  [kitPath(':slug', ':id'), 'hasCatalogue'],
  [chatPath(':slug'), 'hasChat'],
  [`${SHOP_ROOT}/*`],
];

const paramsSchema = z.object({ slug: slug.catch('') });

/** One document serves every public page, and also says that there is none. */
export function serveShopPages(app: FastifyInstance, services: Services): void {
  if (!app.hasReplyDecorator('sendFile')) return;
  for (const [path, page] of pages) {
    app.get(path, async (request, reply) => {
      const asked = paramsSchema.parse(request.params);
      try {
        await enterShop({ ...services, request }, asked.slug, page);
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        void reply.status(error.document.status);
      }
      // A browser's copy may be from when the page had another status.
      return reply.sendFile('shop.html', { etag: false, lastModified: false });
    });
  }
}

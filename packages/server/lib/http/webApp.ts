import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { refuse } from '@unbolt/data/Problem';

const NOT_A_SCREEN = /^\/(api|assets)([/?]|$)/;

/** Serves the built web app, whose screens all start from its one page. */
export async function serveWebApp(app: FastifyInstance, root?: string) {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        // An asset's name holds the hash of its content.
        const isAsset = /[\\/]assets[\\/][^\\/]+$/.test(path);
        void reply.header(
          'cache-control',
          isAsset ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) =>
    root && request.method === 'GET' && !NOT_A_SCREEN.test(request.url)
      ? reply.sendFile('index.html')
      : refuse('not_found'),
  );
}

import type { Readable } from 'node:stream';

import type { FastifyInstance } from 'fastify';

export const BODY_MS = 60_000;
/** Long enough for a video over a weak signal. */
export const UPLOAD_MS = 30 * 60_000;

const deadlines = new WeakMap<Readable, NodeJS.Timeout>();

/** For a file whose sender has been admitted, which may take `UPLOAD_MS`. */
export const liftDeadline = (body: Readable) =>
  clearTimeout(deadlines.get(body));

/** Node has one time limit for all requests, and that has to suit uploads. */
export function cutSlowBodies(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw, headers }, _reply, done) => {
    if (headers['content-length'] || headers['transfer-encoding']) {
      const cut = () => raw.complete || raw.readableEnded || raw.destroy();
      deadlines.set(raw, setTimeout(cut, BODY_MS).unref());
      raw.once('close', () => liftDeadline(raw));
    }
    done();
  });
}

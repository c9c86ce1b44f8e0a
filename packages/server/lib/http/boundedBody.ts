import { Readable } from 'node:stream';

import type { FastifyInstance } from 'fastify';

import { Problem, refuse } from '@unbolt/data/Problem';

import { liftDeadline } from './slowBodies';

async function* upTo(body: Readable, maxBytes: number) {
  liftDeadline(body);
  let received = 0;
  try {
    // A destroyed request could not be told why it was refused.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      received += (chunk as Buffer).length;
      if (received > maxBytes) refuse('too_large');
      yield chunk;
    }
  } catch (error) {
    if (error instanceof Problem) throw error;
    refuse('malformed_request', { reason: 'the file was cut short.' });
  }
}

/** A body that fails as soon as it passes its limit, whatever size it declared. */
export const boundedBody = (body: Readable, maxBytes: number) =>
  Readable.from(upTo(body, maxBytes), { objectMode: false });

/** In this scope a body is left to its handler, whatever type it claims. */
export function leaveBodiesUnread(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
  // A body that was given up halfway would block its connection's next request.
  scope.addHook('onResponse', async ({ raw }) => void raw.resume());
}

import { Readable } from 'node:stream';

import { Problem, refuse } from '@unbolt/data/Problem';

async function* upTo(body: Readable, maxBytes: number) {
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

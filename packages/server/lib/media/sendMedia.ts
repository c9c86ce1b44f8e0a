import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import { refuse } from '@unbolt/data/Problem';

import type { MediaStore } from './MediaStore';

const UNSATISFIABLE = -1;

/** Streams a stored file, or the one range of it that is asked for. */
export async function sendMedia(
  reply: FastifyReply,
  media: MediaStore,
  file: {
    key: string;
    type: string;
    maxAgeSeconds: number;
    disposition?: string;
  },
) {
  const size = (await media.sizeOf(file.key)) ?? refuse('not_found');
  const asked = parseRange(size, reply.request.headers.range ?? '', {
    combine: true,
  });
  if (asked === UNSATISFIABLE) {
    return reply.status(416).header('content-range', `bytes */${size}`).send();
  }

  const isOneRange =
    Array.isArray(asked) && asked.type === 'bytes' && asked.length === 1;
  const range = isOneRange ? asked[0] : undefined;
  if (range) {
    void reply
      .status(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  }
  return reply
    .type(file.type)
    .headers({
      ...(file.disposition && { 'content-disposition': file.disposition }),
      'accept-ranges': 'bytes',
      'cache-control': `private, max-age=${file.maxAgeSeconds}, immutable`,
      'content-length': range ? range.end - range.start + 1 : size,
    })
    .send(await media.read(file.key, range));
}

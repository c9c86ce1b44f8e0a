import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

import { PROBLEM_JSON } from './problems';

const compress = promisify(gzip);

/** Above a page of 50 cards, which is quicker to send as it is. */
const COMPRESS_FROM_BYTES = 128 * 1024;

/** A device's first download shrinks to a tenth, which matters on a shed's signal. */
export async function sendJson(
  reply: FastifyReply,
  status: number,
  json: string,
) {
  void reply
    .status(status)
    .type(status < 400 ? 'application/json; charset=utf-8' : PROBLEM_JSON);
  const isCompressed =
    json.length >= COMPRESS_FROM_BYTES &&
    reply.request.headers['accept-encoding']?.includes('gzip');
  return isCompressed
    ? reply
        .header('content-encoding', 'gzip')
        .send(await compress(json, { level: 1 }))
    : reply.send(json);
}

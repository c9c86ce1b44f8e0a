import type { Socket } from 'node:net';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Problem } from '@unbolt/data/Problem';

import { isUnavailable } from '../database/errors';

export const PROBLEM_JSON = 'application/problem+json; charset=utf-8';

function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 403 || statusCode === 404) return new Problem('not_found');
  if (statusCode === 413 || statusCode === 414) return new Problem('too_large');
  if (statusCode === 415) return new Problem('unsupported_media_type');
  if (statusCode < 500) {
    return new Problem('malformed_request', { params: { reason: message } });
  }
  return new Problem(
    isUnavailable(error) ? 'database_unavailable' : 'server_fault',
  );
}

export function sendProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { document } = asProblem(error);
  if (document.status >= 500) {
    request.log.error({ req: request, err: error }, document.title);
  }
  if (document.status === 429) {
    void reply.header('retry-after', Number(document.params?.minutes) * 60);
  }
  void reply
    .status(document.status)
    .type(PROBLEM_JSON)
    .send(JSON.stringify(document));
}

/** For requests that Node's own parser gives up on, before any route is known. */
export function answerUnparsed(error: NodeJS.ErrnoException, socket: Socket) {
  // Any 4xx would be a final refusal. A cut connection makes the client try again.
  if (error.code === 'ERR_HTTP_REQUEST_TIMEOUT') return void socket.destroy();
  const statusCode = error.code === 'HPE_HEADER_OVERFLOW' ? 413 : 400;
  const { document } = asProblem({ statusCode, message: error.message });
  const body = JSON.stringify(document);
  const head = [
    `HTTP/1.1 ${statusCode} ${document.title}`,
    `Content-Type: ${PROBLEM_JSON}`,
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

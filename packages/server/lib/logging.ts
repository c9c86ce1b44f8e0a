import {
  type FastifyInstance,
  type FastifyRequest,
  LogController,
  type LogLevel,
} from 'fastify';
import pg from 'pg';

import { isBadValue, isUnavailable } from './database/errors';

/**
 * Only what is known to be safe. Errors carry rows, statements, addresses and
 * passwords in their other fields, and quote bad values in their messages.
 */
export function describeError(thrown: unknown) {
  const error: NodeJS.ErrnoException =
    thrown instanceof Error ? thrown : new Error(typeof thrown);
  const quotesOnlyNames =
    error instanceof pg.DatabaseError && !isBadValue(error);
  const message = quotesOnlyNames
    ? error.message
    : error.message.replace(/".*"/s, '"…"');
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .match(/(?<=^ +)at .+/gm);
  return {
    type: error.constructor.name,
    code: error.code,
    message: message.replace(/(?<=:\/\/)\S+/g, '…'),
    stack: frames && !isUnavailable(error) ? frames.join('\n') : '',
  };
}

/** The route's pattern and not the URL, whose path and query hold grants, links' secrets and searches. */
const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({
  method,
  route: routeOptions.url,
});

/** Fastify's options for a log of JSON lines. */
export const logging = (level: LogLevel) => ({
  logController: new LogController({ disableRequestLogging: true }),
  logger: {
    level,
    serializers: { err: describeError, req: describeRequest },
    // Plugins log URLs under these names.
    redact: ['path', 'url'],
  },
});

export function logRequests(app: FastifyInstance): void {
  if (!['info', 'debug'].includes(app.log.level)) return;
  app.addHook(
    'onResponse',
    async (req, { statusCode: status, elapsedTime }) => {
      req.log.info({ req, status, ms: Math.round(elapsedTime) }, 'answered');
    },
  );
}

import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { GATEWAY_PATH } from '@unbolt/data/channels/schema';
import { id } from '@unbolt/data/fields';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';
import {
  type InboundEvent,
  inboundEvents,
  MAX_EVENT_BYTES,
  outsideId,
} from '@unbolt/integration-gateway/events';

import { bytesOf } from '../../bytesOf';
import { boundedBody, leaveBodiesUnread } from '../../http/boundedBody';
import { spend } from '../../http/rateLimit';
import type { Services } from '../../Services';
import { storable } from './faults';
import { findLine } from './Line';
import { takeEvent } from './takeEvent';

export const MAX_EVENTS_A_MINUTE = 600;

const pathSchema = z.object({ id });
const headerSchema = z.object({ 'webhook-id': outsideId });

/** An event, its data, its files, and a file. */
const EVENT_DEPTH = 4;

/** Many programs write an absent field as null, or cut a buyer's text inside an emoji. */
function tidied(value: unknown, depth = EVENT_DEPTH): unknown {
  if (value === null) return undefined;
  if (typeof value === 'string') return storable(value, Infinity);
  if (typeof value !== 'object' || depth === 0) return value;
  const inner = (each: unknown) => tidied(each, depth - 1);
  return Array.isArray(value)
    ? value.map(inner)
    : Object.fromEntries(
        Object.entries(value).map(([key, each]) => [key, inner(each)]),
      );
}

export function serveGateway(app: FastifyInstance, services: Services): void {
  const { database, clock, secretKey } = services;

  void app.register(async scope => {
    // The signature is of the body's very bytes.
    leaveBodiesUnread(scope);
    scope.post(GATEWAY_PATH, async ({ params, headers, ip, raw }, reply) => {
      const path = parseOrRefuse(pathSchema, params);
      const { channel, secret } =
        (await findLine(database.sql, secretKey, path.id)) ??
        refuse('not_found');
      const { kind, name } = channel;
      if (kind === 'mail') return refuse('not_found');
      if (!secret) {
        return refuse('bad_signature', {
          reason: 'The secret must be replaced',
        });
      }
      // Counted by sender, so that a stranger cannot use up the provider's share.
      const allowance = {
        key: `gateway ${channel.id} ${ip}`,
        limit: MAX_EVENTS_A_MINUTE,
        windowMs: 60_000,
      };
      await spend(database.sql, allowance, clock.now());
      if (Number(headers['content-length']) > MAX_EVENT_BYTES)
        refuse('too_large');

      const { readSigned } =
        await import('@unbolt/integration-gateway/signing');
      const body = await bytesOf(boundedBody(raw, MAX_EVENT_BYTES));
      const sent = readSigned(secret, body, headers);
      if (channel.archived) refuse('channel_closed', { name });
      await takeEvent(
        services,
        channel,
        parseOrRefuse(headerSchema, headers)['webhook-id'],
        parseOrRefuse<InboundEvent>(inboundEvents[kind], tidied(sent)),
      );
      return reply.status(204).send();
    });
  });
}

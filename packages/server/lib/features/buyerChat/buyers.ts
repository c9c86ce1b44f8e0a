import { hash, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { refuse } from '@unbolt/data/Problem';

import type { Exchange } from '../../http/Handlers';
import type { Visit } from '../../http/visitorLimit';
import { enterShop } from '../storefront/shops';

const COOKIE = 'unbolt_buyer';
const YEAR_S = 365 * 24 * 60 * 60;

export function secretOf({ server, headers }: FastifyRequest) {
  const secret = server.parseCookie(headers.cookie ?? '')[COOKIE];
  return secret && /^[\w-]{43}$/.test(secret) ? secret : undefined;
}

export const newSecret = () => randomBytes(32).toString('base64url');

export function remember({ reply, publicUrl }: Exchange, secret: string): void {
  const cookie = reply.server.serializeCookie(COOKIE, secret, {
    path: '/api/shops',
    httpOnly: true,
    sameSite: 'lax',
    secure:
      publicUrl().startsWith('https:') || reply.request.protocol === 'https',
    maxAge: YEAR_S,
  });
  void reply.header('set-cookie', cookie);
}

/**
 * No request names a chat: it is found by the hash of the buyer's secret. So
 * nothing that staff see, or that a database copy holds, opens it.
 */
export async function enterChat(
  visit: Visit,
  slug: string,
  secret = secretOf(visit.request),
) {
  const { data } = await enterShop(visit, slug, 'hasChat');
  if (!secret) refuse('chat_needs_cookies');
  const externalId = hash('sha256', `${data.companyId} ${secret}`, 'base64url');
  const chat = await data
    .from('chats')
    .select('id')
    .where('channelId', 'is', null)
    .where(where => where.and({ kind: 'customer', externalId }))
    .executeTakeFirst();
  return {
    data,
    externalId,
    /** Absent until the buyer has written. */
    messages: chat && data.records('message').where('chatId', '=', chat.id),
  };
}

import { createHmac, timingSafeEqual } from 'node:crypto';

import type { LinkPurpose } from '@unbolt/data/auth/links';
import { refuse } from '@unbolt/data/Problem';

import type { Exchange } from '../../http/Handlers';
import { spend } from '../../http/rateLimit';

export const LINK_TRIES = 100;
const WINDOW_MS = 15 * 60_000;

/** A secret is derived from the id of the row that it opens, so a copy of the database holds none. */
export function secretFor(key: string, purpose: LinkPurpose, id: string) {
  const proof = createHmac('sha256', key).update(`link ${purpose} ${id}`);
  return `${id}.${proof.digest('hex').slice(0, 32)}`;
}

/** The id behind a secret that anyone has sent. Each try counts against their address. */
export async function openLink(
  { database, clock, request, secretKey }: Exchange,
  purpose: LinkPurpose,
  secret: string,
): Promise<string> {
  await spend(
    database.sql,
    { key: `link ${request.ip}`, limit: LINK_TRIES, windowMs: WINDOW_MS },
    clock.now(),
  );
  const [id = ''] = secret.split('.');
  const sent = Buffer.from(secret);
  const expected = Buffer.from(secretFor(secretKey, purpose, id));
  return sent.length === expected.length && timingSafeEqual(sent, expected)
    ? id
    : refuse('link_spent');
}

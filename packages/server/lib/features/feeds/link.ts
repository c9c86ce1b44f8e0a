import { createHmac } from 'node:crypto';

import type { Feed } from '@unbolt/data/feeds/schema';

export const FEED_ROOT = '/api/published-feeds';

/** The secret is derived, so no record, history or copy of the database holds it. */
export function secretFileName(secretKey: string, { id, linkNumber }: Feed) {
  const proof = createHmac('sha256', secretKey).update(
    `feed ${id} ${linkNumber}`,
  );
  return `${proof.digest('hex').slice(0, 32)}.xml`;
}

export const feedPath = (secretKey: string, feed: Feed) =>
  `${FEED_ROOT}/${feed.id}/${secretFileName(secretKey, feed)}`;

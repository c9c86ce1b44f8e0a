import type { Message } from '@unbolt/data/chats/schema';
import { oldestFirst } from '@unbolt/data/search/smallLists';

/** Pages that run away from one point of a chat, so that the last row is the farthest. */
interface Side {
  rows: readonly Message[];
  hasMore: boolean;
}

const placeOf = ({ createdAt, id }: Message) => createdAt + id;

function edgeOf({ rows, hasMore }: Side) {
  const farthest = hasMore && rows.at(-1);
  return farthest ? placeOf(farthest) : undefined;
}

/**
 * The unbroken run of a chat that the pages cover, oldest first. A message that
 * the socket brought from beyond an edge stays out until the pages reach it.
 */
export function spanOf(older: Side, newer: Side): Message[] {
  const [from, to] = [edgeOf(older), edgeOf(newer)];
  const latest = new Map<string, Message>();
  for (const message of [...older.rows, ...newer.rows]) {
    const place = placeOf(message);
    if (place < (from ?? place) || place > (to ?? place)) continue;
    if (message.version > (latest.get(message.id)?.version ?? 0)) {
      latest.set(message.id, message);
    }
  }
  return oldestFirst([...latest.values()]);
}

import type { Kind } from '@unbolt/data/records/kinds';
import { requireKnownPosition } from '@unbolt/data/sync/cursor';
import { type Change, changeOf } from '@unbolt/data/sync/schema';
import { type ChatFinder, chatIdsIn } from '@unbolt/data/sync/visibility';

import { type CompanyData, isAnyOf } from '../../records/CompanyData';

/** A restore moves the start past every cursor that was given out before it. */
async function feedSpan(data: CompanyData) {
  const counters = await data
    .from('counters')
    .select(['name', 'value'])
    .where('name', 'in', ['changes', 'changesStart'])
    .execute();
  const valueOf = (name: string) =>
    counters.find(counter => counter.name === name)?.value ?? 0;
  return { start: valueOf('changesStart'), head: valueOf('changes') };
}

/** The position of the company's latest committed change. */
export const feedHead = async (data: CompanyData) =>
  (await feedSpan(data)).head;

export interface FeedPage {
  /** Not yet cut to what any one member may see. */
  changes: Change[];
  findChat: ChatFinder;
  position: number;
  hasMore: boolean;
}

/**
 * Records are read as they are now. One that changes during the read moves
 * past the head, so the next read brings it.
 */
export async function readFeed(
  data: CompanyData,
  after: number,
  wanted: readonly Kind[],
  limit: number,
): Promise<FeedPage> {
  const { start, head } = await feedSpan(data);
  requireKnownPosition(after, head, start);
  const entries = await data
    .from('changes')
    .select(['kind', 'id', 'position'])
    .where('position', '>', after)
    .where('position', '<=', head)
    .where(isAnyOf('kind', wanted))
    .orderBy('position')
    .limit(limit)
    .execute();

  const found = new Map<string, Change>();
  for (const kind of new Set(entries.map(entry => entry.kind))) {
    const ids = entries.flatMap(entry => (entry.kind === kind ? entry.id : []));
    for (const record of await data.getMany(kind, ids)) {
      found.set(kind + record.id, changeOf(kind, record.id, record));
    }
  }

  const chatIds = chatIdsIn([...found.values()]);
  const chats = chatIds.length > 0 ? await data.getMany('chat', chatIds) : [];
  const chatsById = new Map(chats.map(chat => [chat.id, chat]));

  const position = entries[limit - 1]?.position ?? head;
  return {
    changes: entries.map(
      ({ kind, id }) => found.get(kind + id) ?? changeOf(kind, id, null),
    ),
    findChat: id => chatsById.get(id),
    position,
    hasMore: position < head,
  };
}

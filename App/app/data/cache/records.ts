import { api } from '@unbolt/data/api';
import type { Kind } from '@unbolt/data/records/kinds';
import type { Page } from '@unbolt/data/route';
import type { Change } from '@unbolt/data/sync/schema';

import type { DataState, DataStore } from '../DataStore';
import { type Question, replies } from './replies';

interface Versioned {
  id: string;
  version: number;
}

type Cached = Partial<Page<object> & { pages: Page<object>[] }>;

/** A reply is one record or pages of them. A search hit holds its record under the kind's name. */
export function recordsIn(reply: unknown, name: keyof typeof api, kind: Kind) {
  const cached = reply as Cached;
  const rows = cached.pages?.flatMap(page => page.data) ??
    cached.data ?? [cached];
  return (
    api[name].kind === kind
      ? rows
      : rows.flatMap(row => row[kind as keyof object] ?? [])
  ) as Versioned[];
}

const cachedReplies = ({ replies: { queries } }: DataState) =>
  Object.values(queries).flatMap(entry =>
    entry?.data
      ? {
          endpoint: entry.endpointName as 'read',
          question: entry.originalArgs as unknown as Question,
          reply: entry.data,
        }
      : [],
  );

/** The newest copy of a record in any cached reply, so that a card opens at once. */
export function findCached(state: DataState, kind: Kind, id: string) {
  return cachedReplies(state)
    .flatMap(({ question, reply }) => recordsIn(reply, question.name, kind))
    .filter(record => record.id === id)
    .sort((a, b) => b.version - a.version)[0];
}

/** Brings every cached copy of these records up to date, leaving other rows as they are. */
export function patchCached(
  store: DataStore,
  changes: readonly Change[],
): void {
  const fresh = new Map(changes.map(({ id, record }) => [id, record]));
  const kinds = [...new Set(changes.map(change => change.kind))];
  const outdatedIn = (reply: unknown, { name }: Question) =>
    kinds
      .flatMap(kind => recordsIn(reply, name, kind))
      .filter(({ id, version }) => version < (fresh.get(id)?.version ?? 0));

  for (const { endpoint, question, reply } of cachedReplies(store.getState())) {
    if (outdatedIn(reply, question).length === 0) continue;
    store.dispatch(
      replies.util.updateQueryData(endpoint, question, draft => {
        for (const record of outdatedIn(draft, question)) {
          Object.assign(record, fresh.get(record.id));
        }
      }),
    );
  }
}

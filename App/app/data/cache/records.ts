import {
  api,
  type CommandName,
  type ReadName,
  routeNames,
} from '@unbolt/data/api';
import type { Kind } from '@unbolt/data/records/kinds';
import type { Page } from '@unbolt/data/route';
import type { Change } from '@unbolt/data/sync/schema';

import type { DataState, DataStore } from '../DataStore';
import type { Versioned } from '../outbox/entries';
import type { Question } from './Question';
import { replies } from './replies';

/** `hasUnsent` marks the copy's answers that hold edits which the server may yet refuse. */
type Rows = Page<object> & { hasUnsent?: true };
type Cached = Partial<Rows & { pages: Rows[] }>;

const pagesOf = (reply: unknown): Cached[] =>
  (reply as Cached).pages ?? [reply as Cached];

const isConfirmed = (reply: Cached) =>
  !pagesOf(reply).some(page => page.hasUnsent);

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
    .filter(({ reply }) => isConfirmed(reply))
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
    // Reading a draft is slow, so a long list's other pages are left alone.
    const outdated = pagesOf(reply).flatMap((page, index) =>
      outdatedIn(page, question).length > 0 ? index : [],
    );
    if (outdated.length === 0) continue;
    store.dispatch(
      replies.util.updateQueryData(endpoint, question, draft => {
        const records = outdated.flatMap(index =>
          outdatedIn(pagesOf(draft)[index], question),
        );
        for (const record of records) {
          Object.assign(record, fresh.get(record.id));
        }
      }),
    );
  }
}

/** Makes a write's reply the record's card, so that a new record never vanishes on being sent. */
export function cacheSaved(
  store: DataStore,
  command: CommandName,
  saved: Versioned,
): void {
  const { kind, reply } = api[command];
  const name = routeNames.find(
    (read): read is ReadName =>
      api[read].method === 'GET' && api[read].reply === reply,
  );
  if (!name || !kind) return;
  const cached = findCached(store.getState(), kind, saved.id);
  const value = cached && cached.version > saved.version ? cached : saved;
  const arg = { name, input: { id: saved.id } };
  store.dispatch(
    replies.util.upsertQueryEntries([{ endpointName: 'read', arg, value }]),
  );
}

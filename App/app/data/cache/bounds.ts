import { isAnyOf, type Reducer } from '@reduxjs/toolkit';

import { type Failure, isRefusal } from '../Failure';
import { isStockRead } from '../stock/stockReads';
import { lostChats, mayQuote } from './lostChats';
import type { Question } from './Question';
import { replies, repliesOutdated } from './replies';

export type RepliesState = ReturnType<typeof replies.reducer>;
type Queries = RepliesState['queries'];

const MAX_REPLIES = 300;
/** Counted apart, so that typing searches never pushes out what the copy cannot answer. */
export const MAX_STOCK_REPLIES = 60;

/** The replies within the bounds, those most worth keeping first. */
export function worthKeeping(queries: Queries) {
  const latest = Object.entries(queries)
    .flatMap(([key, entry]) => (entry ? { key, entry } : []))
    .sort(
      (a, b) =>
        (b.entry.startedTimeStamp ?? 0) - (a.entry.startedTimeStamp ?? 0),
    );
  const ofStock = (isWanted: boolean) =>
    latest.filter(
      ({ entry }) =>
        isStockRead((entry.originalArgs as unknown as Question).name) ===
        isWanted,
    );
  return [
    ...ofStock(false).slice(0, MAX_REPLIES),
    ...ofStock(true).slice(0, MAX_STOCK_REPLIES),
  ];
}

const { read, list } = replies.endpoints;
const isSettled = isAnyOf(
  read.matchFulfilled,
  read.matchRejected,
  list.matchFulfilled,
  list.matchRejected,
);

/** Drops the oldest replies that no screen shows, and what the server now refuses to give. */
export const boundedReplies: Reducer<RepliesState> = (before, action) => {
  const state = replies.reducer(before, action);
  const isOutdated = repliesOutdated.match(action);
  const hasGrown = isSettled(action) && state.queries !== before?.queries;
  if (!isOutdated && !hasGrown) return state;

  const asked = isSettled(action) ? action.meta.arg.queryCacheKey : '';
  const lost = lostChats(before?.queries[asked], state.queries[asked]);
  const kept = new Set(
    (isOutdated ? [] : worthKeeping(state.queries))
      .filter(({ key, entry }) => key === asked || !mayQuote(entry, lost))
      .map(({ key }) => key),
  );
  const queries: Queries = {};
  for (const [key, entry] of Object.entries(state.queries)) {
    const isShown = Object.keys(state.subscriptions[key] ?? {}).length > 0;
    if (!kept.has(key) && !isShown && entry?.status !== 'pending') continue;
    const isWithdrawn = entry?.error && isRefusal(entry.error as Failure);
    queries[key] =
      isWithdrawn && entry.data
        ? ({ ...entry, data: undefined } as typeof entry)
        : entry;
  }
  return { ...state, queries };
};

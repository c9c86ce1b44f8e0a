import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';

import type { Page } from '@unbolt/data/route';

import { type Failure, failureOf } from '../Failure';
import type { Answerer, Question } from './Question';

type Cache = CombinedState<EndpointDefinitions, never, 'replies'>;

export const repliesRestored = createAction<object>('replies/restored');

/** What was cached came from a server whose data has since been replaced. */
export const repliesOutdated = createAction('replies/outdated');

const ask: BaseQueryFn<Question, unknown, Failure> = async (
  question,
  { extra, getState, queryCacheKey = '' },
) => {
  const { queries } = (getState() as { replies: Cache }).replies;
  const isCached = queries[queryCacheKey]?.data !== undefined;
  try {
    return { data: await (extra as Answerer)(question, isCached) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** Every read's latest reply. `useRead` and `useList` give it its types. */
export const replies = createApi({
  reducerPath: 'replies',
  baseQuery: ask,
  // `boundedReplies` drops replies by number, not by age.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    repliesRestored.match(action)
      ? ({
          queries: action.payload,
          mutations: {},
          provided: { tags: {}, keys: {} },
        } as Cache)
      : undefined,
  endpoints: build => ({
    read: build.query<unknown, Question>({ query: question => question }),
    list: build.infiniteQuery<Page<unknown>, Question, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg: { name, input }, pageParam }) => ({
        name,
        input: { ...input, cursor: pageParam ?? undefined },
      }),
    }),
  }),
});

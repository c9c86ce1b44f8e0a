import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { Input, ReadName } from '@unbolt/data/api';
import type { Page } from '@unbolt/data/route';

import type { ApiClient } from '../ApiClient';
import { type Failure, failureOf } from '../Failure';

export interface Question {
  name: ReadName;
  input: object;
}

const askServer: BaseQueryFn<Question, unknown, Failure> = async (
  { name, input },
  { extra },
) => {
  try {
    const client = extra as ApiClient;
    return { data: await client.request(name, input as Input<ReadName>) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** Every read's latest reply. `useRead` and `useList` give it its types. */
export const replies = createApi({
  reducerPath: 'replies',
  baseQuery: askServer,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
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

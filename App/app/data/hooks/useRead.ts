import { useMemo } from 'react';
import { skipToken } from '@reduxjs/toolkit/query';

import { api, type Input, type ReadName, type Reply } from '@unbolt/data/api';

import { findCached } from '../cache/records';
import { replies } from '../cache/replies';
import type { Failure } from '../Failure';
import { useRuntime } from '../Runtime';
import { recordIdOf, useLiveRefresh } from './useLiveRefresh';

export interface Read<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  retry(): void;
}

/** A route's reply, kept live. With `null` for its input it asks nothing. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name> | null,
): Read<Reply<Name>> {
  const { store } = useRuntime();
  const question = input ? { name, input } : undefined;
  const { currentData, error, refetch } = replies.endpoints.read.useQuery(
    question ?? skipToken,
    { selectFromResult: ({ currentData, error }) => ({ currentData, error }) },
  );
  useLiveRefresh(question, refetch);

  const { kind } = api[name];
  const awaitedId = question && !currentData ? recordIdOf(question) : undefined;
  const listed = useMemo(
    () =>
      kind && awaitedId
        ? findCached(store.getState(), kind, awaitedId)
        : undefined,
    [store, kind, awaitedId],
  );

  return {
    data: (currentData ?? listed) as Reply<Name> | undefined,
    failure: error as Failure | undefined,
    retry: () => void refetch(),
  };
}

import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { skipToken } from '@reduxjs/toolkit/query';

import { api, type Input, type ReadName, type Reply } from '@unbolt/data/api';

import { recordIdOf } from '../cache/Question';
import { findCached } from '../cache/records';
import { replies } from '../cache/replies';
import { type Failure, isRefusal } from '../Failure';
import { overlayRecord } from '../outbox/overlay';
import { useRuntime } from '../Runtime';
import { selectUnsent } from '../syncStatus';
import { useLiveRefresh } from './useLiveRefresh';
import { useQuestion } from './useQuestion';

export interface Read<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  retry(): void;
}

const selectShown = ({
  currentData,
  error,
}: {
  currentData?: unknown;
  error?: unknown;
}) => ({ currentData, error });

/** A route's reply, kept live. With `null` for its input it asks nothing. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name> | null,
): Read<Reply<Name>> {
  const { store } = useRuntime();
  const question = useQuestion(name, input);
  const { currentData, error, refetch } = replies.endpoints.read.useQuery(
    question ?? skipToken,
    { selectFromResult: selectShown },
  );
  useLiveRefresh(question, 'read', refetch);

  const { kind } = api[name];
  const failure = error as Failure | undefined;
  const isAwaited = !currentData && !(failure && isRefusal(failure));
  const awaitedId = question && isAwaited ? recordIdOf(question) : undefined;
  const listed = useMemo(
    () =>
      kind && awaitedId
        ? findCached(store.getState(), kind, awaitedId)
        : undefined,
    [store, kind, awaitedId],
  );

  const known = currentData ?? listed;
  const unsent = useSelector(selectUnsent);
  const data = useMemo(
    () => question && overlayRecord(unsent, question, known),
    [unsent, question, known],
  );

  return {
    data: data as Reply<Name> | undefined,
    // The server cannot know a record that is still waiting to be made.
    failure: data && !known ? undefined : failure,
    retry: () => void refetch(),
  };
}

import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { skipToken } from '@reduxjs/toolkit/query';

import type { Input, ReadName, Reply } from '@unbolt/data/api';
import type { Page } from '@unbolt/data/route';

import { replies } from '../cache/replies';
import type { Failure } from '../Failure';
import { overlayRows } from '../outbox/overlay';
import { useRuntime } from '../Runtime';
import { selectUnsent } from '../syncStatus';
import { type LiveOptions, useLiveRefresh } from './useLiveRefresh';
import { useQuestion } from './useQuestion';
import type { Read } from './useRead';

type ListName = {
  [Name in ReadName]: Reply<Name> extends Page<unknown> ? Name : never;
}[ReadName];

type RowOf<Name extends ListName> =
  Reply<Name> extends Page<infer Row> ? Row : never;

export interface List<Row> extends Read<Row[]> {
  /** Differs for each question, so that a list can return to its top. */
  key: string;
  hasMore: boolean;
  loadMore(): void;
}

/** Deeper than this, rows still change in place but the pages are not fetched again. */
const MAX_REFRESHED_PAGES = 6;

type Pages = { pages: Page<unknown>[] };

/** Not the request's progress, so that a refresh which finds nothing new draws nothing. */
const selectShown = ({
  data,
  currentData,
  error,
  hasNextPage,
}: {
  data?: Pages;
  currentData?: Pages;
  error?: unknown;
  hasNextPage: boolean;
}) => ({
  pages: (error ? currentData : data)?.pages,
  error,
  hasNextPage,
});

/** A paged route's rows, kept live. The last rows stay while a new question loads. */
export function useList<Name extends ListName>(
  name: Name,
  input: Input<Name> | null,
  options?: LiveOptions,
): List<RowOf<Name>> & { firstPage: Reply<Name> | undefined } {
  const { store } = useRuntime();
  const question = useQuestion(name, input);
  const result = replies.endpoints.list.useInfiniteQuery(
    question ?? skipToken,
    {
      refetchCachedPages: false,
      selectFromResult: selectShown,
    },
  );
  const pages = question && result.pages;
  const refresh = () => result.refetch({ refetchCachedPages: true });
  const isShallow = (pages?.length ?? 0) <= MAX_REFRESHED_PAGES;
  useLiveRefresh(isShallow ? question : undefined, 'list', refresh, options);

  const unsent = useSelector(selectUnsent);
  const rows = useMemo(
    () =>
      question &&
      overlayRows(
        unsent,
        question,
        pages?.flatMap(page => page.data),
      ),
    [unsent, question, pages],
  );
  return {
    key: JSON.stringify(input),
    data: rows as RowOf<Name>[] | undefined,
    firstPage: pages?.[0] as Reply<Name> | undefined,
    failure: result.error as Failure | undefined,
    retry: () => void refresh(),
    hasMore: result.hasNextPage,
    loadMore() {
      if (!question || !result.hasNextPage) return;
      const asked = replies.endpoints.list.select(question)(store.getState());
      const wasRefreshing = asked.isLoading && !asked.isFetchingNextPage;
      // During a refresh the call only joins it, and must be made again.
      void result.fetchNextPage().then(() => {
        if (wasRefreshing) void result.fetchNextPage();
      });
    },
  };
}

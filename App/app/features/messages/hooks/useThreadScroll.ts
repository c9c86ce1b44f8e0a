import { useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { FlashListRef } from '@shopify/flash-list';

/** Within this share of a screen from its end, a thread follows new messages. */
const NEAR_END = 0.2;

interface Options {
  /** The chat's latest message is among the lines. */
  hasLatest: boolean;
  /** The line to open at, if not the last. A cached page may not hold it yet. */
  firstIndex: number | undefined;
}

/** Keeps a thread at its end until the user scrolls back, and where it is after that. */
export function useThreadScroll<Line>({ hasLatest, firstIndex }: Options) {
  const list = useRef<FlashListRef<Line>>(null);
  const opensAtEnd = firstIndex === undefined;
  const [isAtEnd, setIsAtEnd] = useState(opensAtEnd);
  const latest = useRef({ isAtEnd, offset: 0 });

  const listKey = opensAtEnd ? 'end' : 'line';
  const [openedKey, setOpenedKey] = useState(listKey);
  if (openedKey !== listKey) {
    setOpenedKey(listKey);
    setIsAtEnd(opensAtEnd);
  }
  useLayoutEffect(() => {
    latest.current = { isAtEnd: opensAtEnd, offset: 0 };
  }, [opensAtEnd]);

  function note(isThere: boolean) {
    latest.current.isAtEnd = isThere && hasLatest;
    setIsAtEnd(latest.current.isAtEnd);
  }

  function noteWhatShows() {
    const lastShown = list.current?.computeVisibleIndices().endIndex ?? 0;
    note(lastShown + 1 === list.current?.props.data?.length);
  }

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const screensLeft =
      (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
    // A burst of messages outruns the scrolling, so only a move back lets go of the end.
    if (screensLeft <= NEAR_END) note(true);
    else if (contentOffset.y < latest.current.offset) note(false);
    latest.current.offset = contentOffset.y;
  }

  function toEnd() {
    note(true);
    list.current?.scrollToEnd({ animated: false });
  }

  const keepEnd = () => latest.current.isAtEnd && toEnd();

  return {
    isAtEnd,
    keepEnd,
    toEnd,
    async toLine(index: number) {
      note(false);
      await list.current?.scrollToIndex({ index, viewPosition: 0.4 });
      noteWhatShows();
    },
    listKey,
    listProps: {
      ref: list,
      onScroll,
      onContentSizeChange: keepEnd,
      maintainVisibleContentPosition: {
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: hasLatest ? NEAR_END : undefined,
        animateAutoScrollToBottom: false,
      },
      ...(!opensAtEnd && {
        initialScrollIndex: firstIndex,
        initialScrollIndexParams: { viewOffset: -120 },
        onLoad: noteWhatShows,
      }),
    },
  };
}

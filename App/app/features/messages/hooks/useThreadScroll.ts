import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { FlashListRef } from '@shopify/flash-list';

/** Within this share of a screen from its end, a thread follows new messages. */
const NEAR_END = 0.2;

interface Options {
  /** The chat's latest message is among the lines. */
  hasLatest: boolean;
  /** The line to open at, if not the last. */
  firstIndex: number | undefined;
  /** The line to go back to once. It may be known only after a cached page has shown. */
  unreadIndex: number | undefined;
}

/** Keeps a thread at its end until the user scrolls back, and where it is after that. */
export function useThreadScroll<Line>({
  hasLatest,
  firstIndex,
  unreadIndex,
}: Options) {
  const list = useRef<FlashListRef<Line>>(null);
  const opensAtEnd = firstIndex === undefined;
  const [isAtEnd, setIsAtEnd] = useState(opensAtEnd);
  const latest = useRef({ isAtEnd, offset: 0 });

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

  async function toLine(index: number, viewPosition = 0.4) {
    note(false);
    await list.current?.scrollToIndex({ index, viewPosition });
    noteWhatShows();
  }

  const [isLaidOut, setIsLaidOut] = useState(false);
  const hasGoneBack = useRef(!opensAtEnd);
  const goBack = useEffectEvent((index: number) => toLine(index, 0));
  useEffect(() => {
    if (!isLaidOut || unreadIndex === undefined || hasGoneBack.current) return;
    hasGoneBack.current = true;
    void goBack(unreadIndex);
  }, [isLaidOut, unreadIndex]);

  return {
    isAtEnd,
    keepEnd,
    toEnd,
    toLine,
    listProps: {
      ref: list,
      onScroll,
      onLoad: () => setIsLaidOut(true),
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

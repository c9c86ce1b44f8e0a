import { useEffect, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;

export interface Tap {
  x: number;
  y: number;
  /** Until then, another tap may be its second half. */
  endsAt: number;
}

let latestTap: Tap | undefined;

/** A press by keyboard or screen reader has no place, and no second half. */
export function noteTap(event?: Partial<GestureResponderEvent>): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  latestTap = x && y ? { x, y, endsAt: Date.now() + DOUBLE_TAP_MS } : undefined;
}

export const unfinishedTap = () =>
  latestTap && latestTap.endsAt > Date.now() ? latestTap : undefined;

/** True just after mounting or a change of `state`, while a tap may be meant for what was there before. */
export function useIsNew(state: string | number = ''): boolean {
  const [settled, setSettled] = useState<typeof state>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(state), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [state]);
  return settled !== state;
}

/** Ends no sooner than a double tap does, so its second tap finds the same button. */
export function outlastDoubleTap<Result>(work: Promise<Result>) {
  const pause = new Promise<void>(resume => setTimeout(resume, DOUBLE_TAP_MS));
  return work.finally(() => pause);
}

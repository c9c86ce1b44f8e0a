import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useFormat } from '@app/hooks/useFormat';

const DAY_CHECK_MS = 30_000;

function onTimePassing(listener: () => void) {
  const timer = setInterval(listener, DAY_CHECK_MS);
  const waking = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The company's day, which turns on a screen that stays open overnight. */
export const useToday = () =>
  useSyncExternalStore(onTimePassing, useFormat().today);

const thisMinute = () => `${new Date().toISOString().slice(0, 16)}:00.000Z`;

export const useMinute = () => useSyncExternalStore(onTimePassing, thisMinute);

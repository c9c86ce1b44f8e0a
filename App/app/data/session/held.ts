import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { NavigationRouteContext } from '@react-navigation/native';
import { useStore } from 'react-redux';

import type { DataState } from '../DataStore';
import { BookmarkContext } from './Bookmark';
import { selectIsExpired } from './slice';

function useSlot(name: string) {
  const route = useContext(NavigationRouteContext);
  return {
    held: useContext(BookmarkContext)?.held,
    // On a desk one screen shows card after card.
    slot: JSON.stringify([route?.key, route?.params, name]),
  };
}

/** Like `useState(make)[0]`, but first gives back what `useHold` had under that name. */
export function useResumed<Value>(name: string, make: () => Value): Value {
  const { held, slot } = useSlot(name);
  const [value] = useState(() => (held?.get(slot) as Value) ?? make());
  useEffect(() => void held?.delete(slot), [held, slot]);
  return value;
}

/** Sets the value aside if an expired session closes this screen. */
export function useHold(name: string, value: unknown): void {
  const { held, slot } = useSlot(name);
  const store = useStore<DataState>();
  const onClosed = useEffectEvent(() => {
    if (selectIsExpired(store.getState())) held?.set(slot, value);
  });
  useEffect(() => () => onClosed(), []);
}

/** Made once for a screen, even if its user has to sign in again: a new record's id, for one. */
export function useHeld<Value>(name: string, make: () => Value): Value {
  const value = useResumed(name, make);
  useHold(name, value);
  return value;
}

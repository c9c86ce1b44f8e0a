import { createContext, useState } from 'react';
import type { InitialState, NavigationState } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectAuthor, selectIsExpired } from './slice';

/** A navigator's params are the last order that it was given, which it would carry out again. */
const withoutOrders = (state: InitialState): InitialState => ({
  ...state,
  routes: state.routes.map(route =>
    route.state
      ? { ...route, params: undefined, state: withoutOrders(route.state) }
      : route,
  ),
});

/** Where a member is and, once their session has expired, what they had typed. It is never on disk. */
export class Bookmark {
  private place?: NavigationState;
  /** Each key holds the key of its screen's route. */
  readonly held = new Map<string, unknown>();

  constructor(
    readonly author: string,
    /** The URL belongs to the first visit; whoever comes next in this window starts at Home. */
    readonly startsAtHome: boolean,
  ) {}

  moveTo(place: NavigationState | undefined): void {
    this.place = place;
  }

  /** Of the sheets only the forms come back: nobody waits for a picker's answer any more. */
  placeToResume(): InitialState | undefined {
    if (!this.place) return undefined;
    const slots = [...this.held.keys()].join();
    const routes = this.place.routes.filter(
      ({ key }, index) => index === 0 || slots.includes(key),
    );
    return withoutOrders({ routes, index: routes.length - 1 });
  }
}

export const BookmarkContext = createContext<Bookmark | undefined>(undefined);

/** It waits through an expired session, and goes on sign-out or when anybody else signs in. */
export function useBookmark(): Bookmark {
  const author = useSelector(selectAuthor);
  const isExpired = useSelector(selectIsExpired);
  const [kept, keep] = useState(() => new Bookmark(author, false));
  if (kept.author !== author && !isExpired) {
    keep(new Bookmark(author, kept.startsAtHome || kept.author !== ''));
  }
  return kept;
}

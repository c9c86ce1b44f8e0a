import { createContext, useState } from 'react';
import type { InitialState } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectAuthor, selectIsExpired } from './slice';

/** Where a member is and, once their session has expired, what they had typed. It is never on disk. */
export class Bookmark {
  place?: InitialState;
  readonly held = new Map<string, unknown>();

  constructor(
    readonly author: string,
    /** The URL belongs to the first visit; whoever comes next in this window starts at Home. */
    readonly startsAtHome: boolean,
  ) {}

  moveTo(place: InitialState | undefined): void {
    this.place = place;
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

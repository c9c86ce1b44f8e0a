import * as z from 'zod';

/** Longer than any write takes from its timestamp to its commit. */
const OVERLAP_MS = 60_000;

/**
 * A place in the change feed, and the time at which it was the head. The feed
 * says which records changed; the time tells news from an edit of old news.
 */
export const notificationCursor = z.string().regex(/^\d{1,15}-\d{1,13}$/);

export const writeCursor = (position: number, now: Date) =>
  `${position}-${now.getTime()}`;

export function readCursor(cursor: string) {
  const [position = 0, time = 0] = cursor.split('-').map(Number);
  return { position, since: new Date(time - OVERLAP_MS).toISOString() };
}
export type Cursor = ReturnType<typeof readCursor>;

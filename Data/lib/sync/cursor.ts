import { refuseFields } from '../Problem';

/**
 * A cursor past the feed's head comes from before a backup was restored. Going
 * on from it would skip changes silently, so its holder must start afresh.
 */
export function requireKnownPosition(position: number, head: number): void {
  if (position > head) refuseFields({ field: 'cursor', code: 'invalid' });
}

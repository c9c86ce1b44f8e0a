import { refuseFields } from '../Problem';

/**
 * A cursor outside the feed comes from before a backup was restored. Going
 * on from it would skip changes silently, so its holder must start afresh.
 */
export function requireKnownPosition(
  position: number,
  head: number,
  start = 0,
): void {
  if (position > head || (position > 0 && position < start)) {
    refuseFields({ field: 'cursor', code: 'invalid' });
  }
}

import { addDays, DAY_MS } from '../days';
import { day } from '../fields';
import { refuseFields } from '../Problem';

/** A range of the company's days, both ends included. */
export const periodFields = { from: day, to: day };
export type Period = Record<keyof typeof periodFields, string>;

export function requireForwards({ from, to }: Period): void {
  if (to < from) refuseFields({ field: 'to', code: 'range_backwards' });
}

export const MAX_LISTED_DAYS = 3660;

export function daysOf(
  { from, to }: Period,
  limit = MAX_LISTED_DAYS,
): string[] {
  requireForwards({ from, to });
  const length = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  if (length > limit) {
    refuseFields({ field: 'to', code: 'range_too_long', limit });
  }
  return Array.from({ length }, (_, index) => addDays(from, index));
}

import { addDays, DAY_MS } from '../days';
import { day } from '../fields';
import { refuseFields } from '../Problem';

/** A range of the company's days, both ends included. */
export const periodFields = { from: day, to: day };
export type Period = Record<keyof typeof periodFields, string>;

export function requireForwards({ from, to }: Period): void {
  if (to < from) refuseFields({ field: 'to', code: 'range_backwards' });
}

const lengthOf = ({ from, to }: Period) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

/** As many days, ending where the period starts. */
export const periodBefore = (period: Period): Period => ({
  from: addDays(period.from, -lengthOf(period)),
  to: addDays(period.from, -1),
});

const MAX_LISTED_DAYS = 3660;

export function daysOf(
  { from, to }: Period,
  limit = MAX_LISTED_DAYS,
): string[] {
  requireForwards({ from, to });
  const length = lengthOf({ from, to });
  if (length > limit) {
    refuseFields({ field: 'to', code: 'range_too_long', limit });
  }
  return Array.from({ length }, (_, index) => addDays(from, index));
}

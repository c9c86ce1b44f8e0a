import { addDays, dayOf, momentAt } from '../days';
import type { ShiftTimes, TimeMark } from './schema';

/** The moment that a manager means by HH:mm: the next after a lone arrival, or the last before a lone leave. */
export function missingEnd(
  { type, at }: Pick<TimeMark, 'type' | 'at'>,
  time: string,
  timeZone: string,
): string {
  const on = (ahead: number) =>
    momentAt(addDays(dayOf(at, timeZone), ahead), time, timeZone);
  const sameDay = on(0);
  if (type === 'in') return sameDay > at ? sameDay : on(1);
  return sameDay < at ? sameDay : on(-1);
}

/** The moments that a manager means by a whole shift's times. */
export function enteredEnds(
  { day, arrival, leave }: ShiftTimes,
  timeZone: string,
) {
  const at = momentAt(day, arrival, timeZone);
  return { in: at, out: missingEnd({ type: 'in', at }, leave, timeZone) };
}

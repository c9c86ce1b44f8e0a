import { addDays, dayOf, firstMomentOf } from '../days';
import type { TimeMark } from './schema';
import { MINUTE_MS } from './shifts';

const sinceMidnight = (time: string) =>
  (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS;

/** When a company's clock shows HH:mm on a day, also if the clock is changed that day. */
function momentAt(day: string, time: string, timeZone: string): string {
  const midnight = (ahead: number) =>
    Date.parse(firstMomentOf(addDays(day, ahead), timeZone));
  const beforeChange = new Date(midnight(0) + sinceMidnight(time));
  const afterChange = new Date(
    midnight(1) - sinceMidnight('24:00') + sinceMidnight(time),
  );
  const shown = beforeChange.toLocaleTimeString('en-GB', { timeZone });
  return (shown.startsWith(time) ? beforeChange : afterChange).toISOString();
}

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

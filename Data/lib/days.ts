import { knownNameOf } from './timeZones';

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The date, as YYYY-MM-DD, that a moment falls on in a company's time zone. */
export function dayOf(moment: Date | string, timeZone: string): string {
  let calendar = calendars.get(timeZone);
  if (!calendar) {
    calendar = new Intl.DateTimeFormat('en-US', {
      timeZone: knownNameOf(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    calendars.set(timeZone, calendar);
  }
  const [month, day, year] = calendar.format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

export const addDays = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

// Every zone's offset, and every change of its clocks, is a multiple of this.
const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** When a company's day begins, also where a change of clocks skips or repeats midnight. */
export function firstMomentOf(day: string, timeZone: string): string {
  let before = Date.parse(day) - DAY_MS;
  for (let quarters = 128; quarters >= 1; quarters /= 2) {
    const later = before + quarters * QUARTER_HOUR_MS;
    if (dayOf(new Date(later), timeZone) < day) before = later;
  }
  return new Date(before + QUARTER_HOUR_MS).toISOString();
}

const sinceMidnight = (time: string) =>
  (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * 60_000;

/** When a company's clock shows HH:mm on a day, also if the clock is changed that day. */
export function momentAt(day: string, time: string, timeZone: string): string {
  const midnight = (ahead: number) =>
    Date.parse(firstMomentOf(addDays(day, ahead), timeZone));
  const beforeChange = new Date(midnight(0) + sinceMidnight(time));
  const afterChange = new Date(
    midnight(1) - sinceMidnight('24:00') + sinceMidnight(time),
  );
  const shown = beforeChange.toLocaleTimeString('en-GB', {
    timeZone: knownNameOf(timeZone),
  });
  return (shown.startsWith(time) ? beforeChange : afterChange).toISOString();
}

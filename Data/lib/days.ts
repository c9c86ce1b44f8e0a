const calendars = new Map<string, Intl.DateTimeFormat>();

/** The date, as YYYY-MM-DD, that a moment falls on in a company's time zone. */
export function dayOf(moment: Date | string, timeZone: string): string {
  let calendar = calendars.get(timeZone);
  if (!calendar) {
    calendar = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    calendars.set(timeZone, calendar);
  }
  const [month, day, year] = calendar.format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  // Intl and PostgreSQL read abbreviations such as BST as different zones.
  if (!name.includes('/') && name !== 'UTC') return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const DAY_MS = 24 * 60 * 60 * 1000;

export const addDays = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

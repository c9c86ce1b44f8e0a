import { addDays, dayOf, firstMomentOf } from '../days';
import { sortBy } from '../search/smallLists';
import type { Shift, ShiftStatus, TimeMark } from './schema';

export const MINUTE_MS = 60_000;
const NIGHT_SHIFT_HOURS = 16;

/** A shift can be left all through its own day, and past midnight for the length of a night shift. */
export function lastMomentToLeave(arrivedAt: string, timeZone: string): string {
  const nextDay = addDays(dayOf(arrivedAt, timeZone), 1);
  return new Date(
    Math.max(
      Date.parse(firstMomentOf(nextDay, timeZone)),
      Date.parse(arrivedAt) + NIGHT_SHIFT_HOURS * 60 * MINUTE_MS,
    ),
  ).toISOString();
}

/** By the clock's minutes, so that 09:00 to 18:00 is always nine hours. */
export const minutesBetween = (from: string, to: string) =>
  Math.floor(Date.parse(to) / MINUTE_MS) -
  Math.floor(Date.parse(from) / MINUTE_MS);

export const isOpenArrival = (mark: TimeMark, now: string) =>
  mark.type === 'in' && mark.reviewDueAt !== null && mark.reviewDueAt > now;

/** The marks of a shift that count. */
export function endsOf(marks: readonly TimeMark[]) {
  const standing = marks.filter(mark => mark.state !== 'rejected');
  return {
    arrival: standing.find(mark => mark.type === 'in'),
    leave: standing.find(mark => mark.type === 'out'),
  };
}

function statusOf(marks: readonly TimeMark[], now: string): ShiftStatus {
  const { arrival, leave } = endsOf(marks);
  if (arrival && leave) return leave.reviewDueAt ? 'flagged' : 'closed';
  const lone = marks.find(mark => mark.state === 'pending');
  if (!lone) return 'rejected';
  return isOpenArrival(lone, now) ? 'open' : 'awaiting';
}

export const needsReview = ({ status }: Pick<Shift, 'status'>) =>
  status === 'awaiting' || status === 'flagged';

export const beganShift = (mark: TimeMark) => mark.id === mark.shiftId;

/** The shifts that these marks make up, latest first. */
export function shiftsOf(all: readonly TimeMark[], now: string): Shift[] {
  const inOrder = sortBy(all, mark => mark.at + mark.id);
  const byShift = new Map<string, TimeMark[]>();
  for (const mark of inOrder) {
    byShift.set(mark.shiftId, [...(byShift.get(mark.shiftId) ?? []), mark]);
  }
  return inOrder
    .filter(beganShift)
    .reverse()
    .map(({ id, userId, userName, day }) => {
      const marks = byShift.get(id) ?? [];
      const { arrival, leave } = endsOf(marks);
      return {
        id,
        userId,
        userName,
        day,
        status: statusOf(marks, now),
        minutes: arrival && leave ? minutesBetween(arrival.at, leave.at) : 0,
        marks,
      };
    });
}

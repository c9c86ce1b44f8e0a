import type { Member } from '../members/schema';
import { sum } from '../money';
import type { Shift, ShiftStatus, TimesheetRow } from './schema';
import { needsReview } from './shifts';

export const MAX_TIMESHEET_DAYS = 31;

/** A day with several shifts shows the first of these that any of them has. */
const byUrgency: ShiftStatus[] = ['awaiting', 'flagged', 'open', 'closed'];

const minutesOf = (rows: { minutes: number }[]) =>
  sum(rows.map(row => row.minutes));

function daysIn(shifts: Shift[]): TimesheetRow['days'] {
  return [...new Set(shifts.map(shift => shift.day))].sort().map(day => {
    const own = shifts.filter(shift => shift.day === day);
    const status = byUrgency.find(each => own.some(one => one.status === each));
    return { day, minutes: minutesOf(own), status: status ?? 'rejected' };
  });
}

/** A row for each member, and for each former member who has a shift among these. */
export const timesheetOf = (
  members: readonly Member[],
  shifts: readonly Shift[],
): TimesheetRow[] =>
  members.flatMap(({ userId, name, removedAt }) => {
    const own = shifts.filter(shift => shift.userId === userId);
    if (removedAt && own.length === 0) return [];
    const days = daysIn(own);
    return {
      id: userId,
      name,
      minutes: minutesOf(days),
      daysWorked: days.filter(day => day.minutes > 0).length,
      toReview: own.filter(needsReview).length,
      days,
    };
  });

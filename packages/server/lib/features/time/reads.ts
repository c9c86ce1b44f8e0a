import { daysOf, type Period } from '@unbolt/data/cash/period';
import { refuse } from '@unbolt/data/Problem';
import { onlyMarksOf } from '@unbolt/data/time/access';
import type { MarkFilter, timeRoutes } from '@unbolt/data/time/routes';
import type { TimeMark } from '@unbolt/data/time/schema';
import { shiftsOf } from '@unbolt/data/time/shifts';
import { MAX_TIMESHEET_DAYS, timesheetOf } from '@unbolt/data/time/timesheet';

import { isAnyOf } from '../../records/CompanyData';
import { pageOf } from '../../records/paging';
import type { ReadContext, ReadsFor } from '../../records/Reads';
import { count } from '../analytics/aggregates';

const latestFirst = { columns: ['day', 'at', 'id'], descending: true };

function visibleMarks(
  { data, member, now }: ReadContext,
  { userId, from, to, toReview }: MarkFilter = {},
) {
  let marks = data
    .records('timeMark')
    .where(where => where.and({ userId: onlyMarksOf(member) }))
    .where(where => where.and({ userId }));
  if (from) marks = marks.where('day', '>=', from);
  if (to) marks = marks.where('day', '<=', to);
  return toReview ? marks.where('reviewDueAt', '<=', now.toISOString()) : marks;
}

async function shiftsAround(context: ReadContext, some: TimeMark[]) {
  const ids = some.map(mark => mark.shiftId);
  const marks = await visibleMarks(context)
    .where(isAnyOf('shiftId', ids))
    .execute();
  return shiftsOf(marks, context.now.toISOString());
}

export async function loadTimesheet(context: ReadContext, period: Period) {
  const days = daysOf(period, MAX_TIMESHEET_DAYS);
  const [members, marks] = await Promise.all([
    context.data.records('member').orderBy('name').orderBy('id').execute(),
    visibleMarks(context, period).execute(),
  ]);
  const shifts = shiftsOf(marks, context.now.toISOString());
  return { days, shifts, rows: timesheetOf(members, shifts) };
}

export const timeReads: ReadsFor<typeof timeRoutes> = {
  listTimeMarks: (context, query) =>
    pageOf(visibleMarks(context, query), latestFirst, query),

  async listShifts(context, query) {
    // One mark stands for each shift: the one that waits for review, or else its first.
    const marks = visibleMarks(context, query).$if(!query.toReview, all =>
      all.whereRef('id', '=', 'shiftId'),
    );
    const page = await pageOf(marks, latestFirst, query);
    return { ...page, data: await shiftsAround(context, page.data) };
  },

  countShiftsToReview: context =>
    visibleMarks(context, { toReview: true })
      .clearSelect()
      .select(count)
      .executeTakeFirstOrThrow(),

  async getShift(context, { id }) {
    const mark = await context.data.get('timeMark', id);
    const [shift] = await shiftsAround(context, [mark]);
    return shift ?? refuse('not_found');
  },

  async getTimesheet(context, period) {
    const { rows } = await loadTimesheet(context, period);
    return { rows };
  },
};

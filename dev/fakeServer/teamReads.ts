import type { Membership } from '@unbolt/data/companies/schema';
import { dayOf } from '@unbolt/data/days';
import { refuse } from '@unbolt/data/Problem';
import { sortBy } from '@unbolt/data/search/smallLists';
import type { TaskFilter } from '@unbolt/data/tasks/routes';
import { inListOrder, isTaskOverdue } from '@unbolt/data/tasks/rules';
import type { TaskStatus } from '@unbolt/data/tasks/schema';
import { maySeeMark } from '@unbolt/data/time/access';
import type { MarkFilter } from '@unbolt/data/time/routes';
import { shiftsOf } from '@unbolt/data/time/shifts';

import { pageOf } from './lists';
import type { MemoryStorage } from './MemoryStorage';
import type { Reads } from './Reads';

interface Asker {
  member: Membership;
  now: Date;
}

const tasks = (
  storage: MemoryStorage,
  { assigneeId, overdue, status }: TaskFilter & { status?: TaskStatus },
  { member, now }: Asker,
) =>
  storage
    .all('task', { assigneeId, status })
    .filter(
      task => !overdue || isTaskOverdue(task, dayOf(now, member.timeZone)),
    );

const marks = (
  storage: MemoryStorage,
  { userId, from, to, toReview, id }: MarkFilter & { id?: string },
  { member, now }: Asker,
) =>
  storage
    .all('timeMark', { userId, id })
    .filter(mark => maySeeMark(mark, member))
    .filter(({ day }) => day >= (from ?? day) && day <= (to ?? day))
    .filter(
      ({ reviewDueAt }) =>
        !toReview || (reviewDueAt && reviewDueAt <= now.toISOString()),
    );

function shifts(...[storage, filter, asker]: Parameters<typeof marks>) {
  const shiftId = marks(storage, filter, asker).map(mark => mark.shiftId);
  return shiftsOf(
    storage.all('timeMark', { shiftId }),
    asker.now.toISOString(),
  );
}

export const teamReads: Reads = {
  getTask: (storage, { id }) => storage.get('task', id),
  listTasks: (storage, query, asker) =>
    pageOf(inListOrder(tasks(storage, query, asker), query.status), query),
  countTasks: (storage, filter, asker) => ({
    todo: tasks(storage, { ...filter, status: 'todo' }, asker).length,
    doing: tasks(storage, { ...filter, status: 'doing' }, asker).length,
  }),
  countOwnTasks: (storage, _input, { member }) => ({
    count: storage.all('task', {
      assigneeId: member.userId,
      status: ['todo', 'doing'],
    }).length,
  }),

  listTimeMarks: (storage, query, asker) =>
    pageOf(
      sortBy(
        marks(storage, query, asker),
        mark => mark.day + mark.at + mark.id,
      ).reverse(),
      query,
    ),
  listShifts: (storage, query, asker) =>
    pageOf(shifts(storage, query, asker), query),
  getShift: (storage, query, asker) =>
    shifts(storage, query, asker)[0] ?? refuse('not_found'),
  countShiftsToReview: (storage, _input, asker) => ({
    count: marks(storage, { toReview: true }, asker).length,
  }),
};

import { dayOf } from '@unbolt/data/days';
import type { TaskFilter, taskRoutes } from '@unbolt/data/tasks/routes';
import { dueOrder } from '@unbolt/data/tasks/rules';

import { pageOf } from '../../records/paging';
import type { ReadContext, ReadsFor } from '../../records/Reads';

const unfinished = ['todo', 'doing'] as const;

function matching(
  { data, member, now }: ReadContext,
  { assigneeId, overdue }: TaskFilter,
) {
  const tasks = data.records('task').where(where => where.and({ assigneeId }));
  return overdue
    ? tasks
        .where('status', 'in', unfinished)
        .where('dueOrder', '<', dayOf(now, member.timeZone))
    : tasks;
}

const countTasks = (context: ReadContext, filter: TaskFilter) =>
  matching(context, filter)
    .where('status', 'in', unfinished)
    .clearSelect()
    .select(({ fn }) =>
      unfinished.map(status =>
        fn.countAll<number>().filterWhere('status', '=', status).as(status),
      ),
    )
    .executeTakeFirstOrThrow();

export const taskReads: ReadsFor<typeof taskRoutes> = {
  listTasks(context, { status, ...query }) {
    const tasks = matching(context, query).where(where =>
      where.and({ status }),
    );
    return status === 'done'
      ? pageOf(
          tasks,
          { columns: ['finishedAt', 'id'], descending: true },
          query,
        )
      : pageOf(tasks, { columns: ['dueOrder', 'id'] }, query, task => [
          dueOrder(task),
          task.id,
        ]);
  },

  countTasks,

  async countOwnTasks(context) {
    const assigneeId = context.member.userId;
    const { todo, doing } = await countTasks(context, { assigneeId });
    return { count: todo + doing };
  },

  getTask: ({ data }, { id }) => data.get('task', id),
};

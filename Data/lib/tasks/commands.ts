import { loadColleagues } from '../members/staff';
import { refuse, refuseFields } from '../Problem';
import { changedFields } from '../records/record';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import type { taskRoutes } from './routes';
import { mayDeleteTask } from './rules';
import { blankTask, type TaskFields } from './schema';

const assignment = (work?: Work) => ({
  assignedById: work?.actor.userId ?? null,
  assignedByName: work?.actor.name ?? null,
  assignedAt: work?.now ?? null,
});

const finish = (work?: Work) => ({
  finishedById: work?.actor.userId ?? null,
  finishedByName: work?.actor.name ?? null,
  finishedAt: work?.now ?? null,
});

/** What an edit changes, with who assigned or finished the task by it. */
async function signed(
  work: Work,
  before: TaskFields,
  fields: Partial<TaskFields>,
) {
  const changes = changedFields(before, fields);
  const { assigneeId, status } = changes;
  if (assigneeId) await loadColleagues(work, [assigneeId]);
  return {
    ...changes,
    ...(assigneeId !== undefined && assignment(assigneeId ? work : undefined)),
    ...(status && finish(status === 'done' ? work : undefined)),
  };
}

export const taskCommands: CommandsFor<typeof taskRoutes> = {
  async saveTask(work, { id, baseVersion, ...fields }) {
    const before = await work.loadForEdit('task', id, baseVersion);
    const changes = await signed(work, before ?? blankTask, fields);
    if (before) return work.update('task', before, changes);

    if (!fields.title) refuseFields({ field: 'title', code: 'required' });
    return work.create('task', {
      id,
      ...blankTask,
      ...assignment(),
      ...finish(),
      ...changes,
      authorId: work.actor.userId,
      authorName: work.actor.name,
    });
  },

  async deleteTask(work, { id }) {
    const task = await work.load('task', id);
    if (!mayDeleteTask(work.actor, task)) refuse('task_not_yours');
    work.remove('task', [task]);
    return { id };
  },
};

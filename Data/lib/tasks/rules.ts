import type { Membership } from '../companies/schema';
import { can } from '../rights';
import { sortBy } from '../search/smallLists';
import type { Task, TaskStatus } from './schema';

export const isTaskOverdue = ({ status, due }: Task, today: string) =>
  status !== 'done' && due !== null && due < today;

/** Sorts a task with no due date after all that have one. */
export const dueOrder = ({ due }: Task) => due ?? '9999-12-31';

export const inListOrder = (tasks: readonly Task[], status?: TaskStatus) =>
  status === 'done'
    ? sortBy(tasks, task => task.finishedAt + task.id).reverse()
    : sortBy(tasks, task => dueOrder(task) + task.id);

export const mayDeleteTask = (member: Membership, { authorId }: Task) =>
  authorId === member.userId || can(member, 'company.manage');

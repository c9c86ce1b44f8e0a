import type { Membership } from '../companies/schema';
import { can } from '../rights';
import type { Task } from './schema';

export const isTaskOverdue = ({ status, due }: Task, today: string) =>
  status !== 'done' && due !== null && due < today;

/** Sorts a task with no due date after all that have one. */
export const dueOrder = ({ due }: Task) => due ?? '9999-12-31';

export const mayDeleteTask = (member: Membership, { authorId }: Task) =>
  authorId === member.userId || can(member, 'company.manage');

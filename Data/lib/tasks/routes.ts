import * as z from 'zod';

import { id, queryFlag } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { taskFields, taskSchema } from './schema';

const taskFilterFields = {
  assigneeId: id.optional(),
  overdue: queryFlag
    .optional()
    .describe("Unfinished, and due before the company's today."),
};
export type TaskFilter = z.output<z.ZodObject<typeof taskFilterFields>>;

export const taskRoutes = {
  listTasks: route({
    method: 'GET',
    path: '/tasks',
    summary: 'Tasks, soonest due first; with status=done, last finished first',
    access: 'tasks.work',
    kind: 'task',
    input: {
      status: taskFields.status.optional(),
      ...taskFilterFields,
      ...paging,
    },
    reply: pageOf(taskSchema),
  }),
  countTasks: route({
    method: 'GET',
    path: '/tasks/count',
    summary: 'How many unfinished tasks match',
    access: 'tasks.work',
    follows: ['task'],
    input: taskFilterFields,
    reply: z.object({ todo: z.int(), doing: z.int() }),
  }),
  countOwnTasks: route({
    method: 'GET',
    path: '/tasks/own-count',
    summary: 'How many unfinished tasks are assigned to the asker',
    access: 'tasks.work',
    follows: ['task'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  getTask: route({
    method: 'GET',
    path: '/tasks/:id',
    summary: 'A task',
    access: 'tasks.work',
    kind: 'task',
    input: { id },
    reply: taskSchema,
  }),
  saveTask: route({
    method: 'PUT',
    path: '/tasks/:id',
    summary: 'Create, change or move a task',
    access: 'tasks.work',
    kind: 'task',
    input: editOf(taskFields),
    reply: taskSchema,
  }),
  deleteTask: route({
    method: 'POST',
    path: '/tasks/:id/delete',
    summary: 'Delete a task for good. For its author and managers',
    access: 'tasks.work',
    follows: ['task'],
    input: { id },
    reply: z.object({ id }),
  }),
};

import * as z from 'zod';

import { day, id, moment, requiredText, text } from '../fields';
import { recordOf } from '../records/record';

export const taskStatuses = ['todo', 'doing', 'done'] as const;
export type TaskStatus = (typeof taskStatuses)[number];

export const taskFields = {
  title: requiredText(200),
  note: text(4000),
  status: z.enum(taskStatuses),
  assigneeId: id.nullable().describe("A member's userId."),
  due: day.nullable(),
};

export const taskSchema = recordOf({
  ...taskFields,
  authorId: id,
  authorName: z.string(),
  assignedById: id.nullable().describe('Who gave it to its present assignee.'),
  assignedByName: z.string().nullable(),
  assignedAt: moment.nullable(),
  finishedById: id.nullable().describe('Set while the task is done.'),
  finishedByName: z.string().nullable(),
  finishedAt: moment.nullable(),
});
export type Task = z.infer<typeof taskSchema>;
export type TaskFields = Pick<Task, keyof typeof taskFields>;

export const blankTask: TaskFields = {
  title: '',
  note: '',
  status: 'todo',
  assigneeId: null,
  due: null,
};

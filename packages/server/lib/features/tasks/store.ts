import { dueOrder } from '@unbolt/data/tasks/rules';

import type { Store } from '../../records/Store';

export const taskStore: Store<'task'> = {
  table: 'tasks',
  columns: { dueOrder: { from: ['due'], value: dueOrder } },
};

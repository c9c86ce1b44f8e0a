import { useState } from 'react';

import { Mutex } from 'async-mutex';

import { newId } from '@unbolt/data/records/record';
import { sortBy } from '@unbolt/data/search/smallLists';
import type { TaskFilter } from '@unbolt/data/tasks/routes';
import { inListOrder } from '@unbolt/data/tasks/rules';
import {
  type Task,
  type TaskStatus,
  taskStatuses,
} from '@unbolt/data/tasks/schema';

import { type List, useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useRuntime } from '@app/data/Runtime';
import { sendCommand } from '@app/data/sendCommand';

export interface BoardColumn {
  status: TaskStatus;
  list: List<Task>;
  /** Finished tasks pile up for good, and are not counted. */
  count?: number;
}

const DONE_PAGE = 10;
/** The column that a card left may be read again sooner than the one that it joined. */
const HANDOVER_MS = 1500;

/** The three columns. A moved card is in its new column at once, and returns if the move fails. */
export function useBoard(filter: TaskFilter) {
  const runtime = useRuntime();
  const [turns] = useState(() => new Mutex());
  const [moving, setMoving] = useState<Task[]>([]);
  const counts = useRead('countTasks', filter).data;
  const lists = {
    todo: useList('listTasks', { ...filter, status: 'todo' }),
    doing: useList('listTasks', { ...filter, status: 'doing' }),
    done: useList('listTasks', { ...filter, status: 'done', limit: DONE_PAGE }),
  };

  const listed = taskStatuses.flatMap(status => lists[status].data ?? []);
  const copies = sortBy([...moving, ...listed], task => task.version);
  const tasks = [...new Map(copies.map(task => [task.id, task])).values()];
  const columns = taskStatuses.map((status): BoardColumn => {
    const list = lists[status];
    const own = tasks.filter(task => task.status === status);
    return {
      status,
      list: { ...list, data: list.data && inListOrder(own, status) },
      count: status === 'done' ? undefined : counts?.[status],
    };
  });

  async function move(task: Task, status: TaskStatus) {
    const moved = {
      ...task,
      status,
      version: task.version + 1,
      finishedAt: status === 'done' ? new Date().toISOString() : null,
    };
    const forget = () => setMoving(all => all.filter(each => each !== moved));
    setMoving(all => [...all, moved]);
    try {
      // `useCommand` would take a second card's move for a double tap on the first.
      const { visit } = runtime.workspace();
      await turns.runExclusive(() =>
        sendCommand(visit, 'saveTask', { id: task.id, status }, newId()),
      );
      setTimeout(forget, HANDOVER_MS);
    } catch (error) {
      forget();
      throw error;
    }
  }

  return { columns, move };
}

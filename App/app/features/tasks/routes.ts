import { mdiViewColumn, mdiViewColumnOutline } from '@mdi/js';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Tasks: { only?: 'mine' | 'overdue' } | undefined;
    NewTask: { assigneeId?: string };
    Task: { id: string };
  }
}

const useOwnCount = () => useRead('countOwnTasks', {}).data?.count;

const sheet = {
  right: 'tasks.work',
  parent: 'Tasks',
  isModal: true,
  load: () => import('./screens/TaskScreen'),
} as const;

export const taskScreens = {
  Tasks: {
    path: 'tasks',
    right: 'tasks.work',
    load: () => import('./screens/TasksScreen'),
    entrance: {
      title: 'tasks.title',
      icon: mdiViewColumnOutline,
      activeIcon: mdiViewColumn,
      tile: { tint: tints.red, useCount: useOwnCount },
    },
  },
  NewTask: { ...sheet, path: 'tasks/new' },
  Task: { ...sheet, path: 'tasks/:id' },
} satisfies Partial<Screens>;

import { mdiCashRegister } from '@mdi/js';

import type { CashEntry, Desk } from '@unbolt/data/cash/schema';

import type { PeriodParams } from '@app/features/calendar/presets';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

import type { EntryFilter } from './entryFilter';

declare module '@app/routes' {
  interface Routes {
    /** `open` is the deal beside the table. */
    CashBook: (PeriodParams & EntryFilter & { open?: string }) | undefined;
    NewCashEntry: EntryFilter;
    CashEntry: { id: string };
    Desks: undefined;
    DeskEditor: { desk?: Desk };
  }
  interface Answers {
    NewCashEntry: CashEntry;
    DeskEditor: Desk;
  }
}

export const cashScreens = {
  CashBook: {
    path: 'cash',
    right: 'cash.manage',
    load: () => import('./screens/CashBookScreen'),
    entrance: {
      title: 'cash.title',
      icon: mdiCashRegister,
      tile: { tint: tints.teal },
    },
  },
  NewCashEntry: {
    path: 'cash/new',
    right: 'cash.manage',
    parent: 'CashBook',
    isModal: true,
    load: () => import('./screens/NewCashEntryScreen'),
  },
  CashEntry: {
    path: 'cash/entries/:id',
    right: 'cash.manage',
    parent: 'CashBook',
    isModal: true,
    load: () => import('./screens/CashEntryScreen'),
  },
  Desks: {
    path: 'cash/desks',
    right: 'cash.manage',
    parent: 'CashBook',
    load: () => import('./screens/DesksScreen'),
  },
  DeskEditor: {
    right: 'cash.manage',
    isModal: true,
    load: () => import('./screens/DeskEditorScreen'),
  },
} satisfies Partial<Screens>;

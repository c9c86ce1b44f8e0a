import type { Call } from '@unbolt/data/calls/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Call: { id: string };
    /** `returning` is a missed call, whose callback is being logged. */
    CallEditor: { id?: string; returning?: string };
  }
  interface Answers {
    CallEditor: Call;
  }
}

const rules = {
  right: 'customers.work',
  parent: 'Customers',
  parentParams: { tab: 'calls' },
} as const;

export const callScreens = {
  Call: {
    ...rules,
    path: 'customers/calls/:id',
    load: () => import('./screens/CallScreen'),
  },
  CallEditor: {
    ...rules,
    path: 'edit/call/:id?',
    isModal: true,
    load: () => import('./screens/CallEditorScreen'),
  },
} satisfies Partial<Screens>;

import { mdiClock, mdiClockOutline } from '@mdi/js';

import type { TimeMark } from '@unbolt/data/time/schema';

import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Time: undefined;
    TimeReview: { open?: string } | undefined;
    /** `month` is YYYY-MM. */
    Timesheet: { month?: string } | undefined;
    MemberShifts: { userId: string; from: string; to: string; open?: string };
    /** The id of any of its marks. */
    Shift: { id: string };
    RejectMark: { mark: TimeMark };
    CompleteShift: { mark: TimeMark };
    EnterShift: { userId?: string };
  }
}

const useReviewCount = () =>
  useRead('countShiftsToReview', useCan('time.manage') ? {} : null).data?.count;

const ofManager = { right: 'time.manage', parent: 'Time' } as const;

export const timeScreens = {
  Time: {
    path: 'time',
    right: 'time.own',
    load: () => import('./screens/TimeScreen'),
    entrance: {
      title: 'time.title',
      icon: mdiClockOutline,
      activeIcon: mdiClock,
      useBadge: useReviewCount,
      tile: { tint: tints.blue },
    },
  },
  Shift: {
    path: 'time/shifts/:id',
    right: 'time.own',
    parent: 'Time',
    load: () => import('./screens/ShiftScreen'),
  },
  TimeReview: {
    ...ofManager,
    path: 'time/review',
    load: () => import('./screens/TimeReviewScreen'),
  },
  Timesheet: {
    ...ofManager,
    path: 'time/timesheet',
    load: () => import('./screens/TimesheetScreen'),
  },
  MemberShifts: {
    ...ofManager,
    path: 'time/members/:userId/:from/:to',
    load: () => import('./screens/MemberShiftsScreen'),
  },
  RejectMark: {
    ...ofManager,
    isModal: true,
    load: () => import('./screens/RejectMarkScreen'),
  },
  CompleteShift: {
    ...ofManager,
    isModal: true,
    load: () => import('./screens/CompleteShiftScreen'),
  },
  EnterShift: {
    ...ofManager,
    isModal: true,
    load: () => import('./screens/EnterShiftScreen'),
  },
} satisfies Partial<Screens>;

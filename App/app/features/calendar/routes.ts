import type { Period } from '@unbolt/data/cash/period';

import type { Screens } from '@app/routes';

import type { DayLimits } from './DayLimits';

declare module '@app/routes' {
  interface Routes {
    DayPicker: DayLimits & { title: string; day?: string };
    PeriodPicker: DayLimits & Partial<Period>;
  }
  interface Answers {
    DayPicker: string;
    PeriodPicker: Period;
  }
}

export const calendarScreens = {
  DayPicker: {
    isModal: true,
    load: () => import('./screens/DayPickerScreen'),
  },
  PeriodPicker: {
    isModal: true,
    load: () => import('./screens/PeriodPickerScreen'),
  },
} satisfies Partial<Screens>;

import { mdiCameraPlus, mdiCameraPlusOutline } from '@mdi/js';

import type { PeriodParams } from '@app/features/calendar/presets';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

import { useOpenIntakes } from './hooks/useOpenIntakes';

declare module '@app/routes' {
  interface Routes {
    Intakes: { show?: 'all' } | undefined;
    Intake: { id: string };
    Points: PeriodParams | undefined;
  }
}

const useCount = () => useOpenIntakes().data?.length;

export const intakeScreens = {
  Intakes: {
    path: 'intakes',
    right: 'intake.work',
    load: () => import('./screens/IntakesScreen'),
    entrance: {
      title: 'intakes.title',
      icon: mdiCameraPlusOutline,
      activeIcon: mdiCameraPlus,
      tile: { tint: tints.blue, useCount },
    },
  },
  Intake: {
    path: 'intakes/:id',
    right: 'intake.work',
    parent: 'Intakes',
    load: () => import('./screens/IntakeScreen'),
  },
  Points: {
    path: 'points',
    right: 'intake.work',
    parent: 'Intakes',
    load: () => import('./screens/PointsScreen'),
  },
} satisfies Partial<Screens>;

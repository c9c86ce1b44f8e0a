import { mdiChartBar } from '@mdi/js';

import type { PeriodParams } from '@app/features/calendar/presets';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Analytics: PeriodParams | undefined;
    Paybacks: { first?: 'worst'; open?: string } | undefined;
  }
}

export const analyticsScreens = {
  Analytics: {
    path: 'analytics',
    right: 'analytics.read',
    load: () => import('./screens/AnalyticsScreen'),
    entrance: {
      title: 'analytics.title',
      icon: mdiChartBar,
      tile: { tint: tints.indigo },
    },
  },
  Paybacks: {
    path: 'analytics/payback',
    right: 'analytics.read',
    parent: 'Analytics',
    load: () => import('./screens/PaybacksScreen'),
  },
} satisfies Partial<Screens>;

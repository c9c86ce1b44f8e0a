import { mdiViewDashboard, mdiViewDashboardOutline } from '@mdi/js';

import type { Screens } from '@app/routes';

export const homeScreens = {
  Home: {
    path: '',
    load: () => import('./screens/HomeScreen'),
    entrance: {
      title: 'home.title',
      icon: mdiViewDashboardOutline,
      activeIcon: mdiViewDashboard,
      tabPosition: 1,
    },
  },
} satisfies Partial<Screens>;

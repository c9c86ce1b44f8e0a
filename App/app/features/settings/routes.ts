import {
  mdiCogOutline,
  mdiDotsHorizontalCircle,
  mdiDotsHorizontalCircleOutline,
} from '@mdi/js';

import type { Company } from '@unbolt/data/companies/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Settings: undefined;
    Sections: undefined;
    CompanyDetails: undefined;
    More: undefined;
  }
  interface Answers {
    CompanyDetails: Company;
  }
}

export const settingsScreens = {
  Settings: {
    path: 'settings',
    load: () => import('./screens/SettingsScreen'),
    entrance: { title: 'settings.title', icon: mdiCogOutline },
  },
  Sections: {
    path: 'settings/sections',
    right: 'company.manage',
    isModal: true,
    parent: 'Settings',
    load: () => import('./screens/SectionsScreen'),
  },
  CompanyDetails: {
    path: 'settings/company',
    right: 'company.manage',
    isModal: true,
    parent: 'Settings',
    load: () => import('./screens/CompanyDetailsScreen'),
  },
  More: {
    path: 'more',
    load: () => import('./screens/DirectoryScreen'),
    entrance: {
      title: 'settings.more',
      icon: mdiDotsHorizontalCircleOutline,
      activeIcon: mdiDotsHorizontalCircle,
      tabPosition: 5,
      isPhoneOnly: true,
    },
  },
} satisfies Partial<Screens>;

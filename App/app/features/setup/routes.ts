import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    ConnectPhone: undefined;
    TimeZone: undefined;
    Currency: undefined;
  }
}

export const setupScreens = {
  ConnectPhone: {
    path: 'settings/phone',
    isModal: true,
    parent: 'Settings',
    load: () => import('./screens/ConnectPhoneScreen'),
  },
  TimeZone: {
    path: 'settings/time-zone',
    right: 'company.manage',
    isModal: true,
    parent: 'Settings',
    load: () => import('./screens/TimeZoneScreen'),
  },
  Currency: {
    path: 'settings/currency',
    right: 'company.manage',
    isModal: true,
    parent: 'Settings',
    load: () => import('./screens/CurrencyScreen'),
  },
} satisfies Partial<Screens>;

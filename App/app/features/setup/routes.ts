import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    ConnectPhone: undefined;
  }
}

export const setupScreens = {
  ConnectPhone: {
    path: 'settings/phone',
    isModal: true,
    parent: 'Settings',
    load: () => import('./screens/ConnectPhoneScreen'),
  },
} satisfies Partial<Screens>;

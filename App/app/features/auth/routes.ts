import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    ChangeName: undefined;
    ChangePassword: undefined;
    Devices: undefined;
  }
}

const sheet = { isModal: true, parent: 'Settings' } as const;

export const accountScreens = {
  ChangeName: {
    ...sheet,
    path: 'settings/name',
    load: () => import('./screens/ChangeNameScreen'),
  },
  ChangePassword: {
    ...sheet,
    path: 'settings/password',
    load: () => import('./screens/ChangePasswordScreen'),
  },
  Devices: {
    ...sheet,
    path: 'settings/devices',
    load: () => import('./screens/DevicesScreen'),
  },
} satisfies Partial<Screens>;

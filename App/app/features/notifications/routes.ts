import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Notifications: undefined;
  }
}

export const notificationScreens = {
  Notifications: {
    path: 'settings/notifications',
    isModal: true,
    parent: 'Settings',
    load: () => import('./screens/NotificationsScreen'),
  },
} satisfies Partial<Screens>;

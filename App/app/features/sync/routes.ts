import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Sync: undefined;
  }
}

export const syncScreens = {
  Sync: { path: 'sync', load: () => import('./screens/SyncScreen') },
} satisfies Partial<Screens>;

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    /** Of the message to forward. */
    Forward: { id: string };
  }
}

export const messageScreens = {
  Forward: { isModal: true, load: () => import('./screens/ForwardScreen') },
} satisfies Partial<Screens>;

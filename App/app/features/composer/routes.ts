import type { Recording } from '@app/device/Videos';
import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Camcorder: undefined;
  }
  interface Answers {
    Camcorder: Recording | undefined;
  }
}

export const composerScreens = {
  Camcorder: { isModal: true, load: () => import('./screens/CamcorderScreen') },
} satisfies Partial<Screens>;

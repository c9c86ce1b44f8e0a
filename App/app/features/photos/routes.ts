import type { CardKind } from '@unbolt/data/photos/schema';

import type { Shot } from '@app/device/Shot';
import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    /** It closes by itself once it has `limit` shots. */
    Camera: { limit?: number };
    Photos: { kind: CardKind; id: string };
  }
  interface Answers {
    Camera: Shot[];
  }
}

export const photoScreens = {
  Camera: { isModal: true, load: () => import('./screens/CameraScreen') },
  Photos: { isModal: true, load: () => import('./screens/PhotosScreen') },
} satisfies Partial<Screens>;

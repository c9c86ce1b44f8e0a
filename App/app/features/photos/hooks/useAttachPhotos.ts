import type { CardKind } from '@unbolt/data/photos/schema';

import { useRuntime } from '@app/data/Runtime';
import type { Shot } from '@app/device/Shot';

/**
 * Settles once the shots are safe on the device. They upload in the background,
 * after the card's own queued creation. Repeating it adds nothing twice.
 */
export function useAttachPhotos() {
  const { workspace } = useRuntime();
  return async (kind: CardKind, id: string, shots: readonly Shot[]) =>
    workspace().photos.attach(kind, id, shots);
}

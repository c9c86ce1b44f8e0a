import type { Intake } from '@unbolt/data/intakes/schema';

import { useRuntime } from '@app/data/Runtime';
import { useAttachPhotos } from '@app/features/photos/hooks/useAttachPhotos';

import { type Draft, partSchema } from '../Draft';

/** Queues a part and its photos, and waits for no server. */
export function useTakeIn(intake: Intake) {
  const runtime = useRuntime();
  const attach = useAttachPhotos();

  return async (id: string, draft: Draft) => {
    const { outbox } = runtime.workspace();
    await outbox.enqueue('saveItem', {
      ...partSchema.parse(draft),
      id,
      donorId: intake.donorId,
      intakeId: intake.id,
    });
    const { warehouseId, shelfId } = draft;
    if (warehouseId !== intake.warehouseId || shelfId !== intake.shelfId) {
      await outbox.enqueue('saveIntake', {
        id: intake.id,
        warehouseId,
        shelfId,
      });
    }
    await attach('item', id, draft.shots);
  };
}

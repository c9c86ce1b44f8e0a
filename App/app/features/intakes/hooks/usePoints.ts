import { useSelector } from 'react-redux';

import { pointsFor } from '@unbolt/data/intakes/points';
import type { Item } from '@unbolt/data/items/schema';
import { sum } from '@unbolt/data/money';

import { byCard, withEdits } from '@app/data/photos/edits';
import { selectPhotoEdits } from '@app/data/syncStatus';

/** What these parts earn, counting the photos that still wait on the device. */
export function usePoints(parts: readonly Item[] = []): number {
  const edits = byCard(useSelector(selectPhotoEdits));
  return sum(
    parts.map(({ id, deleted, photos }) =>
      pointsFor({ deleted, photos: withEdits(photos, edits.get(id) ?? []) }),
    ),
  );
}

import { useSelector } from 'react-redux';

import type { IntakeSummary } from '@unbolt/data/intakes/routes';
import type { Item } from '@unbolt/data/items/schema';

import { withUnsent } from '@app/data/outbox/entries';
import { selectUnsent } from '@app/data/syncStatus';

import { usePoints } from './usePoints';

/** An intake's figures, with the parts that the server has yet to hear of. */
export function useTally({ id, itemIds, points }: IntakeSummary) {
  const unsent = useSelector(selectUnsent);
  const queued = unsent
    .filter(({ isNew, record }) => isNew && (record as Item).intakeId === id)
    .filter(({ record }) => !itemIds.includes(record.id))
    .map(({ record }) => withUnsent(unsent, record.id, undefined) as Item);
  return {
    parts: itemIds.length + queued.length,
    points: points + usePoints(queued),
  };
}

import type { Work } from '../records/Work';

/**
 * What a new card says of its intake. The intake need not have reached the
 * server: a queued part must not be held up by the session around it.
 */
export async function takenIn(work: Work, intakeId: string | undefined) {
  if (!intakeId) return {};
  await work.requireNoNamesake('intake', 'intakeId', [intakeId]);
  return { intakeId, takenInBy: work.actor.userId };
}

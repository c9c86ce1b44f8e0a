import type * as z from 'zod';

import { refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { placeAfterEdit, resolvePlace } from '../warehouses/places';
import { pointsFor } from './points';
import type { intakeRoutes } from './routes';
import { summaryOf } from './summary';

type Input = z.output<typeof intakeRoutes.saveIntake.input>;

async function save(
  work: Work,
  { id, baseVersion, donorId, stage, ...wanted }: Input,
) {
  const intake = await work.loadForEdit('intake', id, baseVersion);
  if (intake) {
    if (donorId && donorId !== intake.donorId) {
      refuseFields({ field: 'donorId', code: 'read_only' });
    }
    const { warehouseId, shelfId } =
      (await placeAfterEdit(work, intake, wanted)) ?? intake;
    return work.update('intake', intake, { stage, warehouseId, shelfId });
  }

  if (!donorId) refuseFields({ field: 'donorId', code: 'required' });
  await work.load('donor', donorId, 'none');
  const { warehouseId, shelfId } = await resolvePlace(work, wanted);
  return work.create('intake', {
    id,
    donorId,
    stage: stage ?? 'photos',
    warehouseId,
    shelfId,
    userId: work.actor.userId,
    userName: work.actor.name,
  });
}

export const intakeCommands: CommandsFor<typeof intakeRoutes> = {
  async saveIntake(work, input) {
    const intake = await save(work, input);
    const own = { intakeId: intake.id, deleted: false };
    const parts = await work.findAll('item', own, 'none');
    return summaryOf(
      intake,
      await work.load('donor', intake.donorId, 'none'),
      parts.map(part => ({ id: part.id, points: pointsFor(part) })),
    );
  },
};

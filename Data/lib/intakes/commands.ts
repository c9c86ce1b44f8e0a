import { refuseFields } from '../Problem';
import type { CommandsFor } from '../route';
import { placeAfterEdit, resolvePlace } from '../warehouses/places';
import type { intakeRoutes } from './routes';

export const intakeCommands: CommandsFor<typeof intakeRoutes> = {
  async saveIntake(work, { id, baseVersion, donorId, stage, ...wanted }) {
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
  },
};

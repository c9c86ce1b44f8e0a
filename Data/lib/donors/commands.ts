import { dequal } from 'dequal';

import { parseOrRefuse, refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { carOf } from './car';
import type { donorRoutes } from './routes';
import { blankDonor, carSchema } from './schema';

async function freeNumber(work: Work, wanted?: string): Promise<string> {
  for (;;) {
    const number = wanted || String(await work.storage.nextNumber('donor'));
    if (!(await work.exists('donor', { number }))) return number;
    if (wanted) refuseFields({ field: 'number', code: 'taken', value: wanted });
  }
}

export const donorCommands: CommandsFor<typeof donorRoutes> = {
  async saveDonor(work, { id, baseVersion, ...fields }) {
    const before = await work.loadForEdit('donor', id, baseVersion);
    const keepsNumber = !fields.number || fields.number === before?.number;
    const number =
      before && keepsNumber
        ? before.number
        : await freeNumber(work, fields.number);

    if (!before) {
      const draft = { ...blankDonor, ...fields, id, number, photos: [] };
      parseOrRefuse(carSchema, draft);
      return work.create('donor', draft);
    }

    const donor = work.update('donor', before, { ...fields, number });
    const car = carOf(donor);
    if (!dequal(car, carOf(before))) {
      const items = await work.findAll('item', { donorId: id });
      work.updateMany('item', items, () => ({ car }), 'derived');
    }
    return donor;
  },
};

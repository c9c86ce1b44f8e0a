import { refuse, refuseFields } from '../Problem';
import { requireNewIds } from '../records/requireNewIds';
import type { CommandsFor } from '../route';
import { codeKey } from '../search/folding';
import { bookCash, reverseCash } from './bookCash';
import type { cashRoutes } from './routes';
import { whyCashStays } from './undoing';

export const cashCommands: CommandsFor<typeof cashRoutes> = {
  async saveDesk(work, { id, baseVersion, ...fields }) {
    // Held so that desks change in turn, and each sees the names of the others.
    await work.load('company', work.actor.companyId);
    const before = await work.loadForEdit('desk', id, baseVersion);
    const { name, archived = false } = { ...before, ...fields };
    if (!name) refuseFields({ field: 'name', code: 'required' });

    const inUse = await work.findAll('desk', { archived: false }, 'none');
    const others = inUse.filter(desk => desk.id !== id);
    if (archived && others.length === 0) refuse('last_desk');
    if (
      !archived &&
      others.some(desk => codeKey(desk.name) === codeKey(name))
    ) {
      refuseFields({ field: 'name', code: 'taken', value: name });
    }
    return before
      ? work.update('desk', before, fields)
      : work.create('desk', { id, name, archived });
  },

  async addCashEntry(work, { method, deskId, ...entry }) {
    await requireNewIds(work, 'cashEntry', 'id', [entry.id]);
    return bookCash(work, { method, deskId }, { ...entry, source: 'manual' });
  },

  async reverseCashEntry(work, { id }) {
    const entry = await work.load('cashEntry', id);
    const isReversed = await work.exists('cashEntry', { reversesId: id });
    const refusal = whyCashStays({ ...entry, isReversed });
    return refusal ? refuse(refusal) : reverseCash(work, id);
  },
};

import { refuseFields } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import type { CashEntry, Desk, Till } from './schema';

async function deskInUse(work: Work, deskId?: string): Promise<Desk> {
  const [desk] = deskId
    ? [await work.load('desk', deskId, 'refer')]
    : await work.findAll('desk', { archived: false }, 'refer');
  if (!desk) refuseFields({ field: 'deskId', code: 'required' });
  if (desk.archived) {
    refuseFields({ field: 'deskId', code: 'archived', value: desk.name });
  }
  return desk;
}

type Movement = Pick<CashEntry, 'direction' | 'amount' | 'source'> &
  Partial<Pick<CashEntry, 'id' | 'dealId' | 'customerId' | 'note'>>;

const madeNow = (work: Work) => ({
  authorId: work.actor.userId,
  at: work.now,
  day: work.today,
});

export async function bookCash(
  work: Work,
  { method, deskId }: Till,
  movement: Movement,
): Promise<CashEntry> {
  const desk = await deskInUse(work, deskId);
  return work.create('cashEntry', {
    id: newId(),
    method,
    deskId: desk.id,
    note: '',
    dealId: null,
    customerId: null,
    reversesId: null,
    ...movement,
    ...madeNow(work),
  });
}

/** A linked negative row in the same direction, desk and method, dated now. */
export async function reverseCash(
  work: Work,
  entryId: string,
): Promise<CashEntry> {
  const entry = await work.load('cashEntry', entryId, 'none');
  return work.create('cashEntry', {
    ...entry,
    id: newId(),
    amount: -entry.amount,
    reversesId: entry.id,
    ...madeNow(work),
  });
}

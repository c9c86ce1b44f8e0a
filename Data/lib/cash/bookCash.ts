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
  Partial<Pick<CashEntry, 'dealId' | 'customerId' | 'note'>>;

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
    authorId: work.actor.userId,
    at: work.now,
    day: work.today,
  });
}

import { refuse } from '../Problem';
import type { Work } from '../records/Work';
import { requireRight } from '../requireRight';
import type { CommandsFor } from '../route';
import { warehouseInUse } from '../warehouses/places';
import type { importRoutes } from './routes';
import { emptyTally, type Import } from './schema';
import { canCheck, isAtWork, nextStep, subjectRights } from './state';

export const createImport = (
  work: Work,
  fields: Pick<Import, 'id' | 'fileName' | 'hasFile' | 'choices'> &
    Partial<Import>,
) =>
  work.create('import', {
    userId: work.actor.userId,
    status: 'checking',
    round: 1,
    startedAt: null,
    layout: null,
    totalRows: null,
    tally: emptyTally(),
    photosFetched: 0,
    photosFailed: 0,
    failure: null,
    ...fields,
  });

/**
 * A company imports one file at a time. A run of the admin command gives way,
 * since nobody can tell whether its process is still alive.
 */
export async function takeTurn(work: Work): Promise<void> {
  for (const other of await work.findAll('import', { status: 'running' })) {
    if (other.hasFile) refuse('import_busy', { name: other.fileName });
    work.update('import', other, { status: 'cancelled' }, 'derived');
  }
}

function nextRound(work: Work, record: Import, patch: Partial<Import>) {
  work.schedule('import', record.id);
  const round = record.round + 1;
  return work.update(
    'import',
    record,
    { ...patch, round, failure: null },
    'derived',
  );
}

export const importCommands: CommandsFor<typeof importRoutes> = {
  async checkImport(work, { id, ...choices }) {
    const record = await work.load('import', id);
    if (choices.warehouseId) await warehouseInUse(work, choices.warehouseId);
    if (!canCheck(record)) refuse('import_moved_on');
    return nextRound(work, record, {
      status: 'checking',
      choices,
      tally: emptyTally(),
      totalRows: null,
    });
  },

  async startImport(work, { id }) {
    const record = await work.load('import', id);
    const step = nextStep(record) ?? refuse('import_moved_on');
    requireRight(work.actor, subjectRights[record.layout?.subject ?? 'items']);
    const { userId } = work.actor;
    if (step === 'photos') {
      return nextRound(work, record, {
        status: 'fetching',
        userId,
        photosFailed: 0,
      });
    }
    await takeTurn(work);
    const afresh = step === 'start' && {
      startedAt: work.now,
      tally: emptyTally(),
    };
    return nextRound(work, record, { status: 'running', userId, ...afresh });
  },

  async cancelImport(work, { id }) {
    const record = await work.load('import', id);
    return isAtWork(record) || record.status === 'ready'
      ? work.update('import', record, { status: 'cancelled' }, 'derived')
      : record;
  },
};

import type { AttachedFile } from '../attachments/schema';
import { findItemId } from '../codes';
import { refuse } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { foldWords } from '../search/folding';
import { holdCallLog } from './callers';
import { addCall } from './log';
import type { Call, CallReport } from './schema';

interface Source {
  channelId: string;
  /** The phone system's id of the call, not of the event. */
  externalId: string;
}

export type CallEvent = Source &
  ((CallReport & { recording?: AttachedFile }) | { recording: AttachedFile });

/** A name that two members share is nobody's. */
async function findEmployeeId(work: Work, employee = '') {
  if (!employee) return undefined;
  const members = await work.findAll('member', { removedAt: null }, 'none');
  const [member, namesake] = members.filter(
    ({ userId, name }) =>
      userId === employee || foldWords(name) === foldWords(employee),
  );
  return namesake ? undefined : member?.userId;
}

/** Takes a phone system's call once. A later event can only bring its recording. */
export async function recordCall(work: Work, event: CallEvent): Promise<Call> {
  const { channelId, externalId, recording = null } = event;
  await holdCallLog(work);
  const [known] = await work.findAll('call', { channelId, externalId });
  if (known) {
    const patch = { recording: known.recording ?? recording };
    return work.update('call', known, patch, 'derived');
  }
  if (!('direction' in event)) return refuse('not_found');

  const { direction, outcome, phone, at, durationS, employee } = event;
  const answeredByName = employee || null;
  return addCall(
    work,
    { id: newId(), channelId, externalId, recording, answeredByName },
    {
      direction,
      outcome,
      phone,
      at,
      durationS,
      answeredBy: await findEmployeeId(work, employee),
      itemId: await findItemId(work, event.article),
    },
  );
}

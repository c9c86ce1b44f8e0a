import { membershipOf } from '@unbolt/data/companies/membership';
import type { Import } from '@unbolt/data/imports/schema';
import type { Problem } from '@unbolt/data/Problem';
import type { Work } from '@unbolt/data/records/Work';

import type { CompanyData } from '../../records/CompanyData';

export const importFileKey = ({
  companyId,
  id,
}: Pick<Import, 'companyId' | 'id'>) => `${companyId}/imports/${id}`;

export const stageOf = ({ startedAt, round }: Import) =>
  startedAt ? 0 : round;

export async function actorOf(data: CompanyData, userId: string) {
  const member = data.records('member').where('userId', '=', userId);
  return membershipOf(
    await data.get('company', data.companyId),
    await member.executeTakeFirstOrThrow(),
  );
}

/** The import was cancelled, or begun anew, while a step of it was under way. */
export class Overtaken extends Error {}

export function ignoreOvertaken(error: unknown): void {
  if (!(error instanceof Overtaken)) throw error;
}

/** Changes an import that is still at the same work. Otherwise the whole transaction is dropped. */
export async function advance(
  work: Work,
  { id, round, status }: Import,
  patchOf: (current: Import) => Partial<Import>,
): Promise<void> {
  const current = await work.load('import', id);
  if (current.round !== round || current.status !== status)
    throw new Overtaken();
  work.update('import', current, patchOf(current), 'derived');
}

export const failure =
  (record: Import, { document: { code, detail, params } }: Problem) =>
  (work: Work) =>
    advance(work, record, () => ({
      status: 'failed',
      failure: { code, detail, params },
    }));

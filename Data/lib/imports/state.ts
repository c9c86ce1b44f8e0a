import type { Right } from '../rights';
import type { Import, ImportSubject } from './schema';

/** Besides `stock.manage`. */
export const subjectRights: Record<ImportSubject, Right> = {
  items: 'stock.manage',
  donors: 'donors.edit',
  customers: 'customers.work',
};

export const isAtWork = ({ status }: Import) =>
  status === 'checking' || status === 'running' || status === 'fetching';

export const canCheck = ({ hasFile, startedAt }: Import) =>
  hasFile && !startedAt;

export const hasAllRows = ({ startedAt, tally, totalRows }: Import) =>
  startedAt !== null && tally.rows === totalRows;

const hasPhotosLeft = ({ tally, photosFetched }: Import) =>
  photosFetched < tally.photos;

/** What `startImport` would do now, if anything. */
export function nextStep(record: Import) {
  if (isAtWork(record)) return undefined;
  if (hasAllRows(record)) return hasPhotosLeft(record) ? 'photos' : undefined;
  if (!record.hasFile) return undefined;
  if (record.startedAt) return 'resume';
  return record.status === 'ready' ? 'start' : undefined;
}

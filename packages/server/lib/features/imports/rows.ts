import type { Note, Reason } from '@unbolt/data/imports/notes';

export interface ImportBatchRow {
  companyId: string;
  importId: string;
  stage: number;
  number: number;
  notes: Note[];
}

export interface ImportedRow {
  recordId: string;
  companyId: string;
  importId: string;
  rowNumber: number;
  digest: string;
  cardIds: string[];
  fetched: string[];
  /** Links that failed stay here, for another try. */
  waiting: string[];
  failures: (Reason & { link: string })[];
  triedInRound: number;
}

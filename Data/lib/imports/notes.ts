import type { FaultCode } from '../faults';

export const noteOutcomes = ['refused', 'skipped', 'noted', 'photo'] as const;
export type NoteOutcome = (typeof noteOutcomes)[number];

/** What only an import can have to say. A form's faults are causes too. */
export type ImportCause =
  | 'wrong_encoding'
  | 'formula_error'
  | 'mangled_number'
  | 'became_date'
  | 'lost_zeros'
  | 'ambiguous_amount'
  | 'negative_amount'
  | 'other_currency'
  | 'unknown_word'
  | 'extra_cells'
  | 'repeats_row'
  | 'copy_taken'
  | 'several_match'
  | 'donor_unknown'
  | 'not_data'
  | 'only_expected'
  | 'none_in_stock'
  | 'card_sold'
  | 'card_written_off'
  | 'card_deleted'
  | 'only_name'
  | 'was_reserved'
  | 'some_expected'
  | 'balance_kept'
  | 'not_link'
  | 'too_many_photos'
  | 'link_private'
  | 'link_unreachable'
  | 'link_refused'
  | 'link_too_large'
  | 'link_not_photo';

export interface Reason {
  cause: ImportCause | FaultCode;
  /** The limit, row or code that the cause's wording names. */
  detail?: string | number;
}

/** A reason, and the column that it is about: by its field, or by its place. */
export interface Remark extends Reason {
  field?: string;
  index?: number;
}

export interface Note extends Reason {
  outcome: NoteOutcome;
  row: number;
  /** The file's own header. Empty when the note is about the whole row. */
  column: string;
  /** Names the column when the file lacks it. */
  field?: string;
  value: string;
}

/** Given in place of a value. Throwing would cost more than reading a row does. */
export class Unreadable implements Reason {
  constructor(
    readonly cause: Reason['cause'],
    readonly detail?: Reason['detail'],
  ) {}
}

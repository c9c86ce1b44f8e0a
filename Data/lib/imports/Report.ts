import type { Note, Remark } from './notes';
import { emptyTally, type Layout } from './schema';
import { excerptOf, type TableRow } from './table';

/** What came of some rows. */
export class Report {
  constructor(
    private readonly columns: Layout['columns'],
    readonly tally = emptyTally(),
    readonly notes: Note[] = [],
  ) {}

  /** For a transaction, which may run more than once. */
  copy(): Report {
    return new Report(this.columns, { ...this.tally }, [...this.notes]);
  }

  /** The row has a fault to mend. */
  refuse(row: TableRow, remark: Remark): undefined {
    this.add('refused', row, remark);
  }

  /** The row is sound, but there is nothing to bring in. */
  skip(row: TableRow, remark: Remark): undefined {
    this.add('skipped', row, remark);
  }

  /** The row came in, with something to know about it. */
  note(row: TableRow, remark: Remark): undefined {
    this.add('noted', row, remark);
  }

  private add(
    outcome: 'refused' | 'skipped' | 'noted',
    { number, cells }: TableRow,
    { field, index, ...reason }: Remark,
  ) {
    const at = index ?? this.columns.findIndex(each => each.field === field);
    this.tally[outcome]++;
    this.notes.push({
      ...reason,
      outcome,
      row: number,
      column: this.columns[at]?.header ?? '',
      field,
      value: excerptOf(cells[at]),
    });
  }
}

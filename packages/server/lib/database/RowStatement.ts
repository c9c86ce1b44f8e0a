import type { Statement } from './statements';

export interface Column {
  name: string;
  type: string;
}

function fromList({ type }: Column, index: number): string {
  if (type === 'jsonb') return `nullif(list -> ${index}, 'null')`;
  return type.endsWith('[]')
    ? `case when list -> ${index} <> 'null' then
        array(select jsonb_array_elements_text(list -> ${index}))::${type} end`
    : `(list ->> ${index})::${type}`;
}

/**
 * A write of any number of rows, each a list of values in the columns' order.
 * One row travels as parameters and more as one JSON value. PostgreSQL reads
 * lists twice as fast as objects, which repeat every name.
 */
export class RowStatement {
  private readonly forOne: string;
  private readonly forMany: string;

  /** `textOf` is given a query that selects the rows. Its own parameters come first. */
  constructor(
    readonly columns: readonly Column[],
    textOf: (rows: string) => string,
    ownParameters = 0,
  ) {
    const parameter = (index: number) => `$${ownParameters + index + 1}`;
    function textWith(valueOf: (column: Column, index: number) => string) {
      const values = columns.map(
        (column, index) => `${valueOf(column, index)} as "${column.name}"`,
      );
      return `select ${values.join()}`;
    }
    this.forOne = textOf(
      textWith(({ type }, index) => `${parameter(index)}::${type}`),
    );
    this.forMany = textOf(
      `${textWith(fromList)} from jsonb_array_elements(${parameter(0)}) as list`,
    );
  }

  of(rows: unknown[][], own: unknown[] = []): Statement {
    const [only, second] = rows;
    if (!only || second) {
      return { sql: this.forMany, parameters: [...own, JSON.stringify(rows)] };
    }
    const values = this.columns.map(({ type }, index) => {
      const value = only[index] ?? null;
      return type === 'jsonb' && value !== null ? JSON.stringify(value) : value;
    });
    return { sql: this.forOne, parameters: [...own, ...values] };
  }
}

import type * as z from 'zod';

import type { CellReader, Names } from './cells';

export interface Column<Value = unknown> {
  /** Where two headers of a file name one field, the one listed earlier is taken. */
  names: Names;
  read: CellReader<Value>;
  /** The rule of the card's own form. */
  schema?: z.ZodType;
}

export type Columns = Record<string, Column>;

/** A row's filled cells. */
export type ValuesOf<Table extends Columns> = {
  [Field in keyof Table]?: Table[Field] extends Column<infer Value>
    ? Value
    : never;
};

/** `headers` are the English one, the Russian one and any others, with bars between. */
export const column = <Value>(
  headers: `${string}|${string}`,
  read: CellReader<Value>,
  schema?: z.ZodType,
): Column<Value> => ({
  names: headers.split('|') as unknown as Names,
  read,
  schema,
});

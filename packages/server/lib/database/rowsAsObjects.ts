import type pg from 'pg';

type RowMaker = (values: unknown[]) => object;

/** By the list of columns, of which there are as many as our code has queries. */
const makers = new Map<string, RowMaker>();

/**
 * pg fills every row of every query at one place in its code, which V8 cannot
 * optimise. An object literal for each list of columns is ten times faster.
 */
export function rowsAsObjects({ fields, rows }: pg.QueryArrayResult): object[] {
  if (rows.length === 0) return [];
  const names = fields.map(field => field.name);
  const key = names.join('\0');
  let maker = makers.get(key);
  if (!maker) {
    const entries = names.map(
      (name, index) => `${JSON.stringify(name)}: values[${index}]`,
    );
    maker = new Function('values', `return { ${entries.join()} }`) as RowMaker;
    makers.set(key, maker);
  }
  return rows.map(maker);
}

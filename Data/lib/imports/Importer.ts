import { NIL, v5 } from 'uuid';

import { MAX_PHOTOS, type Photo } from '../photos/schema';
import type { Work } from '../records/Work';
import type { Report } from './Report';
import { detached, type TableRow } from './table';

export interface Line<Values = object> {
  row: TableRow;
  values: Values;
  /** How many cards it stands for, if not one. */
  size?: number;
}

/** What a row leaves behind for later imports. */
export interface Trace {
  line: Line;
  /** Of its first card. */
  recordId: string;
  isNew: boolean;
  /** The cards that get its photos. */
  cardIds: string[];
  links: string[];
}

export interface Batch {
  work: Work;
  report: Report;
  /**
   * Keeps the traces and queues their links. Gives the records whose row is just
   * as it was last imported: whatever has been edited on them since must stay.
   */
  remember(traces: Trace[]): Promise<Set<string>>;
}

/** The rules of one subject, for one reading of a file. */
export interface Importer<Own extends Line = Line> {
  /** Such rows are taken after all the others, which may hold what they need. */
  waits(values: Own['values']): boolean;
  /** What can be told without the database. It sees each row once, in order. */
  admit(row: TableRow, values: Own['values'], report: Report): Own | undefined;
  /** Makes what later batches share, so that `write` can run for several at once. */
  prepare?(
    lines: Own[],
  ): ((work: Work, report: Report) => Promise<unknown>) | undefined;
  write(batch: Batch, lines: Own[]): Promise<void>;
}

/** Tells the first row of a file that had a key. */
export class FirstRows {
  private readonly rows = new Map<string, number>();

  get(key: string): number | undefined {
    return this.rows.get(key);
  }

  add(key: string, { number }: TableRow): void {
    if (!this.rows.has(key)) this.rows.set(detached(key), number);
  }

  /** Refuses a row whose key an earlier one had. */
  claim(key: string, row: TableRow, field: string, report: Report): boolean {
    const detail = this.get(key);
    if (detail) report.refuse(row, { cause: 'repeats_row', field, detail });
    else this.add(key, row);
    return !detail;
  }
}

/** The same for the same text, and no other company's. */
export const derivedId = (companyId: string, text: string) =>
  v5(JSON.stringify([companyId, text]), NIL);

/**
 * Ids for rows that have no code. The nth row with a description always gets
 * the same id, so a second run finds its card, sold or not.
 */
export function idsByDescription(companyId: string) {
  const counts = new Map<string, number>();
  return (description: unknown[]) => {
    const family = derivedId(
      companyId,
      JSON.stringify(description).toLowerCase(),
    );
    const count = counts.get(family) ?? 0;
    counts.set(family, count + 1);
    return count === 0 ? family : derivedId(companyId, `${family} ${count}`);
  };
}

const LINK = /^https?:\/\/[^\0\ud800-\udfff]{1,2000}$/iu;

/** A row's links that are worth fetching for a card with these photos. */
export function linksToFetch(
  { row, values: { photos: listed = [] } }: Line<{ photos?: string[] }>,
  held: readonly Photo[],
  report: Report,
): string[] {
  const links = listed.filter(link => LINK.test(link));
  const field = 'photos';
  if (links.length < listed.length)
    report.note(row, { cause: 'not_link', field });
  if (links.length > MAX_PHOTOS) {
    report.note(row, { cause: 'too_many_photos', field, detail: MAX_PHOTOS });
  }
  // Unbolt's own link to a photo holds its id.
  return links
    .slice(0, MAX_PHOTOS)
    .filter(link => !held.some(({ id }) => link.includes(id)));
}

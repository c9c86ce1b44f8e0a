import type { DocumentLine } from '@unbolt/data/documents/schema';
import { sum } from '@unbolt/data/money';

/** Nothing for lines without amounts, which is how warehouse staff get them. */
export function refundTotal(lines: readonly DocumentLine[]) {
  const amounts = lines.flatMap(line => line.refundAmount ?? []);
  return amounts.length > 0 ? sum(amounts) : undefined;
}

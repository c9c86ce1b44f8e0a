import { loadParts } from '../deals/parts';
import { refuse } from '../Problem';
import type { Lock } from '../records/Storage';
import type { Work } from '../records/Work';
import type { WantedLine } from './routes';
import { lineParams } from './rules';
import type { DocumentLine, StockDocument } from './schema';

/** What is particular to one type of document. */
export interface DocumentEffects {
  /** A draft's lines, each part once. It refuses no part, so that nothing scanned is lost. */
  describe(
    work: Work,
    wanted: readonly WantedLine[],
    current: readonly DocumentLine[],
  ): Promise<DocumentLine[]>;
  /** Moves the goods, and gives the lines with their `itemVersion`. */
  post(work: Work, document: StockDocument): Promise<DocumentLine[]>;
  cancel(work: Work, document: StockDocument): Promise<void>;
}

export const loadDeals = (
  work: Work,
  holders: readonly { dealId?: string | null }[],
  lock?: Lock,
) =>
  work.loadMany(
    'deal',
    holders.flatMap(holder => holder.dealId ?? []),
    lock,
  );

/** A posted document can be undone only while its parts are as it left them. */
export async function loadUnchangedParts(work: Work, { lines }: StockDocument) {
  const items = await loadParts(work, lines);
  for (const [index, item] of items.entries()) {
    const posted = lines[index]?.itemVersion ?? 0;
    // Printing a label makes a new version too, but leaves no history.
    if (
      item.version !== posted &&
      (await work.storage.changedElsewhere(item.id, posted))
    ) {
      refuse('document_part_changed', lineParams(item));
    }
  }
  return items;
}

import { loadParts } from '../deals/parts';
import type { HistoryAction } from '../history/schema';
import type { Item } from '../items/schema';
import { offShelf } from '../items/state';
import { wayBack } from '../items/wayBack';
import { refuse } from '../Problem';
import type { ProblemCode } from '../problemTypes';
import type { Work } from '../records/Work';
import { warehouseInUse } from '../warehouses/places';
import { type DocumentEffects, loadDeals, loadUnchangedParts } from './effects';
import { lineParams, stockLine, whyNoTransfer, whyNoWriteOff } from './rules';
import type { DocumentLine } from './schema';

const describe: DocumentEffects['describe'] = async (work, wanted) => {
  // A line's deal plays no part here, but like any id it must be the company's own.
  await loadDeals(work, wanted, 'none');
  return (await loadParts(work, wanted, 'none')).map(stockLine);
};

interface Move {
  whyNot(item: Item): ProblemCode | undefined;
  patchOf(item: Item): Partial<Item>;
  action: HistoryAction;
}

async function moveParts(work: Work, lines: DocumentLine[], move: Move) {
  const items = await loadParts(work, lines);
  for (const item of items) {
    const refusal = move.whyNot(item);
    if (refusal) refuse(refusal, lineParams(item));
  }
  const moved = work.updateMany('item', items, move.patchOf, move.action);
  return items.map((item, index) => ({
    ...stockLine(item),
    itemVersion: moved[index]?.version,
  }));
}

export const writeOffEffects: DocumentEffects = {
  describe,

  async post(work, { lines }) {
    return moveParts(work, lines, {
      whyNot: whyNoWriteOff,
      patchOf: item => ({ status: 'written_off', ...offShelf(item) }),
      action: 'written_off',
    });
  },

  async cancel(work, document) {
    const items = await loadUnchangedParts(work, document);
    const shelved = await wayBack(work, items);
    work.updateMany(
      'item',
      items,
      (item): Partial<Item> => ({ status: 'in_stock', ...shelved(item) }),
      'released',
    );
  },
};

/** Parts arrive on no shelf: whoever unloads them shelves them. */
export const transferEffects: DocumentEffects = {
  describe,

  async post(work, { lines, ...draft }) {
    // Posting has required it.
    const toWarehouseId = draft.toWarehouseId as string;
    await warehouseInUse(work, toWarehouseId, 'toWarehouseId');
    return moveParts(work, lines, {
      whyNot: item => whyNoTransfer(item, toWarehouseId),
      patchOf: () => ({
        warehouseId: toWarehouseId,
        shelfId: null,
        shelfCode: null,
      }),
      action: 'transferred',
    });
  },

  async cancel(work, document) {
    const items = await loadUnchangedParts(work, document);
    const origins = new Map(
      document.lines.map(line => [line.itemId, line.from]),
    );
    const atOrigin = (item: Item): Item => {
      const { warehouseId, shelfId } = origins.get(item.id) ?? item;
      return { ...item, warehouseId, lastShelfId: shelfId };
    };
    const shelved = await wayBack(work, items.map(atOrigin));
    const back = (item: Item) => ({
      warehouseId: item.warehouseId,
      ...shelved(item),
    });
    work.updateMany('item', items, item => back(atOrigin(item)), 'transferred');
  },
};

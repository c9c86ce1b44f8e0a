import type { Item } from '../items/schema';
import { offShelf, requireInStock } from '../items/state';
import { wayBack } from '../items/wayBack';
import { newId } from '../records/record';
import type { Lock } from '../records/Storage';
import type { Work } from '../records/Work';
import type { Deal } from './schema';

export const loadParts = (
  work: Work,
  lines: readonly { itemId: string }[],
  lock?: Lock,
) =>
  work.loadMany(
    'item',
    lines.map(line => line.itemId),
    lock,
  );

export const linesOf = (deal: Deal, items: readonly Item[]) =>
  deal.lines.filter(line => items.some(item => item.id === line.itemId));

const heldBy = ({ id, number }: Deal) => ({ dealId: id, dealNumber: number });
const free: Partial<Item> = {
  status: 'in_stock',
  dealId: null,
  dealNumber: null,
};

export function reserveParts(work: Work, deal: Deal, items: Item[]): void {
  items.forEach(requireInStock);
  work.updateMany(
    'item',
    items,
    (): Partial<Item> => ({ status: 'reserved', ...heldBy(deal) }),
    'reserved',
  );
}

export function releaseParts(work: Work, items: Item[]): void {
  work.updateMany('item', items, () => free, 'released');
}

/** Revenue moves exactly when a part becomes sold or stops being sold. */
function bookRevenue(work: Work, deal: Deal, items: Item[], quantity: 1 | -1) {
  const issue = deal.history.find(step => step.status === 'issued');
  const day = work.today;
  work.createMany(
    'revenueEntry',
    linesOf(deal, items).map(({ itemId, price }) => ({
      id: newId(),
      dealId: deal.id,
      dealNumber: deal.number,
      itemId,
      clerkId: issue?.by ?? work.actor.userId,
      quantity,
      amount: price * quantity,
      day,
    })),
  );
}

export function sellParts(work: Work, deal: Deal, items: Item[]): void {
  work.updateMany(
    'item',
    items,
    (item): Partial<Item> => ({
      status: 'sold',
      ...heldBy(deal),
      ...offShelf(item),
    }),
    'sold',
  );
  bookRevenue(work, deal, items, 1);
}

/** Puts sold parts back on their shelves: free if `returned`, else still held. */
export async function unsellParts(
  work: Work,
  deal: Deal,
  items: Item[],
  action: 'returned' | 'reserved',
): Promise<Item[]> {
  const shelved = await wayBack(work, items);
  bookRevenue(work, deal, items, -1);
  return work.updateMany(
    'item',
    items,
    (item): Partial<Item> => ({
      ...(action === 'returned' ? free : { status: action }),
      // A deleted card goes back to its shelf when it is restored.
      ...(!item.deleted && shelved(item)),
    }),
    action,
  );
}

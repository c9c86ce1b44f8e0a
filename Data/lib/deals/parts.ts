import type { Item } from '../items/schema';
import { offShelf, requireInStock } from '../items/state';
import type { Work } from '../records/Work';
import type { Deal } from './schema';

export const loadParts = (work: Work, lines: readonly { itemId: string }[]) =>
  work.loadMany(
    'item',
    lines.map(line => line.itemId),
  );

export function reserveParts(work: Work, deal: Deal, items: Item[]): void {
  items.forEach(requireInStock);
  work.updateMany(
    'item',
    items,
    (): Partial<Item> => ({
      status: 'reserved',
      dealId: deal.id,
      dealNumber: deal.number,
    }),
    'reserved',
  );
}

export function releaseParts(work: Work, items: Item[]): void {
  work.updateMany(
    'item',
    items,
    (): Partial<Item> => ({
      status: 'in_stock',
      dealId: null,
      dealNumber: null,
    }),
    'released',
  );
}

export function sellParts(work: Work, items: Item[]): void {
  work.updateMany(
    'item',
    items,
    (item): Partial<Item> => ({ status: 'sold', ...offShelf(item) }),
    'sold',
  );
}

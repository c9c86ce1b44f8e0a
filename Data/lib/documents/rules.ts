import type { Item } from '../items/schema';
import { can, type Standing } from '../rights';
import type { StockDocument } from './schema';

/** Why a part cannot be returned, if it cannot. `seenDealId` is the sale that is meant. */
export function whyNoReturn(item: Item, seenDealId?: string | null) {
  if (item.deleted) return 'item_deleted';
  if (item.status !== 'sold') return 'return_not_sold';
  return seenDealId && seenDealId !== item.dealId
    ? 'return_sold_again'
    : undefined;
}

/** The values that name a refused line. */
export const lineParams = ({ id, article, name, dealNumber }: Item) => ({
  itemId: id,
  article,
  name,
  deal: dealNumber ?? undefined,
});

/** Anyone drops a draft; only a manager undoes what was posted. */
export const mayCancel = ({ status }: StockDocument, standing: Standing) =>
  status === 'draft' ||
  (status === 'posted' && can(standing, 'documents.manage'));

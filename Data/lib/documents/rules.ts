import type { Item } from '../items/schema';
import { refuseFields } from '../Problem';
import { can, type Right, type Standing } from '../rights';
import type { DocumentLine, DocumentType, StockDocument } from './schema';

/** Who drafts and posts each type. All who work with documents can read them all. */
export const documentRights: Record<DocumentType, Right> = {
  write_off: 'documents.stock',
  transfer: 'documents.stock',
  return: 'documents.work',
};

type NeededField = 'reason' | 'toWarehouseId';

/** What a draft may lack, but a posted document may not. */
export const neededFields: Partial<Record<DocumentType, NeededField>> = {
  write_off: 'reason',
  transfer: 'toWarehouseId',
};

export function requireNeededField(
  draft: Pick<StockDocument, 'type' | NeededField>,
): void {
  const field = neededFields[draft.type];
  if (field && !draft[field]?.trim()) refuseFields({ field, code: 'required' });
}

/** Why a part cannot be returned, if it cannot. `seenDealId` is the sale that is meant. */
export function whyNoReturn(item: Item, seenDealId?: string | null) {
  if (item.deleted) return 'item_deleted';
  if (item.status !== 'sold') return 'return_not_sold';
  return seenDealId && seenDealId !== item.dealId
    ? 'return_sold_again'
    : undefined;
}

export function whyNoWriteOff({ deleted, status }: Item) {
  if (deleted) return 'item_deleted';
  return status === 'in_stock' ? undefined : (`item_${status}` as const);
}

/** A reserved part can be transferred: it is still in the yard. */
export function whyNoTransfer(item: Item, toWarehouseId?: string | null) {
  const refusal = whyNoWriteOff(item);
  if (refusal && refusal !== 'item_reserved') return refusal;
  return item.warehouseId === toWarehouseId
    ? 'transfer_already_there'
    : undefined;
}

/** A part's line in a write-off or a transfer. */
export function stockLine(item: Item): DocumentLine {
  const { id, article, name, warehouseId, shelfId, shelfCode } = item;
  const from = { warehouseId, shelfId, shelfCode };
  return { itemId: id, article, name, dealId: null, dealNumber: null, from };
}

/** The values that name a refused line. */
export const lineParams = ({ id, article, name, dealNumber }: Item) => ({
  itemId: id,
  article,
  name,
  deal: dealNumber ?? undefined,
});

/** Whoever may write a draft may drop it; only a manager undoes what was posted. */
export const mayCancel = (
  { type, status }: StockDocument,
  standing: Standing,
) =>
  (status === 'draft' && can(standing, documentRights[type])) ||
  (status === 'posted' && can(standing, 'documents.manage'));

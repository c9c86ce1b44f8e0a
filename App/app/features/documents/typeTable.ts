import {
  mdiKeyboardReturn,
  mdiPackageVariantRemove,
  mdiTruckOutline,
} from '@mdi/js';

import {
  stockLine,
  whyNoReturn,
  whyNoTransfer,
  whyNoWriteOff,
} from '@unbolt/data/documents/rules';
import type {
  DocumentLine,
  DocumentType,
  StockDocument,
} from '@unbolt/data/documents/schema';
import type { Item, ItemStatus } from '@unbolt/data/items/schema';
import type { ProblemCode } from '@unbolt/data/problemTypes';

export type Draft = Pick<StockDocument, 'type' | 'toWarehouseId'>;

interface TypeRow {
  icon: string;
  /** Of the parts that its picker offers. */
  partStatus?: ItemStatus;
  lineOf(item: Item): DocumentLine;
  whyNot(item: Item, line: DocumentLine, draft: Draft): ProblemCode | undefined;
}

/** All that the screens know of each type of document. */
export const typeTable: Record<DocumentType, TypeRow> = {
  write_off: {
    icon: mdiPackageVariantRemove,
    partStatus: 'in_stock',
    lineOf: stockLine,
    whyNot: whyNoWriteOff,
  },
  transfer: {
    icon: mdiTruckOutline,
    lineOf: stockLine,
    whyNot: (item, _line, draft) => whyNoTransfer(item, draft.toWarehouseId),
  },
  return: {
    icon: mdiKeyboardReturn,
    partStatus: 'sold',
    lineOf: ({ id: itemId, article, name, dealId, dealNumber }) => ({
      itemId,
      article,
      name,
      dealId,
      dealNumber,
    }),
    whyNot: (item, line) => whyNoReturn(item, line.dealId),
  },
};

import { mdiKeyboardReturn } from '@mdi/js';

import { whyNoReturn } from '@unbolt/data/documents/rules';
import type { DocumentLine, DocumentType } from '@unbolt/data/documents/schema';
import type { Item, ItemStatus } from '@unbolt/data/items/schema';
import type { ProblemCode } from '@unbolt/data/problemTypes';

interface TypeRow {
  icon: string;
  /** Of the parts that its picker offers. */
  partStatus?: ItemStatus;
  whyNot(item: Item, line: DocumentLine): ProblemCode | undefined;
}

/** All that the screens know of each type of document. */
export const typeTable: Record<DocumentType, TypeRow> = {
  return: {
    icon: mdiKeyboardReturn,
    partStatus: 'sold',
    whyNot: (item, line) => whyNoReturn(item, line.dealId),
  },
};

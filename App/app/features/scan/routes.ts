import { mdiLineScan } from '@mdi/js';

import type { Item, ItemStatus } from '@unbolt/data/items/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Scan: undefined;
    ScanPeek: { code: string };
    /** With a `code`, it starts as if that had just been scanned. */
    ItemPicker: { status?: ItemStatus; code?: string };
  }
  interface Answers {
    ItemPicker: Item;
  }
}

export const scanScreens = {
  Scan: {
    path: 'scan',
    right: 'stock.read',
    load: () => import('./screens/ScanScreen'),
    entrance: {
      title: 'scan.title',
      icon: mdiLineScan,
      tabPosition: 3,
      isPhoneOnly: true,
    },
  },
  ScanPeek: {
    right: 'stock.read',
    isModal: true,
    load: () => import('./screens/ScanPeekScreen'),
  },
  ItemPicker: {
    right: 'stock.read',
    isModal: true,
    load: () => import('./screens/ItemPickerScreen'),
  },
} satisfies Partial<Screens>;

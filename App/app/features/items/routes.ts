import { mdiViewGrid, mdiViewGridOutline } from '@mdi/js';

import type { ItemFilter, ItemOrder } from '@unbolt/data/items/filters';
import type { Item } from '@unbolt/data/items/schema';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Stock:
      (ItemFilter & ItemOrder & { by?: 'number'; open?: string }) | undefined;
    Item: { id: string };
    /** Without an id it makes a new item, with the other parameters filled in. */
    ItemEditor: {
      id?: string;
      donorId?: string;
      warehouseId?: string;
      shelfId?: string;
    };
    Duplicate: { id: string };
    Reprice: { ids: string[] };
    Move: { ids: string[] };
  }
  interface Answers {
    ItemEditor: Item;
    Reprice: Item[];
    Move: Item[];
  }
}

const useCount = () => useRead('countItems', {}).data?.count;

export const itemScreens = {
  Stock: {
    path: 'stock',
    right: 'stock.read',
    load: () => import('./screens/StockScreen'),
    entrance: {
      title: 'items.stock',
      icon: mdiViewGridOutline,
      activeIcon: mdiViewGrid,
      tabPosition: 2,
      tile: { tint: tints.blue, useCount },
    },
  },
  Item: {
    path: 'items/:id',
    right: 'stock.read',
    parent: 'Stock',
    load: () => import('./screens/ItemCardScreen'),
  },
  ItemEditor: {
    path: 'edit/item/:id?',
    right: 'stock.edit',
    parent: 'Stock',
    isModal: true,
    load: () => import('./screens/ItemEditorScreen'),
  },
  Duplicate: {
    right: 'stock.edit',
    isModal: true,
    load: () => import('./screens/DuplicateScreen'),
  },
  Reprice: {
    right: 'stock.edit',
    isModal: true,
    load: () => import('./screens/RepriceScreen'),
  },
  Move: {
    right: 'stock.edit',
    isModal: true,
    load: () => import('./screens/MoveScreen'),
  },
} satisfies Partial<Screens>;

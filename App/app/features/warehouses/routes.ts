import { mdiWarehouse } from '@mdi/js';

import type { Shelf, Warehouse } from '@unbolt/data/warehouses/schema';

import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    /** The shelves of one warehouse, by default the first. */
    Warehouses: { id?: string } | undefined;
    WarehouseEditor: { id?: string };
    NewShelves: { warehouseId: string };
    Shelf: { id: string };
    ShelfEditor: { id: string };
    ShelfPicker: { warehouseId?: string; chosenId?: string | null };
  }
  interface Answers {
    WarehouseEditor: Warehouse;
    NewShelves: Shelf[];
    /** `null` is "no shelf". */
    ShelfPicker: Shelf | null;
  }
}

export const warehouseScreens = {
  Warehouses: {
    path: 'warehouses/:id?',
    right: 'stock.read',
    load: () => import('./screens/WarehousesScreen'),
    entrance: {
      title: 'warehouses.title',
      icon: mdiWarehouse,
      tile: { tint: tints.slate },
    },
  },
  WarehouseEditor: {
    right: 'stock.manage',
    isModal: true,
    load: () => import('./screens/WarehouseEditorScreen'),
  },
  NewShelves: {
    right: 'stock.edit',
    isModal: true,
    load: () => import('./screens/NewShelvesScreen'),
  },
  Shelf: {
    path: 'shelves/:id',
    right: 'stock.read',
    parent: 'Warehouses',
    load: () => import('./screens/ShelfScreen'),
  },
  ShelfEditor: {
    right: 'stock.edit',
    isModal: true,
    load: () => import('./screens/ShelfEditorScreen'),
  },
  ShelfPicker: {
    right: 'stock.read',
    isModal: true,
    load: () => import('./screens/ShelfPickerScreen'),
  },
} satisfies Partial<Screens>;

import type { Item, ItemStatus } from '@unbolt/data/items/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    ItemPicker: { status?: ItemStatus };
  }
  interface Answers {
    ItemPicker: Item;
  }
}

export const scanScreens = {
  ItemPicker: {
    right: 'stock.read',
    isModal: true,
    load: () => import('./screens/ItemPickerScreen'),
  },
} satisfies Partial<Screens>;

import { mdiClipboardCheck, mdiClipboardCheckOutline } from '@mdi/js';

import { MAX_PAGE } from '@unbolt/data/route';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Stocktakes: { shelfId?: string; open?: string } | undefined;
    Stocktake: { id: string };
    /** By the shelf's id, since a count begun offline has none of its own. */
    ShelfCount: { id: string };
  }
}

const right = 'stocktake.work';

const useCount = () =>
  useRead('listStocktakes', { status: 'open', limit: MAX_PAGE }).data?.data
    .length;

export const stocktakeScreens = {
  Stocktakes: {
    path: 'stocktakes',
    right,
    load: () => import('./screens/StocktakesScreen'),
    entrance: {
      title: 'stocktakes.title',
      icon: mdiClipboardCheckOutline,
      activeIcon: mdiClipboardCheck,
      tile: { tint: tints.teal, useCount },
    },
  },
  Stocktake: {
    path: 'stocktakes/:id',
    right,
    parent: 'Stocktakes',
    load: () => import('./screens/StocktakeScreen'),
  },
  ShelfCount: {
    path: 'shelves/:id/count',
    right,
    parent: 'Stocktakes',
    load: () => import('./screens/ShelfCountScreen'),
  },
} satisfies Partial<Screens>;

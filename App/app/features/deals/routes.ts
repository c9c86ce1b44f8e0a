import { mdiHandshake, mdiHandshakeOutline } from '@mdi/js';

import type { DealFilter } from '@unbolt/data/deals/routes';
import type { Deal, DealLine, DealReturn } from '@unbolt/data/deals/schema';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    /** `card` is the deal beside the list, since `open` is one of the filters. */
    Deals: (DealFilter & { card?: string }) | undefined;
    Deal: { id: string };
    /** It offers this customer's deals until something is searched for. */
    DealPicker: { customerId?: string };
    // These sheets get the deal as the clerk saw it, and act on that version alone.
    DealLine: { deal: Deal; line: DealLine };
    Pay: { deal: Deal };
    Refund: { deal: Deal };
    /** Without `only`, every return that is due. */
    PayOut: { deal: Deal; only?: DealReturn };
  }
  interface Answers {
    DealPicker: Deal;
  }
}

const useCount = () => useRead('countOpenDeals', {}).data?.count;

const sheet = { right: 'deals.work', isModal: true } as const;

export const dealScreens = {
  Deals: {
    path: 'deals',
    right: 'deals.work',
    load: () => import('./screens/DealsScreen'),
    entrance: {
      title: 'deals.title',
      icon: mdiHandshakeOutline,
      activeIcon: mdiHandshake,
      tile: { tint: tints.green, useCount },
    },
  },
  Deal: {
    path: 'deals/:id',
    right: 'deals.work',
    parent: 'Deals',
    load: () => import('./screens/DealScreen'),
  },
  DealPicker: { ...sheet, load: () => import('./screens/DealPickerScreen') },
  DealLine: { ...sheet, load: () => import('./screens/DealLineScreen') },
  Pay: { ...sheet, load: () => import('./screens/PayScreen') },
  Refund: { ...sheet, load: () => import('./screens/RefundScreen') },
  PayOut: { ...sheet, load: () => import('./screens/PayOutScreen') },
} satisfies Partial<Screens>;

import { mdiStorefront, mdiStorefrontOutline } from '@mdi/js';

import type {
  KitRequest,
  Offer,
  OfferRow,
  PricedPart,
} from '@unbolt/data/storefront/schema';

import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

import { useNewRequests } from './hooks/useNewRequests';

declare module '@app/routes' {
  interface Routes {
    /** `only` narrows the open tab: to archived offers, or to requests of one status. */
    Storefront:
      { tab?: string; open?: string; q?: string; only?: string } | undefined;
    KitOffer: { id: string };
    KitOfferEditor: { id?: string; donorId?: string };
    KitOfferPicker: undefined;
    KitPartsPicker: { donorId: string; chosen: PricedPart[] };
    KitRequest: { id: string };
    NewKitRequest: { offerId?: string };
    PublicPages: undefined;
    PublicAddress: { slug: string };
  }
  interface Answers {
    KitOfferEditor: Offer;
    KitOfferPicker: OfferRow;
    KitPartsPicker: PricedPart[];
    NewKitRequest: KitRequest;
  }
}

const right = 'storefront.work';
const card = { right, parent: 'Storefront' } as const;
const sheet = { right, isModal: true } as const;

export const storefrontScreens = {
  Storefront: {
    path: 'storefront',
    right,
    load: () => import('./screens/StorefrontScreen'),
    entrance: {
      title: 'storefront.title',
      icon: mdiStorefrontOutline,
      activeIcon: mdiStorefront,
      useBadge: useNewRequests,
      tile: { tint: tints.red, useCount: useNewRequests },
    },
  },
  KitOffer: {
    ...card,
    path: 'storefront/offers/:id',
    load: () => import('./screens/OfferScreen'),
  },
  KitRequest: {
    ...card,
    path: 'storefront/requests/:id',
    load: () => import('./screens/RequestScreen'),
  },
  KitOfferEditor: {
    ...card,
    ...sheet,
    path: 'edit/offer/:id?',
    load: () => import('./screens/OfferEditorScreen'),
  },
  KitOfferPicker: {
    ...sheet,
    load: () => import('./screens/OfferPickerScreen'),
  },
  KitPartsPicker: {
    ...sheet,
    load: () => import('./screens/PartsPickerScreen'),
  },
  NewKitRequest: { ...sheet, load: () => import('./screens/NewRequestScreen') },
  PublicPages: {
    path: 'settings/public-pages',
    right: 'company.manage',
    parent: 'Settings',
    load: () => import('./screens/PublicPagesScreen'),
  },
  PublicAddress: {
    right: 'company.manage',
    isModal: true,
    load: () => import('./screens/PublicAddressScreen'),
  },
} satisfies Partial<Screens>;

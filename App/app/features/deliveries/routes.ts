import { mdiTruck, mdiTruckOutline } from '@mdi/js';

import type { Delivery, DeliveryStatus } from '@unbolt/data/deliveries/schema';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Deliveries:
      { open?: string; q?: string; only?: DeliveryStatus | 'open' } | undefined;
    Delivery: { id: string };
    DeliveryEditor: { dealId: string; id?: string };
  }
  interface Answers {
    DeliveryEditor: Delivery;
  }
}

const useCount = () => useRead('countOpenDeliveries', {}).data?.count;

const right = 'deliveries.work';

export const deliveryScreens = {
  Deliveries: {
    path: 'deliveries',
    right,
    load: () => import('./screens/DeliveriesScreen'),
    entrance: {
      title: 'deliveries.title',
      icon: mdiTruckOutline,
      activeIcon: mdiTruck,
      tile: { tint: tints.teal, useCount },
    },
  },
  Delivery: {
    path: 'deliveries/:id',
    right,
    parent: 'Deliveries',
    load: () => import('./screens/DeliveryScreen'),
  },
  DeliveryEditor: {
    path: 'edit/delivery/:dealId/:id?',
    right,
    parent: 'Deliveries',
    isModal: true,
    load: () => import('./screens/DeliveryEditorScreen'),
  },
} satisfies Partial<Screens>;

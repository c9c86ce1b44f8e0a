import { mdiCar, mdiCarOutline } from '@mdi/js';

import type { Donor } from '@unbolt/data/donors/schema';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Donors: { open?: string } | undefined;
    Donor: { id: string };
    DonorEditor: { id?: string };
    DonorPicker: {
      chosenId?: string | null;
      isFilter?: boolean;
      isRequired?: boolean;
    };
  }
  interface Answers {
    DonorEditor: Donor;
    /** `null` is "no donor". */
    DonorPicker: Donor | null;
  }
}

const useCount = () => useRead('countDonors', {}).data?.count;

export const donorScreens = {
  Donors: {
    path: 'donors',
    right: 'donors.read',
    load: () => import('./screens/DonorsScreen'),
    entrance: {
      title: 'donors.title',
      icon: mdiCarOutline,
      activeIcon: mdiCar,
      tile: { tint: tints.orange, useCount },
    },
  },
  Donor: {
    path: 'donors/:id',
    right: 'donors.read',
    parent: 'Donors',
    load: () => import('./screens/DonorCardScreen'),
  },
  DonorEditor: {
    path: 'edit/donor/:id?',
    right: 'donors.edit',
    parent: 'Donors',
    isModal: true,
    load: () => import('./screens/DonorEditorScreen'),
  },
  DonorPicker: {
    right: 'donors.read',
    isModal: true,
    load: () => import('./screens/DonorPickerScreen'),
  },
} satisfies Partial<Screens>;

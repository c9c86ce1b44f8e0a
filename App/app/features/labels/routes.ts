import { mdiPrinter, mdiPrinterOutline } from '@mdi/js';

import type { LabelSource } from '@unbolt/data/labels/routes';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Labels: undefined;
    PrintLabels: { source: LabelSource };
  }
  interface Answers {
    /** The user said that they came out. */
    PrintLabels: true;
  }
}

export const labelScreens = {
  Labels: {
    path: 'labels',
    right: 'stock.edit',
    load: () => import('./screens/LabelsScreen'),
    entrance: {
      title: 'labels.title',
      icon: mdiPrinterOutline,
      activeIcon: mdiPrinter,
    },
  },
  PrintLabels: {
    right: 'stock.edit',
    isModal: true,
    load: () => import('./screens/PrintLabelsScreen'),
  },
} satisfies Partial<Screens>;

import { mdiAccountGroup, mdiAccountGroupOutline } from '@mdi/js';

import type { Customer } from '@unbolt/data/customers/schema';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Customers:
      | { open?: string; q?: string; only?: 'hasBalance' | 'archived' }
      | undefined;
    Customer: { id: string };
    /** `typed` is a search that found nobody: a new customer's name or phone. */
    CustomerEditor: { id?: string; typed?: string };
    /** `nobody` words the row that answers with null. */
    CustomerPicker: { chosenId?: string | null; nobody?: string };
    BalanceMove: { id: string; command: 'topUpBalance' | 'withdrawBalance' };
  }
  interface Answers {
    CustomerEditor: Customer;
    /** `null` is a walk-in buyer. */
    CustomerPicker: Customer | null;
  }
}

const useCount = () => useRead('countCustomers', {}).data?.count;

const sheet = { right: 'customers.work', isModal: true } as const;

export const customerScreens = {
  Customers: {
    path: 'customers',
    right: 'customers.work',
    load: () => import('./screens/CustomersScreen'),
    entrance: {
      title: 'customers.title',
      icon: mdiAccountGroupOutline,
      activeIcon: mdiAccountGroup,
      tile: { tint: tints.purple, useCount },
    },
  },
  Customer: {
    path: 'customers/:id',
    right: 'customers.work',
    parent: 'Customers',
    load: () => import('./screens/CustomerScreen'),
  },
  CustomerEditor: {
    ...sheet,
    path: 'edit/customer/:id?',
    parent: 'Customers',
    load: () => import('./screens/CustomerEditorScreen'),
  },
  CustomerPicker: {
    ...sheet,
    load: () => import('./screens/CustomerPickerScreen'),
  },
  BalanceMove: { ...sheet, load: () => import('./screens/BalanceMoveScreen') },
} satisfies Partial<Screens>;

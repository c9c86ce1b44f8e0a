import { mdiAccountGroup, mdiAccountGroupOutline } from '@mdi/js';

import type { Customer } from '@unbolt/data/customers/schema';

import { useUnreadCount } from '@app/features/inbox/hooks/useUnreadCount';
import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    /** With no `tab` it lists the customers. `only` is one of the tab's own filters. */
    Customers:
      | {
          tab?: 'inbox' | 'calls';
          open?: string;
          q?: string;
          only?: string;
          channel?: string;
          deal?: string;
        }
      | undefined;
    Customer: { id: string };
    /** `typed` is a search that found nobody: a new customer's name or phone. */
    CustomerEditor: { id?: string; typed?: string } & Partial<
      Pick<Customer, 'name' | 'phone' | 'email'>
    >;
    /** `nobody` words the row that answers with null. */
    CustomerPicker: { chosenId?: string | null; nobody?: string };
    BalanceMove: {
      id: string;
      command: 'topUpBalance' | 'withdrawBalance';
      amount?: number;
    };
  }
  interface Answers {
    CustomerEditor: Customer;
    /** `null` is a walk-in buyer. */
    CustomerPicker: Customer | null;
  }
}

const sheet = { right: 'customers.work', isModal: true } as const;

export const customerScreens = {
  Customers: {
    path: 'customers/:tab(inbox|calls)?',
    right: 'customers.work',
    load: () => import('./screens/CustomerWorkScreen'),
    entrance: {
      title: 'customers.title',
      icon: mdiAccountGroupOutline,
      activeIcon: mdiAccountGroup,
      params: { tab: 'inbox' },
      useBadge: useUnreadCount,
      tile: { tint: tints.purple, useCount: useUnreadCount },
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

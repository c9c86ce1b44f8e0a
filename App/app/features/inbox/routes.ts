import type { Item } from '@unbolt/data/items/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    /** A customer's chat. `deal` is the one that is open beside it. */
    Conversation: { id: string; messageId?: string; deal?: string };
    SendPart: { chatId: string; recipient: string; item: Item };
  }
}

const right = 'customers.work';

export const inboxScreens = {
  Conversation: {
    path: 'customers/inbox/:id',
    right,
    parent: 'Customers',
    parentParams: { tab: 'inbox' },
    load: () => import('./screens/ConversationScreen'),
  },
  SendPart: {
    right,
    isModal: true,
    load: () => import('./screens/SendPartScreen'),
  },
} satisfies Partial<Screens>;

import { messageSearchText } from '@unbolt/data/chats/search';

import type { Store } from '../../records/Store';

export const messageStore: Store<'message'> = {
  table: 'messages',
  columns: {
    searchText: { from: ['text', 'attachments'], value: messageSearchText },
  },
};

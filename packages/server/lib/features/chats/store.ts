import { messageSearchText } from '@unbolt/data/chats/search';
import { foldWords } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';
import { digitsOf } from '@unbolt/data/customers/dialling';

export const chatStore: Store<'chat'> = {
  table: 'chats',
  columns: {
    searchText: {
      from: ['title', 'contact'],
      value({ title, contact }) {
        const { name, email, phone = '' } = contact ?? {};
        return foldWords([title, name, email, digitsOf(phone)].join(' '));
      },
    },
  },
};

export const messageStore: Store<'message'> = {
  table: 'messages',
  columns: {
    searchText: { from: ['text', 'attachments'], value: messageSearchText },
  },
};

import { messageSearchText } from '@unbolt/data/chats/search';
import { digitsOf } from '@unbolt/data/customers/dialling';
import { foldWords } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';

export const chatStore: Store<'chat'> = {
  table: 'chats',
  columns: {
    searchText: {
      from: ['title', 'contact', 'customerName', 'part'],
      value({ title, contact, customerName, part }) {
        const { name, email, phone = '' } = contact ?? {};
        const person = [customerName, name, email, digitsOf(phone)];
        return foldWords(
          [...person, title, part?.name, part?.article].join(' '),
        );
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

import { digitsOf } from '@unbolt/data/customers/dialling';
import { foldWords } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';

export const callStore: Store<'call'> = {
  table: 'calls',
  columns: {
    phoneDigits: { from: ['phone'], value: ({ phone }) => digitsOf(phone) },
    searchText: {
      from: ['phone', 'customerName', 'answeredByName', 'part', 'note'],
      value: ({ phone, customerName, answeredByName, part, note }) =>
        foldWords(
          [
            digitsOf(phone),
            customerName,
            answeredByName,
            part?.article,
            part?.name,
            note,
          ].join(' '),
        ),
    },
  },
};

import { digitsOf } from '@unbolt/data/customers/dialling';
import type { Customer } from '@unbolt/data/customers/schema';
import { foldWords, naturalOrder } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';

export const nameOrder = ({ name }: Customer) => naturalOrder(name);

export const customerStore: Store<'customer'> = {
  table: 'customers',
  columns: {
    nameOrder: { from: ['name'], value: nameOrder },
    phoneDigits: { from: ['phone'], value: ({ phone }) => digitsOf(phone) },
    searchText: {
      from: ['name', 'car', 'email', 'phone'],
      value: ({ name, car, email, phone }) =>
        foldWords([name, car, email, digitsOf(phone)].join(' ')),
    },
  },
};

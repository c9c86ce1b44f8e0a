import { expect, test } from 'vitest';

import { detailsAfter } from './details';

const empty = { oemNumber: '', maker: '', price: 0 };
const left = { oemNumbers: ['81170'], maker: 'Koito', askedPrice: 850000 };
const right = { oemNumbers: ['81130'], maker: '', askedPrice: 720000 };
const asLeft = { oemNumber: '81170', maker: 'Koito', price: 850000 };

test('a suggestion fills an empty form, and takes its details away with it', () => {
  expect(detailsAfter(empty, undefined, left)).toEqual(asLeft);
  expect(detailsAfter(asLeft, left, undefined)).toEqual(empty);
});

test('another suggestion replaces all but what a person entered', () => {
  expect(detailsAfter({ ...asLeft, price: 100 }, left, right)).toEqual({
    oemNumber: '81130',
    maker: '',
    price: 100,
  });
});

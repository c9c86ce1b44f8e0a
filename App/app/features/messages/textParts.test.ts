import { expect, test } from 'vitest';

import { textParts } from './textParts';

test('only web addresses and deals that exist become links', () => {
  const url = 'https://example.com/a#7';
  expect(
    textParts(
      `#7, not #8 or javascript:void(0) (${url}).`,
      { kind: 'team', circle: 'group' },
      [{ id: 'seven', number: 7 }],
    ),
  ).toEqual([
    { text: '#7', dealId: 'seven' },
    { text: ', not #8 or javascript:void(0) (' },
    { text: url, url },
    { text: ').' },
  ]);
});

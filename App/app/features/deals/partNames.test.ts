import { expect, test } from 'vitest';

import { partNames } from './partNames';

test.for([
  { names: [], text: '' },
  { names: ['Door', 'Hood', 'Seat'], text: 'Door, Hood +1' },
  { names: ['Door', 'Hood', 'Seat', 'Door', 'Seat'], text: 'Door ×2, Hood +2' },
])('lines are named "$text"', ({ names, text }) => {
  expect(partNames(names.map(name => ({ name })))).toBe(text);
});

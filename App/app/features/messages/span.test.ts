import { expect, test } from 'vitest';

import { spanOf } from './span';

const at = (minute, version = 1) => ({
  id: `m${minute}`,
  createdAt: `2027-03-01T10:0${minute}:00.000Z`,
  version,
});
const open = (...rows) => ({ rows, hasMore: true });
const ended = (...rows) => ({ rows, hasMore: false });

test('each message shows once, in its latest version and in order', () => {
  expect(spanOf(ended(at(3, 2), at(2), at(1)), ended(at(3), at(4)))).toEqual([
    at(1),
    at(2),
    at(3, 2),
    at(4),
  ]);
});

test('a message from beyond the loaded pages makes no gap', () => {
  const older = open(at(9), at(1, 2), at(5), at(4));
  expect(spanOf(older, open(at(6)))).toEqual([at(4), at(5), at(6)]);
  expect(spanOf(older, ended(at(6)))).toEqual([at(4), at(5), at(6), at(9)]);
});

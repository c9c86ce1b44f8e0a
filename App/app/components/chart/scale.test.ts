import { expect, test } from 'vitest';

import { axisFor } from './scale';

test.each([
  [
    [7900, 300],
    [8000, 6000, 4000, 2000, 0],
  ],
  [
    [900, -300],
    [1000, 500, 0, -500],
  ],
  [[-250], [0, -100, -200, -300]],
  [
    [0, 0],
    [100, 0],
  ],
  [[1], [100, 0]],
])('the axis for %j has the marks %j', (amounts, marks) => {
  expect(axisFor(amounts, 100).marks).toEqual(marks);
});

import { expect, test } from 'vitest';

import { withPhotoRuns } from './withPhotoRuns';

test('only one person’s photos of one sitting share a line', () => {
  const entries = [
    ['photo_added', 'Ann', '12:01'],
    ['photo_added', 'Ann', '12:00'],
    ['photo_added', 'Ann', '09:00'],
    ['photo_added', 'Bob', '09:00'],
    ['edited', 'Bob', '09:00'],
    ['edited', 'Bob', '09:00'],
  ].map(([action, authorName, time]) => ({
    action,
    authorName,
    at: `2026-03-02T${time}:00Z`,
  }));
  expect(withPhotoRuns(entries).map(line => line.times)).toEqual([
    2, 1, 1, 1, 1,
  ]);
});

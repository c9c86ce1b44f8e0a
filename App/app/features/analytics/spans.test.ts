import { expect, test } from 'vitest';

import { daysOf } from '@unbolt/data/cash/period';

import { spansOf } from './spans';

const days = daysOf({ from: '2027-03-27', to: '2027-04-05' }).map(day => ({
  day,
  revenue: 100,
  parts: 1,
}));

test('weeks start on Monday, and no span reaches outside the period', () => {
  expect(spansOf(days, 'week')).toEqual([
    { from: '2027-03-27', to: '2027-03-28', revenue: 200, parts: 2 },
    { from: '2027-03-29', to: '2027-04-04', revenue: 700, parts: 7 },
    { from: '2027-04-05', to: '2027-04-05', revenue: 100, parts: 1 },
  ]);
  expect(spansOf(days, 'month')).toEqual([
    { from: '2027-03-27', to: '2027-03-31', revenue: 500, parts: 5 },
    { from: '2027-04-01', to: '2027-04-05', revenue: 500, parts: 5 },
  ]);
});

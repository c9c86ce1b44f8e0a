import { expect, test } from 'vitest';

import { presets } from './presets';

test.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-03-03', '2027-02-25', '2027-03-03'],
  ['last30Days', '2027-03-30', '2027-03-01', '2027-03-30'],
  ['thisMonth', '2027-03-01', '2027-03-01', '2027-03-01'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-15', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-03-10', '2027-01-01', '2027-03-10'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
] as const)('%s on %s runs from %s to %s', (name, today, from, to) => {
  expect(presets[name](today)).toEqual({ from, to });
});

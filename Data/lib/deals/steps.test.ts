import { expect, test } from 'vitest';

import { deadlineOn } from './steps';

test.each([
  ['UTC', '2027-01-10', '2027-01-10T23:59:00.000Z'],
  ['Asia/Vladivostok', '2027-01-10', '2027-01-10T13:59:00.000Z'],
  ['Asia/Kathmandu', '2027-01-10', '2027-01-10T18:14:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-10', '2027-01-10T09:59:00.000Z'],
  ['Etc/GMT+12', '2027-01-10', '2027-01-11T11:59:00.000Z'],
  // The clocks go forward that night.
  ['Europe/Berlin', '2027-03-28', '2027-03-28T21:59:00.000Z'],
])('a reserve in %s lasts to the end of %s', (zone, day, deadline) => {
  expect(deadlineOn(day, zone)).toBe(deadline);
});

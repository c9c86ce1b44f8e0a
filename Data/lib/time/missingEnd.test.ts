import { expect, test } from 'vitest';

import { missingEnd } from './missingEnd';

// Berlin's clocks go forward on 28 March 2027, and back on 31 October.
test.for([
  ['in', '2027-01-07T08:00', '18:00', '2027-01-07T17:00'],
  ['in', '2027-03-27T21:00', '01:30', '2027-03-28T00:30'],
  ['in', '2027-03-27T21:00', '06:00', '2027-03-28T04:00'],
  ['in', '2027-10-30T20:00', '00:00', '2027-10-30T22:00'],
  ['in', '2027-10-30T20:00', '06:00', '2027-10-31T05:00'],
  ['out', '2027-10-31T05:00', '22:00', '2027-10-30T20:00'],
] as const)(
  'after an %s mark at %s UTC, %s in Berlin means %s UTC',
  ([type, at, time, meant]) => {
    expect(
      missingEnd({ type, at: `${at}:00.000Z` }, time, 'Europe/Berlin'),
    ).toBe(`${meant}:00.000Z`);
  },
);

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { addDays, dayOf, firstMomentOf } from './days';
import { isTimeZone } from './timeZones';

test.for([
  ['2026-12-31T13:59:59.999Z', 'Asia/Vladivostok', '2026-12-31'],
  ['2026-12-31T14:00:00.000Z', 'Asia/Vladivostok', '2027-01-01'],
  ['2028-03-01T07:59:00.000Z', 'America/Los_Angeles', '2028-02-29'],
  ['2027-01-01T18:15:00.000Z', 'Asia/Kathmandu', '2027-01-02'],
  // The clocks go forward between these two nights.
  ['2027-03-27T22:30:00.000Z', 'Europe/Berlin', '2027-03-27'],
  ['2027-03-28T22:30:00.000Z', 'Europe/Berlin', '2027-03-29'],
])('%s in %s falls on %s', ([moment, timeZone, day]) => {
  expect(dayOf(moment, timeZone)).toBe(day);
});

test('where the offset is fixed, days follow from it', () => {
  const hours = count => count * 3_600_000;
  const times = fc.integer({ min: Date.UTC(2020), max: Date.UTC(2100) });
  fc.assert(
    fc.property(times, fc.integer({ min: -800, max: 800 }), (time, days) => {
      const day = dayOf(new Date(time), 'Asia/Vladivostok');
      const local = new Date(time + hours(10 + 24 * days));
      expect(addDays(day, days)).toBe(local.toISOString().slice(0, 10));
    }),
    { seed: 10, numRuns: 500 },
  );
});

test('only a real time zone is taken', () => {
  const names = ['Asia/Vladivostok', 'UTC', 'Asia/Atlantis', 'BST', ''];
  expect(names.filter(isTimeZone)).toEqual(['Asia/Vladivostok', 'UTC']);
});

test.each([
  ['2027-03-10', 'UTC', '2027-03-10T00:00'],
  ['2027-03-10', 'Asia/Vladivostok', '2027-03-09T14:00'],
  ['2027-03-10', 'Asia/Kathmandu', '2027-03-09T18:15'],
  ['2027-03-10', 'Pacific/Kiritimati', '2027-03-09T10:00'],
  ['2027-03-10', 'Pacific/Pago_Pago', '2027-03-10T11:00'],
  // Havana's clocks skip midnight in spring and pass it twice in autumn.
  ['2024-03-10', 'America/Havana', '2024-03-10T05:00'],
  ['2024-11-03', 'America/Havana', '2024-11-03T04:00'],
])('%s begins in %s at %s UTC', (day, timeZone, moment) => {
  expect(firstMomentOf(day, timeZone)).toBe(`${moment}:00.000Z`);
});

test.for(['Europe/Kyiv', 'Asia/Saigon'])(
  'a phone that knows %s only under its other name has its days',
  (unknown, { onTestFinished }) => {
    const { DateTimeFormat } = Intl;
    const hermes = vi
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(function (locale, options) {
        if (options.timeZone === unknown) throw new RangeError(unknown);
        return new DateTimeFormat(locale, options);
      });
    onTestFinished(() => hermes.mockRestore());

    expect(isTimeZone(unknown)).toBe(true);
    expect(dayOf('2027-01-01T22:30:00.000Z', unknown)).toBe('2027-01-02');
  },
);

import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { AT_YARD, placedYard, TWO_KM_OFF } from '../../support/shifts';

/** Times are days and hours of March 2027 in the company's zone, such as 01T09:00. */
export async function shiftYard(server) {
  const yard = await placedYard(server, { timeZone: 'Asia/Vladivostok' });
  const { owner, worker } = yard;
  const at = time => server.clock.set(`2027-03-${time}+10:00`);
  return {
    ...yard,
    at,
    mark(time, type, fix = AT_YARD) {
      at(time);
      return worker.create('addTimeMark', { type, ...fix });
    },
    shifts: async filter =>
      (await worker.all('listShifts', { ...filter, limit: 2 })).map(
        ({ day, status, minutes }) =>
          `${day.slice(8)} ${status} ${minutes / 60}`,
      ),
    /** Gives the mark, or the refusal. */
    async review(name, { id }, fields) {
      const { marks } = await owner.call('getShift', { id });
      const { version } = marks.find(mark => mark.id === id);
      return (await owner.attempt(name, { id, version, ...fields })).body;
    },
  };
}

export function timeTests(server) {
  test('an arrival needs a fresh, exact fix inside a radius, while a leave is always saved', async () => {
    const { owner, worker, warehouse, mark } = await shiftYard(server);
    const whyBlocked = async fix =>
      (await worker.refusal('addTimeMark', { id: newId(), type: 'in', ...fix }))
        .code;
    const doubts = Object.entries({
      too_far_away: TWO_KM_OFF,
      fix_poor: { ...AT_YARD, accuracyM: 101 },
      fix_stale: { ...AT_YARD, ageS: 121 },
      fix_missing: {},
    });
    for (const [hour, [code, fix]] of doubts.entries()) {
      expect(await whyBlocked(fix)).toBe(code);
      expect(await mark(`01T1${hour}:00`, 'out', fix)).toMatchObject({
        offsite: true,
        distanceM: fix === TWO_KM_OFF ? expect.closeTo(2000, -1) : null,
      });
    }

    const { id } = warehouse;
    const half = await owner.refusal('saveWarehouse', { id, lat: null });
    expect(half.errors).toEqual([{ field: 'lat', code: 'required' }]);
    await owner.call('saveWarehouse', { id, lat: null, lng: null });
    expect(await whyBlocked(AT_YARD)).toBe('no_work_site');

    const { lat, lng } = TWO_KM_OFF;
    await owner.call('saveWarehouse', { id, lat: 43.177, lng });
    const field = await owner.create('saveWarehouse', {
      name: 'Field',
      lat,
      lng,
      radiusM: 2500,
    });
    expect(await mark('02T09:00', 'in')).toMatchObject({
      offsite: false,
      warehouseName: 'Field',
    });
    await mark('02T18:00', 'out');
    await owner.call('saveWarehouse', { id: field.id, archived: true });
    expect(await whyBlocked(AT_YARD)).toBe('too_far_away');
  });

  test('taps at once make one mark, and a shift belongs to its arrival day', async () => {
    const { worker, at, mark, shifts } = await shiftYard(server);
    for (const tap of [
      ['01T22:00', 'in'],
      ['02T06:30', 'out'],
    ]) {
      at(tap[0]);
      await shifts();
      const marks = await Promise.all([1, 2, 3].map(() => mark(...tap)));
      expect(new Set(marks.map(({ id }) => id)).size).toBe(1);
    }
    expect(await shifts()).toEqual(['01 closed 8.5']);

    await mark('02T18:00', 'in');
    await expect(mark('02T19:00', 'in')).rejects.toThrow('already on shift');
    at('03T08:00');
    expect(await shifts({ from: '2027-03-02' })).toEqual(['02 open 0']);
    await mark('03T08:00', 'in');
    expect(await shifts()).toEqual([
      '03 open 0',
      '02 awaiting 0',
      '01 closed 8.5',
    ]);

    at('04T00:01');
    expect(await shifts({ toReview: true })).toEqual([
      '03 awaiting 0',
      '02 awaiting 0',
    ]);
    expect(
      (await worker.all('listTimeMarks', { limit: 3 })).map(
        ({ state }) => state,
      ),
    ).toEqual(['pending', 'pending', 'accepted', 'accepted']);
  });

  test('a manager accepts, rejects and completes shifts, and no hour counts twice', async () => {
    const { owner, at, mark, shifts, review } = await shiftYard(server);
    const arrival = await mark('01T09:00', 'in');
    const leave = await mark('01T21:00', 'out', TWO_KM_OFF);
    expect(await shifts({ toReview: true })).toEqual(['01 flagged 12']);
    expect(await review('acceptTimeMark', leave)).toMatchObject({
      offsite: true,
      reviewedAt: expect.any(String),
    });
    expect(await shifts()).toEqual(['01 closed 12']);

    const reason = 'Left at five';
    const stale = await owner.refusal('rejectTimeMark', {
      id: leave.id,
      version: 1,
      reason,
    });
    expect(stale.code).toBe('mark_changed');
    expect(await review('rejectTimeMark', leave, { reason })).toMatchObject({
      state: 'rejected',
      rejectReason: reason,
    });
    expect(await shifts({ toReview: true })).toEqual(['01 awaiting 0']);
    expect((await review('acceptTimeMark', arrival)).code).toBe(
      'shift_incomplete',
    );

    const complete = (lone, time) => review('completeShift', lone, { time });
    expect((await complete(arrival, '22:00')).errors).toEqual([
      { field: 'time', code: 'in_the_future' },
    ]);
    expect(await complete(arrival, '17:00')).toMatchObject({
      type: 'out',
      at: '2027-03-01T07:00:00.000Z',
      manual: true,
    });
    expect((await review('acceptTimeMark', leave)).code).toBe('shift_settled');

    const lone = await mark('02T06:00', 'out');
    at('02T12:00');
    expect((await complete(lone, '16:00')).code).toBe('shifts_overlap');
    await complete(lone, '23:00');
    expect(await shifts()).toEqual(['01 closed 7', '01 closed 8']);

    await review('rejectTimeMark', arrival, { reason });
    expect(await shifts()).toEqual(['01 closed 7', '01 rejected 0']);
    expect(await owner.call('countShiftsToReview')).toEqual({ count: 0 });
    await review('acceptTimeMark', arrival);
    expect(await shifts()).toEqual(['01 closed 7', '01 closed 8']);
  });

  test('a manager enters a shift that was never marked, in free time only', async () => {
    const { owner, at, mark, shifts } = await shiftYard(server);
    const { userId } = await mark('03T09:00', 'in');
    at('03T15:00');
    const enter = async (date, arrival, leave) => {
      const day = `2027-03-${date}`;
      const shift = { id: newId(), userId, day, arrival, leave };
      const { body } = await owner.attempt('enterShift', shift);
      return body.errors?.[0].code ?? body.code ?? body.state;
    };
    expect([
      await enter('01', '22:00', '06:30'),
      await enter('02', '06:00', '12:00'),
      await enter('02', '07:00', '07:00'),
      await enter('03', '10:00', '11:00'),
      await enter('03', '08:00', '16:00'),
    ]).toEqual([
      'accepted',
      'shifts_overlap',
      'invalid',
      'shifts_overlap',
      'in_the_future',
    ]);
    expect(await shifts()).toEqual(['03 open 0', '01 closed 8.5']);
  });

  test('a mark reaches only its owner and managers', async () => {
    const { owner, worker, add, mark } = await shiftYard(server);
    const clerk = await add('sales');
    const { id, userId } = await mark('01T18:00', 'out', TWO_KM_OFF);
    const sightings = async client => [
      (await client.all('listTimeMarks')).length,
      (await client.all('listShifts', { userId })).length,
      (await client.call('countShiftsToReview')).count,
      (await client.changesAfter()).changes.filter(each => each.id === id)
        .length,
      (await client.attempt('getShift', { id })).status,
    ];
    expect(await sightings(worker)).toEqual([1, 1, 1, 1, 200]);
    expect(await sightings(owner)).toEqual([1, 1, 1, 1, 200]);
    expect(await sightings(clerk)).toEqual([0, 0, 0, 0, 404]);
    expect(
      (await clerk.attempt('addTimeMark', { id, type: 'out' })).status,
    ).toBe(404);
  });
}

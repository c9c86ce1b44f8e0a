import { expect, test } from 'vitest';

import { listenAs } from '../../support/liveSocket';
import { TWO_KM_OFF } from '../../support/shifts';
import { contentsOf } from '../everyRoute/fileContents';
import { shiftYard } from './time';

/** What the fake server has no part in. */
export function timesheetTests(server) {
  test("a mark goes to the sockets of its owner and managers, and to nobody else's", async () => {
    const { owner, worker, add } = await shiftYard(server);
    const clients = [worker, owner, await add('sales')];
    const sockets = await Promise.all(
      clients.map(each => listenAs(server.url, each)),
    );
    await worker.create('addTimeMark', { type: 'out' });
    await Promise.all(sockets.map(socket => socket.catchUp()));
    expect(
      sockets.map(socket => socket.changes().map(({ event }) => event)),
    ).toEqual([['timemark.updated'], ['timemark.updated'], []]);
  });

  test("the timesheet adds up whole shifts by arrival day, and its file keeps users' text as text", async () => {
    const { owner, mark, review } = await shiftYard(server);
    await mark('01T09:00', 'in');
    await mark('01T13:00', 'out');
    await mark('01T14:00', 'in');
    await mark('01T18:30', 'out', TWO_KM_OFF);
    await mark('02T09:00', 'in');
    const reason = '=1+1_x0041_';
    await review('rejectTimeMark', await mark('03T09:00', 'in'), { reason });
    await mark('04T22:00', 'in');
    await mark('05T04:00', 'out');

    const period = { from: '2027-03-01', to: '2027-03-04' };
    const { rows } = await owner.call('getTimesheet', period);
    expect(rows).toMatchObject([
      { name: 'Test owner', minutes: 0 },
      {
        minutes: 870,
        days: ['flagged', 'awaiting', 'rejected', 'closed'].map(status => ({
          status,
        })),
      },
    ]);
    const [hours, shifts] = await contentsOf(
      await owner.attempt('exportTimesheet', period),
    );
    expect(hours.at(-1).slice(1)).toEqual([
      'Viktor Kim',
      14.5,
      2,
      2,
      8.5,
      0,
      0,
      6,
    ]);
    expect(shifts.at(-2).slice(-2)).toEqual(['Rejected', reason]);
    expect(shifts.at(-1).slice(3, 6)).toEqual([
      new Date('2027-03-04T22:00Z'),
      new Date('2027-03-05T04:00Z'),
      6,
    ]);

    const tooLong = await owner.refusal('getTimesheet', {
      ...period,
      to: '2027-04-01',
    });
    expect(tooLong.errors).toMatchObject([
      { code: 'range_too_long', limit: 31 },
    ]);
  });
}

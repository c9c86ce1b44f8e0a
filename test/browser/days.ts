import { DAY_MS, dayOf } from '@unbolt/data/days';

import { newYard } from '../support/newYard';

/** A company where it is about noon, so that the day cannot turn during a journey. */
export async function yardAtNoon(server) {
  const hoursBehind = server.clock.now().getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
  const yard = await newYard(server, { timeZone });
  return { ...yard, today: dayOf(server.clock.now(), timeZone) };
}

export async function daysAgo(server, count, act) {
  server.clock.advance(-count * DAY_MS);
  try {
    return await act();
  } finally {
    server.clock.advance(count * DAY_MS);
  }
}

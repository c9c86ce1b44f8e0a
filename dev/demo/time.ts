import { dayOf, firstMomentOf } from '@unbolt/data/days';
import { newId } from '@unbolt/data/records/record';
import type { Role } from '@unbolt/data/rights';
import type { MarkType } from '@unbolt/data/time/schema';

import { type DemoYard, TIME_ZONE } from './DemoYard';
import { TWO_KM_AWAY, YARD_POSITION } from './position';

const DAYS_MARKED = 16;

/** What went wrong, by who it happened to and how many days ago. */
const mishaps: Record<string, 'forgot' | 'mended' | 'offsite' | 'rejected'> = {
  'warehouse 2': 'forgot',
  'warehouse 6': 'rejected',
  'sales 1': 'offsite',
  'sales 8': 'mended',
};

/** Today's story covers the last nine hours. Staff arrive at nine, or just now if it is earlier. */
function shareOfNineToday() {
  const midnight = firstMomentOf(dayOf(new Date(), TIME_ZONE), TIME_ZONE);
  const hour = (Date.now() - Date.parse(midnight)) / 3_600_000;
  return Math.min(Math.max((18 - hour) / 9, 0), 0.95);
}

function planShift(yard: DemoYard, role: Role, daysAgo: number) {
  // Not from `yard.random`, whose sequence the rest of the story depends on.
  const wobble = ((daysAgo * 7 + role.length * 3) % 10) / 10;
  const mishap = mishaps[`${role} ${daysAgo}`];
  const arrival = { id: newId(), version: 1 };
  const mark = (id: string, type: MarkType, { lat, lng } = YARD_POSITION) =>
    yard.run(role, 'addTimeMark', {
      id,
      type,
      lat: lat + 0.0001 + wobble / 2000,
      lng,
      accuracyM: 12,
    });

  const opening = daysAgo === 0 ? shareOfNineToday() : 0;
  yard.plan(daysAgo, opening + wobble / 40, () => mark(arrival.id, 'in'));
  if (daysAgo === 0 || mishap === 'forgot') return;
  yard.plan(daysAgo, 0.97 + wobble / 8, () => {
    if (mishap === 'mended') {
      return yard.run('manager', 'completeShift', {
        ...arrival,
        time: '17:30',
      });
    }
    if (mishap === 'rejected') {
      const reason = 'A day off: only came by for the keys.';
      return yard.run('manager', 'rejectTimeMark', { ...arrival, reason });
    }
    return mark(newId(), 'out', mishap && TWO_KM_AWAY);
  });
}

/** Five days on and two off. The manager has yet to mark today's arrival. */
export function planShifts(yard: DemoYard): void {
  const firstDayOff = { warehouse: 3, sales: 5, manager: 0 };
  for (const role of ['warehouse', 'sales', 'manager'] as const) {
    for (let daysAgo = 0; daysAgo < DAYS_MARKED; daysAgo++) {
      const isOff = [0, 1].includes((daysAgo % 7) - firstDayOff[role]);
      if (!isOff) planShift(yard, role, daysAgo);
    }
  }
}

import { addDays, dayOf } from '@unbolt/data/days';
import { newId } from '@unbolt/data/records/record';
import type { Role } from '@unbolt/data/rights';
import type { TaskStatus } from '@unbolt/data/tasks/schema';

import { type DemoYard, TIME_ZONE } from './DemoYard';

type Chore = [
  TaskStatus,
  Role | null,
  dueIn: number | null,
  title: string,
  note?: string,
];

const chores: Chore[] = [
  ['done', 'warehouse', -8, 'Drain the fluids from the new arrivals'],
  ['done', 'sales', -6, 'Send Harbour Garage their invoices for last month'],
  ['done', 'manager', null, 'Order thermal labels, 58 × 40'],
  ['done', 'warehouse', -2, 'Recount shelves S-01 to S-04'],
  ['todo', 'warehouse', -2, 'Replace the lamp over the engine rack'],
  [
    'doing',
    'warehouse',
    0,
    'Photograph the Camry doors again',
    'Buyers ask about the lower edges. Shoot them in daylight.',
  ],
  ['doing', 'sales', 1, 'Ring everybody whose reserve runs out this week'],
  ['todo', 'manager', 3, 'Book the scrap truck for two bare shells'],
  ['doing', 'manager', 5, 'Reprice headlights that have lain for 90 days'],
  ['todo', 'owner', 12, 'Renew the waste oil contract'],
  [
    'todo',
    'sales',
    0,
    'Get a freight quote for a gearbox to Khabarovsk',
    'On a pallet, about 90 kg.',
  ],
  ['todo', null, null, 'Clear the way to the back shed'],
];

export function planTasks(yard: DemoYard): void {
  const today = dayOf(new Date(), TIME_ZONE);
  chores.forEach(([status, role, dueIn, title, note], index) => {
    const id = newId();
    const daysAgo = chores.length - index;
    yard.plan(daysAgo, 0.1, () =>
      yard.run(role === 'manager' ? 'owner' : 'manager', 'saveTask', {
        id,
        title,
        note,
        assigneeId: role && yard.staff[role].userId,
        due: dueIn === null ? null : addDays(today, dueIn),
      }),
    );
    if (role && status !== 'todo') {
      yard.plan(daysAgo - 3, 0.7, () =>
        yard.run(role, 'saveTask', { id, status }),
      );
    }
  });
}

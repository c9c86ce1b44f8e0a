import type { DemoYard } from './DemoYard';

export function planInvitations(yard: DemoYard): void {
  yard.plan(1, 0.8, () =>
    yard.run('manager', 'invite', {
      role: 'warehouse',
      name: 'Denis Sokolov',
      days: 30,
    }),
  );
}

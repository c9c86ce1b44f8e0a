import { expect, test } from 'vitest';

import { ACCESS_CHANGED } from '@unbolt/data/sync/schema';

import { listenAs } from '../../support/liveSocket';
import { doorsOf, memberOf, tries } from './doors';

export function members(server) {
  const { isSignedIn } = doorsOf(server);

  test('a new role and name hold at once, and only owners manage owners', async () => {
    const { owner, add } = await server.newCompany();
    const [manager, clerk] = [await add('manager'), await add('sales')];
    const { id } = await memberOf(clerk);
    const boss = { id: (await memberOf(owner)).id };

    await manager.call('saveMember', { id, role: 'warehouse', name: 'Viktor' });
    expect(await tries(clerk, 'listDeals')).toBe('forbidden');
    expect(await manager.call('getMemberLogin', { id })).toEqual({
      email: clerk.login,
      phone: null,
    });
    await clerk.call('changeName', { name: 'Viktor Kim' });
    expect((await memberOf(clerk)).name).toBe('Viktor Kim');

    const forOwner = await owner.call('invite', { role: 'owner' });
    for (const [name, input] of [
      ['saveMember', { id, role: 'owner' }],
      ['saveMember', { id: (await memberOf(manager)).id, role: 'owner' }],
      ['saveMember', { ...boss, name: 'Nobody' }],
      ['removeMember', boss],
      ['startPasswordReset', boss],
      ['invite', { role: 'owner' }],
      ['revokeInvitation', { id: forOwner.id }],
    ]) {
      expect(await tries(manager, name, input), name).toBe('owners_only');
    }
    expect(await tries(owner, 'removeMember', boss)).toBe('last_owner');
    expect(await tries(owner, 'saveMember', { ...boss, role: 'manager' })).toBe(
      'last_owner',
    );
  });

  test.for([
    ['leave', 'removeMember', {}, [0, 1]],
    ['remove each other', 'removeMember', {}, [1, 0]],
    ['demote each other', 'saveMember', { role: 'manager' }, [1, 0]],
  ])(
    'of two owners who %s at once, one stays',
    async ([, name, input, targets]) => {
      const company = await server.newCompany();
      const owners = [company.owner, await company.add('owner')];
      const ids = (await Promise.all(owners.map(memberOf))).map(({ id }) => id);

      await Promise.all(
        owners.map((owner, index) =>
          owner.attempt(name, { ...input, id: ids[targets[index]] }),
        ),
      );

      const left = await server.database.sql
        .selectFrom('members')
        .select('id')
        .where(where => where.and({ companyId: company.id, role: 'owner' }))
        .where('removedAt', 'is', null)
        .execute();
      expect(left).toHaveLength(1);
    },
  );

  test('removal ends access and sockets, and sessions too with the last company', async () => {
    const [north, south] = [
      await server.newCompany(),
      await server.newCompany(),
    ];
    const inNorth = await north.add('sales');
    const inSouth = await south.add('sales', { login: inNorth.login });
    const socket = await listenAs(server.url, inNorth);

    await north.owner.call('removeMember', {
      id: (await memberOf(inNorth)).id,
    });
    expect(await tries(inNorth, 'listItems')).toBe('not_a_member');
    expect((await socket.closed)[0]).toBe(ACCESS_CHANGED);
    expect(await isSignedIn(inSouth)).toBe(true);

    await south.owner.call('removeMember', {
      id: (await memberOf(inSouth)).id,
    });
    expect(await isSignedIn(inSouth)).toBe(false);
  });
}

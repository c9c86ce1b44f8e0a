import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { DAY_MS } from '@unbolt/data/days';
import { LINK_TRIES } from '@unbolt/server/features/auth/links';

import { send, signIn } from '../../support/apiClient';
import { doorsOf, invite, memberOf, newPerson, resetBy, tries } from './doors';

export function invitations(server) {
  const { knock, joinAs, joinWith, invited } = doorsOf(server);

  async function tablesHolding(text) {
    const { rows } = await sql`
      select tablename from pg_tables
      where case when schemaname = 'public' then
        strpos(table_to_xml(quote_ident(tablename)::regclass, false, false, '')::text, ${text}) > 0
      end`.execute(server.database.sql);
    return rows;
  }

  test('an invitation lets in one person, in its role', async () => {
    const { id, owner } = await server.newCompany();
    const secret = await invite(owner, 'warehouse', { name: 'Viktor' });
    expect((await send(server.url, 'openInvitation', { secret })).body).toEqual(
      {
        companyName: 'North Yard',
        role: 'warehouse',
        name: 'Viktor',
        makerName: 'Test owner',
      },
    );
    const taken = { ...newPerson(), login: owner.login.toUpperCase() };
    expect(await joinAs(taken, secret)).toBe('login_taken');
    expect(await joinWith(owner, secret)).toBe('already_a_member');

    const racers = [newPerson(), newPerson()];
    const outcomes = await Promise.all(racers.map(who => joinAs(who, secret)));
    expect(outcomes.toSorted()).toEqual(['link_spent', 'ok']);

    const winner = await signIn(server.url, racers[outcomes.indexOf('ok')], id);
    expect(await memberOf(winner)).toMatchObject({
      role: 'warehouse',
      name: 'Anna',
    });
    const { login, password } = racers[outcomes.indexOf('link_spent')];
    expect(await knock('signIn', { login, password })).toBe(
      'wrong_credentials',
    );
    expect(await owner.all('listInvitations')).toEqual([]);
  });

  test('an account joins by its password, and a removed member comes back as themselves', async () => {
    const [north, south] = [
      await server.newCompany(),
      await server.newCompany(),
    ];
    const secret = await invite(south.owner);
    expect(
      await joinWith({ ...north.owner, password: 'a guess' }, secret),
    ).toBe('wrong_credentials');
    expect(await joinWith(north.owner, secret)).toBe('ok');
    expect((await north.owner.call('getAccount')).memberships).toHaveLength(2);

    const clerk = await invited(north);
    const { id } = await memberOf(clerk);
    await north.owner.call('removeMember', { id });
    expect(await joinWith(clerk, await invite(north.owner, 'manager'))).toBe(
      'ok',
    );
    expect(await memberOf(clerk)).toMatchObject({ id, role: 'manager' });
  });

  test('an invitation dies when it is revoked or expires', async () => {
    const { owner } = await server.newCompany();
    const revoked = await invite(owner);
    const [{ id }] = await owner.all('listInvitations');
    const [brief, lasting] = [
      await invite(owner, 'sales', { days: 1 }),
      await invite(owner),
    ];
    await owner.call('revokeInvitation', { id });
    server.clock.advance(DAY_MS);

    expect(await joinAs(newPerson(), revoked)).toBe('link_spent');
    expect(await joinAs(newPerson(), brief)).toBe('link_spent');
    expect(await owner.all('listInvitations')).toHaveLength(1);
    expect(await joinAs(newPerson(), lasting)).toBe('ok');
  });

  test('an invitation dies for good when its maker may no longer give it', async () => {
    const { owner, add } = await server.newCompany();
    const maker = await add('owner');
    const { id } = await memberOf(maker);
    const secrets = [await invite(maker, 'owner'), await invite(maker)];
    const states = () =>
      Promise.all(secrets.map(secret => knock('openInvitation', { secret })));

    await owner.call('saveMember', { id, role: 'manager' });
    await owner.call('saveMember', { id, role: 'owner' });
    expect(await states()).toEqual(['link_spent', 'ok']);
    await owner.call('removeMember', { id });
    expect(await states()).toEqual(['link_spent', 'link_spent']);
  });

  test('a link is shown only to its maker, and no table holds it', async () => {
    const { owner, add } = await server.newCompany();
    const manager = await add('manager');
    for (const [name, secret] of [
      ['getInvitationLink', await invite(owner)],
      ['getResetLink', await resetBy(owner, manager)],
    ]) {
      const [id, proof] = secret.split('.');
      expect(await tries(manager, name, { id })).toBe('link_spent');
      expect(await tablesHolding(id)).not.toEqual([]);
      expect(await tablesHolding(proof)).toEqual([]);
    }
  });

  test('an address that guesses links is stopped', async () => {
    const from = address => ({ 'x-forwarded-for': address });
    const guess = name => knock(name, { secret: 'guess' }, from('192.0.2.7'));
    for (let count = 0; count < LINK_TRIES; count++) {
      expect(await guess('openInvitation')).toBe('link_spent');
    }
    expect(await guess('openPasswordReset')).toBe('too_many_attempts');
    expect(
      await knock('openInvitation', { secret: 'guess' }, from('192.0.2.8')),
    ).toBe('link_spent');
  });
}

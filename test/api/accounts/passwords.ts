import { expect, test } from 'vitest';

import { signIn } from '../../support/apiClient';
import {
  doorsOf,
  invite,
  memberOf,
  NEW_PASSWORD,
  resetBy,
  tries,
} from './doors';

const FIREFOX =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

export function passwords(server) {
  const { knock, isSignedIn, joinWith, reset, invited, resetByOperator } =
    doorsOf(server);
  const signsIn = ({ login }, password) => knock('signIn', { login, password });
  const twoCompanies = () =>
    Promise.all([server.newCompany(), server.newCompany()]);

  test('a change of password ends other sessions and any reset link', async () => {
    const { owner, add } = await server.newCompany();
    const clerk = await add('sales');
    const elsewhere = await signIn(server.url, clerk);
    const secret = await resetBy(owner, clerk);
    const change = (currentPassword, newPassword) =>
      tries(clerk, 'changePassword', { currentPassword, newPassword });

    expect(await change('a guess', NEW_PASSWORD)).toBe('wrong_password');
    expect(await change(clerk.password, clerk.password)).toBe('same_password');
    expect(await isSignedIn(elsewhere)).toBe(true);
    expect(await change(clerk.password, NEW_PASSWORD)).toBe('ok');

    expect([await isSignedIn(clerk), await isSignedIn(elsewhere)]).toEqual([
      true,
      false,
    ]);
    expect(await signsIn(clerk, clerk.password)).toBe('wrong_credentials');
    expect(await reset(secret)).toBe('link_spent');
  });

  test("devices have names, and only one's own can be signed out", async () => {
    const { owner, add } = await server.newCompany();
    const { login, password } = owner;
    await knock('signIn', { login, password }, { 'user-agent': FIREFOX });
    await knock('signIn', { login, password, phoneModel: 'Pixel 9' });
    const devices = () => owner.all('listDevices');
    const [phone, ...rest] = await devices();
    expect([phone, ...rest]).toMatchObject([
      { name: 'Pixel 9', isPhone: true, isCurrent: false },
      { name: 'Firefox · Windows', isPhone: false, isCurrent: false },
      { isCurrent: true },
    ]);

    await (await add('manager')).call('signOutDevices', { id: phone.id });
    expect(await devices()).toHaveLength(3);
    await owner.call('signOutDevices', { id: phone.id });
    expect(await devices()).toEqual(rest);
    await owner.call('signOutDevices');
    expect(await devices()).toEqual([rest[1]]);
  });

  test('the newest reset link works once, for a day, and for a user who is locked out', async () => {
    const { owner, add } = await server.newCompany();
    const clerk = await add('sales');
    const expired = await resetBy(owner, clerk);
    server.clock.advance(24 * 60 * 60_000);
    expect(await reset(expired)).toBe('link_spent');
    const [replaced, secret] = [
      await resetBy(owner, clerk),
      await resetBy(owner, clerk),
    ];
    expect(await reset(replaced)).toBe('link_spent');
    await Promise.all(
      Array.from({ length: 10 }, () => signsIn(clerk, 'a guess')),
    );
    expect(await signsIn(clerk, 'a guess')).toBe('too_many_attempts');

    const outcomes = await Promise.all([reset(secret), reset(secret)]);
    expect(outcomes.toSorted()).toEqual(['link_spent', 'ok']);
    expect(await isSignedIn(clerk)).toBe(false);
    expect(await signsIn(clerk, NEW_PASSWORD)).toBe('ok');
    const own = { id: (await memberOf(owner)).id };
    expect(await tries(owner, 'startPasswordReset', own)).toBe(
      'reset_own_password',
    );
  });

  test.for([
    ['the member becomes an owner', 'clerk', 'saveMember', { role: 'owner' }],
    ['the member is removed', 'clerk', 'removeMember', {}],
    ['its maker is demoted', 'manager', 'saveMember', { role: 'sales' }],
    ['its maker is removed', 'manager', 'removeMember', {}],
  ])('a reset link dies when %s', async ([, who, name, input]) => {
    const { owner, add } = await server.newCompany();
    const staff = { manager: await add('manager'), clerk: await add('sales') };
    const secret = await resetBy(staff.manager, staff.clerk);
    await owner.call(name, { ...input, id: (await memberOf(staff[who])).id });
    expect(await reset(secret)).toBe('link_spent');
  });

  test("an account that joins a second company is out of both managers' reach", async () => {
    const [north, south] = await twoCompanies();
    const clerk = await north.add('sales');
    const { id } = await memberOf(clerk);
    const early = await resetBy(north.owner, clerk);

    expect(await joinWith(clerk, await invite(south.owner, 'owner'))).toBe(
      'ok',
    );
    expect(await reset(early)).toBe('link_spent');
    expect(await tries(north.owner, 'startPasswordReset', { id })).toBe(
      'reset_shared_account',
    );
    const byOperator = await resetByOperator(clerk);
    await north.owner.call('removeMember', { id });
    expect(await tries(north.owner, 'startPasswordReset', { id })).toBe(
      'not_found',
    );
    expect(await reset(byOperator)).toBe('ok');
  });

  test('of a reset and a second company at once, only one happens', async () => {
    const [north, south] = await twoCompanies();
    const clerk = await north.add('sales');
    const secrets = [
      await resetBy(north.owner, clerk),
      await invite(south.owner),
    ];
    const outcomes = await Promise.all([
      joinWith(clerk, secrets[1]),
      reset(secrets[0]),
    ]);
    expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
  });

  test('a password that a manager may know opens no second company', async () => {
    const [north, south] = await twoCompanies();
    const wasReset = await north.add('sales');
    await reset(await resetBy(north.owner, wasReset));

    for (const known of [
      await invited(north),
      await signIn(server.url, { ...wasReset, password: NEW_PASSWORD }),
    ]) {
      const secret = await invite(south.owner);
      expect(await joinWith(known, secret)).toBe('new_password_needed');
      expect(await joinWith(known, secret, known.password)).toBe(
        'same_password',
      );
      expect(await joinWith(known, secret, 'only I know this')).toBe('ok');
      expect(await isSignedIn(known)).toBe(false);
      expect(await signsIn(known, known.password)).toBe('wrong_credentials');
    }
  });

  test("the operator adds no account that somebody made under another's email", async () => {
    const [north, south] = await twoCompanies();
    const squatter = await invited(north);
    const { login } = squatter;
    await squatter.call('changePassword', {
      currentPassword: squatter.password,
      newPassword: 'still the squatter',
    });

    await expect(south.add('manager', { login })).rejects.toThrow(
      "somebody else's",
    );
    await expect(server.newCompany({ owner: { login } })).rejects.toThrow(
      "somebody else's",
    );

    await reset(await resetByOperator(squatter));
    const rightful = await south.add('manager', {
      login,
      password: NEW_PASSWORD,
    });
    expect([await isSignedIn(rightful), await isSignedIn(squatter)]).toEqual([
      true,
      false,
    ]);
  });
}

import { expect, test } from 'vitest';

import { secretFor } from '@unbolt/server/features/auth/links';
import { setupSecret } from '@unbolt/server/features/setup/claim';

import { send, signIn } from '../../support/apiClient';
import { newYard } from '../../support/newYard';
import { doorsOf, newPerson } from './doors';

/** Needs a server that has no company yet. */
export function setup(server) {
  const { knock } = doorsOf(server);
  const printed = () => setupSecret(server.database.sql, server.secretKey);
  const state = async () => (await send(server.url, 'getSetup')).body;

  test('only the printed link claims the server, and only once', async () => {
    const [secret, ...others] = await Promise.all([1, 2, 3].map(printed));
    expect(others).toEqual([secret, secret]);
    const company = {
      name: 'Breakers',
      timeZone: 'Europe/Berlin',
      currency: 'EUR',
      warehouse: 'Shed',
      desk: 'Counter',
    };
    const claim = (sent, owner = newPerson()) =>
      knock('claimServer', { ...company, secret: sent, owner });

    const [id] = secret.split('.');
    for (const forged of [
      id,
      secretFor('another key', 'setup', id),
      secretFor(server.secretKey, 'join', id),
    ]) {
      expect(await claim(forged)).toBe('link_spent');
    }
    expect(await claim(secret, { ...newPerson(), login: 'anna' })).toBe(
      'not_login',
    );
    expect(await state()).toEqual({ isClaimed: false });
    expect(await knock('signIn', { login: 'a', password: 'b' })).toBe(
      'server_unclaimed',
    );

    const { body } = await send(server.url, 'openSetup', {
      secret,
      language: 'ru',
      deviceTimeZone: 'Europe/Oslo',
    });
    expect(body.suggested).toEqual({
      timeZone: 'Europe/Oslo',
      currency: 'NOK',
    });
    expect(body.timeZones).toContainEqual({
      value: 'Asia/Vladivostok',
      detail: 'Владивосток · UTC+10:00',
    });

    const racers = [newPerson(), newPerson(), newPerson()];
    const outcomes = await Promise.all(racers.map(who => claim(secret, who)));
    expect(outcomes.toSorted()).toEqual(['link_spent', 'link_spent', 'ok']);
    expect(await state()).toEqual({ isClaimed: true });
    expect(await printed()).toBeUndefined();

    const owner = await signIn(server.url, racers[outcomes.indexOf('ok')]);
    expect((await owner.call('getAccount')).memberships).toMatchObject([
      { role: 'owner', companyName: 'Breakers', currency: 'EUR' },
    ]);
    expect(await owner.all('listWarehouses')).toMatchObject([{ name: 'Shed' }]);
    expect(await owner.all('listDesks')).toMatchObject([{ name: 'Counter' }]);
  });

  test('the time zone and the currency can change until the first payment', async () => {
    const yard = await newYard(server);
    const { call, refusal } = yard.owner;
    const item = await yard.addItem({ price: 100 });
    const region = { timeZone: 'Asia/Almaty', currency: 'KZT' };
    const isFixed = async () =>
      (await call('getRegionChoices', { language: 'en' })).isFixed;
    expect(await isFixed()).toBe(false);
    expect(await call('saveCompany', region)).toMatchObject(region);

    await yard.sell(item);
    expect(await isFixed()).toBe(true);
    for (const change of [{ timeZone: 'UTC' }, { currency: 'RUB' }]) {
      expect((await refusal('saveCompany', change)).code).toBe('region_fixed');
    }
    await call('saveCompany', { ...region, name: 'Renamed' });
  });

  test('the first steps tick off from what the company has', async () => {
    const yard = await newYard(server);
    const { login, password, call } = yard.owner;
    const ticked = [];
    for (const [step, act] of Object.entries({
      stock: () => yard.addItem(),
      shelves: () => yard.addShelves(['S-01']),
      team: () => yard.add('sales'),
      phone: () => knock('signIn', { login, password, phoneModel: 'Pixel 9' }),
      details: () => call('saveCompany', { legalName: 'North Yard LLC' }),
    })) {
      await act();
      ticked.push(step);
      const { done, isTrading } = await call('getFirstSteps');
      expect(Object.keys(done).filter(each => done[each])).toEqual(ticked);
      expect(isTrading).toBe(false);
    }
    await yard.sell(await yard.addItem({ price: 100 }));
    expect((await call('getFirstSteps')).isTrading).toBe(true);
  });
}

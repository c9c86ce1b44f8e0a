import { launchOptions } from '../support/chromium';
import { expect, field, heading, shown, signIn, tap, test } from './fixtures';

// Under a name, the loopback server is as insecure to the browser as a yard's LAN address.
const lanArgs = [
  '--host-resolver-rules=MAP yard.test 127.0.0.1',
  '--no-proxy-server',
];

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, ...lanArgs],
  },
  baseURL: ({ server }, provide) =>
    provide(server.url.replace('127.0.0.1', 'yard.test')),
});

test('on a plain-http address, sign-in, the stock copy and the queue still work', async ({
  page,
  context,
  company: { owner },
}) => {
  const { id } = await owner.create('saveItem', { name: 'Radiator' });
  await signIn(page, owner);
  expect(await page.evaluate(() => 'locks' in navigator)).toBe(false);
  await page.goto('/sync');
  await expect(shown(page, 'Downloaded')).toBeVisible();
  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('A100');
  await page.getByRole('searchbox').press('Enter');
  await tap(page, 'Edit');
  await field(page, 'Name').fill('Heater core');

  await context.setOffline(true);
  await tap(page, 'Save');
  await expect(shown(page, 'Queued')).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, 'Queued')).toBeHidden();
  await expect(heading(page, 'Heater core')).toBeVisible();
  expect((await owner.call('getItem', { id })).name).toBe('Heater core');
});

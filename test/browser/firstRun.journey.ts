import { setupSecret } from '@unbolt/server/features/setup/claim';

import { invite } from '../api/accounts/doors';
import { startRealServer } from '../support/realServer';
import {
  clerk,
  finishWizard,
  inviteClerk,
  joinAsClerk,
  takeLink,
} from './firstRun';
import {
  button,
  desk,
  expect,
  field,
  heading,
  shown,
  tap,
  test as base,
  webRoot,
} from './fixtures';

const test = base.extend({
  async emptyServer({}, provide) {
    const server = await startRealServer({ webRoot });
    const secret = await setupSecret(server.database.sql, server.secretKey);
    await provide({ ...server, setupLink: `${server.url}/setup#${secret}` });
    await server.stop();
  },
  baseURL: ({ emptyServer }, provide) => provide(emptyServer.url),
});
test.use({ ...desk, timezoneId: 'Asia/Vladivostok' });

test('an empty server is set up, and a clerk joins, changes passwords and is removed', async ({
  page,
  anotherDevice,
  emptyServer: server,
}) => {
  const phone = await anotherDevice({ viewport: { width: 390, height: 844 } });

  await test.step('only the link opens the wizard', async () => {
    await page.goto('/setup');
    await expect(heading(page, 'Not set up yet')).toBeVisible();
    await page.goto(server.setupLink);
    await expect(button(page, 'Currency RUB')).toBeVisible();
    await tap(page, 'Time zone Asia/Vladivostok');
    await page.getByRole('searchbox').fill('yakutsk');
    await tap(page, /^Asia.Yakutsk/);
    await expect(button(page, 'Time zone Asia/Yakutsk')).toBeVisible();
    await finishWizard(page);
    await expect(page).toHaveURL('/');
    await expect(shown(page, '0 of 5')).toBeVisible();
  });

  await test.step('an invitation lets the clerk in, once', async () => {
    await tap(page, /^Invite your team/);
    const link = await inviteClerk(page);
    await expect(shown(page, 'Invited')).toBeVisible();
    await joinAsClerk(phone, link);
    await expect(shown(page, clerk.name)).toBeVisible();
    await expect(shown(page, 'Invited')).toBeHidden();
    await expect(heading(phone, 'First steps')).toBeHidden();
    await phone.goto(link);
    await expect(heading(phone, 'This link no longer works')).toBeVisible();
  });

  await test.step('her password is reset, and she changes it', async () => {
    await shown(page, clerk.name).click();
    await tap(page, 'Make a password reset link');
    await phone.goto(await takeLink(page));
    await field(phone, 'New password').fill('after the reset');
    await tap(phone, 'Save and sign in');
    await expect(heading(phone, 'Home')).toBeVisible();

    await phone.goto('/settings/password');
    await field(phone, 'Current password').fill(clerk.password);
    await field(phone, 'New password').fill('her own choice');
    await tap(phone, 'Save');
    await expect(shown(phone, 'This is not your password.')).toBeVisible();
    await field(phone, 'Current password').fill('after the reset');
    await tap(phone, 'Save');
    await expect(shown(phone, 'The password is changed.')).toBeVisible();
  });

  await test.step('removal signs her out', async () => {
    await tap(page, 'Remove from the company');
    await tap(page, 'Remove');
    await expect(field(phone, 'Email or phone')).toHaveValue(clerk.login);
  });

  await test.step('she takes her account to another company', async () => {
    const south = await server.newCompany({ name: 'South Shop' });
    await phone.goto(`/join#${await invite(south.owner)}`);
    await phone.getByRole('radio', { name: 'I have an account' }).click();
    await field(phone, 'Email or phone').fill(clerk.login);
    await field(phone, 'Password').fill('her own choice');
    await tap(phone, 'Join');
    await field(phone, 'New password').fill('for the new job');
    await tap(phone, 'Join');
    await expect(heading(phone, 'Home')).toBeVisible();
    await expect(shown(phone, 'South Shop')).toBeVisible();
  });
});

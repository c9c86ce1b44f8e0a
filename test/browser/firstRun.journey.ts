import { connectDatabase } from '@unbolt/server/database/connect';
import { createCompany } from '@unbolt/server/features/companies/createCompany';

import { invite } from '../api/accounts/doors';
import { signIn } from '../support/apiClient';
import { startBuiltServer } from '../support/builtServer';
import { pull } from '../support/feeds';
import { startPhotoSite } from '../support/imports';
import {
  clerk,
  finishWizard,
  inviteClerk,
  joinAsClerk,
  owner,
  takeLink,
} from './firstRun';
import {
  button,
  desk,
  expect,
  field,
  heading,
  pick,
  shown,
  tap,
  test as base,
} from './fixtures';
import { handScan } from './handScanner';
import {
  chooseFile,
  downloaded,
  expectFigure,
  expectSamples,
  importSamples,
} from './movingIn';

const test = base.extend({
  async emptyServer({}, provide) {
    const server = await startBuiltServer({ PRIVATE_NETWORKS: '127.0.0.1' });
    await provide(server);
    await server.stop();
  },
  async photoSite({}, provide) {
    const site = await startPhotoSite();
    await provide(site);
    site.stop();
  },
  baseURL: ({ emptyServer }, provide) => provide(emptyServer.url),
});
test.use({ ...desk, timezoneId: 'Asia/Vladivostok' });

/** Gives its owner. */
async function addCompany({ url, databaseUrl }, name) {
  const person = { ...owner, login: 'south@example.com' };
  const company = { name, timeZone: 'UTC', currency: 'RUB', owner: person };
  const database = await connectDatabase(databaseUrl);
  const { companyId } = await createCompany(
    database,
    company,
    new Date(),
  ).finally(database.close);
  return signIn(url, person, companyId);
}

test('from an empty server to a sale that drops a part from a feed', async ({
  page,
  anotherDevice,
  emptyServer: server,
  photoSite,
}) => {
  const phone = await anotherDevice({ viewport: { width: 390, height: 844 } });

  await test.step('only the link opens the wizard', async () => {
    await page.goto('/setup');
    await expect(heading(page, 'Not set up yet')).toBeVisible();
    await page.goto(server.setupLink);
    await expect(button(page, 'Currency RUB')).toBeVisible();
    await tap(page, 'Time zone Asia/Vladivostok');
    await page.getByRole('searchbox').fill('yakutsk');
    await expect(button(page, /^Asia\//)).toHaveCount(1);
    await tap(page, /^Asia.Yakutsk/);
    await expect(button(page, 'Time zone Asia/Yakutsk')).toBeVisible();
    await finishWizard(page);
    await expect(page).toHaveURL('/');
    await expect(shown(page, '0 of 5')).toBeVisible();
  });

  const client = await signIn(server.url, owner);

  const cards = await test.step('the samples are imported', async () => {
    await tap(page, /^Bring your stock in/);
    await importSamples(page, photoSite, () => client.all('listItems'));
    await tap(page, 'Open stock');
    await expect(shown(page, '9 parts')).toBeVisible();
    return expectSamples(client);
  });

  await test.step('an export of the stock has nothing to change', async () => {
    await tap(page, 'Export');
    const file = await downloaded(page, () => pick(page, 'This list to Excel'));
    await tap(page, 'Import');
    await chooseFile(page, 'stock.xlsx', file);
    await expect(button(page, 'Nothing to import')).toBeVisible();
    await expectFigure(page, 'Refused', 0);
  });

  await test.step('each scan of an old tag counts one copy', async () => {
    const { shelfId: id } = cards[50013];
    await page.goto(`/shelves/${id}/count`);
    await expect(shown(page, '50013-3')).toBeVisible();
    await handScan(page, '50013');
    await handScan(page, '50013');
    const counted = async () =>
      (await client.call('getShelfStocktake', { id })).scans.map(
        scan => scan.code,
      );
    await expect.poll(counted).toEqual(['50013', '50013-2']);
  });

  const feed = await test.step("a donor's parts are published", async () => {
    await page.goto(`/stock?donorId=${cards[50011].donorId}`);
    await expect(shown(page, '50012')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Select all shown' }).click();
    await tap(page, 'Group');
    await field(page, 'Name').fill('Camry');
    await tap(page, 'Save');
    await expect(shown(page, 'Changed 2 parts')).toBeVisible();

    await tap(page, 'More actions');
    await pick(page, 'Marketplace feeds');
    await tap(page, 'New feed');
    await pick(page, 'Drom XML');
    await tap(page, 'Parts The whole stock');
    await pick(page, 'Camry');
    await tap(page, 'Create');
    await expectFigure(page, 'In the feed', 2);
    const link = await shown(page, /^http.*\.xml$/).textContent();
    const at = await pull(link);
    expect(at('part/id')).toEqual(['50011', '50012']);
    const [photo] = at('photoUrl');
    expect((await page.request.get(photo)).status()).toBe(200);
    return { link, photo, screen: page.url() };
  });

  await test.step('an invitation lets the clerk in, once', async () => {
    await page.goto('/');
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

  await test.step('her sale drops the part from the feed', async () => {
    const members = page.url();
    const { id, price } = cards[50011];
    await Promise.all([page.goto(feed.screen), phone.goto(`/items/${id}`)]);
    for (const name of ['Reserve', `Pay ${price / 100} ₽`, 'Pay', 'Issue'])
      await tap(phone, name);

    await expect(shown(page, 'Sold · 1')).toBeVisible();
    await expectFigure(page, 'In the feed', 1);
    expect((await pull(feed.link))('part/id')).toEqual(['50012']);
    expect((await page.request.get(feed.photo)).status()).toBe(404);
    await shown(page, '50011').click();
    await expect(page).toHaveURL(`/items/${id}`);
    await page.goto(members);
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
    const south = await addCompany(server, 'South Shop');
    await phone.goto(`/join#${await invite(south)}`);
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

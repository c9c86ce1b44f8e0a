import { appendFile, cp, readdir, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { startRealServer } from '../support/realServer';
import {
  button,
  desk,
  expect,
  field,
  heading,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

async function goOffline(page) {
  await page.goto('/sync');
  await expect(shown(page, 'Downloaded')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto('/');
  await expect(button(page, /No connection/)).toBeVisible();
}

async function lookUp(page, code) {
  await page.getByRole('searchbox').fill(code);
  await page.getByRole('searchbox').press('Enter');
}

async function rename(page, name) {
  await tap(page, 'Edit');
  await field(page, 'Name').fill(name);
  await tap(page, 'Save');
}

test.use({ serviceWorkers: 'allow' });

test('Acceptance 12: an offline edit is queued, outlasts a reload, and appears on the web', async ({
  page,
  anotherDevice,
  company: { owner, add },
}) => {
  const { id } = await owner.create('saveItem', { name: 'Radiator' });
  const office = await anotherDevice(desk);
  await signIn(office, await add('sales'), `/items/${id}`);
  await signIn(page, owner);
  await goOffline(page);

  await lookUp(page, 'A100');
  await expect(button(page, 'Reserve')).toBeDisabled();
  await rename(page, 'Heater core');
  await expect(shown(page, 'Queued')).toBeVisible();
  await expect(page).toHaveURL(`/items/${id}`);
  await page.reload();
  await expect(heading(page, 'Heater core')).toBeVisible();
  await expect(shown(page, 'Queued')).toBeVisible();
  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('heater');
  await expect(button(page, /^Heater core Queued/)).toBeVisible();
  await expect(heading(office, 'Radiator')).toBeVisible();

  await page.context().setOffline(false);
  await expect(heading(office, 'Heater core')).toBeVisible();
  await expect(shown(page, 'Queued')).toBeHidden();
  await expect(button(page, /No connection/)).toBeHidden();
  await expect(button(page, /^Heater core/)).toBeVisible();
});

test('two tabs share one queue, and sign out together', async ({
  page,
  context,
  company: { owner },
}) => {
  const { id } = await owner.create('saveItem', { name: 'Radiator' });
  await signIn(page, owner);
  await goOffline(page);
  const tabs = [page, await context.newPage()];
  for (const [index, tab] of tabs.entries()) {
    await tab.goto(`/items/${id}`);
    await tap(tab, 'Comment');
    await field(tab, 'Comment').fill(`From tab ${index}`);
  }
  await Promise.all(tabs.map(tab => tap(tab, 'Save')));
  for (const tab of tabs) await expect(shown(tab, 'Queued')).toHaveCount(2);

  await context.setOffline(false);
  for (const tab of tabs) {
    await expect(shown(tab, 'Queued')).toHaveCount(0);
    await expect(shown(tab, /^From tab/)).toHaveCount(2);
  }
  expect(await owner.all('listComments', { itemId: id })).toHaveLength(2);

  await page.goto('/settings');
  await tap(page, 'Sign out');
  await expect(shown(page, 'Sign out?')).toBeVisible();
  await tap(page, 'Sign out');
  await expect(field(tabs[1], 'Password')).toBeVisible();
  await tabs[1].reload();
  await expect(field(tabs[1], 'Password')).toBeVisible();
});

test('a new release is offered, and a screen whose file has gone asks for a reload', async ({
  anotherDevice,
}, { outputDir: webRoot }) => {
  const built = fileURLToPath(new URL('../../App/web/dist', import.meta.url));
  await cp(built, webRoot, { recursive: true });
  const server = await startRealServer({ webRoot });
  try {
    const { owner } = await server.newCompany();
    const page = await anotherDevice({ baseURL: server.url });
    await signIn(page, owner);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    // Chromium swaps workers only when the old one has no requests to carry.
    await page.reload({ waitUntil: 'networkidle' });
    await appendFile(`${webRoot}/sw.js`, '\n// The next release.');
    await page.evaluate(() => window.dispatchEvent(new Event('focus')));
    const offer = button(page, /A new version is ready/);
    await expect(offer).toBeVisible({ timeout: 60_000 });
    await Promise.all([page.waitForEvent('load'), offer.click()]);

    const plain = await anotherDevice({
      baseURL: server.url,
      serviceWorkers: 'block',
    });
    for (const file of await readdir(`${webRoot}/assets`)) {
      if (file.startsWith('SyncScreen')) await rm(`${webRoot}/assets/${file}`);
    }
    await signIn(plain, owner, '/sync');
    await expect(shown(plain, /This screen could not be loaded/)).toBeVisible();
    await cp(built, webRoot, { recursive: true });
    await tap(plain, 'Try again');
    await expect(heading(plain, 'Sync')).toBeVisible();

    // The same for the words, and for the navigation, which load before any screen.
    for (const chunk of ['en', 'Navigation']) {
      await plain.route(`**/assets/${chunk}-*.js`, route => route.abort());
      await plain.reload();
      await expect(button(plain, /Try again$/)).toBeVisible();
      await plain.unrouteAll();
      await tap(plain, /Try again$/);
      await expect(heading(plain, 'Sync')).toBeVisible();
    }
  } finally {
    await server.stop();
  }
});

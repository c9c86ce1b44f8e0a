import { stockShelves } from '../support/stockedShelves';
import {
  button,
  desk,
  expect,
  heading,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';
import { handScan } from './handScanner';
import { tapTwice } from './tapTwice';

const figure = (page, name) => page.getByRole('group', { name, exact: true });
const expectFound = (page, text) =>
  expect(figure(page, `Found: ${text}`)).toBeVisible();
const lastScan = (page, text) =>
  page.getByRole('status').filter({ hasText: text });

async function scanFor(page, code, result) {
  await handScan(page, code);
  await expect(lastScan(page, result)).toBeVisible();
}

async function closeWithShortage(page) {
  await tap(page, 'Close the shelf');
  await expect(heading(page, 'Close with parts missing?')).toBeVisible();
  await tap(page, 'Close the shelf');
}

test.use({ serviceWorkers: 'allow' });

test('Acceptance 6: a shelf of 3 parts closed with 2 scanned reports 1 shortage', async ({
  page,
  anotherDevice,
  company,
}) => {
  const { first } = await stockShelves(company);
  const colleague = await anotherDevice(desk);
  await signIn(colleague, company.owner, `/shelves/${first.id}/count`);
  await signIn(page, await company.add('warehouse'));
  await tap(page, /^Stocktake/);
  await tap(page, 'Count a shelf');
  await expect(button(page, /^S-01/)).toBeVisible();
  await handScan(page, 'Ы-01');
  await expectFound(page, '0 of 3');

  await scanFor(page, 'Ф100', 'A100 Radiator');
  await expectFound(colleague, '1 of 3');
  await scanFor(colleague, 'A100', 'Already counted');
  await colleague.getByRole('searchbox').fill('a101');
  await colleague.getByRole('searchbox').press('Enter');
  await expectFound(page, '2 of 3');
  await closeWithShortage(page);

  await expect(page).toHaveURL(/\/stocktakes\/.+/);
  await page.reload();
  await expect(figure(page, 'Shortages: 1')).toBeVisible();
  await expect(button(page, 'Mirror A102')).toBeVisible();

  await expect(button(colleague, /closed on another device/)).toBeVisible();
  await handScan(colleague, 'A102');
  await expect(button(page, /has a later count/)).toBeVisible();
  await expect(button(page, /^Write off shortages/)).toBeHidden();
  await expectFound(colleague, '3 of 3');
  await scanFor(colleague, 'S-02', 'Another shelf');
  await tap(colleague, 'Go to it');
  await expectFound(colleague, '0 of 1');
});

test('a shelf is counted and closed offline across reloads, and then both fixes apply', async ({
  page,
  context,
  company,
}) => {
  const { owner } = company;
  const { first, mirror, bumper } = await stockShelves(company);
  await signIn(page, owner, '/sync');
  await expect(shown(page, 'Downloaded')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.goto(`/shelves/${first.id}`);
  await expect(button(page, 'Never counted')).toBeVisible();
  await tap(page, 'Count');
  await expectFound(page, '0 of 3');

  await scanFor(page, 'A100', 'Radiator');
  await scanFor(page, 'A102', 'Mirror');
  await tapTwice(page, 'Undo A102');
  await scanFor(page, 'A103', /Surplus[^]*S-02/);
  await scanFor(page, 'Z9', 'Unknown code');
  await expect(button(page, /6 edits are queued/)).toBeVisible();
  await page.reload();
  await expectFound(page, '1 of 3');
  await expect(shown(page, '1 surplus')).toBeVisible();
  await tapTwice(page, 'Count A101');
  await closeWithShortage(page);
  // On a slow device the second tap ticks the same part again, which counts once.
  await expect(button(page, /[89] edits are queued/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('Closed on this device.')).toBeVisible();
  await expect(figure(page, 'Shortages: 1')).toBeVisible();

  await context.setOffline(false);
  await expect(page).toHaveURL(/\/stocktakes\/.+/);
  await expect(shown(page, 'Z9')).toBeVisible();
  await tap(page, /^Move surpluses here/);
  await expect(shown(page, 'Moved here')).toBeVisible();
  const moved = await owner.call('getItem', { id: bumper.id });
  expect(moved.shelfCode).toBe('S-01');
  await tap(page, /^Write off shortages/);
  await expect(page).toHaveURL(/\/documents\/.+/);
  expect((await owner.call('listDocuments', {})).data).toMatchObject([
    { type: 'write_off', status: 'draft', lines: [{ itemId: mirror.id }] },
  ]);

  await tap(page, 'Back');
  await tap(page, 'Count again');
  await expectFound(page, '0 of 4');
});

test('a burst of scans outlasts a server that hangs, and a reload', async ({
  page,
  context,
  company,
}) => {
  const { first, put } = await stockShelves(company);
  const bolts = await Promise.all(
    Array.from({ length: 30 }, () => put('Bolt', first)),
  );
  await signIn(page, company.owner, `/shelves/${first.id}/count`);
  await expectFound(page, '0 of 33');
  await context.route('**/stocktake/begin', () => {});

  for (const { article } of bolts) await handScan(page, article);
  await expectFound(page, '30 of 33');
  await tap(page, 'Back');
  await expect(button(page, /^Shelf S-01/)).toBeVisible();
  await page.reload();
  await tap(page, /^Shelf S-01/);
  await expectFound(page, '30 of 33');

  await context.unrouteAll();
  const countScans = async () =>
    (await company.owner.call('getShelfStocktake', { id: first.id })).scans
      .length;
  await expect.poll(countScans).toBe(30);
});

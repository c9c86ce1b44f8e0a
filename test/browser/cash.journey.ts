import ExcelJS from 'exceljs';

import { addDays } from '@unbolt/data/days';
import { newId } from '@unbolt/data/records/record';

import { daysAgo, yardAtNoon } from './days';
import {
  button,
  desk,
  expect,
  field,
  heading,
  openTab,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

async function sell(clerk, item, till) {
  const { id, version } = await clerk.call('reserveItem', {
    itemId: item.id,
    dealId: newId(),
  });
  const paid = await clerk.call('payDeal', {
    id,
    version,
    payMethod: 'cash',
    ...till,
  });
  return clerk.call('issueDeal', { id, version: paid.version });
}

async function expectFigures(page, ...figures) {
  for (const figure of figures)
    await expect(button(page, figure)).toBeVisible();
}

const choose = (page, name) => page.getByRole('radio', { name }).click();
const rows = page => page.getByRole('row').filter({ hasText: '₽' });

test('Acceptance 11: income 10000 and expense 2500 leave a balance of 7500', async ({
  page,
  server,
}) => {
  const { owner, today } = await yardAtNoon(server);
  await daysAgo(server, 1, () =>
    owner.create('addCashEntry', { direction: 'in', amount: 30000 }),
  );
  await signIn(page, owner, '/cash?period=yesterday');
  await expectFigures(page, 'Income: 300 ₽');

  await tap(page, 'New entry');
  await tap(page, 'Save');
  await expect(field(page, 'Amount')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Amount').fill('10000');
  await field(page, 'Note').fill('Scrap metal');
  await button(page, 'Save').dblclick();
  await expectFigures(page, 'Income: 10000 ₽');

  await tap(page, 'Desks');
  await expectFigures(page, 'Main desk: 10300 ₽');
  await tap(page, 'New desk');
  await field(page, 'Name').fill('Office');
  await tap(page, 'Save');
  await expectFigures(page, 'Office: 0 ₽');
  await tap(page, 'Back');

  await tap(page, 'New entry');
  await choose(page, 'Expense');
  await field(page, 'Amount').fill('2500');
  await choose(page, 'Bank account');
  await tap(page, 'Desk Main desk');
  await pick(page, 'Office');
  await field(page, 'Note').fill('Rent');
  await tap(page, 'Save');
  const totals = [
    'Income: 10000 ₽',
    'Expense: 2500 ₽',
    'Balance: 7500 ₽',
    'Main desk: 300 ₽, 10300 ₽ (opening, closing)',
    'Office: 0 ₽, −2500 ₽ (opening, closing)',
  ];
  await expectFigures(page, ...totals);
  await page.reload();
  await expectFigures(page, ...totals);

  await shown(page, 'Rent').click();
  await expect(page).toHaveURL(/cash\/entries\//);
  const rentLink = page.url();
  await tap(page, 'Reverse');
  await expect(shown(page, 'Reverse the entry of −2500 ₽?')).toBeVisible();
  await tap(page, 'Reverse');
  await expectFigures(page, 'Expense: 0 ₽', 'Balance: 10000 ₽');
  await shown(page, 'Reversed').click();
  await expect(heading(page, 'Cash entry')).toBeVisible();
  await expect(button(page, 'Reverse')).toBeHidden();
  await tap(page, 'Close');

  await tap(page, 'Expense: 0 ₽');
  await expect(shown(page, 'Scrap metal')).toBeHidden();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Export'),
  ]);
  expect(download.suggestedFilename()).toBe(`cash-book-${today}-${today}.xlsx`);
  const book = await new ExcelJS.Workbook().xlsx.readFile(
    await download.path(),
  );
  expect(book.worksheets[0].getColumn('D').values.slice(1)).toEqual([
    'Expense',
    2500,
    -2500,
  ]);

  await tap(page, 'Desks');
  await expectFigures(page, 'Office: 0 ₽');
  await tap(page, 'Rename or archive');
  await field(page, 'Name').fill('Old office');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await tap(page, 'Save');
  await expect(heading(page, 'archived')).toBeVisible();
  await expect(button(page, 'Old office')).toBeVisible();

  await page.goto(rentLink);
  await expect(shown(page.getByRole('dialog'), 'Old office')).toBeVisible();
});

test.describe('on a desk', () => {
  test.use(desk);

  test('each figure of known sales opens the list behind it', async ({
    page,
    server,
  }) => {
    const { owner, add, addItem, addDonor, today } = await yardAtNoon(server);
    const anna = await add('sales', { name: 'Anna' });
    const office = await owner.create('saveDesk', { name: 'Office' });
    const camry = await addDonor({ purchaseCost: 800000 });
    await addDonor({ make: 'Honda', model: 'Fit', purchaseCost: 500000 });
    const part = (name, price) =>
      addItem({ name, price, cost: 10000, donorId: camry.id });
    await daysAgo(server, 31, () => part('Old bumper', 300000));
    await daysAgo(server, 6, async () =>
      sell(anna, await part('Engine', 750000)),
    );
    await sell(owner, await part('Gearbox', 250000), {
      method: 'bank',
      deskId: office.id,
    });
    await part('New mirror', 100000);

    async function expectBehind(figure, listed) {
      await tap(page, figure);
      await expect(rows(page)).toHaveText(listed);
      await tap(page, 'Back');
    }

    await signIn(page, owner);
    await expectBehind('Revenue today: 2500 ₽', [/Gearbox/]);
    await expectBehind('New items: 2', [/New mirror/, /Gearbox/]);

    await tap(page, 'Analytics');
    await tap(page, '7 days');
    await expect(page).toHaveURL('/analytics?period=last7Days');
    await expectBehind('Revenue: 10000 ₽', [/Gearbox/, /Engine/]);
    await expectBehind('Anna: 7500 ₽, 75%, 1 part', [/Engine/]);
    await expectBehind('At price: 4000 ₽, 2 parts', [
      /New mirror/,
      /Old bumper/,
    ]);
    await expectBehind('0–30 days: 1000 ₽, 25%, 1 part', [/New mirror/]);
    await expectBehind('31–90 days: 3000 ₽, 75%, 1 part', [/Old bumper/]);
    await expectBehind('Cash: 7500 ₽, 75%, 1 payment', [/deal #1.*\+7500/]);

    const chart = page.getByRole('img', { name: /The highest is 7500/ });
    const { width } = await chart.boundingBox();
    await chart.hover({ position: { x: width - 20, y: 100 } });
    await expect(
      page.getByRole('button', { name: /^2500.₽: .*, 1 part/ }),
    ).toBeVisible();
    await chart.click({ position: { x: 80, y: 100 } });
    await expect(page).toHaveURL(new RegExp(`to=${addDays(today, -6)}`));
    await expect(rows(page)).toHaveText([/Engine/]);
    await tap(page, 'Back');

    await tap(page, 'Office: 2500 ₽, 25%, 1 payment');
    await rows(page).click();
    await expect(heading(page, 'Deal #2')).toBeVisible();
    await tap(page, 'Back');

    await tap(page, 'Whole ranking');
    const ranking = [/Camry.*\+2000.₽\+25%4000/, /Fit.*−5000.₽−100%/];
    await expect(rows(page)).toHaveText(ranking);
    await tap(page, 'Worst first');
    await expect(rows(page)).toHaveText(ranking.toReversed());

    await page.goto(`/donors/${camry.id}`);
    await expect(shown(page, '+2000 ₽')).toBeVisible();
    await expect(shown(page, '+25%')).toBeVisible();
    await expectBehind(/: 10000.₽, 2 parts/, [/Gearbox/, /Engine/]);
    await expectBehind(/: 4000.₽, 2 parts/, [/New mirror/, /Old bumper/]);
  });
});

test('a manager edits the company details, and a clerk sees no money section', async ({
  page,
  company,
  anotherDevice,
}) => {
  await signIn(page, await company.add('manager'), '/settings');
  await shown(page, 'Company details').click();
  await field(page, 'Company name').fill('South Yard');
  await field(page, 'Warranty text').fill('14 days.\nKeep the receipt.');
  await company.owner.call('saveCompany', { taxId: '2536001122' });
  await tap(page, 'Save');
  await expect(shown(page, 'South Yard')).toBeVisible();
  expect(await company.owner.call('getCompany')).toMatchObject({
    warrantyText: '14 days.\nKeep the receipt.',
    taxId: '2536001122',
  });

  const counter = await anotherDevice();
  await signIn(counter, await company.add('sales'));
  await openTab(counter, 'More');
  await expect(button(counter, 'Settings')).toBeVisible();
  await expect(counter.getByText(/Cash book|Analytics/)).toHaveCount(0);
  for (const path of ['/cash', '/analytics']) {
    await counter.goto(path);
    await expect(counter.getByText(/Your role/)).toBeVisible();
  }
});

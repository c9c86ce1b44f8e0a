import { newId } from '@unbolt/data/records/record';

import {
  desk,
  expect,
  field,
  heading,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

test.use(desk);

const rowsOf = page =>
  page.getByRole('row').filter({ has: page.getByRole('cell') });

test('a desk sorts, filters, selects many, reprices and moves them', async ({
  page,
  company: { owner },
}) => {
  const yard = await owner.create('saveWarehouse', { name: 'Back yard' });
  await owner.call('addShelves', {
    warehouseId: yard.id,
    shelves: [{ id: newId(), code: 'Y-1' }],
  });
  await owner.create('saveItem', { name: 'Hood', price: 200000 });
  await owner.create('saveItem', { name: 'Axle', price: 300000 });
  await owner.create('saveItem', {
    name: 'Mirror',
    price: 100000,
    side: 'left',
  });
  await signIn(page, owner, '/stock');
  const rows = rowsOf(page);
  await expect(rows).toHaveText([/Mirror/, /Axle/, /Hood/]);

  await tap(page, 'Price');
  await expect(rows).toHaveText([/Mirror/, /Hood/, /Axle/]);
  await tap(page, 'Price');
  await expect(rows).toHaveText([/Axle/, /Hood/, /Mirror/]);

  const selectFirstTwo = async () => {
    for (const index of [0, 1])
      await rows.nth(index).getByRole('checkbox').click();
  };
  await selectFirstTwo();
  await tap(page, 'Reprice');
  await tap(page, 'Lower');
  await field(page, 'By how much').fill('10');
  await tap(page, 'Save');
  await expect(rows).toHaveText([/2700/, /1800/, /1000/]);
  await expect(shown(page, '2 selected')).toBeHidden();

  await selectFirstTwo();
  await tap(page, 'Move');
  await tap(page, /^Warehouse /);
  await pick(page, 'Back yard');
  await tap(page, /^Shelf /);
  await tap(page, /^Y-1/);
  await tap(page, 'Move');
  await expect(rows).toHaveText([/Axle.*Y-1/, /Hood.*Y-1/, /Mirror(?!.*Y-1)/]);

  await tap(page, 'Side');
  await pick(page, 'Left');
  await expect(rows).toHaveText([/Mirror/]);
  await rows.first().click();
  await expect(page).toHaveURL(/open=/);
  await page.reload();
  await expect(
    heading(page.getByRole('complementary'), 'Mirror, left'),
  ).toBeVisible();
  await expect(rows).toHaveText([/Mirror/]);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('complementary')).toBeHidden();

  await tap(page, /^Advanced/);
  await tap(page, /^Side /);
  await pick(page, 'All');
  await field(page, 'Name').fill('hoo');
  await tap(page, 'Search');
  await expect(rows).toHaveText([/Hood.*Name/]);
  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('Select all passes over parts that have left the yard', async ({
  page,
  company: { owner },
}) => {
  await owner.create('saveItem', { name: 'Kept hood' });
  const { id } = await owner.create('saveItem', { name: 'Gone hood' });
  await owner.call('deleteItem', { id });
  await signIn(page, owner, '/stock?q=hood');
  await expect(rowsOf(page)).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Select all shown' }).click();

  await expect(shown(page, '1 selected')).toBeVisible();
  await expect(rowsOf(page).last().getByRole('checkbox')).toBeDisabled();
});

test('a long list stays small and keeps its place while another screen covers it', async ({
  page,
  company: { owner },
}) => {
  const donor = await owner.create('saveDonor', {
    make: 'Honda',
    model: 'Fit',
  });
  const { id } = await owner.create('saveItem', {
    name: 'Bolt',
    donorId: donor.id,
  });
  for (let batch = 0; batch < 3; batch++) {
    await owner.call('duplicateItem', {
      id,
      copyIds: Array.from({ length: 100 }, () => newId()),
    });
  }
  await signIn(page, owner, '/stock');
  await rowsOf(page).first().hover();
  const oldest = page.getByRole('cell', { name: 'A100', exact: true });
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await oldest.click();
  await tap(page, 'Donor Honda Fit');
  await expect(heading(page, 'Honda Fit')).toBeVisible();
  await expect(shown(page, 'Card created')).toBeVisible();

  await expect(oldest).toBeHidden();
  expect(await page.locator('[role=row]').count()).toBeLessThan(60);
  await page.goBack();
  await expect(oldest).toBeInViewport();
});

import { newId } from '@unbolt/data/records/record';

import {
  button,
  expect,
  field,
  heading,
  openTab,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

async function addShelf(owner, code) {
  const [warehouse] = (await owner.call('listWarehouses')).data;
  const shelves = [{ id: newId(), code }];
  return (
    await owner.call('addShelves', { warehouseId: warehouse.id, shelves })
  ).data[0];
}

test('Acceptance 2: Home search opens a shelf and ignores cross numbers', async ({
  page,
  company: { owner },
}) => {
  const shelf = await addShelf(owner, 'S-01');
  await owner.create('saveItem', { name: 'Radiator', shelfId: shelf.id });
  await owner.create('saveItem', {
    name: 'Mirror',
    crossNumbers: ['S-01', 'X-77'],
  });
  await signIn(page, owner);
  const search = page.getByRole('searchbox');

  await search.fill('X-77');
  await search.press('Enter');
  await expect(
    page.getByText('No article or shelf is called “X-77”.'),
  ).toBeVisible();

  await search.fill('S-01');
  await search.press('Enter');
  await expect(heading(page, 'Shelf S-01')).toBeVisible();
  await expect(shown(page, 'Radiator')).toBeVisible();
  await expect(shown(page, 'Mirror')).toBeHidden();
});

test('Acceptance 3: a deleted card comes last, labelled and without Edit', async ({
  page,
  company: { owner },
}) => {
  const oemNumber = '81170-33670';
  await owner.create('saveItem', { name: 'Kept headlight', oemNumber });
  const { id } = await owner.create('saveItem', {
    name: 'Gone headlight',
    oemNumber,
  });
  await owner.create('saveItem', { name: 'Other headlight' });
  await owner.call('deleteItem', { id });
  await signIn(page, owner);

  await openTab(page, 'Stock');
  await tap(page, 'Number');
  await page.getByRole('searchbox').fill('81170 33670');

  const rows = button(page, /headlight/);
  await expect(rows).toHaveText([
    /^Kept headlight.*OEM number$/,
    /^Gone headlight.*OEM numberDeleted$/,
  ]);
  await rows.last().click();
  await expect(heading(page, 'Gone headlight')).toBeVisible();
  await expect(button(page, /^(Edit|Reserve|Comment)$/)).toHaveCount(0);

  await tap(page, 'Back');
  await rows.first().click();
  await expect(button(page, /^(Edit|Reserve|Comment)$/)).toHaveCount(3);
});

test('Acceptance 8: a price of 1500 is shown as 1500', async ({
  page,
  company: { owner },
}) => {
  const { id } = await owner.create('saveItem', { name: 'Radiator' });
  await signIn(page, owner, `/items/${id}`);

  await tap(page, 'Edit');
  await field(page, 'Price').fill('1500');
  await field(page, 'Installation').fill('1 500,00');
  await field(page, 'Avito').fill('1500.5');
  await tap(page, 'Save');
  await expect(field(page, 'Price')).toBeHidden();
  await expect(page).toHaveURL(`/items/${id}`);
  await page.reload();
  await tap(page, 'Edit');

  await expect(field(page, 'Price')).toHaveValue('1500');
  await expect(field(page, 'Installation')).toHaveValue('1500');
  await expect(field(page, 'Avito')).toHaveValue('1500.50');
  expect(await owner.call('getItem', { id })).toMatchObject({
    price: 150000,
    marketplacePrices: { avito: 150050 },
  });
});

import { newId } from '@unbolt/data/records/record';

import { addColleague, newGroup, say } from '../support/chats';
import {
  button,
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
  await page.goBack();
  await expect(page.getByRole('complementary')).toBeHidden();
  await expect(rows).toHaveText([/Mirror/]);
  await page.goForward();
  await expect(page.getByRole('complementary')).toBeVisible();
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

test('a sale, an edit, a reply and a task need no mouse', async ({
  page,
  company,
}) => {
  const { owner } = company;
  const anna = await addColleague(company, 'sales');
  await say(anna, await newGroup(owner, 'Counter', anna), 'Is the hood sold?');
  await owner.create('saveTask', { title: 'Sweep the shed' });
  await owner.create('saveItem', { name: 'Red hood', price: 200000 });
  await owner.create('saveItem', { name: 'Blue hood', price: 300000 });
  await signIn(page, owner, '/stock');
  await page.reload();
  const rows = rowsOf(page);
  await expect(rows).toHaveCount(2);

  const { keyboard } = page;
  async function press(key, reached) {
    await keyboard.press(key);
    await expect(reached).toBeFocused();
  }
  async function reach(control, key = 'Tab') {
    await expect(control).toBeEnabled();
    const hasFocus = () => control.evaluate(each => each.matches(':focus'));
    for (let left = 30; left > 0 && !(await hasFocus()); left--) {
      await keyboard.press(key);
    }
    await expect(control).toBeFocused();
  }
  async function enter(control, key) {
    await reach(control, key);
    await keyboard.press('Enter');
  }
  async function openSection(name) {
    await enter(button(page.getByRole('navigation'), name), 'Shift+Tab');
    await expect(page.getByRole('main')).toBeFocused();
  }
  const menuLine = name => page.getByRole('menuitem', { name, exact: true });
  const pane = page.getByRole('complementary');

  await test.step('past the sidebar, into the table and its menu', async () => {
    await press('Tab', button(page, 'Skip the menu'));
    await press('Enter', page.getByRole('main'));
    await press('/', page.getByRole('searchbox'));
    await press('ArrowDown', rows.first());
    await press('ArrowDown', rows.last());
    await keyboard.press('Space');
    await expect(rows.last().getByRole('checkbox')).toBeChecked();
    await keyboard.press('Space');
    await press('Shift+F10', page.getByRole('menuitem').first());
    await press('ArrowUp', page.getByRole('menuitem').last());
    await press('Escape', rows.last());
    await keyboard.press('Enter');
  });

  await test.step('sheets keep the focus, and give it back', async () => {
    await enter(button(pane, 'Edit'));
    const sheet = page.getByRole('dialog', { name: 'Edit item' });
    await expect(button(sheet, 'Cancel')).toBeFocused();
    await press(
      'Shift+Tab',
      sheet.locator(':is(input, textarea, button):focus'),
    );
    await press('Tab', button(sheet, 'Cancel'));
    await enter(button(sheet, /^Shelf /));
    await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
    await press('Escape', button(sheet, /^Shelf /));
    await reach(field(sheet, 'Price'));
    await keyboard.insertText('2500');
    await enter(button(sheet, 'Save'));
    await expect(button(pane, 'Edit')).toBeFocused();
  });

  await test.step('the sale', async () => {
    await enter(button(pane, 'Reserve'), 'Shift+Tab');
    await expect(page.getByRole('main')).toBeFocused();
    await enter(button(page, 'Pay 2500 ₽'));
    await enter(button(page, 'Pay'));
    await enter(button(page, 'Issue'));
    await expect(
      page.getByRole('group', { name: 'Status: Issued' }),
    ).toBeVisible();
  });

  await test.step('the reply', async () => {
    await openSection(/^Chats/);
    await enter(button(page, /Counter/), 'ArrowDown');
    await enter(button(page, 'Message actions'));
    await enter(menuLine('Reply'), 'ArrowDown');
    await expect(field(page, 'Message')).toBeFocused();
    // Keys at a machine's pace and then Enter would be a hand scan.
    await keyboard.insertText('Yes');
    await keyboard.press('Enter');
    await expect(
      page.getByRole('article').filter({ hasText: 'Yes' }),
    ).toContainText('Is the hood sold?');
  });

  await test.step('the task', async () => {
    await openSection(/^Tasks/);
    await reach(button(page, /^Sweep the shed/));
    await keyboard.press('Shift+F10');
    await enter(menuLine(/Done/), 'ArrowDown');
    await expect(page.getByRole('list', { name: 'Done' })).toContainText(
      'Sweep',
    );
  });
});

import { addParts, issuedDeal, partStatuses } from '../support/sales';
import {
  button,
  expect,
  field,
  heading,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';
import { handScan } from './handScanner';

async function addPart(page, name) {
  await tap(page, 'Add by scan or search');
  await expect(page.getByRole('searchbox').last()).toBeVisible();
  await tap(page, name);
}

test('a return made offline syncs, and its payout can be undone', async ({
  page,
  context,
  company: { owner, add },
}) => {
  const deal = await issuedDeal(owner);
  const draft = await owner.create('saveDocument', {
    type: 'return',
    lines: [{ itemId: deal.lines[0].itemId }],
  });
  await signIn(page, await add('sales'), `/documents/${draft.id}`);
  await tap(page, /^Door/);
  await pick(page, 'Deal #1');
  await tap(page, 'Return parts');
  await page.getByRole('checkbox', { name: /^Mirror/ }).click();
  await field(page, 'Reason').fill('Wrong side');

  await context.setOffline(true);
  await tap(page, 'Post');
  await expect(heading(page, 'Return')).toBeVisible();
  await expect(shown(page, 'Queued')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Refund')).toBeDisabled();
  expect(await partStatuses(owner, deal)).toEqual(['sold', 'sold']);

  await context.setOffline(false);
  await tap(page, 'Pay out 800 ₽');
  await tap(page, 'Pay out');
  await expect(shown(page, '−800 ₽')).toBeVisible();
  expect(await partStatuses(owner, deal)).toEqual(['sold', 'in_stock']);
  expect(await owner.all('listDocuments')).toMatchObject([
    { status: 'posted', reason: 'Wrong side' },
    draft,
  ]);
  await expect(
    shown(page, 'Deal #1 cannot step back while return #2 stands.'),
  ).toBeVisible();

  await tap(page, 'Undo the payout');
  await tap(page.getByRole('dialog'), 'Undo the payout');
  await expect(button(page, 'Pay out 800 ₽')).toBeVisible();
});

test('a warehouse worker makes a return without seeing amounts', async ({
  page,
  company: { owner, add },
}) => {
  const deal = await issuedDeal(owner);
  await signIn(page, await add('warehouse'), '/documents');
  await tap(page, 'New document');
  await pick(page, 'Return');
  const form = page.getByRole('dialog', { name: 'New return' });
  await expect(button(form, 'Add by scan or search')).toBeVisible();
  await handScan(page, 'B777');
  await expect(form.getByRole('alert')).toContainText('B777');
  await addPart(page, /^Door/);
  await tap(page, 'Post');

  await expect(heading(page, 'Return #1')).toBeVisible();
  await expect(shown(page, 'Posted')).toBeVisible();
  await expect(shown(page, /₽/)).toHaveCount(0);
  expect(await partStatuses(owner, deal)).toEqual(['in_stock', 'sold']);
});

test('a write-off names its refused line and is cancelled, and a transfer is drafted and posted', async ({
  page,
  company: { owner },
}) => {
  const [door, mirror] = await addParts(owner);
  const shed = await owner.create('saveWarehouse', { name: 'Shed' });
  const reread = () => owner.call('getItem', { id: door.id });
  await signIn(page, owner, '/documents');
  await tap(page, 'New document');
  await pick(page, 'Write-off');
  await addPart(page, /^Door/);
  await addPart(page, /^Mirror/);
  await tap(page, 'Post');
  await expect(field(page, 'Reason')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Reason').fill('Dropped');
  await owner.call('deleteItem', { id: mirror.id });
  await tap(page, 'Post');
  // In the banner, and under its line.
  await expect(shown(page, /^A101 is deleted/)).toHaveCount(2);
  expect(await reread()).toMatchObject({ status: 'in_stock' });
  await tap(page, /^Mirror/);
  await pick(page, 'Remove from the document');
  await tap(page, 'Post');
  await expect(heading(page, 'Write-off #1')).toBeVisible();
  expect(await reread()).toMatchObject({ status: 'written_off' });

  await tap(page, 'More actions');
  await pick(page, 'Cancel the document');
  await tap(page, 'Cancel the document');
  await expect(shown(page, 'Cancelled')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'New document');
  await pick(page, 'Transfer');
  await addPart(page, /^Door/);
  await tap(page, /^To warehouse/);
  await pick(page, 'Shed');
  await tap(page, 'Save as a draft');
  await expect(heading(page, 'Transfer #2')).toBeVisible();
  await tap(page, 'Post');
  await expect(shown(page, 'Posted')).toBeVisible();
  expect(await reread()).toMatchObject({
    status: 'in_stock',
    warehouseId: shed.id,
  });
});

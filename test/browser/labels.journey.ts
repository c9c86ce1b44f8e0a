import { readFile } from 'node:fs/promises';

import { scanPage } from '../support/barcodes';
import { stockShelves } from '../support/stockedShelves';
import { desk, expect, heading, shown, signIn, tap, test } from './fixtures';
import { handScan } from './handScanner';

test.use(desk);

/** What a scanner reads off the file that the browser was given to print. */
async function print(page) {
  await tap(page, 'Print');
  await expect(heading(page, 'Did it print?')).toBeVisible();
  const bytes = await page.evaluate(async () => [
    ...new Uint8Array(await window.lastFile.arrayBuffer()),
  ]);
  return scanPage(Buffer.from(bytes));
}

test('labels printed from a card and from a selection scan back to their parts', async ({
  page,
  company,
}) => {
  const { owner } = company;
  const { starter, mirror } = await stockShelves(company);
  const unprinted = async () => (await owner.call('countUnprinted', {})).count;
  await page.addInitScript(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = blob => createObjectURL((window.lastFile = blob));
    // Headless Chromium has no print dialog, and crashes when a PDF asks for one.
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      value: { print() {} },
    });
  });
  await signIn(page, owner, `/items/${starter.id}`);

  await tap(page, 'Print label');
  await expect(page.getByRole('dialog').getByText('Starter')).toBeVisible();
  expect(await print(page)).toEqual({ code128: ['A101'], qr: ['A101'] });
  await tap(page, 'Not yet');
  expect(await unprinted()).toBe(4);
  await page.getByRole('radio', { name: 'A4 sheet' }).click();
  await page.getByRole('radio', { name: '20' }).click();
  await tap(page, 'Mark as printed');
  await expect.poll(unprinted).toBe(3);

  await tap(page, 'Back');
  await expect(shown(page, 'Bumper')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all shown' }).click();
  await tap(page, 'Print labels');
  await expect(heading(page, '4 labels')).toBeVisible();
  const saving = page.waitForEvent('download');
  await tap(page, 'Save as PDF');
  const saved = await readFile(await (await saving).path());
  expect((await scanPage(saved, 2)).qr).toEqual(['A100', 'A101']);
  const { code128 } = await print(page);
  expect(code128).toEqual(['A102', 'A103']);
  await tap(page, 'Yes, printed');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await unprinted()).toBe(0);

  await handScan(page, code128[0]);
  await expect(heading(page, 'Mirror')).toBeVisible();
  await expect(page).toHaveURL(`/items/${mirror.id}`);
  await page.reload();
  await tap(page, 'Print label');
  await expect(page.getByRole('radio', { name: /^3$/ })).toBeChecked();
});

import { newId } from '@unbolt/data/records/record';

import { launchOptions } from '../support/chromium';
import { fakeCamera } from './fakeCamera';
import {
  button,
  desk,
  expect,
  field,
  heading,
  openTab,
  shown,
  signIn,
  tap,
  test as base,
} from './fixtures';
import { handScan } from './handScanner';

const test = base.extend({
  camera: [
    async ({}, provide) => {
      const camera = fakeCamera();
      await provide(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ camera }, provide) =>
      provide({
        ...launchOptions,
        args: [...launchOptions.args, ...camera.args],
      }),
    { scope: 'worker' },
  ],
});

/** Gives a function that counts the page's running cameras. */
async function watchCameras(page) {
  await page.addInitScript(() => {
    const devices = navigator.mediaDevices;
    const open = devices.getUserMedia.bind(devices);
    window.cameras = [];
    devices.getUserMedia = async wishes => {
      window.cameras.push(await open(wishes));
      return window.cameras.at(-1);
    };
  });
  return () =>
    page.evaluate(() => window.cameras.filter(({ active }) => active).length);
}

test('Acceptance 1: scanning the A100 label opens that item’s card', async ({
  page,
  context,
  camera,
  baseURL,
  company: { owner },
}) => {
  const item = await owner.create('saveItem', { name: 'Radiator' });
  await context.grantPermissions(['camera']);
  const runningCameras = await watchCameras(page);
  const decoders = [];
  page.on('request', request => {
    if (request.url().endsWith('.wasm')) decoders.push(new URL(request.url()));
  });
  await camera.show('A100');
  await signIn(page, owner);
  await expect(heading(page, 'Home')).toBeVisible();
  expect(decoders).toEqual([]);

  await openTab(page, 'Scan');

  await expect(heading(page, 'A100')).toBeVisible();
  await expect(page).toHaveURL(`/items/${item.id}`);
  await expect.poll(runningCameras).toBe(0);
  expect(decoders.map(({ origin }) => origin)).toEqual([baseURL]);

  await test.step('a tag still in view is the same scan', async () => {
    await tap(page, 'Back');
    await page.waitForFunction(
      () => document.querySelector('video')?.currentTime > 2,
    );
    await expect(page).toHaveURL('/scan');
    expect(await runningCameras()).toBe(1);
  });
});

test('a QR code that several cards share opens the pick list, deleted last', async ({
  page,
  context,
  camera,
  company: { owner },
}) => {
  const oemNumber = '81170-33670';
  await owner.create('saveItem', { name: 'Kept headlight', oemNumber });
  const { id } = await owner.create('saveItem', {
    name: 'Gone headlight',
    oemNumber,
  });
  await owner.call('deleteItem', { id });
  await context.grantPermissions(['camera']);
  await camera.show(oemNumber, 'qrcode');
  await signIn(page, owner);

  await tap(page, 'Scan a tag');

  await expect(page.getByRole('button', { name: /headlight/ })).toHaveText([
    /^Kept headlight.*OEM number$/,
    /^Gone headlight.*Deleted$/,
  ]);
});

test('a blocked camera leaves manual entry, and scans once it is allowed', async ({
  page,
  context,
  camera,
  company: { owner },
}) => {
  await owner.create('saveItem', { name: 'Radiator' });
  await owner.create('saveItem', { name: 'Mirror' });
  await context.grantPermissions([]);
  await camera.show('A101');
  await signIn(page, owner, '/scan');
  const blocked = shown(page, 'The browser blocks the camera');
  await expect(blocked).toBeVisible();

  await page.getByRole('searchbox').fill('Z9');
  await page.keyboard.press('Enter');
  await expect(
    shown(page, 'No part or shelf has the code “Z9”.'),
  ).toBeVisible();
  await page.getByRole('searchbox').fill('a100');
  await tap(page, 'Open');
  await expect(heading(page, 'A100')).toBeVisible();

  await tap(page, 'Back');
  await expect(blocked).toBeVisible();
  await context.grantPermissions(['camera']);
  await expect(heading(page, 'A101')).toBeVisible();
});

test('a hand scanner opens cards from any screen and harms no form', async ({
  page,
  company: { owner },
}) => {
  const [warehouse] = (await owner.call('listWarehouses')).data;
  await owner.call('addShelves', {
    warehouseId: warehouse.id,
    shelves: ['Д-7', 'L-7', 'R 2/3'].map(code => ({ id: newId(), code })),
  });
  const { id } = await owner.create('saveItem', { name: 'Radiator' });
  await owner.create('saveItem', { name: 'Mirror' });
  await page.setViewportSize(desk.viewport);
  await signIn(page, owner);

  await test.step('its keys do not press the focused button', async () => {
    await button(page, 'Settings').first().focus();
    await handScan(page, 'Z 9');
    await expect(page.getByText('has the code “Z 9”')).toBeVisible();
    await expect(page).toHaveURL('/');
    await handScan(page, 'R 2/3');
    await expect(heading(page, 'Shelf R 2/3')).toBeVisible();
  });

  await test.step('under a Russian layout, a literal match comes first', async () => {
    await handScan(page, 'Ф101');
    await expect(heading(page, 'A101')).toBeVisible();
    await handScan(page, 'Д-7');
    await expect(heading(page, 'Shelf Д-7')).toBeVisible();
  });

  await test.step('a search field keeps typing and gives up a scan', async () => {
    const search = page.getByRole('searchbox');
    await button(page, 'Stock').first().click();
    await search.focus();
    await handScan(page, 'A101', 120);
    await expect(page).toHaveURL('/stock?q=A101');
    await search.focus();
    await handScan(page, 'A100');
    await expect(page).toHaveURL(`/items/${id}`);
    await tap(page, 'Back');
    await expect(search).toHaveValue('A101');
  });

  await test.step('an open menu stays as it is', async () => {
    await handScan(page, 'A100');
    await expect(heading(page, 'A100')).toBeVisible();
    await tap(page, 'More actions');
    await page.getByRole('menuitem').first().focus();
    await handScan(page, 'A101');
    await expect(page.getByRole('menu')).toBeVisible();
    await page.keyboard.press('Escape');
  });

  await test.step('a form is neither saved nor lost', async () => {
    await tap(page, 'Edit');
    await expect(field(page, 'Name')).toHaveValue('Radiator');
    await field(page, 'Name').fill('Radiator, dented');
    await field(page, 'OEM number').focus();
    await handScan(page, '16400-28280');
    await button(page, 'Save').focus();
    await handScan(page, 'A101');
    const peek = page.getByRole('dialog', { name: 'Scanned A101' });
    await expect(peek).toContainText('Mirror');
    await tap(page, 'Close');
    await field(page, 'Name').selectText();
    await handScan(page, 'A101');
    await expect(peek).toContainText('Mirror');
    await tap(page, 'Close');
    await expect(field(page, 'Name')).toHaveValue('Radiator, dented');
    await expect(field(page, 'OEM number')).toHaveValue('16400-28280');
    expect((await owner.call('getItem', { id })).name).toBe('Radiator');
  });
});

test('the part picker takes typed words and scans without a click', async ({
  page,
  company: { owner },
}) => {
  await owner.create('saveItem', { name: 'Radiator' });
  await owner.create('saveItem', { name: 'Mirror' });
  await page.setViewportSize(desk.viewport);
  await signIn(page, owner, '/edit/document?type=write_off');
  await tap(page, 'Add by scan or search');
  const picker = page.getByRole('dialog', { name: 'Add a part' });

  await expect(picker.getByRole('searchbox')).toBeFocused();
  await page.keyboard.insertText('mirr');
  await expect(picker.getByRole('button', { name: /A10\d/ })).toHaveText([
    /^Mirror/,
  ]);
  await handScan(page, 'Z900');
  await expect(picker.getByRole('alert')).toContainText('“Z900”');
  await expect(picker.getByRole('searchbox')).toHaveValue('mirr');

  await handScan(page, 'A100');
  await expect(
    page.getByRole('dialog', { name: 'New write-off' }),
  ).toContainText('Radiator');
});

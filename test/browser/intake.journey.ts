import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { scanPage } from '../support/barcodes';
import { launchOptions } from '../support/chromium';
import { camry, stripEarlierCamry } from '../support/earlierCamry';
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
  test,
} from './fixtures';
import { handScan } from './handScanner';
import { tapTwice } from './tapTwice';

test.use({
  serviceWorkers: 'allow',
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
});

const installed = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });

async function shootThree(page) {
  await tap(page, 'Take photos');
  for (let shot = 0; shot < 3; shot++) await tap(page, 'Take a photo');
  await tap(page, 'Done');
  await expect(field(page, 'Name')).toBeVisible();
}

/** As the page itself counts them. */
async function tapsDuring(page, work) {
  const counter = await page.evaluateHandle(() => {
    const counter = { taps: 0 };
    window.addEventListener('pointerdown', () => counter.taps++, true);
    return counter;
  });
  await work();
  return counter.evaluate(({ taps }) => taps);
}

test('three parts taken in offline get labels whose barcodes open their cards', async ({
  page,
  context,
  company: { owner, add },
}) => {
  test.slow();
  await stripEarlierCamry(owner);
  await signIn(page, await add('warehouse'), '/sync');
  await expect(shown(page, 'Downloaded')).toBeVisible();
  await installed(page);
  await context.setOffline(true);

  await page.goto('/intakes');
  await tap(page, 'New intake');
  await tap(page, 'New donor');
  await field(page, 'Make').fill(camry.make);
  await field(page, 'Model').fill(camry.model);
  await tap(page, 'Save');
  await expect(heading(page, 'Toyota Camry')).toBeVisible();

  const taps = await tapsDuring(page, async () => {
    await shootThree(page);
    await tap(page, /^Headlight, left/);
    await tap(page, 'Next');
    await expect(field(page, 'Price')).toHaveValue('8500');
    await tap(page, 'Next');
    await handScan(page, 'S-01');
    await expect(shown(page, 'This part goes on shelf S-01.')).toBeVisible();
    await tap(page, 'Save part');
    await expect(shown(page, '+2 points Headlight, left')).toBeVisible();
  });
  expect(taps).toBe(9);

  await shootThree(page);
  await field(page, 'Name').fill('alternatr');
  await tap(page, /^Alternator/);
  await expect(field(page, 'OEM number')).toHaveValue('27060-28300');
  await tap(page, 'Back');
  await expect(button(page, /^Toyota Camry.*2 points/)).toBeVisible();
  await page.reload();
  await tap(page, /^Toyota Camry/);
  await expect(field(page, 'OEM number')).toHaveValue('27060-28300');
  await tap(page, 'Save part');

  await shootThree(page);
  await field(page, 'Name').fill('Tow hook');
  await openTab(page, 'Price');
  await field(page, 'Price').fill('450');
  await tap(page, 'Save part');
  await expect(button(page, /Article pending · S-01/)).toHaveCount(3);
  await expect(page.getByLabel(/^Points\D+6$/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await owner.call('listIntakes')).data)
    .toMatchObject([{ points: 6 }]);
  await tap(page, 'Print labels');
  await expect(heading(page, '3 labels')).toBeVisible();
  const download = page.waitForEvent('download');
  await tap(page, 'Save as PDF');
  const pdf = await readFile(await (await download).path());

  const names = ['Headlight, left', 'Alternator', 'Tow hook'];
  for (const [index, name] of names.entries()) {
    const { code128 } = await scanPage(pdf, index + 1);
    await page.goto('/');
    await expect(heading(page, 'Home')).toBeVisible();
    await handScan(page, code128[0]);
    await expect(heading(page, code128[0])).toBeVisible();
    await expect(heading(page, name)).toBeVisible();
    await expect(button(page, /S-01/)).toBeVisible();
  }
});

test('double taps and the browser’s Back spoil no part, and a scan’s answer is in view', async ({
  page,
  company: { owner },
}) => {
  await stripEarlierCamry(owner);
  const donor = await owner.create('saveDonor', camry);
  const intake = await owner.create('saveIntake', { donorId: donor.id });
  await signIn(page, owner, `/intakes/${intake.id}`);

  await tap(page, 'Take photos');
  for (let shot = 0; shot < 3; shot++) await tap(page, 'Take a photo');
  await expect(button(page, 'Delete photo 3')).toBeVisible();
  await tapTwice(page, 'Delete photo 1');
  await tapTwice(page, 'Done');
  await field(page, 'Name').fill('alternatr');
  await expect(button(page, /^Headlight/)).toHaveCount(0);
  await tapTwice(page, /^Alternator/);

  await openTab(page, 'Photos 2');
  await tap(page, 'Camera');
  await tap(page, 'Take a photo');
  await expect(
    button(page.getByRole('dialog'), 'Delete photo 1'),
  ).toBeEnabled();
  await page.goBack();
  await openTab(page, 'Photos 3');

  await page.setViewportSize({ width: 390, height: 500 });
  await button(page, /^Alternator/).scrollIntoViewIfNeeded();
  await handScan(page, 'A100');
  await expect(page.getByText(/Tag A100 is already on/)).toBeInViewport();
  expect(await page.getByText(/Could not save/).count()).toBe(0);

  await tap(page, 'Save part');
  await expect
    .poll(
      async () => (await owner.call('listItems', { donorId: donor.id })).data,
    )
    .toMatchObject([{ side: null, price: 600000, photos: [{}, {}, {}] }]);
});

/** A maker's sticker on a dark part, shot a little askew and out of focus. */
function stickerPhoto(lines, angle) {
  const text = lines.map(
    (line, row) => `<text x="40" y="${90 + row * 80}">${line}</text>`,
  );
  const sticker = `<svg xmlns="http://www.w3.org/2000/svg" width="820" height="400">
    <rect width="100%" height="100%" fill="#e8e6df"/>
    <g font-family="sans-serif" font-size="52" fill="#222">${text.join('')}</g>
  </svg>`;
  const background = '#4a4a48';
  return sharp(Buffer.from(sticker))
    .rotate(angle, { background })
    .extend({ top: 250, bottom: 250, left: 200, right: 200, background })
    .blur(1)
    .jpeg({ quality: 70 })
    .toBuffer();
}

async function recognize(page, lines, angle) {
  await tap(page, /^Recognize number/);
  await expect(button(page, 'Take a photo')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  const buffer = await stickerPhoto(lines, angle);
  await (
    await chooser
  ).setFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
}

test('a number is read off a label with our own files, which then serve offline', async ({
  page,
  context,
  baseURL,
  company: { owner },
}) => {
  test.slow();
  const asked = [];
  context.on('request', request => asked.push(new URL(request.url())));
  await page.setViewportSize(desk.viewport);
  await signIn(page, owner, '/edit/item');
  await installed(page);
  expect(asked.filter(url => /tesseract|traineddata/.test(url.href))).toEqual(
    [],
  );

  const number = field(page, 'OEM number');
  await recognize(
    page,
    [
      'TOYOTA 27060-28300',
      'DENSO 104210-4790',
      '12V 2008.04.17',
      'MADE IN JAPAN',
    ],
    3,
  );
  await expect(number).toHaveValue('27060-28300', { timeout: 60_000 });
  await tap(page, /^104210-4790/);
  await expect(number).toHaveValue('104210-4790');

  await context.setOffline(true);
  await recognize(
    page,
    ['BOSCH', '14.03.2011', 'P/N 0 280 218 063', 'Made in Germany'],
    -2,
  );
  await expect(number).toHaveValue('0 280 218 063', { timeout: 60_000 });
  const hosts = asked.filter(url => url.host).map(url => url.origin);
  expect([...new Set(hosts)]).toEqual([baseURL]);
});

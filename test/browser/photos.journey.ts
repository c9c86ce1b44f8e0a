import sharp from 'sharp';

import { launchOptions } from '../support/chromium';
import { addPhoto, redAndBlue } from '../support/photos';
import { button, desk, expect, shown, signIn, tap, test } from './fixtures';

test.use({
  serviceWorkers: 'allow',
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
});

const fileOf = (name, buffer) => ({ name, buffer, mimeType: 'image/jpeg' });
const front = page => page.getByRole('dialog').last();

async function pickFiles(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  await (await chooser).setFiles(files);
}

/** The side of what is drawn there that the red half is on. */
const expectRedSide = place =>
  expect.poll(async () => {
    const picture = sharp(await place.screenshot());
    const pixels = await picture
      .resize(21, 21, { fit: 'fill' })
      .removeAlpha()
      .raw()
      .toBuffer();
    const isRed = (x, y) => {
      const [red, green] = pixels.subarray((y * 21 + x) * 3);
      return red > 200 && green < 60;
    };
    const corners = [isRed(8, 8), isRed(12, 8), isRed(12, 12), isRed(8, 12)];
    const sides = {
      1100: 'top',
      '0110': 'right',
      '0011': 'bottom',
      1001: 'left',
    };
    return sides[corners.map(Number).join('')];
  });

async function swipe(page, across, down) {
  await page.mouse.move(300, 420);
  await page.mouse.down();
  await page.mouse.move(300 + across, 420 + down, { steps: 8 });
  await page.mouse.up();
  // The next touch must not count as a double tap.
  await page.waitForTimeout(400);
}

test('photos taken and picked offline outlast a reload, and reach the server as they were arranged', async ({
  page,
  context,
  company: { owner },
}) => {
  test.slow();
  const { id } = await owner.create('saveItem', { name: 'Door' });
  const onServer = async () => (await owner.call('getItem', { id })).photos;
  await signIn(page, owner, '/sync');
  await expect(shown(page, 'Downloaded')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.goto(`/items/${id}`);

  await tap(page, 'Add photos');
  await tap(page, 'Camera');
  await tap(page, 'Take a photo');
  await tap(page, 'Take a photo');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Rotate photo 2')).toBeVisible();

  const sideways = await redAndBlue(800, 600)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await pickFiles(page, [
    fileOf('torn.jpg', sideways.subarray(0, sideways.length / 2)),
    fileOf('sideways.jpg', sideways),
    fileOf(
      'drawing.jpg',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    ),
    fileOf('apple.jpg', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')),
    fileOf('huge.jpg', Buffer.concat([sideways], 25 * 1024 * 1024 + 1)),
  ]);
  await expect(front(page).getByRole('alert')).toHaveText(
    /torn.jpg: .*damaged.*drawing.jpg: .*not a JPEG.*apple.jpg: HEIC.*huge.jpg: .*25 MB/s,
  );
  const thumbnails = front(page).locator('img');
  await expectRedSide(thumbnails.nth(2)).toBe('top');
  await tap(page, 'Rotate photo 3');
  await expectRedSide(thumbnails.nth(2)).toBe('right');
  await tap(page, 'Cancel sending photo 1');
  await tap(page, 'Delete');
  await expect(thumbnails).toHaveCount(2);
  await tap(page, 'Move photo 2 up');
  await expectRedSide(thumbnails.first()).toBe('right');

  await page.goto('/sync');
  await expect(button(page, /^A100 Door.*2 new photos/)).toBeVisible();
  await page.goto(`/items/${id}`);
  await expect(shown(page, '1 / 2')).toBeVisible();
  await expect(shown(page, 'Photo queued')).toBeVisible();
  await expectRedSide(button(page, 'Open photo 1')).toBe('right');
  expect(await onServer()).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(onServer)
    .toMatchObject([
      { rotation: 90, width: 600, height: 800 },
      { rotation: 0 },
    ]);
  await expect(shown(page, 'Photo queued')).toBeHidden();
  await page.reload();
  await expectRedSide(button(page, 'Open photo 1')).toBe('right');

  await tap(page, 'Open photo 1');
  await expect(front(page).locator('img').first()).toBeVisible();
  await swipe(page, -200, 0);
  await expect(front(page)).toContainText('2 / 2');
  await swipe(page, 0, 250);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, '2 / 2')).toBeVisible();

  await tap(page, 'Edit photos');
  await tap(page, 'Delete photo 2');
  await tap(page, 'Delete');
  await expect.poll(onServer).toMatchObject([{ rotation: 90 }]);
  await context.setOffline(true);
  await page.reload();
  await expectRedSide(button(page, 'Open photo 1')).toBe('right');
});

test('on a desk a donor takes dropped and pasted photos, and the viewer obeys keys and the wheel', async ({
  page,
  company: { owner },
}) => {
  const donor = await owner.create('saveDonor', {
    make: 'Honda',
    model: 'Fit',
  });
  const file = await redAndBlue(800, 600).png().toBuffer();
  await addPhoto(owner, donor, { route: 'addDonorPhoto', file });
  await page.setViewportSize(desk.viewport);
  await signIn(page, owner, '/donors');
  const thumbnail = page.getByRole('row').locator('img');
  await expectRedSide(thumbnail).toBe('left');
  await thumbnail.click();

  await tap(page, 'Edit photos');
  await expect(button(page, 'Rotate photo 1')).toBeVisible();
  await page.evaluate(
    bytes => {
      const data = new DataTransfer();
      data.items.add(new File([Uint8Array.from(bytes)], 'fit.png'));
      dispatchEvent(new DragEvent('drop', { dataTransfer: data }));
      dispatchEvent(new ClipboardEvent('paste', { clipboardData: data }));
    },
    [...file],
  );
  await expect(button(page, 'Delete photo 3')).toBeVisible();
  await tap(page, 'Close');

  await tap(page, 'Next photo');
  await expect(shown(page, '2 / 3')).toBeVisible();
  await tap(page, 'Open photo 2');
  await expect(front(page)).toContainText('2 / 3');
  await page.keyboard.press('ArrowRight');
  await expect(front(page)).toContainText('3 / 3');
  const shownWidth = async () =>
    (await front(page).locator('img').last().boundingBox()).width;
  await expect.poll(shownWidth).toBe(800);
  await page.mouse.wheel(0, -300);
  await expect.poll(shownWidth).toBeCloseTo(1600);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, '3 / 3')).toBeVisible();
});

import { field } from './fixtures';

export const pastePhoto = (page, label, png) =>
  field(page, label).evaluate((input, bytes) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(
      new File([bytes], 'image.png', { type: 'image/png' }),
    );
    input.focus();
    input.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true }),
    );
  }, new Uint8Array(png));

/** Each finger is `[fromX, fromY, toX, toY]`. */
export async function touch(page, ...fingers) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = share =>
    fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + (toX - x) * share,
      y: y + (toY - y) * share,
    }));
  await send('touchStart', at(0));
  for (let step = 1; step <= 10; step++) await send('touchMove', at(step / 10));
  await send('touchEnd', []);
  await devtools.detach();
}

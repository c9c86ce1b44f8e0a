/**
 * Types a code and Enter as a hand scanner does. The keys carry their own times,
 * as real ones do, so a busy machine does not make them look typed by hand.
 */
export async function handScan(page, code, msPerKey = 8) {
  const session = await page.context().newCDPSession(page);
  const keys = [
    ...[...code].map(key => ({ key, text: key })),
    { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  ];
  const start = Date.now() - keys.length * msPerKey;
  for (const [index, key] of keys.entries()) {
    const timestamp = (start + index * msPerKey) / 1000;
    for (const type of ['keyDown', 'keyUp']) {
      await session.send('Input.dispatchKeyEvent', { type, timestamp, ...key });
    }
  }
  await session.detach();
}

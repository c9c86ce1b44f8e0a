import { fileURLToPath } from 'node:url';

import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

import { dealsGroupId } from '@unbolt/data/chats/dealsGroup';

import { film } from '../../dev/web/gallery/film';
import { launchOptions } from '../support/chromium';
import { redAndBlue } from '../support/photos';
import {
  button,
  desk,
  expect,
  field,
  openTab,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

test.use({
  permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
});

const UPLOADS = '**/api/attachments/*';
const library = fileURLToPath(
  new URL(
    '../../node_modules/mediabunny/dist/bundles/mediabunny.min.cjs',
    import.meta.url,
  ),
);

/** Chromium encodes them, in a page of its own. */
async function makeVideos(context, lengths) {
  const studio = await context.newPage();
  await studio.route('**/studio', route =>
    route.fulfill({ body: '<p>', contentType: 'text/html' }),
  );
  await studio.goto('/studio');
  await studio.addScriptTag({ path: library });
  const videos = [];
  for (const seconds of lengths) {
    const bytes = await studio.evaluate(
      `(${film})(Mediabunny, ${seconds}).then(async file => new Uint8Array(await file.arrayBuffer()))`,
    );
    const name = `${seconds}s.webm`;
    videos.push({ name, mimeType: 'video/webm', buffer: Buffer.from(bytes) });
  }
  await studio.close();
  return videos;
}

async function attach(page, source, files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Attach');
  await pick(page, source);
  await (await chooser).setFiles(files);
}

test('Acceptance 9: a long video is refused, while photos, files and videos reach a colleague', async ({
  page,
  context,
  company,
  anotherDevice,
}) => {
  const chatId = dealsGroupId(company.id);
  const thread = () => company.owner.all('listMessages', { chatId });
  const clerk = await anotherDevice(desk);
  const [[short, long]] = await Promise.all([
    makeVideos(context, [2, 240]),
    signIn(page, company.owner, `/chats/${chatId}`),
    signIn(clerk, await company.add('sales'), `/chats/${chatId}`),
  ]);

  await test.step('a pasted screenshot waits for its confirmation', async () => {
    const png = await redAndBlue(800, 600).png().toBuffer();
    await page.evaluate(
      bytes =>
        navigator.clipboard.write([
          new ClipboardItem({
            'image/png': new Blob([bytes], { type: 'image/png' }),
          }),
        ]),
      new Uint8Array(png),
    );
    await field(page, 'Message').press('ControlOrMeta+v');
    await expect(shown(page, 'Send this photo?')).toBeVisible();
    await tap(page, 'Cancel');
    await expect(button(page, 'Send')).toBeDisabled();

    await field(page, 'Message').press('ControlOrMeta+v');
    await expect(shown(page, 'Send this photo?')).toBeVisible();
    await attach(page, 'Photo or video', [
      { name: 'door.png', mimeType: 'image/png', buffer: png },
    ]);
    await expect(shown(page, 'Send 2 attachments?')).toBeVisible();
    await field(page, 'Message').fill('This one?');
    expect(await thread()).toEqual([]);
    await tap(page, 'Send');

    await tap(clerk, 'Open photo image.jpg');
    await expect(shown(clerk, '1 / 2')).toBeVisible();
    await clerk.keyboard.press('ArrowRight');
    await expect(shown(clerk, '2 / 2')).toBeVisible();
    await tap(clerk, 'Close');
  });

  await test.step('on a desk Enter sends and Shift+Enter breaks the line', async () => {
    await field(clerk, 'Message').fill('Yes');
    await clerk.keyboard.press('Shift+Enter');
    await clerk.keyboard.insertText('Film it');
    await clerk.keyboard.press('Enter');
    await expect
      .poll(async () => (await thread())[0].text)
      .toBe('Yes\nFilm it');
    await expect(field(clerk, 'Message')).toHaveValue('');
  });

  await test.step('a four-minute video and a HEIC picture are refused', async () => {
    const buffer = Buffer.from('\0\0\0\x18ftypheic');
    const heic = { name: 'a.heic', mimeType: 'image/heic', buffer };
    await attach(page, 'Photo or video', [long, heic]);
    await expect(
      shown(
        page,
        /^240s.webm: A video can be at most 3 minutes long.\sa.heic: .*HEIC/,
      ),
    ).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
  });

  await test.step('a video goes on sending from another tab, and plays', async () => {
    const held = new Promise(hold => page.route(UPLOADS, hold, { times: 1 }));
    await attach(page, 'Photo or video', short);
    await expect(shown(page, 'Send this video?')).toBeVisible();
    await tap(page, 'Send');
    const upload = await held;
    await expect(shown(page, 'Sending 0%')).toBeVisible();
    await expect(button(page, 'Cancel')).toBeEnabled();
    await openTab(page, 'Stock');
    await upload.continue();

    await expect(button(clerk, /^Play video/)).toContainText('0:02');
    await tap(clerk, 'Play video 2s.mp4, 0:02');
    const player = clerk.locator('video');
    await expect
      .poll(() => player.evaluate(video => video.currentTime))
      .toBeGreaterThan(0);
    const sent = await clerk.request.get(await player.getAttribute('src'));
    const source = new BufferSource(await sent.body());
    const tracks = await new Input({
      source,
      formats: ALL_FORMATS,
    }).getTracks();
    expect(tracks.map(({ type }) => type)).toEqual(['video', 'audio']);
    expect(await tracks[0].getDisplayWidth()).toBe(1280);
    await tap(clerk, 'Close');
    await openTab(page, 'Chats');
  });

  await test.step('a failed message keeps its text and file for Retry', async () => {
    await page.route(UPLOADS, route =>
      route.fulfill({
        status: 500,
        json: { status: 500, code: 'server_fault' },
      }),
    );
    await attach(page, 'File, up to 200 MB', [
      { name: 'счёт.txt', mimeType: 'text/plain', buffer: Buffer.from('8500') },
    ]);
    await field(page, 'Message').fill('The invoice');
    await tap(page, 'Send');
    await expect(page.getByText(/^Not sent\. Something/)).toBeVisible();
    await page.unroute(UPLOADS);
    await page.reload();
    await tap(page, 'Retry');

    const download = clerk.waitForEvent('download');
    await tap(clerk, /^Open file счёт.txt, /);
    expect((await download).suggestedFilename()).toBe('счёт.txt');
    expect((await thread()).map(({ text }) => text)).toEqual([
      'The invoice',
      '',
      'Yes\nFilm it',
      'This one?',
    ]);
  });

  await test.step('a recording stops by itself after two minutes', async () => {
    await page.clock.install();
    await tap(page, 'Attach');
    await pick(page, 'Record a video, up to 2 min');
    // The event comes once a first frame has been encoded.
    await page.evaluate(() => {
      const { start } = MediaRecorder.prototype;
      MediaRecorder.prototype.start = function () {
        this.addEventListener('start', () => (window.isRecording = true));
        start.call(this);
      };
    });
    await tap(page, 'Start recording');
    await expect.poll(() => page.evaluate(() => window.isRecording)).toBe(true);
    await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)\d\d \/ 2:00/);
    await page.clock.fastForward('01:30');
    await expect(page.getByRole('timer')).toHaveText(/^1:/);
    await page.clock.fastForward('00:30');
    await expect(shown(page, 'Send this video?')).toBeVisible();
  });
});

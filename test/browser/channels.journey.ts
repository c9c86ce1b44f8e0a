import sharp from 'sharp';

import { inboxOf } from '../support/inbox';
import { redAndBlue } from '../support/photos';
import {
  button,
  expect,
  field,
  openTab,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';
import { pastePhoto, touch } from './photoActs';

test.use({ hasTouch: true });

test('a manager connects a marketplace, sees its troubles, and answers with a pasted photo', async ({
  page,
  company: { owner },
  provider,
}) => {
  const png = await redAndBlue(800, 600).png().toBuffer();
  await signIn(page, owner, '/settings');
  await tap(page, /^Channels/);
  await tap(page, 'Add a channel');
  await pick(page, 'Marketplace');
  await field(page, 'Name').fill('Bazaar');
  await tap(page, 'Save');
  await expect(
    shown(page, 'The channel has no address for replies.'),
  ).toBeVisible();

  await tap(page, 'Show the secret');
  const eventUrl = await page.getByText('/api/gateway/').textContent();
  const id = eventUrl.split('/').at(-1);
  provider.link(id, eventUrl, await page.getByText('whsec_').textContent());
  await tap(page, 'Edit');
  await field(page, 'Address for replies').fill(provider.urlFor(id));
  await tap(page, 'Save');
  await expect(shown(page, 'Not set up')).toBeVisible();
  await provider.post(id, {
    type: 'message.received',
    data: {
      id: '1',
      conversation: { id: '1' },
      sender: { name: 'Oleg' },
      text: 'Is it there?',
      files: [{ name: 'plug.png', content: png.toString('base64') }],
    },
  });
  await expect(shown(page, 'Connected')).toBeVisible();

  const [chat] = await inboxOf(owner).chatsOf({ id });
  provider.isDown = true;
  await page.goto(`/chats/${chat.id}`);
  await expect(page).toHaveURL(`/customers/inbox/${chat.id}`);
  await field(page, 'Message').fill('It is');
  await tap(page, 'Send');
  await expect(
    shown(page, 'The channel’s server does not answer.'),
  ).toBeVisible();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await tap(page, /^Bazaar is not connected/);
  await expect(shown(page, 'Not working')).toBeVisible();

  provider.refusal = () => ({ status: 422, reason: 'The order is closed.' });
  provider.isDown = false;
  await tap(page, 'Check now');
  await expect(shown(page, 'Connected')).toBeVisible();
  await page.goBack();
  await expect(shown(page, /The order is closed/)).toBeVisible();
  provider.refusal = () => undefined;
  await tap(page, 'Try again');
  await expect(shown(page, 'Sent')).toBeVisible();
  expect(provider.replies).toMatchObject([{ text: 'It is' }]);

  await test.step('a pasted photo reaches the provider', async () => {
    await pastePhoto(page, 'Message', png);
    await expect(shown(page, 'Send this photo?')).toBeVisible();
    await tap(page, 'Send');
    await expect(shown(page, 'Sent')).toHaveCount(2);
    const [{ content }] = provider.replies[1].files;
    expect(
      await sharp(Buffer.from(content, 'base64')).metadata(),
    ).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
  });

  await test.step('the Chats tab leads to the inbox, with its filters and pins', async () => {
    await tap(page, 'Pin for everyone');
    await openTab(page, 'Chats');
    await tap(page, 'Customers’ messages');
    const row = button(page, /^Oleg.*Bazaar Pinned/);
    await expect(row).toBeVisible();
    await tap(page, 'Unread');
    await expect(shown(page, 'Everything is read')).toBeVisible();
    await tap(page, 'Unread');
    await tap(page, 'Channel');
    await pick(page, 'Mail');
    await expect(row).toBeHidden();
    await tap(page, 'Mail');
    await pick(page, 'Marketplaces');
    await row.click();
  });

  await test.step('photos swipe, close by a swipe down, and zoom', async () => {
    await tap(page, 'Open photo plug.jpg');
    await shown(page, '1 / 2').waitFor();
    await button(page, 'Close').click({ trial: true });
    await touch(page, [330, 500, 50, 500]);
    await expect(shown(page, '2 / 2')).toBeVisible();
    await touch(page, [195, 300, 195, 650]);
    await expect(shown(page, '2 / 2')).toBeHidden();

    await tap(page, 'Open photo plug.jpg');
    await button(page, 'Close').click({ trial: true });
    await touch(page, [175, 480, 60, 480], [215, 480, 330, 480]);
    const photo = page.getByRole('dialog').locator('img').first();
    await expect
      .poll(async () => (await photo.boundingBox()).width)
      .toBeGreaterThan(600);
  });
});

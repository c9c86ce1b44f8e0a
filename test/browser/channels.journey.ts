import { inboxOf } from '../support/inbox';
import { expect, field, pick, shown, signIn, tap, test } from './fixtures';

test('a manager connects a marketplace, and sees its troubles in Settings and on a reply', async ({
  page,
  company: { owner },
  provider,
}) => {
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
    },
  });
  await expect(shown(page, 'Connected')).toBeVisible();

  const [chat] = await inboxOf(owner).chatsOf({ id });
  provider.isDown = true;
  await page.goto(`/chats/${chat.id}`);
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
});

import { expect, field, pick, shown, signIn, tap, test } from './fixtures';

test('a manager connects a marketplace, and sees its troubles in Settings and on a reply', async ({
  page,
  company: { owner },
  provider,
}) => {
  await signIn(page, owner, '/settings/channels');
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

  provider.isDown = true;
  await tap(page, 'Check now');
  await expect(shown(page, 'The server does not answer.')).toBeVisible();
});

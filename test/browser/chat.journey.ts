import { addColleague, newGroup, say } from '../support/chats';
import { reservedDeal } from '../support/sales';
import {
  button,
  desk,
  expect,
  field,
  heading,
  openTab,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

test.use({ reducedMotion: 'reduce' });

const message = (page, text) =>
  page.getByRole('article').filter({ hasText: text }).last();
const chatRow = (page, title) => button(page, new RegExp(`^${title}`)).last();
const colourOf = bubble =>
  bubble.evaluate(
    row => getComputedStyle(row.firstChild.firstChild).backgroundColor,
  );

async function write(page, text) {
  await field(page, 'Message').fill(text);
  await tap(page, 'Send');
  await expect(message(page, text)).toBeInViewport();
}

async function longPress(page, target) {
  await target.hover();
  await page.mouse.down();
  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
}

test('Acceptance 10: colleagues set and clear a label, reply, forward, mute, file a chat and follow a deal number', async ({
  page: phone,
  anotherDevice,
  company,
}) => {
  const anna = await addColleague(company, 'sales', 'Anna Belova');
  const viktor = await addColleague(company, 'warehouse', 'Viktor Kim');
  await reservedDeal(company.owner);
  const counter = await anotherDevice({ ...desk, serviceWorkers: 'block' });
  await Promise.all([signIn(counter, anna, '/chats'), signIn(phone, viktor)]);

  await test.step('a new group reaches its member, unread', async () => {
    await tap(counter, 'New chat');
    await pick(counter, 'New group');
    await field(counter, 'Name').fill('Packing');
    await tap(counter, /^Viktor Kim/);
    await tap(counter, 'Create');
    await write(counter, 'Please pack #1, not #2');
    await expect(phone.getByRole('tab', { name: 'Chats 2' })).toBeVisible();
    await openTab(phone, 'Chats');
    await expect(chatRow(phone, 'Deals')).toContainText('Deal #1 reserved');
    await chatRow(phone, 'Packing').click();
    await expect(phone.getByRole('tab', { name: 'Chats 1' })).toBeVisible();
  });

  const request = page => page.getByRole('article').first();
  await test.step('a label colours the message for both, and the same label clears it', async () => {
    const plain = await colourOf(request(counter));
    await longPress(phone, request(phone));
    await pick(phone, 'Packed');
    await expect(request(counter)).toContainText('Packed');
    await expect(request(phone)).toContainText('Packed');
    expect(await colourOf(request(counter))).toBe('rgb(224, 244, 230)');
    await longPress(phone, request(phone));
    await pick(phone, 'Packed');
    await expect(request(counter)).not.toContainText('Packed');
    expect(await colourOf(request(counter))).toBe(plain);
  });

  await test.step('a reply arrives with its quote, and no page is fetched for it', async () => {
    const asked = [];
    counter.on('request', each => asked.push(each.url()));
    await longPress(phone, request(phone));
    await pick(phone, 'Reply');
    await write(phone, 'In ten minutes');
    await expect(message(counter, 'In ten minutes')).toContainText(
      'Please pack',
    );
    expect(asked.filter(url => url.includes('/messages'))).toEqual([]);
  });

  await test.step('it is forwarded without its quote', async () => {
    const answer = message(counter, 'In ten minutes');
    const more = counter
      .locator('article', { hasText: 'In ten minutes' })
      .locator('[data-shown-on-hover]');
    await answer.hover();
    await expect(more).toHaveCSS('opacity', '1');
    await answer.click({ button: 'right' });
    await pick(counter, 'Forward');
    await expect(more).toHaveCSS('opacity', '0');
    await chatRow(counter.getByRole('dialog'), 'Deals').click();
    await tap(phone, 'Back');
    await expect(chatRow(phone, 'Deals')).toContainText(
      'Anna Belova: In ten minutes',
    );
  });

  await test.step('the bell mutes a chat for one person', async () => {
    await chatRow(phone, 'Deals').click();
    await expect(message(phone, 'In ten minutes')).not.toContainText(
      'Please pack',
    );
    await expect(phone.getByRole('link')).toHaveCount(0);
    await tap(phone, 'Mute');
    await expect(button(phone, 'Unmute')).toBeVisible();
    await tap(phone, 'Back');
    await expect(chatRow(phone, 'Deals').getByLabel('Muted')).toBeVisible();
    await expect(counter.getByLabel('Muted')).toHaveCount(0);
  });

  await test.step("a folder made on the desk is kept for all its owner's devices", async () => {
    await tap(counter, 'Folder');
    await field(counter, 'Name').fill('Orders');
    await tap(counter, 'Packing');
    await tap(counter, 'Save');
    await expect(button(counter, 'Orders')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
    await expect(button(counter, /^Deals \d/)).toBeHidden();
    expect(await anna.all('listFolders')).toMatchObject([{ name: 'Orders' }]);
    await viktor.create('saveFolder', { name: 'Shed' });
    await expect(button(phone, 'Shed')).toBeVisible();
    await expect(button(phone, 'Orders')).toBeHidden();
  });

  await test.step('a thread opens at the first of many unread messages', async () => {
    const [group] = await anna.all('listChats', { q: 'Packing' });
    for (let count = 1; count <= 5; count++) {
      await say(anna, group, `Box ${count}:${'\nbolt'.repeat(9)}`);
    }
    await expect(chatRow(phone, 'Packing')).toContainText(/bolt5$/);
    await chatRow(phone, 'Packing').click();
    await expect(button(phone, 'Go to the latest message')).toBeVisible();
    await expect(shown(phone, 'New messages')).toBeInViewport();
  });

  await test.step('a removed member loses the open thread and its row', async () => {
    await tap(counter, 'More actions');
    await pick(counter, 'Name and members');
    await tap(counter, 'Remove Viktor Kim');
    await tap(counter, 'Remove');
    await expect(shown(phone, 'This chat is not open to you')).toBeVisible();
    await tap(phone, 'Back');
    await expect(chatRow(phone, 'Deals')).toBeVisible();
    await expect(chatRow(phone, 'Packing')).toBeHidden();
    await tap(counter, 'Close');
  });

  await message(counter, 'Box 5').hover();
  await counter.mouse.wheel(0, -10_000);
  await expect(counter.getByRole('link')).toHaveText(['#1']);
  await counter.getByRole('link').click();
  await expect(heading(counter, 'Deal #1')).toBeVisible();
});

test('a long thread holds its place, opens at a quote or a search hit, and reads offline', async ({
  page,
  context,
  company: { owner },
}) => {
  const group = await newGroup(owner, 'Yard');
  const { id: replyToId } = await say(owner, group, 'The gate code is 4471');
  for (let count = 1; count <= 120; count++) {
    await say(owner, group, `Note ${count}.`);
  }
  await say(owner, group, 'Still right?', { replyToId });
  await signIn(page, owner, `/chats/${group.id}`);
  await expect(message(page, 'Still right?')).toBeInViewport();
  // A keyboard opens.
  const whole = page.viewportSize();
  await page.setViewportSize({ ...whole, height: 480 });
  await expect(message(page, 'Still right?')).toBeInViewport();
  await page.setViewportSize(whole);
  await expect(message(page, 'Note 113.')).toBeInViewport();

  await message(page, 'Still right?').hover();
  await page.mouse.wheel(0, -100_000);
  // The first page ends at Note 72.
  await expect(message(page, 'Note 71.')).toBeAttached();
  const toLatest = button(page, 'Go to the latest message');
  await expect(toLatest).toBeVisible();
  await expect(message(page, 'Note 72.')).toBeInViewport();
  const { id } = await say(owner, group, 'Just arrived');
  await owner.call('saveGroup', { id: group.id, title: 'North Yard' });
  await expect(heading(page, 'North Yard')).toBeVisible();
  await expect(message(page, 'Note 72.')).toBeInViewport();
  await toLatest.click();
  await expect(message(page, 'Just arrived')).toBeInViewport();

  await tap(page, /The gate code/);
  await expect(message(page, 'Note 1.')).toBeInViewport();
  await expect(shown(page, 'Today')).toBeVisible();
  await owner.call('labelMessage', { id, label: 'found' });
  await write(page, 'It is');
  await expect(message(page, 'Just arrived')).toContainText('Found');

  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('note 60');
  await tap(page, /Note 60\./);
  await expect(message(page, 'Note 60.')).toBeInViewport();

  await context.setOffline(true);
  await tap(page, 'Back');
  await tap(page, 'Clear');
  await tap(page, /It is$/);
  await expect(message(page, 'It is')).toBeInViewport();
  await expect(shown(page, /No connection/).first()).toBeVisible();
});

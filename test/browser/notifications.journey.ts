import { addColleague, newGroup, say } from '../support/chats';
import { desk, expect, field, shown, signIn, tap, test } from './fixtures';

test.use({ serviceWorkers: 'allow', ...desk, permissions: ['notifications'] });

test('two tabs tell of a message once, a muted or open chat stays quiet, and a tap opens the thing in its company', async ({
  page,
  context,
  server,
  company,
}) => {
  const { owner } = company;
  const anna = await addColleague(company, 'sales');
  const south = await server.newCompany({ name: 'South Yard' });
  await south.add('sales', { login: anna.login });
  const packing = await newGroup(owner, 'Packing', anna);
  const lunch = await newGroup(owner, 'Lunch', anna);
  await anna.call('muteChat', { chatId: lunch.id, muted: true });

  const told = [];
  await context.exposeFunction('noteShown', body => told.push(body));
  await context.addInitScript(() => {
    if (!window.isSecureContext) return;
    const { prototype } = ServiceWorkerRegistration;
    const { showNotification } = prototype;
    prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      await window.noteShown(options.body);
    };
  });

  const firstRound = tab =>
    tab.waitForResponse(
      reply =>
        reply.url().includes('/api/notifications') &&
        reply.request().headers()['x-company-id'] === company.id,
    );
  await signIn(page, anna);
  await Promise.all([
    firstRound(page),
    page.getByRole('button', { name: 'North Yard' }).click(),
  ]);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const [worker] = context.serviceWorkers();
  const standing = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(
        ({ title, body }) => `${title} / ${body}`,
      ),
    );
  const tapNotification = () =>
    worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const click = new self.NotificationEvent('notificationclick', {
        notification,
      });
      // Only a real tap may extend its event or focus a window.
      click.waitUntil = work => work.catch(() => {});
      self.dispatchEvent(click);
    });

  const second = await context.newPage();
  await Promise.all([firstRound(second), second.goto('/')]);

  // So that listing them does not race with showing one.
  const untilTold = words => expect.poll(() => told.join()).toContain(words);

  await say(owner, lunch, 'Dumplings?');
  await say(owner, packing, 'Pack the door');
  await untilTold('Pack the door');
  await expect
    .poll(standing)
    .toEqual(['Packing · North Yard / Test owner: Pack the door']);
  await tapNotification();
  const opened = () =>
    [page, second].find(tab => tab.url().includes(packing.id));
  await expect.poll(() => Boolean(opened())).toBe(true);
  const reader = opened();
  await expect(shown(reader, 'Pack the door').last()).toBeVisible();
  await expect.poll(standing).toEqual([]);

  await say(owner, packing, 'And the mirror');
  await owner.create('saveTask', { title: 'Sweep', assigneeId: anna.userId });
  await untilTold('Sweep');
  await expect
    .poll(standing)
    .toEqual(['New task from Test owner · North Yard / Sweep']);
  expect(told).toEqual(['Test owner: Pack the door', 'Sweep']);

  await second.close();
  await page.getByRole('button', { name: 'North Yard' }).first().click();
  await page.getByRole('menuitem', { name: 'South Yard' }).click();
  await expect(shown(page, 'South Yard').first()).toBeVisible();
  await tapNotification();
  await expect(field(page, 'What to do')).toHaveValue('Sweep');

  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: 'Tasks' }).click();
  await expect
    .poll(() => anna.call('getNotificationSwitches'))
    .toEqual({ topics: ['chats', 'customers', 'marks', 'reviews'] });
  await say(owner, packing, 'Not for the next person');
  await untilTold('Not for the next person');
  await expect.poll(standing).toHaveLength(1);
  await tap(page, 'Close');
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect.poll(standing).toEqual([]);
});

import { loadDemoYardOnce } from '../../dev/demo/loadDemoYard';
import { testLogin } from '../../dev/logins';
import { signIn as signInToApi } from '../support/apiClient';
import { screenParams } from '../support/everyScreen';
import { button, desk, expect, field, tap, test as base } from './fixtures';
import { inspectorOf } from './inspector';
import { screenPaths, urlOf } from './screenPaths';
import { en, ru } from './words';

const owner = testLogin('owner');
const screens = screenPaths();

async function withDemoYard({ server }, provide) {
  await loadDemoYardOnce(server.database, server.media, server.secretKey);
  const account = await signInToApi(server.url, owner);
  const { memberships } = await account.call('getAccount');
  const { companyId } = memberships.find(
    each => each.companyName === 'North Yard',
  );
  await provide(
    await screenParams(await signInToApi(server.url, owner, companyId)),
  );
}

// A worker fixture brings its own worker, so other journeys' servers stay empty.
const test = base.extend({ params: [withDemoYard, { scope: 'worker' }] });

/** As the Back button does, so that the app is not loaded anew. */
const visit = (page, url) =>
  page.evaluate(to => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);

const inspectEverything = words =>
  async function ({ page, params }) {
    test.slow();
    const inspect = inspectorOf(page);

    await page.goto('/');
    await field(page, words.auth.login).fill(owner.login);
    await field(page, words.auth.password).fill(owner.password);
    await inspect('signing in');
    await page.keyboard.press('Enter');
    await expect(field(page, words.auth.password)).toBeHidden();
    await inspect('choosing a company');
    await tap(page, /North Yard/);
    await expect(page.getByRole('searchbox')).toBeVisible();

    expect(screens.map(({ name }) => name)).toContain('Home');
    for (const screen of screens) {
      const url = urlOf(screen, params[screen.name]);
      await visit(page, url);
      await inspect(url);
      // An address that the app does not know leads to Home.
      expect.soft(new URL(page.url()).pathname).toBe(url.split('?')[0]);
    }

    await visit(page, `/chats/${params.Chat.id}`);
    await inspect('a chat');
    await button(page, words.messages.actions).last().press('Enter');
    await expect(page.getByRole('menu')).toBeVisible();
    await inspect("a message's menu");
    await page.keyboard.press('Escape');

    await visit(page, `/items/${params.Item.id}`);
    await tap(page, words.common.moreActions);
    await inspect('a menu');
    await page.keyboard.press('Escape');
    await tap(page, words.common.edit);
    await field(page, words.items.fields.name).fill('');
    await tap(page, words.common.save);
    await inspect('a form with a mistake');
    await tap(page, new RegExp(`^${words.items.fields.shelfCode} `));
    await inspect('a picker over a form');
    await page.keyboard.press('Escape');
    await expect(page.locator('[aria-modal]')).toHaveCount(1);
    await tap(page, words.common.cancel);
    await inspect('a dialog');
    await tap(page, words.common.discard);

    const shop = `/shop/${params.PublicAddress.slug}`;
    for (const url of [
      shop,
      `${shop}/kits/${params.KitOffer.id}`,
      `${shop}/chat`,
    ]) {
      await page.goto(url);
      await expect(page.getByRole('link').first()).toBeAttached();
      await inspect(url);
    }
  };

test.describe('on a phone, in dark Russian', () => {
  test.use({ colorScheme: 'dark', locale: 'ru-RU' });
  test(
    'every screen is accessible, fits, and shows no raw value',
    inspectEverything(ru),
  );
});

test.describe('on a desk, in light English', () => {
  test.use(desk);
  test(
    'every screen is accessible, fits, and shows no raw value',
    inspectEverything(en),
  );
});

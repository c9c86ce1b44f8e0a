import { gzipSync } from 'node:zlib';

import { privateFacts, yardWithDonor } from '../support/kits';
import { redAndBlue } from '../support/photos';
import {
  button,
  desk,
  expect,
  field,
  heading,
  openTab,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';
import { pastePhoto } from './photoActs';

test.use({ serviceWorkers: 'allow' });

test('a kit is offered, asked for on the public page, and becomes an order', async ({
  page,
  context,
  server,
}) => {
  const { owner, donor } = await yardWithDonor(server, { name: 'Kit Yard' });
  await page.setViewportSize(desk.viewport);
  await signIn(page, owner, `/donors/${donor.id}`);
  await tap(page, 'Offer parts as a kit');
  await tap(page, 'Parts Select');
  await tap(page, 'Select all shown');
  await tap(page, 'Done');
  await expect(shown(page, '26000 ₽ separately')).toBeVisible();
  await field(page, 'Title').fill('Front end');
  await field(page, 'Kit price').fill('20000');
  await tap(page, 'Save');
  await expect(heading(page, 'Front end')).toBeVisible();

  // The same browser, so the app's service worker has its chance to get in the way.
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const buyer = await context.newPage();
  const scripts = new Set();
  buyer.on('request', request => {
    if (request.resourceType() === 'script') scripts.add(request.url());
  });
  const { slug } = await owner.call('saveSite', {});
  expect((await buyer.goto(`/shop/${slug}`)).status()).toBe(404);
  await expect(heading(buyer, 'There is no such page')).toBeVisible();

  await page.goto('/storefront');
  await tap(page, /Turn the catalogue on/);
  await page.getByRole('switch', { name: 'Catalogue' }).click();
  await expect(shown(page, `${server.url}/shop/${slug}`)).toBeVisible();
  await page.goBack();
  await openTab(page, 'Requests');
  await expect(shown(page, 'No requests')).toBeVisible();

  expect((await buyer.reload()).status()).toBe(200);
  await buyer.getByRole('link', { name: /Front end/ }).click();
  await expect(buyer.getByAltText('Photo 1')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(buyer.getByRole('listitem')).toHaveCount(3);
  await expect(buyer.locator('body')).not.toContainText(privateFacts.vin);
  await field(buyer, 'Your name').fill('Denis');
  await field(buyer, 'Phone or email').fill('call me');
  await tap(buyer, 'Request this kit');
  await expect(shown(buyer, 'Enter a phone number or an email.')).toBeVisible();
  await field(buyer, 'Phone or email').fill('+7 924 555-03-41');
  const loseReply = async route => {
    await route.fetch();
    await route.abort();
  };
  await buyer.route('**/requests/*', loseReply, { times: 1 });
  await tap(buyer, 'Request this kit');
  await expect(buyer.getByRole('alert')).toHaveText(/No connection/);
  await tap(buyer, 'Request this kit');
  await expect(heading(buyer, 'Request sent')).toBeVisible();

  const [script, ...others] = scripts;
  const code = await (await buyer.request.get(script)).text();
  expect(others).toEqual([]);
  expect(code.match(/stocktake|purchaseCost|\/deals|\/auth/i)).toBeNull();
  expect(gzipSync(code).length).toBeLessThan(80_000);

  await expect(page.getByRole('tab', { name: 'Requests 1' })).toBeVisible();
  await expect(page.getByRole('navigation')).toContainText('Storefront1');
  await shown(page, 'Denis').click();
  await tap(page, 'Make an order');
  await expect(button(page, 'Open deal #1')).toBeVisible();
  await openTab(page, 'Orders');
  await shown(page, 'Front end').click();
  await expect(button(page, 'Pay 20000 ₽')).toBeVisible();
});

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU', serviceWorkers: 'block' });

  test("a buyer's chat is theirs alone, and ends in a delivered deal", async ({
    page,
    server,
    anotherDevice,
  }) => {
    const { owner, parts, reread } = await yardWithDonor(server);
    const clerk = await anotherDevice({ ...desk, locale: 'en-US' });
    await signIn(clerk, owner, '/customers/inbox');
    await expect(shown(clerk, 'No conversations yet')).toBeVisible();
    const { slug } = await owner.call('saveSite', {
      hasCatalogue: true,
      hasChat: true,
    });
    const file = await redAndBlue().png().toBuffer();
    await page.goto(`/shop/${slug}`);
    await page.getByRole('link', { name: 'Написать нам' }).click();

    await field(page, 'Ваше имя').fill('Тимур');
    await field(page, /^Телефон или почта/).fill('+7 924 555-03-41');
    await field(page, 'Сообщение').fill('Есть <b>капот</b>?');
    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'hood.png', mimeType: 'image/png', buffer: file });
    await pastePhoto(page, 'Сообщение', file);
    await expect(button(page, 'Убрать фото')).toHaveCount(2);
    await tap(page, 'Отправить');
    const own = page.getByRole('article', { name: 'Вы' });
    await expect(own).toHaveCount(3);
    await expect(own.first()).toContainText('Есть <b>капот</b>?');

    await expect(clerk.getByRole('navigation')).toContainText('Customers1');
    await tap(clerk, /^Тимур/);
    await expect(
      shown(clerk.getByRole('article'), 'Есть <b>капот</b>?'),
    ).toBeVisible();
    await tap(clerk, 'Send a part');
    await tap(clerk, /^Hood/);
    await expect(field(clerk, 'Text')).toHaveValue(
      /^Hood\nToyota Camry 2008\nArticle: A100\nPrice: 15000\s₽$/,
    );
    await tap(clerk, 'Send');
    const replies = page.getByRole('article', { name: 'North Yard' });
    await expect(replies.getByRole('img')).toHaveJSProperty('naturalWidth', 80);

    await page.reload();
    await expect(own).toHaveCount(3);
    await field(clerk, 'Message').fill('Отложить?');
    await tap(clerk, 'Send');
    await expect(replies).toHaveText([/Price: 15000/, /Отложить\?/]);

    await tap(clerk, 'New deal');
    await expect(field(clerk, 'Phone')).toHaveValue('+7 924 555-03-41');
    for (const name of ['Save', 'Reserve', 'Pay 15000 ₽', 'Pay', 'Issue'])
      await tap(clerk, name);
    await tap(clerk, 'Arrange delivery');
    await field(clerk, 'Carrier').fill('Cargo');
    await tap(clerk, 'Save');
    for (const name of [
      /^Cargo/,
      'Mark as shipped',
      'Mark as delivered',
      'Back',
      'Close',
    ])
      await tap(clerk, name);
    const details = clerk.getByRole('complementary');
    await expect(button(details, /^Deal #1.*Issued/)).toBeVisible();
    await expect(button(details, /Cargo.*Delivered/)).toBeVisible();
    await expect(heading(clerk, 'Тимур')).toBeVisible();
    expect((await reread(parts[0])).status).toBe('sold');

    const stranger = await anotherDevice({ locale: 'en-US' });
    await stranger.goto(page.url());
    await expect(heading(stranger, 'Ask us about any part')).toBeVisible();
  });
});

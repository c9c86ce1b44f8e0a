import {
  addCustomer,
  addParts,
  issuedDeal,
  partStatuses,
  reservedDeal,
} from '../support/sales';
import {
  button,
  desk,
  expect,
  field,
  heading,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

const expectStatus = (page, status) =>
  expect(page.getByRole('group', { name: `Status: ${status}` })).toBeVisible();

async function cashBook(owner) {
  const { data } = await owner.call('listCash', {
    from: '2000-01-01',
    to: '2999-01-01',
  });
  return data.map(row => `${row.direction} ${row.amount / 100}`).sort();
}

test('Acceptance 4: a balance of 3000 does not pay a deal of 5000', async ({
  page,
  company: { owner, add },
}) => {
  const customer = await addCustomer(owner);
  const deal = await reservedDeal(owner, customer.id);
  await signIn(page, await add('sales'), `/deals/${deal.id}`);
  async function payFromBalance() {
    await tap(page, 'Pay 5000 ₽');
    await page.getByRole('radio', { name: 'From balance' }).click();
    await tap(page, 'Pay');
  }

  await payFromBalance();
  await expect(
    shown(page, 'The balance of Harbour Garage is 2000 short.'),
  ).toBeVisible();
  expect(await owner.call('getDeal', { id: deal.id })).toEqual(deal);
  expect(await owner.call('getCustomer', { id: customer.id })).toEqual(
    customer,
  );

  await tap(page, 'Cancel');
  await tap(page, /^Harbour Garage/);
  await pick(page, 'Open the customer');
  await tap(page, 'Top up');
  await field(page, 'Amount').fill('2 500');
  await button(page, 'Top up').last().dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tap(page, 'Back');
  await payFromBalance();
  await expect(shown(page, /Balance 500.₽/)).toBeVisible();

  await tap(page, 'Refund');
  const toBalance = page.getByRole('switch', { name: /^Leave on/ });
  await expect(toBalance).not.toBeChecked();
  await toBalance.click();
  await tap(page, 'Refund');
  await expectStatus(page, 'Refunded');
  await expect(shown(page, /Balance 5500.₽/)).toBeVisible();
  expect(await cashBook(owner)).toEqual([
    'in 2500',
    'in 3000',
    'in 5000',
    'out 5000',
  ]);
});

test('Acceptance 5: Step back returns an issued deal to paid, and its parts to reserved', async ({
  page,
  company: { owner },
}) => {
  const deal = await issuedDeal(owner);
  await signIn(page, owner, `/items/${deal.lines[0].itemId}`);
  await tap(page, 'Deal #1');

  await tap(page, 'Step back');
  await expect(heading(page, 'Undo the hand-over?')).toBeVisible();
  await tap(page, 'Step back');

  await expectStatus(page, 'Paid');
  await expect(shown(page, 'Issued').last()).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  expect(await partStatuses(owner, deal)).toEqual(['reserved', 'reserved']);
});

test('a walk-in sale takes four taps, and another window sees it', async ({
  page,
  anotherDevice,
  company: { owner, add },
}) => {
  const [door] = await addParts(owner);
  const office = await anotherDevice(desk);
  await signIn(office, owner);
  await expect(office.getByLabel('Revenue today: 0 ₽')).toBeVisible();
  const card = await office.context().newPage();
  await card.goto(`/items/${door.id}`);
  await expect(shown(card, 'In stock')).toBeVisible();
  await signIn(page, await add('sales'), `/items/${door.id}`);

  for (const name of ['Reserve', 'Pay 4200 ₽', 'Pay', 'Issue'])
    await tap(page, name);

  await expectStatus(page, 'Issued');
  await expect(shown(card, 'Sold').first()).toBeVisible();
  await expect(office.getByLabel('Revenue today: 4200 ₽')).toBeVisible();
  expect(await cashBook(owner)).toEqual(['in 4200']);
});

test('a total changed meanwhile is not paid unseen, and a retry after a lost reply pays once', async ({
  page,
  company: { owner },
}) => {
  const { id, lines } = await reservedDeal(owner);
  await signIn(page, owner, `/deals/${id}`);
  await tap(page, 'Pay 5000 ₽');
  await expect(button(page, 'Pay')).toBeEnabled();
  await owner.call('saveDeal', { id, lines: [{ itemId: lines[0].itemId }] });
  await expect(button(page, 'Pay')).toBeDisabled();
  await tap(page, /^The deal has changed/);

  const keys = [];
  await page.route('**/pay', async route => {
    keys.push(route.request().headers()['idempotency-key']);
    const response = await route.fetch();
    await (keys.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await tap(page, 'Pay 4200 ₽');
  await tap(page, 'Pay');
  await expect(shown(page, 'No connection to the server.')).toBeVisible();
  await tap(page, 'Pay');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectStatus(page, 'Paid');
  expect(keys).toEqual([keys[0], keys[0]]);
  expect(await cashBook(owner)).toEqual(['in 4200']);
});

test('a top-up whose reply was lost is booked once, also after a reload', async ({
  page,
  company: { owner },
}) => {
  const { id } = await addCustomer(owner);
  await signIn(page, owner, `/customers/${id}`);
  page.on('dialog', leaving => leaving.accept());
  const form = page.getByRole('dialog', { name: 'Top up the balance' });
  async function topUp(amount) {
    await tap(page, 'Top up');
    await field(form, 'Amount').fill(amount);
    await tap(form, 'Top up');
  }
  async function topUpUnanswered(amount, { arrives }) {
    await page.route(
      '**/top-up',
      async route => {
        if (arrives) await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await topUp(amount);
    await expect(shown(form, 'No connection to the server.')).toBeVisible();
  }

  await topUpUnanswered('700', { arrives: true });
  await page.reload();
  await topUp('700');
  await expect(shown(form, /earlier attempt went through/)).toBeVisible();
  expect(await cashBook(owner)).toEqual(['in 3000', 'in 700']);
  // Told of the first, the clerk may still mean a second.
  await tap(form, 'Top up');
  await expect(form).toBeHidden();

  await topUpUnanswered('900', { arrives: false });
  await tap(form, 'Cancel');
  await tap(page, 'Discard');
  await expect(form).toBeHidden();
  await topUp('800');
  await expect(form).toBeHidden();
  expect(await cashBook(owner)).toEqual([
    'in 3000',
    'in 700',
    'in 700',
    'in 800',
  ]);
});

test('a deal is put together, repriced and printed at a desk', async ({
  anotherDevice,
  company: { owner },
}) => {
  await addParts(owner);
  await owner.create('saveItem', { name: 'Radiator', price: 300000 });
  const page = await anotherDevice(desk);
  await signIn(page, owner, '/deals');
  const pane = page.getByRole('complementary');

  await button(page, 'New deal').first().dblclick();
  await expectStatus(page, 'Draft');
  await expect(button(page, 'Reserve')).toBeDisabled();
  for (const name of [/^Door/, /^Mirror/, /^Radiator/]) {
    await tap(page, 'Add by scan or search');
    await tap(page.getByRole('dialog'), name);
  }
  await tap(pane, /^Walk-in buyer/);
  await page.getByRole('dialog').getByRole('searchbox').fill('8 914 123-45-67');
  await tap(page, 'New customer');
  await field(page, 'Name').fill('Иван Петров');
  await tap(page, 'Save');
  await expect(shown(pane, /^8 914 123-45-67/)).toBeVisible();
  await tap(page, 'Reserve');
  await expectStatus(page, 'Reserved');

  await tap(pane, /^Mirror/);
  await pick(page, 'Remove from the deal');
  await expect(button(page, 'Pay 7200 ₽')).toBeVisible();
  await tap(pane, /^Door/);
  await pick(page, 'Change the price');
  await expect(field(page, 'Deal price')).toHaveValue('4200');
  await field(page, 'Deal price').fill('3999,50');
  await tap(page, 'Save');
  await expect(button(page, 'Pay 6999.50 ₽')).toBeVisible();
  await expect(shown(pane, '4.8% off')).toBeVisible();

  let invoice;
  await page.route('**/invoice?language=en', async route => {
    const response = await route.fetch();
    invoice = await response.text();
    await route.fulfill({ response });
  });
  // Headless Chromium's tab crashes a few seconds after it is asked to print a PDF.
  await page.evaluate(() => {
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      get: () => null,
    });
  });
  await tap(page, 'Print');
  await pick(page, 'Print the invoice');
  await expect(page.getByTitle('Invoice 1.pdf')).toBeAttached();
  expect(invoice.slice(0, 5)).toBe('%PDF-');

  await owner.create('saveDeal', {});
  await expect(page.getByRole('row', { name: /Walk-in/ })).toHaveCount(1);
  await page.getByRole('searchbox').fill('+7 (914) 1234567');
  await expect(page.getByRole('row', { name: /Walk-in/ })).toBeHidden();
  await expect(page.getByRole('row', { name: /Иван Петров/ })).toBeVisible();
  await tap(page, 'Overdue');
  await expect(page.getByRole('row', { name: /Иван Петров/ })).toBeHidden();
});

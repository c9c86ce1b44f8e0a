import { makeRecording } from '../../dev/demo/recording';
import { connectReporter } from '../support/reporter';
import { addCustomer, addParts, issuedDeal } from '../support/sales';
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

test('a missed call gets its customer, its callback and a recording that plays and seeks', async ({
  page,
  server,
  company: { owner },
}) => {
  await addParts(owner);
  const post = await connectReporter(server, owner, 'telephony');
  await signIn(page, owner, '/customers/calls');
  await expect(shown(page, 'No calls yet')).toBeVisible();

  const phone = '+7 914 555-20-30';
  await post('call.ended', {
    id: '1',
    direction: 'in',
    outcome: 'missed',
    phone,
  });
  await expect(shown(page, '1 to call back')).toBeVisible();
  await tap(page, /^\+7 914 555-20-30.*Missed/);
  await expect(button(page, 'Call back')).toBeVisible();
  await tap(page, 'New customer');
  await expect(field(page, 'Phone')).toHaveValue(phone);
  await field(page, 'Name').fill('Oleg Pak');
  await field(page, 'Car').fill('Honda Fit');
  await tap(page, 'Save');
  await expect(heading(page, 'Oleg Pak')).toBeVisible();

  await tap(page, 'Log a callback');
  await page.getByRole('radio', { name: 'No answer' }).click();
  await tap(page, 'Save');
  await expect(shown(page, 'Not reached').first()).toBeVisible();
  await tap(page, 'Back');

  await post('call.ended', {
    id: '2',
    direction: 'out',
    outcome: 'answered',
    phone: '89145552030',
    durationS: 100,
    employee: 'Test owner',
    article: 'A100',
  });
  await expect(button(page, /^Oleg Pak/)).toHaveText([
    /1:40\sTest owner · DoorCallback$/,
    /CallbackNo answer$/,
    /MissedCalled back$/,
  ]);
  await tap(page, /^Oleg Pak.*Callback$/);
  await expect(button(page, 'Called by Test owner')).toBeVisible();
  await expect(button(page, /^Door.*A100/)).toBeVisible();
  await expect(shown(page, 'Honda Fit')).toBeVisible();

  // Shorter than the call, so the length that shows can only be the file's own.
  const content = makeRecording(90).toString('base64');
  await post('call.recorded', { id: '2', recording: { content } });
  await tap(page, 'Play');
  await expect(shown(page, /^0:\d[1-9] \/ 1:30$/)).toBeVisible();
  await page.getByRole('slider').fill('70');
  await expect(shown(page, /^1:\d[1-9] \/ 1:30$/)).toBeVisible();
  await tap(page, 'Pause');
  await page.getByRole('slider').fill('89');
  await tap(page, 'Play');
  await expect(shown(page, '0:00 / 1:30')).toBeVisible();
});

test('a delivery goes from its deal to delivered, by hand and by its carrier', async ({
  page,
  context,
  server,
  company: { owner },
}) => {
  const deal = await issuedDeal(owner, (await addCustomer(owner)).id);
  const earlier = await owner.create('saveDeal', {});
  await owner.create('saveDelivery', { dealId: earlier.id, carrier: 'Cargo' });
  const post = await connectReporter(server, owner, 'carrier');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize(desk.viewport);
  await signIn(page, owner, `/deals/${deal.id}`);

  await tap(page, 'Arrange delivery');
  await tap(page, 'Cargo');
  await field(page, 'Tracking number').fill('VL4821');
  await field(page, 'Address').fill('Chita');
  await tap(page, 'Save');
  await tap(page, /^Cargo Chita VL4821 Preparing/);
  await tap(page, 'Mark as shipped');
  await expect(button(page, 'Mark as delivered')).toBeVisible();

  await page.goto('/deliveries?q=4821');
  const row = page.getByRole('row', { name: /Harbour Garage/ });
  await expect(row).toContainText('Shipped');
  await row.click({ button: 'right' });
  await pick(page, 'Copy the tracking number');
  await expect(shown(page, 'Tracking number copied.')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('VL4821');

  await row.click();
  await post('delivery.updated', {
    tracking: 'VL4821',
    status: 'delivered',
    note: 'Signed by Roman',
  });
  await expect(row).toContainText('Delivered');
  await expect(page.getByRole('complementary')).toContainText(
    'Signed by Roman',
  );
});

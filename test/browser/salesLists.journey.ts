import { newId } from '@unbolt/data/records/record';

import { addCustomer, issuedDeal } from '../support/sales';
import {
  button,
  desk,
  expect,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

test('a long draft reads its cards together, and is archived and brought back', async ({
  page,
  company: { owner },
}) => {
  const donor = await owner.create('saveDonor', {
    make: 'Honda',
    model: 'Fit',
  });
  const { id } = await owner.create('saveItem', {
    name: 'Bolt',
    price: 100,
    donorId: donor.id,
  });
  const copyIds = Array.from({ length: 40 }, () => newId());
  await owner.call('duplicateItem', { id, copyIds });
  const deal = await owner.create('saveDeal', {
    lines: copyIds.map(itemId => ({ itemId })),
  });
  const asked = [];
  page.on('request', request => asked.push(request.url()));

  await signIn(page, owner, `/deals/${deal.id}`);
  await expect(button(page, /^Bolt Fit/)).toHaveCount(40);
  expect(
    asked.filter(url => /api\/(items\/\w+-|line-parts)/.test(url)).length,
  ).toBeLessThan(10);

  await tap(page, 'More actions');
  await pick(page, 'Archive');
  await expect(shown(page, /#1 is archived/)).toBeVisible();
  await tap(page, 'Take out of the archive');
  await tap(page, 'Reserve');
  await expect(button(page, 'Pay 40 ₽')).toBeInViewport();
  await page.setViewportSize(desk.viewport);
  await page.reload();
  await expect(button(page, 'Pay 40 ₽')).toBeInViewport();
});

test('searches and filters survive a reload, and a filter set by a link can be removed', async ({
  page,
  company: { owner },
}) => {
  const { id } = await addCustomer(owner);
  await issuedDeal(owner);
  await signIn(page, owner, `/deals?customerId=${id}`);
  const search = page.getByRole('searchbox');
  await tap(page, 'Harbour Garage');
  await search.fill('door');
  await expect(page).toHaveURL('/deals?q=door');
  await expect(button(page, /Door/)).toBeVisible();

  await tap(page, 'Back');
  await expect(page).toHaveURL('/');

  await page.goto('/customers');
  await tap(page, 'With a balance');
  await search.fill('harb');
  await expect(page).toHaveURL('/customers?only=hasBalance&q=harb');
  await page.reload();
  await expect(search).toHaveValue('harb');
  await expect(button(page, 'With a balance')).toHaveAttribute(
    'aria-pressed',
    'true',
  );

  await page.goto('/documents?type=return');
  await tap(page, 'Status');
  await pick(page, 'Posted');
  await expect(page).toHaveURL('/documents?type=return&status=posted');
  await expect(button(page, 'Return')).toHaveAttribute('aria-pressed', 'true');
});

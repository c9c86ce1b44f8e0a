import { Linking, Modal } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addCustomer,
  addParts,
  issuedDeal,
  partStatuses,
  reservedDeal,
} from '../support/sales';
import {
  findButton,
  findHeading,
  newYard,
  openTab,
  pick,
  tap,
  type,
} from './startApp';

/** A deal's buttons wait out a double tap. */
async function tapStep(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function submit(title, action) {
  await findHeading(title);
  await tap(action);
  await waitFor(() =>
    expect(screen.queryAllByRole('heading', { name: title }).length).toBe(0),
  );
}

/** iOS says when an overlay has gone, and only then does its choice take effect. */
async function confirm(question, action) {
  await findHeading(question);
  await tap(action);
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

async function open(section, row) {
  await openTab('More');
  await tap(section);
  await tap(row);
}

test('Acceptance 4: a balance of 3000 does not pay a deal of 5000', async () => {
  const { owner, members, signIn } = newYard();
  const deal = await reservedDeal(owner, (await addCustomer(owner)).id);
  await signIn(members.sales);
  await open('Deals', /#1 · Harbour Garage/);

  await tapStep(/^Pay 5000/);
  fireEvent.press(await screen.findByRole('radio', { name: 'From balance' }));
  await tap('Pay');

  await screen.findByText('The balance of Harbour Garage is 2000 short.');
  expect(await owner.call('getDeal', { id: deal.id })).toEqual(deal);
});

test('a short balance is topped up from the payment form', async () => {
  const { owner, members, signIn } = newYard();
  const { id } = await addCustomer(owner);
  await reservedDeal(owner, id);
  await signIn(members.sales);
  await open('Deals', /#1 · Harbour Garage/);

  await tapStep(/^Pay 5000/);
  fireEvent.press(await screen.findByRole('radio', { name: 'From balance' }));
  await tap('Top up by 2000 ₽');
  await submit('Top up the balance', 'Top up');
  await screen.findByText('Left after payment');
  await submit('Pay deal #1', 'Pay');

  await screen.findByLabelText('Status: Paid');
  expect((await owner.call('getCustomer', { id })).balance).toBe(0);
});

test("a customer's card dials the chosen one of their numbers", async () => {
  const { owner, signIn } = newYard();
  await owner.create('saveCustomer', {
    name: 'Oleg',
    phone: '+7 914 555-11-22, 8 (423) 255-00-00 ext. 12',
  });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await signIn();
  await tap(/^Customers/);
  await openTab('Customers');
  await tap(/^Oleg/);

  await tap('Call');
  expect(await screen.findAllByRole('menuitem')).toHaveLength(2);
  await pick('84232550000');
  expect(openURL).toHaveBeenLastCalledWith('tel:84232550000');
});

test('Acceptance 5: Step back returns an issued deal to paid, and its parts to reserved', async () => {
  const { owner, signIn } = newYard();
  const deal = await issuedDeal(owner);
  await signIn();
  await open('Deals', /#1 · Walk-in/);

  await tapStep('Step back');
  await confirm('Undo the hand-over?', 'Step back');

  await screen.findByLabelText('Status: Paid');
  expect(screen.getByText(/Undone by Test owner/)).toBeOnTheScreen();
  expect(await partStatuses(owner, deal)).toEqual(['reserved', 'reserved']);
});

test('a part is sold from its card in four taps', async () => {
  const { owner, members, signIn } = newYard();
  const [{ id }] = await addParts(owner);
  await signIn(members.sales);
  fireEvent(await type('Article or shelf code', 'A100'), 'submitEditing');

  await tap('Reserve');
  await tapStep(/^Pay 4200/);
  await submit('Pay deal #1', 'Pay');
  await tapStep('Issue');

  await screen.findByLabelText('Status: Issued');
  expect(await owner.call('getItem', { id })).toMatchObject({ status: 'sold' });
});

test('one line of a deal is returned and paid out', async () => {
  const { owner, signIn } = newYard();
  const deal = await issuedDeal(owner);
  await signIn();
  await open('Deals', /#1 · Walk-in/);

  await tapStep('Return parts');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Mirror/ }));
  await submit('Return from deal #1', 'Post');
  await tapStep(/^Pay out 800/);
  await submit('Payout for deal #1', 'Pay out');

  expect(await partStatuses(owner, deal)).toEqual(['sold', 'in_stock']);
  expect(screen.getByText('Payout for a return')).toBeOnTheScreen();
  await tap(/Return #1/);
  await screen.findByText('Posted');
});

test('a withdrawal is reversed, and a customer with a balance is not archived', async () => {
  const { owner, members, signIn } = newYard();
  await addCustomer(owner);
  await signIn(members.sales);
  await openTab('More');
  await tap('Customers');
  await openTab('Customers');
  await tap(/Harbour Garage/);

  await tap('Withdraw');
  await type('Amount', '1000');
  await submit('Withdraw from the balance', 'Withdraw');
  await screen.findByLabelText('Balance: 2000 ₽');
  await screen.findByText('Withdrawal');
  // The top-up is the owner's, so this clerk cannot reverse it.
  fireEvent.press(screen.getByRole('button', { name: 'Reverse' }));
  await confirm('Reverse this entry?', 'Reverse');
  await screen.findByLabelText('Balance: 3000 ₽');

  await tap('More actions');
  await pick('Archive');
  expect(
    await screen.findByText(/still has 3000 on the balance/),
  ).toBeOnTheScreen();
});

test('quick scans all join a new deal, each part once', async () => {
  const { owner, phone, signIn } = newYard();
  await addParts(owner);
  await signIn();
  await open('Deals', 'New deal');
  await findButton('Add by scan or search');

  await act(async () =>
    ['A100', 'A101', 'A100'].forEach(code => phone.scanner.handScan.set(code)),
  );

  await screen.findByText('2 parts');
  expect((await owner.call('listDeals')).data).toMatchObject([
    { total: 500000 },
  ]);
});

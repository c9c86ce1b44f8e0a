import { Modal } from 'react-native';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { addDays, DAY_MS } from '@unbolt/data/days';
import { newId } from '@unbolt/data/records/record';

import {
  findButton,
  findHeading,
  newYard,
  openTab,
  pick,
  tap,
  type,
} from './startApp';

const ALL_TIME = { from: '2020-01-01', to: '2099-12-31' };

async function addEntry(direction, amount, note) {
  // Not `tap`, which would wait until the form is answered.
  fireEvent.press(await findButton('New entry'));
  fireEvent.press(await screen.findByRole('radio', { name: direction }));
  await type('Amount', amount);
  await type('Note', note);
  await tap('Save');
}

test('Acceptance 11: income 10000 and expense 2500 leave a balance of 7500', async () => {
  const { signIn, network } = newYard();
  await signIn();
  await tap('Cash book');

  await addEntry('Income', '10000', 'Scrap metal');
  await findButton('Income: 10000 ₽');
  await addEntry('Expense', '2500', 'Rent');
  await findButton('Expense: 2500 ₽');
  expect(await findButton('Balance: 7500 ₽')).toBeOnTheScreen();

  await tap(/^Rent/);
  fireEvent.press(await findButton('Reverse'));
  await screen.findByText('Reverse the entry of −2500 ₽?');
  await tap('Reverse');
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(await findButton('Balance: 10000 ₽')).toBeOnTheScreen();

  network.isOffline = true;
  await tap('Income: 10000 ₽');
  await waitFor(async () =>
    expect(await findButton('New entry')).toBeDisabled(),
  );
});

test('an entry whose reply was lost is not booked again with another amount', async () => {
  const { owner, phone, signIn } = newYard();
  let losesReplies = true;
  async function httpAdapter(request) {
    const reply = await phone.connection.httpAdapter(request);
    if (request.method !== 'put' || !losesReplies) return reply;
    const timeout = { ...reply, status: 504, data: '' };
    throw new AxiosError('Gateway Timeout', undefined, request, {}, timeout);
  }
  await signIn(owner, { connection: { ...phone.connection, httpAdapter } });
  await tap('Cash book');
  await addEntry('Expense', '2500', 'Rent');
  await screen.findAllByRole('alert');

  losesReplies = false;
  await type('Amount', '2600');
  await waitFor(async () => expect(await findButton('Save')).toBeEnabled());
  await tap('Save');

  await screen.findByText(/Your earlier attempt went through/);
  expect((await owner.call('listCash', ALL_TIME)).expense).toBe(250000);
});

test('analytics reads out each day, and its cash block opens the cash book', async () => {
  const { owner, server, signIn } = newYard();
  const entry = { direction: 'in', amount: 750000 };
  const { deskId } = await owner.create('addCashEntry', {
    ...entry,
    note: 'In notes',
  });
  await owner.create('addCashEntry', {
    ...entry,
    method: 'bank',
    note: 'By transfer',
  });
  const half = { income: 750000, payments: 1, share: 50 };
  const sold = { revenue: 400000, parts: 1 };
  const stock = { count: 3, value: 900000, cost: 100000 };
  server.reply('getSalesFigures', ({ from }) => ({
    ...sold,
    days: [
      { day: from, revenue: 500000, parts: 2 },
      { day: addDays(from, 1), revenue: -100000, parts: -1 },
    ],
    clerks: [{ clerkId: newId(), name: 'Anna', ...sold }],
  }));
  server.reply('getStockFigures', {
    ...stock,
    ages: [{ ...stock, minDays: 366, maxDays: null }],
  });
  server.reply('listPaybacks', { data: [], nextCursor: null });
  server.reply('getCashFigures', {
    income: 1500000,
    payments: 2,
    methods: ['cash', 'bank'].map(method => ({
      method,
      ...half,
      desks: [{ deskId, name: 'Main desk', ...half }],
    })),
  });
  await signIn();
  await tap('Analytics');

  await findButton('Anna: 4000 ₽, 100%, 1 part');
  await findButton('Over 365 days: 9000 ₽, 100%, 3 parts');
  await findButton(/^5000 ₽: .*, 2 parts/);
  await tap('Later');
  await findButton(/^−1000 ₽: /);

  await tap('Bank account: 7500 ₽, 50%, 1 payment');
  expect(await screen.findByText('By transfer')).toBeOnTheScreen();
  expect(screen.queryByText('In notes')).toBeNull();
});

test('analytics compares a period with as many days before it', async () => {
  const { server, signIn } = newYard();
  const asked = jest.fn(({ to }) => {
    const isEarlier = Date.now() - Date.parse(to) > 15 * DAY_MS;
    const sold = isEarlier
      ? { revenue: 10000000, parts: 8 }
      : { revenue: 12500000, parts: 6 };
    return { ...sold, days: [], clerks: [] };
  });
  server.reply('getSalesFigures', asked);
  server.reply('getStockFigures', { count: 0, value: 0, cost: 0, ages: [] });
  server.reply('listPaybacks', { data: [], nextCursor: null });
  server.reply('getCashFigures', { income: 0, payments: 0, methods: [] });
  await signIn();
  await tap('Analytics');

  await findButton('Revenue: 125 000 ₽, +25%');
  await findButton('Parts sold: 6, −25%');
  const from = asked.mock.calls
    .map(([period]) => period.from)
    .sort()
    .at(-1);
  expect(asked.mock.calls.map(([period]) => period)).toContainEqual({
    from: addDays(from, -30),
    to: addDays(from, -1),
  });
});

test('a period is picked on the calendar, its last day first', async () => {
  const { server, signIn } = newYard();
  const asked = jest.fn(() => ({
    data: [],
    nextCursor: null,
    income: 0,
    expense: 0,
    balance: 0,
    desks: [],
  }));
  server.reply('listCash', asked);
  await signIn();
  await tap('Cash book');
  await tap('This month');
  await pick('Other dates…');

  expect(await findButton('Next month')).toBeDisabled();
  await tap('Previous month');
  await tap(/^20 /);
  await tap(/^5 /);
  await tap('Show');

  const month = addDays(asked.mock.calls[0][0].from, -1).slice(0, 7);
  await waitFor(() =>
    expect(asked.mock.lastCall[0]).toMatchObject({
      from: `${month}-05`,
      to: `${month}-20`,
    }),
  );
});

test("a clerk has neither section, and Home dates an earlier day's figures", async () => {
  const { members, server, signIn } = newYard();
  server.reply('getToday', {
    day: '2020-05-04',
    revenue: 100,
    deals: 1,
    newItems: 0,
  });
  await signIn(members.sales);

  await findButton('Revenue on 4 May 2020: 1 ₽');
  expect(screen.queryByText('Revenue today')).toBeNull();
  await openTab('More');
  await findHeading('More');
  expect(screen.queryByText(/Cash book|Analytics/)).toBeNull();
});

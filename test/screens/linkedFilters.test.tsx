import { screen } from '@testing-library/react-native';

import { newYard, tap } from './startApp';

test('a filter that a link sets is named on the stock list, and can be taken off', async () => {
  const { owner, server, signIn } = newYard();
  const today = { day: '2020-03-05', revenue: 0, deals: 0, newItems: 0 };
  server.reply('getToday', today);
  await owner.create('saveItem', { name: 'Radiator' });
  await signIn();

  await tap('New items: 0');
  await screen.findByText('Nothing found');
  await tap('Added 5 Mar 2020');

  expect(await screen.findByText('Radiator')).toBeOnTheScreen();
});

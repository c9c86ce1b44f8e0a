import { screen } from '@testing-library/react-native';

import { findHeading, newYard, openTab, tap, type } from './startApp';

test('blank tags take their numbers on Print, and once however often it is pressed', async () => {
  const { owner, server, phone, signIn } = newYard();
  server.reply('getLabels', '%PDF');
  const nextArticle = async () =>
    (await owner.create('saveItem', { name: 'Bolt' })).article;
  await signIn();
  await openTab('More');
  await tap('Labels');
  await type('How many', '5');
  await tap('Print blank tags');
  await findHeading('5 labels');
  expect(await nextArticle()).toBe('A100');

  await tap('Print');
  await tap('Not yet');
  await screen.findByText('A101');
  await tap('Print');
  await tap('Yes, printed');

  expect(phone.files.print).toHaveBeenCalledTimes(2);
  expect(await nextArticle()).toBe('A106');
});

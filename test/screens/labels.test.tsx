import { Modal } from 'react-native';

import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {
  findButton,
  findHeading,
  newYard,
  openTab,
  tap,
  type,
} from './startApp';

test('blank tags take their numbers on Print, and once however often it is pressed', async () => {
  const { owner, server, phone, signIn } = newYard();
  server.reply('getLabels', new ArrayBuffer(8));
  const nextArticle = async () =>
    (await owner.create('saveItem', { name: 'Bolt' })).article;
  await signIn();
  await openTab('More');
  await tap('Labels');
  await type('How many', '5');
  await tap('Print blank tags');
  await findHeading('5 labels');
  expect(await nextArticle()).toBe('A100');

  fireEvent.press(await findButton('Print'));
  await tap('Not yet');
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  await screen.findByText('A101');
  fireEvent.press(await findButton('Print'));
  await tap('Yes, printed');
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  await waitForElementToBeRemoved(() => screen.getByText('5 labels'));

  expect(phone.files.print).toHaveBeenCalledTimes(2);
  expect(await nextArticle()).toBe('A106');
});

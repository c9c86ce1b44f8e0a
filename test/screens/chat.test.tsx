import { Modal } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { blankMessage } from '@unbolt/data/chats/post';
import { newId } from '@unbolt/data/records/record';
import { changeOf } from '@unbolt/data/sync/schema';

import { newGroup, say } from '../support/chats';
import { findHeading, newYard, openTab, pick, tap } from './startApp';

// The sheet warns that its scroll view has no native handle, which nothing has under Jest.
jest.spyOn(console, 'warn').mockImplementation(() => {});

/** iOS says when an overlay has gone, and only then does its choice take effect. */
const overlayGoes = () =>
  act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

test("a message is copied from the phone's sheet, and forwarded to a customer only after a question", async () => {
  const { owner, server, sockets, phone, signIn } = newYard();
  const group = await newGroup(owner, 'Packing');
  await say(owner, group, 'It ships today');
  const id = newId();
  const contact = { name: 'Pavel', phone: '', email: '' };
  await sockets.replay(
    changeOf('chat', id, {
      ...group,
      id,
      kind: 'classifieds',
      circle: null,
      contact,
    }),
  );
  server.reply('listCustomerChats', {
    data: [await owner.call('getChat', { id })],
    nextCursor: null,
  });
  const received = async () =>
    (await owner.call('listMessages', { chatId: id })).data;

  await signIn();
  await openTab('Chats');
  await tap(/Packing/);
  await tap('Message actions');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Copy text' }));
  await overlayGoes();
  await screen.findAllByText('Copied');
  expect(phone.clipboard.copyText).toHaveBeenCalledWith('It ships today');

  await tap('Message actions');
  await pick('Forward');
  await findHeading('Forward to…');
  await tap('Customers');
  await tap(/Pavel/);
  await findHeading('Send this to Pavel?');
  expect(await received()).toEqual([]);
  await tap('Forward');
  await overlayGoes();
  await screen.findAllByText('Forwarded to Pavel');
  expect(await received()).toMatchObject([
    { ...blankMessage, text: 'It ships today' },
  ]);
});

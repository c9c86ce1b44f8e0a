import { Linking } from 'react-native';

import { act, screen, waitFor } from '@testing-library/react-native';

import { changeOf } from '@unbolt/data/sync/schema';

import {
  findButton,
  findHeading,
  newYard,
  openTab,
  tap,
  type,
} from './startApp';

test('a wrong password is named, and the form keeps what was typed', async () => {
  const { owner, signIn } = newYard();
  await signIn({ login: owner.login, password: 'not the password' });

  await screen.findByText('Wrong email, phone or password.');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
    'yard.example.com',
  );

  await type('Password', owner.password);
  await tap('Sign in');
  expect(await findHeading('Home')).toBeOnTheScreen();
});

test('an expired token is renewed unseen, and an expired session returns to sign-in', async () => {
  const { owner, server, signIn } = newYard();
  await owner.create('saveItem', { name: 'Radiator' });
  await signIn();
  await findHeading('Home');

  server.accounts.expireTokens();
  await openTab('Stock');
  await findButton(/Radiator/);

  server.accounts.expireSessions();
  await tap(/Radiator/);
  await screen.findByText('Please sign in again to go on.');
  expect(screen.getByLabelText('Email or phone')).toHaveDisplayValue(
    owner.login,
  );
});

describe('a session that expires under an open form', () => {
  async function expireWhileTyping() {
    const yard = newYard();
    await yard.owner.create('saveItem', { name: 'Radiator' });
    await yard.signIn();
    await openTab('Stock');
    await tap(/Radiator/);
    await tap('Edit');
    await type('Name', 'Radiator with a fan');

    yard.server.accounts.expireSessions();
    await act(async () => yard.sockets.drop());
    await screen.findByText('Please sign in again to go on.');
    expect(screen.queryByDisplayValue(/fan/)).toBeNull();
    return yard;
  }

  async function signInAgain({ login, password }) {
    await type('Email or phone', login);
    await type('Password', password);
    await tap('Sign in');
  }

  test('gives the same person their place and their typing back', async () => {
    const { owner } = await expireWhileTyping();
    await signInAgain(owner);
    await screen.findByDisplayValue('Radiator with a fan');
    await tap('Save');
    expect(await findHeading('Radiator with a fan')).toBeOnTheScreen();
  });

  test('shows nothing of it to anybody else', async () => {
    const { members } = await expireWhileTyping();
    await signInAgain(members.manager);
    await findHeading('Home');
    await openTab('Stock');
    await tap(/Radiator/);
    await tap('Edit');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Radiator');
  });
});

test('an open card follows the socket, and catches up after a drop', async () => {
  const { owner, network, sockets, signIn } = newYard();
  const item = await owner.create('saveItem', { name: 'Radiator' });
  await signIn();
  await openTab('Stock');
  await tap(/Radiator/);
  await findHeading('Radiator');

  const renamed = { ...item, name: 'Heater core', version: 2 };
  await act(() => sockets.replay(changeOf('item', item.id, renamed)));
  await findHeading('Heater core');

  network.isOffline = true;
  await act(async () => sockets.drop());
  await owner.call('saveItem', { id: item.id, name: 'Oil cooler' });
  network.isOffline = false;
  expect(await findHeading('Oil cooler')).toBeOnTheScreen();
});

test('Home waits until the session is on disk, so that a restart keeps it', async () => {
  const { phone, signIn } = newYard();
  const disk = phone.storage.open('unbolt');
  const { setItem } = disk;
  let finishWrite;
  const writing = new Promise(resolve => (finishWrite = resolve));
  const writeSession = jest.fn(() => writing);
  disk.setItem = async (key, text) => {
    if (text.includes('memberships')) await writeSession();
    await setItem(key, text);
  };

  await signIn();
  await waitFor(() => expect(writeSession).toHaveBeenCalled());
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();

  finishWrite();
  expect(await findHeading('Home')).toBeOnTheScreen();
});

test('a link or a QR code gives the address, which is shown before any password goes there', async () => {
  const { owner, phone, server, signIn } = newYard();
  await signIn({ login: owner.login, password: '' });
  await type('Server address', 'http://yard.example.com');
  await type('Password', owner.password);
  await tap('Sign in');
  await screen.findByText(
    'Outside your own network the address must use https.',
  );

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () =>
    onLink({ url: 'unbolt://connect?server=http://yard.local' }),
  );
  await screen.findByText(/to http:..yard.local unencrypted/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');

  await tap('Scan a QR code');
  await screen.findByText('Point the camera at the code');
  await act(async () =>
    phone.scanner.tagInView.set(
      'unbolt://connect?server=https%3A%2F%2Fyard.example.com',
    ),
  );
  await screen.findByText(/will go to https:..yard.example.com/);
  expect(server.requests).toEqual([]);

  await type('Email or phone', owner.login);
  await type('Password', owner.password);
  await tap('Sign in');
  expect(await findHeading('Home')).toBeOnTheScreen();
});

import { Modal } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  findHeading,
  newYard,
  openTab,
  tap,
  type,
} from './startApp';

async function openRadiatorOffline() {
  const yard = newYard();
  const item = await yard.owner.create('saveItem', { name: 'Radiator' });
  const listeners = new Set();
  yard.phone.connection.onChange = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const setOffline = isOffline =>
    act(async () => {
      yard.network.isOffline = isOffline;
      if (isOffline) yard.sockets.drop();
      listeners.forEach(listener => listener());
    });

  await yard.signIn();
  await tap('Sync');
  await screen.findByText('Downloaded');
  await setOffline(true);
  await openTab('Stock');
  await tap(/Radiator/);
  return { ...yard, id: item.id, setOffline };
}

const dismissDialog = () =>
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

const isGone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test('Acceptance 12: an offline edit is queued, and its arrival wipes no open form', async () => {
  const { owner, id, setOffline } = await openRadiatorOffline();
  await tap('Edit');
  await type('Name', 'Heater core');
  await tap('Save');
  await findHeading('Heater core');
  await screen.findByText('Queued');
  await findButton(/No connection. 1 edit is queued/);

  await owner.call('saveItem', { id, price: 70000 });
  await tap('Edit');
  await type('Maker', 'Denso');
  await setOffline(false);
  await screen.findByText(
    /A100 Heater core. This card was also updated elsewhere/,
  );
  await tap('Save');
  await screen.findByText('Denso');
  await isGone('Queued');
  expect(await owner.call('getItem', { id })).toMatchObject({
    name: 'Heater core',
    price: 70000,
    maker: 'Denso',
  });

  await tap('1 sent edit needs a look');
  await findButton(/A100 Heater core. This card was also updated elsewhere/);
  await tap('Got it');
  await isGone('Got it');
});

test('a refused edit needs attention, keeps what was typed, and is warned of at sign-out', async () => {
  const { owner, id, setOffline } = await openRadiatorOffline();
  await tap('Edit');
  await type('Name', 'Heater core');
  await tap('Save');
  await screen.findByText('Queued');
  await owner.call('deleteItem', { id });
  await setOffline(false);

  await tap('1 edit needs attention');
  await screen.findByText('A100 is deleted, so it can only be viewed.');
  await tap('Edit');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Heater core',
  );
  await tap('Cancel');

  await openTab('More');
  await tap('Settings');
  fireEvent.press(await findButton('Sign out'));
  await screen.findByText(/^1 edit has not been sent/);
  await tap('Cancel');
  dismissDialog();

  await openTab('Stock');
  fireEvent.press(await findButton('Discard'));
  await screen.findByText('Discard this edit?');
  await tap('Discard');
  dismissDialog();
  await isGone('Needs attention');
  await tap('Back');
  expect(await findHeading('Radiator')).toBeOnTheScreen();
});

test('a full disk keeps the form open and shows nothing as queued', async () => {
  const { phone } = await openRadiatorOffline();
  phone.storage.open('unbolt-outbox').setItem = () =>
    Promise.reject(new Error('Full.'));
  await tap('Edit');
  await type('Name', 'Heater core');
  await tap('Save');

  await screen.findByText(/^Could not save on this device/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Heater core');
  expect(
    screen.queryByText('Queued', { includeHiddenElements: true }),
  ).toBeNull();
});

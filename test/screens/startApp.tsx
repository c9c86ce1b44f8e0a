import { Image, Modal } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '@app/App';

import { axiosAdapter } from '../../dev/fakeServer/axiosAdapter';
import { FakeServer } from '../../dev/fakeServer/FakeServer';
import { seedCompany } from '../../dev/fakeServer/seedCompany';
import { StandInCamera } from '../../dev/web/camera/StandInCamera';
import { StandInScanner } from '../../dev/web/scanner/StandInScanner';
import { buttonName } from '../support/buttonName';
import { fakeSockets } from '../support/fakeSocket';
import { memoryStorage } from '../support/memoryStorage';

export const findButton = async name =>
  (await screen.findAllByRole('button', { name: buttonName(name) })).at(-1);
export const findHeading = async name =>
  (await screen.findAllByRole('heading', { name })).at(-1);
export const tap = async name => fireEvent.press(await findButton(name));
export const openTab = async name =>
  fireEvent.press(await screen.findByRole('tab', { name }));

/** On iOS a choice waits for its menu to go, which Jest's Modal never reports. */
export async function pick(name) {
  fireEvent.press(await screen.findByRole('menuitem', { name }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  return input;
}

/** A company on the fake server, and a phone to run the whole app on. */
export function newYard() {
  const server = new FakeServer();
  server.reply('getToday', {
    day: '2027-01-01',
    revenue: 4850000,
    deals: 7,
    newItems: 34,
  });
  server.reply('getFirstSteps', { done: {}, isTrading: true });
  server.reply('countOpenDeliveries', { count: 0 });
  server.reply('listDeliveries', { data: [], nextCursor: null });
  server.reply('listCalls', { data: [], nextCursor: null });
  server.reply('countCallsToReturn', { count: 0 });
  server.reply('listCustomerChats', { data: [], nextCursor: null });
  server.reply('countUnreadCustomerChats', { count: 0 });
  server.reply('countNewKitRequests', { count: 0 });
  server.reply('listKitOffers', { data: [], nextCursor: null });
  const company = seedCompany(server);
  const network = { isOffline: false };
  const sockets = fakeSockets(server, () => network.isOffline);
  const scanner = new StandInScanner();
  const phone = {
    connection: {
      httpAdapter: axiosAdapter(server, () => network.isOffline),
      openSocket: sockets.connect,
      onChange: () => () => {},
    },
    storage: memoryStorage(),
    files: { print: jest.fn(), save: jest.fn() },
    scanner,
    camera: new StandInCamera(scanner.problem),
    pictures: {
      Picture: ({ uri }) => <Image testID="picture" source={{ uri }} />,
      pick: jest.fn(async () => []),
      readClipboard: jest.fn(async () => []),
    },
    videos: {
      Player: () => null,
      Recorder: () => null,
      measure: jest.fn(async () => 10),
      posterOf: jest.fn(async () => undefined),
      compress: jest.fn(async () => undefined),
    },
    picker: {
      pickFiles: jest.fn(async () => []),
      pickFromGallery: jest.fn(async () => []),
    },
    clipboard: { copyText: jest.fn(async () => {}) },
    passOn: jest.fn(async () => {}),
    keepAwake: jest.fn(() => () => {}),
    recognizer: { readText: jest.fn(async () => '') },
    location: {
      read: jest.fn(async () => ({})),
      openSettings: jest.fn(async () => {}),
    },
    sound: { play: jest.fn(), SeekBar: () => null },
    notifier: {
      worksWhenClosed: true,
      permission: jest.fn(async () => 'unasked'),
      ask: jest.fn(async () => 'granted'),
      show: jest.fn(async () => {}),
      dismiss: jest.fn(async () => {}),
      onTap: () => () => {},
    },
    language: 'en-US',
    buzz: jest.fn(),
  };

  /** `abilities` adds to the phone or replaces parts of it. */
  async function signIn(
    { login, password } = company.members.owner,
    abilities = {},
  ) {
    render(<App device={{ ...phone, ...abilities }} />);
    await type('Server address', 'yard.example.com');
    await type('Email or phone', login);
    await type('Password', password);
    await tap('Sign in');
  }

  return {
    ...company,
    owner: company.members.owner,
    server,
    network,
    sockets,
    phone,
    signIn,
  };
}

import { Dimensions } from 'react-native';

import { fireEvent, screen } from '@testing-library/react-native';

import * as entranceBadge from '@app/components/EntranceBadge';
import * as facts from '@app/components/Facts';
import * as formSheet from '@app/components/form/FormSheet';
import * as listPage from '@app/components/list/ListPage';
import { screens } from '@app/navigation/screens';

import { findButton, findHeading, newYard, openTab, tap } from './startApp';

const CRASHED = 'Something went wrong. Try again.';
const crash = new Error('A test crash');
const phoneWindow = Dimensions.get('window');

// Restoring all mocks would also empty those of React Native's preset.
const spies = [];
function spyOn(owner, name) {
  spies.push(jest.spyOn(owner, name));
  return spies.at(-1);
}

const breakDown = component =>
  spyOn(component, 'default').mockImplementation(() => {
    throw crash;
  });

async function start() {
  const { owner, signIn } = newYard();
  const record = jest.fn();
  await owner.create('saveItem', { name: 'Radiator' });
  await signIn(owner, { crashReports: { record } });
  return record;
}

beforeEach(() => spyOn(console, 'error').mockImplementation(() => {}));

afterEach(() => {
  Dimensions.set({ window: phoneWindow });
  for (const spy of spies.splice(0)) spy.mockRestore();
});

test('a crash in a tab, a card or a sheet is reported, and the screen can be left or tried again', async () => {
  const record = await start();

  const list = breakDown(listPage);
  await openTab('Stock');
  await screen.findByText(CRASHED);
  expect(record).toHaveBeenCalledWith(crash);
  await openTab('More');
  await findHeading('More');
  list.mockRestore();
  await openTab('Stock');
  await tap('Try again');

  const card = breakDown(facts);
  await tap(/Radiator/);
  await screen.findByText(CRASHED);
  card.mockRestore();
  await tap('Back');
  await tap(/Radiator/);

  breakDown(formSheet);
  await tap('Edit');
  await findHeading('Could not open');
  await tap('Close');
  await findButton('Edit');
  expect(screen.queryByText(CRASHED)).toBeNull();
});

test('a crash in the card beside a list leaves the list', async () => {
  Dimensions.set({ window: { ...phoneWindow, width: 1440 } });
  await start();
  await tap('Stock');

  breakDown(facts);
  fireEvent.press(await screen.findByRole('row', { name: /Radiator/ }));
  await screen.findByText(CRASHED);
  expect(screen.getByRole('row', { name: /Radiator/ })).toBeOnTheScreen();

  await tap('Close');
  expect(screen.queryByText(CRASHED)).toBeNull();
});

test('after a crash in the navigation the app starts again, still signed in', async () => {
  const tabBar = breakDown(entranceBadge);
  const record = await start();
  await screen.findByText('What you have saved is safe.');
  expect(record).toHaveBeenCalledWith(crash);

  tabBar.mockRestore();
  await tap('Try again');
  expect(await screen.findByRole('tab', { name: 'Stock' })).toBeOnTheScreen();
});

test('a screen whose code did not arrive asks for it again', async () => {
  await start();
  spyOn(screens.Scan, 'load').mockRejectedValueOnce(crash);
  await openTab('Scan');
  await screen.findByText(/could not be loaded/);

  await tap('Try again');
  expect(await findHeading('Scan')).toBeOnTheScreen();
});

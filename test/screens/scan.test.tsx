import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { newId } from '@unbolt/data/records/record';

import { onHandScan, overhear } from '../../App/native/handScanner';
import {
  findButton,
  findHeading,
  newYard,
  openTab,
  pick,
  tap,
  type,
} from './startApp';

const set = (setting, value) => act(async () => setting.set(value));

const moveApp = state =>
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener(state);
    }
  });

const camera = () =>
  screen.queryByText(/Stand-in camera/, { includeHiddenElements: true });

/** A100 and A101 share a number with the deleted A102. */
async function stockedYard() {
  const yard = newYard();
  const { owner, warehouseId } = yard;
  const shelves = [{ id: newId(), code: 'S-01' }];
  await owner.call('addShelves', { warehouseId, shelves });
  const add = name => owner.create('saveItem', { name, oemNumber: '81170' });
  const left = await add('Left lamp');
  await add('Right lamp');
  await owner.call('deleteItem', { id: (await add('Gone lamp')).id });
  return { ...yard, left, scanner: yard.phone.scanner };
}

test('Acceptance 1: scanning the A100 label opens that item’s card', async () => {
  const { owner, phone, signIn } = newYard();
  await owner.create('saveItem', { name: 'Radiator' });
  await signIn();
  await openTab('Scan');
  await tap('Turn the torch on');
  expect(camera()).toHaveTextContent(/torch on/);

  await set(phone.scanner.tagInView, 'A100');

  await findHeading('A100');
  expect(camera()).toBeNull();
  expect(phone.buzz.mock.calls).toEqual([['good']]);
});

test('a scan says that nothing matches, or opens the shelf or the pick list', async () => {
  const { scanner, phone, signIn } = await stockedYard();
  await signIn();
  await tap('Scan a tag');

  await set(scanner.tagInView, 'Z'.repeat(900));
  await screen.findByText(/No part or shelf has the code “Z{32}…”/);
  expect(phone.buzz).toHaveBeenLastCalledWith('bad');

  await set(scanner.tagInView, 'S-01');
  await findHeading('Shelf S-01');
  await tap('Back');

  await set(scanner.tagInView, '81170');
  await screen.findByText('Deleted');
  expect(await findButton(/lamp/)).toHaveTextContent(/^Gone lamp.*Deleted$/);
});

test('a denied camera offers Settings and manual entry, and recovers on return', async () => {
  const { scanner, signIn } = await stockedYard();
  const openSettings = jest.fn(async () => {});
  scanner.problem.set('denied');
  // A phone tells of no change in permission.
  await signIn(undefined, {
    scanner: { ...scanner, openSettings, onPermissionChange: undefined },
  });
  await openTab('Scan');
  await screen.findByText('Unbolt may not use the camera');

  fireEvent(await type('Type the code', ' a101 '), 'submitEditing');
  await findHeading('A101');
  await tap('Back');

  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  moveApp('background');
  await set(scanner.problem, undefined);
  moveApp('active');
  expect(camera()).not.toBeNull();

  moveApp('background');
  expect(camera()).toBeNull();
});

test('a phone’s hardware keys open a card, and leave an open form alone', async () => {
  const { scanner, signIn } = await stockedYard();
  NativeModules.HardwareKeys = { addListener() {}, removeListeners() {} };
  const press = code =>
    act(async () =>
      [...code, 'Enter'].forEach((key, at) =>
        DeviceEventEmitter.emit('hardwareKey', { key, at }),
      ),
    );
  await signIn(undefined, { scanner: { ...scanner, onHandScan, overhear } });
  await findHeading('Home');

  await press('Ф100');
  await findHeading('A100');

  await tap('Edit');
  const name = await type('Name', 'Left lamp, cracked');
  await press('A101');
  await screen.findByText('Right lamp');
  await tap('Close');

  let text = 'Left lamp, cracked';
  for (const key of 'A102') {
    text += key;
    fireEvent(name, 'change', { timeStamp: 9000 });
    fireEvent.changeText(name, text);
  }
  fireEvent(name, 'submitEditing', { timeStamp: 9040, nativeEvent: { text } });
  await screen.findByText('Gone lamp');
  await tap('Close');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Left lamp, cracked',
  );
});

test('the part picker explains tags that it cannot take, and takes one that it can', async () => {
  const { owner, left, scanner, signIn } = await stockedYard();
  await owner.create('saveItem', { name: 'Spare lamp', oemNumber: '81170' });
  const { id } = await owner.create('saveDocument', {
    type: 'write_off',
    reason: 'Cracked',
    lines: [{ itemId: left.id }],
  });
  await owner.call('postDocument', { id });
  await signIn();
  await tap('Documents');
  await tap('New document');
  await pick(/write-off/i);
  // Not `tap`, which would wait for the picker's answer.
  fireEvent.press(await findButton('Add by scan or search'));
  await findHeading('Add a part');

  await set(scanner.handScan, 'S-01');
  await screen.findByText(/S-01 is a shelf/);
  await set(scanner.handScan, 'A102');
  await screen.findByText('The card of A102 “Gone lamp” is deleted.');
  await tap('Scan a tag');
  await set(scanner.tagInView, 'A100');
  await screen.findByText(
    /A100 “Left lamp” is written off. Only parts in stock/,
  );
  await set(scanner.tagInView, '81170');
  await screen.findByText('Several parts have this code. Pick one.');

  await set(scanner.handScan, 'A103');
  await findHeading('New write-off');
  expect(await screen.findByText('Spare lamp')).toBeOnTheScreen();
  expect(screen.queryByText('Right lamp')).toBeNull();
});

import { Modal } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_PAGE } from '@unbolt/data/route';

import { stockShelves } from '../support/stockedShelves';
import { findButton, findHeading, newYard, tap } from './startApp';

async function startCounting() {
  const yard = newYard();
  const parts = await stockShelves(yard);
  const { tagInView, handScan } = yard.phone.scanner;
  const show = code => act(async () => tagInView.set(code));
  await yard.signIn();
  await tap(/^Stocktake/);
  fireEvent.press(await findButton('Count a shelf'));
  await findHeading('Choose a shelf');
  await tap('Scan a tag');
  await show('A100');
  await screen.findByText('A100 is a part. Scan the tag on the shelf.');
  await show('S-01');
  await screen.findByLabelText('Found: 0 of 3');
  await show('');
  const scan = code => act(async () => handScan.set(code));
  return { ...yard, ...parts, show, scan };
}

test('Acceptance 6: a shelf of 3 parts closed with 2 scanned reports 1 shortage', async () => {
  const { owner, show, mirror } = await startCounting();
  await owner.call('saveItem', {
    id: mirror.id,
    frontRear: 'front',
    side: 'left',
  });
  expect((await owner.call('listStocktakes', {})).data).toEqual([]);
  await show('A100');
  await screen.findByLabelText('Found: 1 of 3');
  await show('A101');
  await screen.findByLabelText('Found: 2 of 3');

  fireEvent.press(await findButton('Close the shelf'));
  await screen.findByText('1 part was not scanned, and will be a shortage.');
  await tap('Close the shelf');
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

  await findButton(/^Write off shortages/);
  expect(screen.getByLabelText('Shortages: 1')).toBeOnTheScreen();
  expect(screen.getByText('Mirror, front left')).toBeOnTheScreen();
});

test('each scan is answered with a word and one haptic', async () => {
  const { owner, phone, scan, put, second } = await startCounting();
  await owner.call('deleteItem', { id: (await put('Gone', second)).id });

  for (const [code, word, haptic] of [
    ['A100', 'Counted', 'good'],
    ['Ф100', 'Already counted', 'good'],
    ['A103', 'Surplus', 'bad'],
    ['A104', 'Unknown code', 'bad'],
    ['Z'.repeat(900), 'Not a part’s tag', 'bad'],
    ['S-02', 'Another shelf', 'bad'],
  ]) {
    phone.buzz.mockClear();
    await scan(code);
    await screen.findAllByText(word);
    expect(phone.buzz.mock.calls).toEqual([[haptic]]);
  }
  expect(screen.getByLabelText('Found: 1 of 3')).toBeOnTheScreen();
});

test('a shelf with more parts than a page holds is counted whole', async () => {
  const { first, put, scan } = await startCounting();
  await act(async () => {
    for (let count = 0; count < MAX_PAGE; count++) await put('Bolt', first);
  });

  await scan('A100');

  await screen.findByLabelText(`Found: 1 of ${MAX_PAGE + 3}`);
});

test('a counted part that a colleague moves away is neither found nor a surplus', async () => {
  const { owner, scan, radiator, second } = await startCounting();
  await scan('A100');
  await screen.findByLabelText('Found: 1 of 3');

  await act(() =>
    owner.call('saveItem', { id: radiator.id, shelfId: second.id }),
  );

  await screen.findByLabelText('Found: 0 of 2');
  await findButton('Undo A100');
  expect(screen.queryByText(/surplus|unknown/i)).toBeNull();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { camry, stripEarlierCamry } from '../support/earlierCamry';
import {
  findButton,
  findHeading,
  newYard,
  openTab,
  pick,
  tap,
  type,
} from './startApp';

async function beginIntake() {
  const yard = newYard();
  const shelf = await stripEarlierCamry(yard.owner);
  const donor = await yard.owner.create('saveDonor', { ...camry, year: 2009 });
  await yard.signIn(yard.members.warehouse);
  await tap(/^Intake/);
  await tap('New intake');
  await findButton('New donor');
  expect(screen.queryByText('No donor')).toBeNull();
  await tap(/Toyota Camry 2009/);
  await findButton(/Headlight, left/);
  return {
    ...yard,
    shelf,
    scan: code => act(async () => yard.phone.scanner.handScan.set(code)),
    parts: async () =>
      (await yard.owner.call('listItems', { donorId: donor.id })).data,
  };
}

async function tapWhenReady(name) {
  const ready = await screen.findAllByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(ready.at(-1)));
}

async function shoot(count) {
  await tapWhenReady('Take photos');
  for (let shot = 0; shot < count; shot++) await tapWhenReady('Take a photo');
  await tap('Done');
  await screen.findByLabelText('Name');
}

test('parts follow one another with suggestions, tags and points, and an unsaved one outlasts leaving', async () => {
  const { scan, parts, phone } = await beginIntake();
  await shoot(3);
  await tap(/Headlight, left/);
  await screen.findByDisplayValue('81170-33670');
  await tap('Right');
  await screen.findByDisplayValue('81130-33650');

  await tap('Back');
  await tap(/Toyota Camry 2009/);
  await screen.findByDisplayValue('81130-33650');
  await tapWhenReady('Next');
  await findButton(/Last asked/);
  await scan('A100');
  await screen.findByText(/Tag A100 is already on “Headlight”/);
  await scan('S-01');
  await screen.findByText('This part goes on shelf S-01.');
  // A hand scanner under the Russian layout.
  await scan('Ф900');
  await screen.findByText('This part gets the article A900.');
  await scan('4006381333931');
  await screen.findByText(/^4006381333931 is /);
  await tapWhenReady('Save part');
  await screen.findByText('+2 points');

  await tapWhenReady('Skip');
  await type('Name', 'Tow hook');
  await tapWhenReady('Save part');
  await screen.findByText('+1 point');
  await waitFor(async () =>
    expect(await parts()).toMatchObject([
      { name: 'Tow hook', oemNumber: '', article: 'A103', shelfCode: 'S-01' },
      {
        side: 'right',
        price: 720000,
        article: 'A900',
        shelfCode: 'S-01',
        photos: [{}, {}, {}],
      },
    ]),
  );
  await waitFor(() => expect(phone.storage.photoFiles.size).toBe(0));
  await screen.findByText(/Not yet taken from this car · 2/i);

  await tap('More actions');
  await pick('Finish intake');
  await findButton('Resume intake');
  await tap('Back');
  await tap('Points');
  await findHeading('Points');
  await screen.findByText('3 points');
});

test('a part is not lost to a slip, a full disk or a refusal', async () => {
  const { parts, phone, owner, shelf } = await beginIntake();
  await shoot(1);
  await openTab(/Price/);
  await type('Price', '450');
  await tapWhenReady('Save part');
  await type('Name', 'Tow hook');
  await openTab(/Shelf/);
  const article = await type('Article', 'S-01');
  fireEvent(article, 'submitEditing', { nativeEvent: { text: 'S-01' } });
  await screen.findByText('This part goes on shelf S-01.');
  fireEvent(article, 'submitEditing', { nativeEvent: { text: '003217' } });
  await screen.findByText('This part gets the article 003217.');
  await owner.call('saveShelf', { id: shelf.id, archived: true });

  jest
    .spyOn(phone.storage.photos, 'keep')
    .mockRejectedValueOnce(new Error('Full'));
  await tapWhenReady('Save part');
  await waitFor(() => expect(phone.buzz).toHaveBeenLastCalledWith('bad'));
  await screen.findByRole('tab', { name: /Tow hook/ });
  await tapWhenReady('Save part');
  await screen.findByText('+1 point');
  await screen.findByText('Not saved');

  await owner.call('saveShelf', { id: shelf.id, archived: false });
  await tap(/attention/);
  await tap('Retry');
  await waitFor(async () =>
    expect(await parts()).toMatchObject([
      { name: 'Tow hook', price: 45000, shelfCode: 'S-01', photos: [{}] },
    ]),
  );
});

test("the item editor offers the model's numbers, and reads one off a label", async () => {
  const { owner, phone, signIn } = newYard();
  await stripEarlierCamry(owner);
  const donor = await owner.create('saveDonor', camry);
  await owner.create('saveItem', { name: 'Generator', donorId: donor.id });
  await signIn();
  await openTab('Stock');
  await tap(/Generator/);
  await tap('Edit');
  await tap('Numbers from the same model');
  await tap(/81170-33670/);
  await screen.findByDisplayValue('81170-33670');

  phone.recognizer.readText
    .mockRejectedValueOnce(new Error('No model'))
    .mockResolvedValueOnce('MADE IN JAPAN')
    .mockResolvedValueOnce('DENSO 104210-4790\n27O6O-28300\n12V 2008.04.17');
  for (const outcome of [
    /could not be read/,
    /No number found/,
    /Check the number/,
  ]) {
    await screen.findByDisplayValue('81170-33670');
    await tap(/Recognize number/);
    await tapWhenReady('Take a photo');
    await screen.findByText(outcome);
  }
  await screen.findByDisplayValue('27060-28300');
  await tap(/104210-4790/);
  await screen.findByDisplayValue('104210-4790');
});

import { Modal } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refuseBroken } from '@unbolt/data/photos/file';
import { newId } from '@unbolt/data/records/record';

import { findButton, newYard, openTab } from './startApp';

const newShot = () => ({
  id: newId(),
  uri: 'file:///a.jpg',
  width: 4,
  height: 3,
});

/** The stand-ins answer at once, so their answers belong to the tap. */
async function tap(name) {
  const button = await findButton(name);
  await act(async () => void fireEvent.press(button));
}

async function confirm(action) {
  await tap(action);
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
}

async function shoot(number) {
  await tap('Take a photo');
  await findButton(`Delete photo ${number}`);
}

async function openDoorPhotos() {
  const yard = newYard();
  const { id } = await yard.owner.create('saveItem', { name: 'Door' });
  await yard.signIn();
  await openTab('Stock');
  await tap(/Door/);
  await tap('Add photos');
  const serverHas = photos =>
    waitFor(async () =>
      expect((await yard.owner.call('getItem', { id })).photos).toMatchObject(
        photos,
      ),
    );
  return { ...yard, serverHas };
}

test('shots go to the album and the card, where they are turned, ordered and deleted', async () => {
  const { phone, serverHas } = await openDoorPhotos();
  await tap('Camera');
  fireEvent.press(await screen.findByRole('radio', { name: '0.5×' }));
  expect(screen.getByRole('radio', { name: '0.5×' })).toBeChecked();
  await shoot(1);
  await shoot(2);
  await tap('Done');
  const [first, second] = phone.camera.album.get().map(({ id }) => ({ id }));
  await serverHas([first, second]);

  await tap('Rotate photo 1');
  await tap('Move photo 2 up');
  await serverHas([second, { ...first, rotation: 90 }]);
  await tap('Delete photo 1');
  await confirm('Delete');
  await serverHas([first]);
  await tap('Close');
  await screen.findByText('1 / 1');
  expect((await screen.findByTestId('picture')).props.source.uri).toMatch(
    `https://yard.example.com/api/photos/${first.id}/display?grant=`,
  );
});

test('a denied camera offers Settings, and neither a denied gallery nor a full disk loses the shot', async () => {
  const { phone, serverHas } = await openDoorPhotos();
  jest
    .spyOn(phone.storage.photos, 'keep')
    .mockRejectedValueOnce(new Error('Disk full.'));
  act(() => phone.scanner.problem.set('denied'));
  phone.camera.isAlbumDenied.set(true);
  await tap('Camera');
  await screen.findByText(/needs the camera to photograph parts/);
  expect(await findButton('Take a photo')).toBeDisabled();
  await tap('Open Settings');
  await screen.findByRole('radio', { name: '2×' });
  await shoot(1);
  await screen.findByText(/could not be copied to your gallery/);
  await tap('Done');

  await screen.findByText(/Could not save on this device/);
  await tap('Try again');
  await serverHas([{ rotation: 0 }]);
});

test('a bad file is named and the others go on, picked or pasted', async () => {
  const { phone, serverHas } = await openDoorPhotos();
  const [picked, pasted] = [newShot(), newShot()];
  phone.pictures.pick.mockResolvedValueOnce([
    { name: 'torn.jpg', open: async () => refuseBroken() },
    { name: 'door.jpg', open: async () => picked },
  ]);
  await tap('Gallery');
  await screen.findByText(/^torn.jpg: This photo is damaged/);
  await tap('Paste');
  await screen.findByText(/no picture on the clipboard/);
  phone.pictures.readClipboard.mockResolvedValueOnce([
    { name: '', open: async () => pasted },
  ]);
  await tap('Paste');
  await serverHas([{ id: picked.id }, { id: pasted.id }]);
});

test('sales can look at photos but not change them', async () => {
  const { owner, members, signIn } = newYard();
  const { id } = await owner.create('saveItem', { name: 'Door' });
  await owner.call('addItemPhoto', { id, photoId: newId() });
  await owner.call('addItemPhoto', { id, photoId: newId() });
  await signIn(members.sales);
  await openTab('Stock');
  await tap(/Door/);
  await screen.findByText('1 / 2');
  expect(screen.queryAllByLabelText('Edit photos').length).toBe(0);
  await tap('Open photo 2');
  await tap('Close');
  await screen.findByText('2 / 2');
});

import Geolocation from '@react-native-community/geolocation';
import { requestMultiple } from 'react-native-permissions';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { location } from '../../App/native/location';
import { findButton, newYard, tap } from './startApp';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
  getCurrentPosition: jest.fn(),
}));

test('a phone that may not use its location offers Settings, and still saves a leave', async () => {
  const { phone, signIn } = newYard();
  phone.location.read.mockResolvedValue({ barrier: 'denied' });
  const press = async name => {
    await waitFor(async () => expect(await findButton(name)).toBeEnabled());
    const button = await findButton(name);
    await act(async () => fireEvent.press(button));
  };
  await signIn();
  await tap('Work time');
  await press('Mark arrival');
  await tap('Open Settings');
  expect(phone.location.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText('No shifts yet')).toBeVisible();

  await press('Mark leave without an arrival');
  expect(await screen.findByText('Off-site')).toBeVisible();
});

test("the phone tells a fix's age, and looks for none without permission", async () => {
  const coords = { latitude: 43, longitude: 131, accuracy: 12 };
  Geolocation.getCurrentPosition.mockImplementation(give =>
    give({ coords, timestamp: Date.now() - 600_000 }),
  );
  expect(await location.read()).toEqual({
    fix: { lat: 43, lng: 131, accuracyM: 12, ageS: expect.closeTo(600, -1) },
  });

  requestMultiple.mockImplementation(async ([name]) => ({ [name]: 'blocked' }));
  expect(await location.read()).toEqual({ barrier: 'denied' });
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

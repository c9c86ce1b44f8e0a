import { check, request } from 'react-native-permissions';

import {
  askForCamera,
  openCameraSettings,
} from '../../App/native/cameraPermission';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

test('the phone asks for the camera once, and again only after a visit to Settings', async () => {
  check.mockResolvedValue('denied');
  expect(await askForCamera()).toBe('denied');
  expect(await askForCamera()).toBe('denied');
  expect(request).toHaveBeenCalledTimes(1);

  await openCameraSettings();
  request.mockImplementation(async () => check.mockResolvedValue('granted'));
  expect(await askForCamera()).toBe('granted');
});

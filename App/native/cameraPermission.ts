import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const { CAMERA } =
  Platform.OS === 'ios' ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;

// On Android a request, even one refused for good, takes the app to the background and back,
// which restarts the camera. Asking on each start would never end.
let asked: Promise<unknown> | undefined;

export async function askForCamera(): Promise<
  'granted' | 'denied' | 'missing'
> {
  if ((await check(CAMERA)) === RESULTS.DENIED) {
    await (asked ??= request(CAMERA));
  }
  const status = await check(CAMERA);
  if (status === RESULTS.UNAVAILABLE) return 'missing';
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}

export function openCameraSettings(): Promise<void> {
  // The user may choose "Ask every time" there.
  asked = undefined;
  return openSettings('application');
}

import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const [CAMERA, MICROPHONE] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CAMERA, PERMISSIONS.IOS.MICROPHONE]
    : [PERMISSIONS.ANDROID.CAMERA, PERMISSIONS.ANDROID.RECORD_AUDIO];

// On Android a request, even one refused for good, takes the app to the background and back,
// which restarts the camera. Asking on each start would never end.
const asked = new Map<Permission, Promise<unknown>>();

async function askFor(
  permission: Permission,
): Promise<'granted' | 'denied' | 'missing'> {
  if ((await check(permission)) === RESULTS.DENIED) {
    if (!asked.has(permission)) asked.set(permission, request(permission));
    await asked.get(permission);
  }
  const status = await check(permission);
  if (status === RESULTS.UNAVAILABLE) return 'missing';
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}

export const askForCamera = () => askFor(CAMERA);

export async function askForCamcorder() {
  const camera = await askForCamera();
  return camera === 'granted' ? askFor(MICROPHONE) : camera;
}

export function openCameraSettings(): Promise<void> {
  // The user may choose "Ask every time" there.
  asked.clear();
  return openSettings('application');
}

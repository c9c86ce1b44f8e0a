import { Platform } from 'react-native';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import Orientation from 'react-native-orientation-locker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { Mutex } from 'async-mutex';

import type { Camera } from '@app/device/Camera';

import CameraPreview from './CameraPreview';

const turns: Record<string, number> = {
  PORTRAIT: 0,
  'LANDSCAPE-LEFT': 90,
  'LANDSCAPE-RIGHT': -90,
  'PORTRAIT-UPSIDEDOWN': 180,
};

// iOS finds an album only with leave to read. Android has needed none since version 10.
const albumPermission =
  Platform.OS === 'android'
    ? Platform.Version < 29 && PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
    : PERMISSIONS.IOS.PHOTO_LIBRARY;

let asked: Promise<unknown> | undefined;
// Two first shots at once would each make an album.
const saving = new Mutex();

export const camera: Camera = {
  Preview: CameraPreview,

  onTurn(listener) {
    function hear(orientation: string) {
      const degrees = turns[orientation];
      if (degrees !== undefined) listener(degrees);
    }
    Orientation.getDeviceOrientation(hear);
    Orientation.addDeviceOrientationListener(hear);
    return () => Orientation.removeDeviceOrientationListener(hear);
  },

  saveToAlbum: ({ uri }) =>
    saving.runExclusive(async () => {
      if (
        albumPermission &&
        (await check(albumPermission)) === RESULTS.DENIED
      ) {
        await (asked ??= request(albumPermission));
      }
      return CameraRoll.saveAsset(uri, { type: 'photo', album: 'Unbolt' });
    }),
};

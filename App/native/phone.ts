import { trigger } from 'react-native-haptic-feedback';

import type { Device } from '@app/device/Device';

import { camera } from './camera';
import { connection } from './connection';
import { files } from './files';
import { pictures } from './pictures';
import { recognizer } from './recognizer';
import { scanner } from './scanner';
import { storage } from './storage';

export const phone: Device = {
  connection,
  storage,
  files,
  scanner,
  camera,
  pictures,
  recognizer,
  language: Intl.DateTimeFormat().resolvedOptions().locale,
  buzz: outcome =>
    trigger(outcome === 'good' ? 'notificationSuccess' : 'notificationError', {
      enableVibrateFallback: true,
    }),
};

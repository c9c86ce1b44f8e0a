import { trigger } from 'react-native-haptic-feedback';

import type { Device } from '@app/device/Device';

import { connection } from './connection';
import { files } from './files';
import { recognizer } from './recognizer';
import { scanner } from './scanner';
import { storage } from './storage';

export const phone: Device = {
  connection,
  storage,
  files,
  scanner,
  recognizer,
  language: Intl.DateTimeFormat().resolvedOptions().locale,
  buzz: outcome =>
    trigger(outcome === 'good' ? 'notificationSuccess' : 'notificationError', {
      enableVibrateFallback: true,
    }),
};

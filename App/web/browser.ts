import type { Device } from '@app/device/Device';

import { connection } from './connection';
import { desk } from './desk';
import { files } from './files';
import { recognizer } from './recognizer';
import { scanner } from './scanner';
import { storage } from './storage';

export const browser: Device = {
  connection,
  storage,
  files,
  scanner,
  recognizer,
  desk,
  language: navigator.language,
  buzz(outcome) {
    if (!navigator.userActivation?.hasBeenActive) return;
    navigator.vibrate?.(outcome === 'good' ? 40 : [80, 60, 80]);
  },
};

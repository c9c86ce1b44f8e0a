import type { Device } from '@app/device/Device';

import CameraPreview from './CameraPreview';
import { connection } from './connection';
import { desk } from './desk';
import { files } from './files';
import { pictures } from './pictures';
import { recognizer } from './recognizer';
import { scanner } from './scanner';
import { storage } from './storage';
import { onTurn } from './turns';

export const browser: Device = {
  connection,
  storage,
  files,
  scanner,
  camera: { Preview: CameraPreview, onTurn },
  pictures,
  recognizer,
  desk,
  language: navigator.language,
  buzz(outcome) {
    if (!navigator.userActivation?.hasBeenActive) return;
    navigator.vibrate?.(outcome === 'good' ? 40 : [80, 60, 80]);
  },
};

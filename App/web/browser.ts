import copyText from 'clipboard-copy';

import type { Device } from '@app/device/Device';

import CameraPreview from './CameraPreview';
import { connection } from './connection';
import { desk } from './desk';
import { files, passOn } from './files';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { notifier } from './notifier';
import { picker } from './picker';
import { pictures } from './pictures';
import { recognizer } from './recognizer';
import { scanner } from './scanner';
import { sound } from './sound';
import { storage } from './storage';
import { onTurn } from './turns';
import { videos } from './videos';

export const browser: Device = {
  connection,
  storage,
  files,
  scanner,
  camera: { Preview: CameraPreview, onTurn },
  pictures,
  videos,
  picker,
  clipboard: { copyText },
  passOn,
  keepAwake,
  recognizer,
  sound,
  location,
  notifier,
  desk,
  language: navigator.language,
  buzz(outcome) {
    if (!navigator.userActivation?.hasBeenActive) return;
    navigator.vibrate?.(outcome === 'good' ? 40 : [80, 60, 80]);
  },
};

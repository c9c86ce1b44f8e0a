import { BackHandler, Platform } from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import { trigger } from 'react-native-haptic-feedback';

import type { Device } from '@app/device/Device';

import { androidWidget } from './androidWidget';
import { camera } from './camera';
import { connection } from './connection';
import { startCrashReports } from './crashReports';
import { files } from './files';
import { iosWidget } from './iosWidget';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { notifier } from './notifier';
import { passOn } from './passOn';
import { picker } from './picker';
import { pictures } from './pictures';
import { recognizer } from './recognizer';
import { scanner } from './scanner';
import { sound } from './sound';
import { storage } from './storage';
import { videos } from './videos';

export const phone: Device = {
  crashReports: startCrashReports(),
  connection,
  storage,
  files,
  scanner,
  camera,
  pictures,
  videos,
  picker,
  clipboard: { copyText: async text => Clipboard.setString(text) },
  passOn,
  keepAwake,
  recognizer,
  sound,
  location,
  notifier,
  widget: Platform.OS === 'ios' ? iosWidget : androidWidget,
  language: Intl.DateTimeFormat().resolvedOptions().locale,
  onBackButton: listener =>
    BackHandler.addEventListener('hardwareBackPress', listener).remove,
  buzz: outcome =>
    trigger(outcome === 'good' ? 'notificationSuccess' : 'notificationError', {
      enableVibrateFallback: true,
    }),
};

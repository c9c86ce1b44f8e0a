import type { Scanner } from '@app/device/Scanner';

import { openCameraSettings } from './cameraPermission';
import { onHandScan, overhear } from './handScanner';
import Viewfinder from './Viewfinder';

export const scanner: Scanner = {
  Viewfinder,
  openSettings: openCameraSettings,
  onHandScan,
  overhear,
};

import { createRequiredContext } from '@app/hooks/createRequiredContext';

import type { Camera } from './Camera';
import type { Connection } from './Connection';
import type { Desk } from './Desk';
import type { DeviceStorage } from './DeviceStorage';
import type { Files } from './Files';
import type { Pictures } from './Pictures';
import type { Recognizer } from './Recognizer';
import type { Scanner } from './Scanner';

/** All that the app asks of what it runs on. Each entry hands in its own. */
export interface Device {
  connection: Connection;
  storage: DeviceStorage;
  files: Files;
  scanner: Scanner;
  camera: Camera;
  pictures: Pictures;
  recognizer: Recognizer;
  desk?: Desk;
  /** A BCP 47 tag, such as ru-RU. */
  language: string;
  buzz(outcome: 'good' | 'bad'): void;
}

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('Device');

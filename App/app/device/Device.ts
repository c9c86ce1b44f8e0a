import { createRequiredContext } from '@app/hooks/createRequiredContext';

import type { Camera } from './Camera';
import type { Clipboard } from './Clipboard';
import type { Connection } from './Connection';
import type { CrashReports } from './CrashReports';
import type { Desk } from './Desk';
import type { DeviceStorage } from './DeviceStorage';
import type { FilePicker } from './FilePicker';
import type { Files, RemoteFile } from './Files';
import type { Location } from './Location';
import type { Notifier } from './Notifier';
import type { Pictures } from './Pictures';
import type { Recognizer } from './Recognizer';
import type { Scanner } from './Scanner';
import type { Sound } from './Sound';
import type { Videos } from './Videos';
import type { Widget } from './Widget';

/** All that the app asks of what it runs on. Each entry hands in its own. */
export interface Device {
  connection: Connection;
  storage: DeviceStorage;
  files: Files;
  scanner: Scanner;
  camera: Camera;
  pictures: Pictures;
  videos: Videos;
  picker: FilePicker;
  clipboard: Clipboard;
  recognizer: Recognizer;
  sound: Sound;
  location: Location;
  notifier: Notifier;
  widget?: Widget;
  crashReports?: CrashReports;
  desk?: Desk;
  /** A BCP 47 tag, such as ru-RU. */
  language: string;
  /** To the share sheet on a phone, and to the downloads in a browser. */
  passOn(files: RemoteFile[]): Promise<void>;
  /** The screen stays on until the result is called. */
  keepAwake(): () => void;
  /** Android's Back. The latest listener to answer true has taken it. */
  onBackButton?(listener: () => boolean): () => void;
  buzz(outcome: 'good' | 'bad'): void;
}

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('Device');

import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import type { FileStorage } from './FileStorage';
import type { PhotoStorage } from './PhotoStorage';

export interface Keychain {
  read(key: string): Promise<string | undefined>;
  write(key: string, value: string): Promise<unknown>;
  remove(key: string): Promise<unknown>;
}

/** The app's other windows on the same disk. A tab does not hear itself. */
export interface Tabs {
  tell(topic: string, message?: unknown): void;
  listen(topic: string, listener: (message: unknown) => void): () => void;
}

export interface DeviceStorage {
  open(name: string): AsyncStorage;
  photos: PhotoStorage;
  files: FileStorage;
  /** Absent in a browser, whose refresh token is an httpOnly cookie. */
  keychain?: Keychain;
  tabs?: Tabs;
  /** Runs one task of a name at a time, across a browser's tabs too. */
  exclusively<Result>(
    name: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
}

import type { Shot } from './Shot';

/** The files that wait to be uploaded. A missing one gives nothing. */
export interface PhotoStorage {
  keep(key: string, shot: Shot): Promise<void>;
  read(key: string): Promise<ArrayBuffer | undefined>;
  uriOf(key: string): Promise<string | undefined>;
  remove(key: string): Promise<void>;
  /** Forgets the photos that came from a server, and none of those that wait. */
  clearDownloaded(): Promise<unknown>;
}

import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Call before any wait: a stream that fails unheard ends the process. Reading it still throws. */
export function holdFailure(content: Buffer | Readable): void {
  if (!Buffer.isBuffer(content)) content.on('error', () => {});
}

/** Where uploaded files are kept. A key is a path that the server makes of ids, its company's first. */
export interface MediaStore {
  /** Whole or not at all. A key's first content stays for good: false if it has one. */
  add(key: string, content: Buffer | Readable): Promise<boolean>;
  /** In bytes. Nothing if there is no such file. */
  sizeOf(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** For good. A key that has no file is no fault. */
  remove(key: string): Promise<void>;
  /** The keys of the whole files in a folder, at any depth. */
  list(folder: string): AsyncIterable<string>;
  /** Clears what a crash left of the uploads to a folder that began before a moment. */
  dropUnfinished(folder: string, before: Date): Promise<void>;
  /** Throws if the store is out of reach. */
  check(): Promise<void>;
}

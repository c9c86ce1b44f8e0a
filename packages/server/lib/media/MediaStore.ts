import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where uploaded files are kept. A key is a relative path that the server makes of ids. */
export interface MediaStore {
  /** Whole or not at all. A key's first content stays for good: false if it has one. */
  add(key: string, content: Buffer | Readable): Promise<boolean>;
  /** In bytes. Nothing if there is no such file. */
  sizeOf(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** For good. A key that has no file is no fault. */
  remove(key: string): Promise<void>;
}

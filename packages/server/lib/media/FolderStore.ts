import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { link, mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import type { ByteRange, MediaStore } from './MediaStore';

const when =
  <Value>(code: string, value: Value) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code !== code) throw error;
    return value;
  };

export class FolderStore implements MediaStore {
  constructor(private readonly root: string) {}

  async add(key: string, content: Buffer | Readable): Promise<boolean> {
    const file = join(this.root, key);
    const draft = `${file}.${randomUUID()}.part`;
    await mkdir(dirname(file), { recursive: true });
    try {
      await writeFile(draft, content, { mode: 0o600, flush: true });
      // Unlike renaming, linking never replaces a file.
      return await link(draft, file).then(() => true, when('EEXIST', false));
    } finally {
      await rm(draft, { force: true });
    }
  }

  sizeOf(key: string): Promise<number | undefined> {
    return stat(join(this.root, key)).then(
      ({ size }) => size,
      when('ENOENT', undefined),
    );
  }

  remove(key: string): Promise<void> {
    return rm(join(this.root, key), { force: true });
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    return createReadStream(join(this.root, key), range);
  }
}

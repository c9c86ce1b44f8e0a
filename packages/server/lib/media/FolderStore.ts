import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import {
  access,
  constants,
  link,
  mkdir,
  readdir,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import { type ByteRange, holdFailure, type MediaStore } from './MediaStore';

const DRAFT = '.part';

const when =
  <Value>(code: string, value: Value) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code !== code) throw error;
    return value;
  };

export class FolderStore implements MediaStore {
  constructor(private readonly root: string) {}

  async add(key: string, content: Buffer | Readable): Promise<boolean> {
    holdFailure(content);
    const file = join(this.root, key);
    const draft = `${file}.${randomUUID()}${DRAFT}`;
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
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

  async *list(folder: string): AsyncIterable<string> {
    for await (const key of this.walk(folder)) {
      if (!key.endsWith(DRAFT)) yield key;
    }
  }

  async dropUnfinished(folder: string, before: Date): Promise<void> {
    for await (const key of this.walk(folder)) {
      if (!key.endsWith(DRAFT)) continue;
      const draft = await stat(join(this.root, key)).catch(
        when('ENOENT', undefined),
      );
      if (draft && draft.mtime < before) await this.remove(key);
    }
  }

  async check(): Promise<void> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    await access(this.root, constants.W_OK);
  }

  private async *walk(folder: string): AsyncIterable<string> {
    const entries = await readdir(join(this.root, folder), {
      withFileTypes: true,
    }).catch(when('ENOENT', []));
    for (const entry of entries) {
      const key = `${folder}/${entry.name}`;
      // A full disk's folder may have been moved to another and linked.
      const found = entry.isSymbolicLink()
        ? await stat(join(this.root, key))
        : entry;
      if (found.isDirectory()) yield* this.walk(key);
      else yield key;
    }
  }
}

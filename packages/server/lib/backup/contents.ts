import { createHash, createHmac } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as z from 'zod';

import { migrationNames } from '../database/migrate';
import { SetupError } from '../SetupError';
import { inParallel } from './inParallel';

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const DUMP = 'database.dump';
export const SECRET_KEY = 'secret-key';
export const MEDIA = 'media/';

const innerPath = z
  .string()
  .refine(path => !path.split(/[\\/]/).includes('..'));

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  madeAt: z.iso.datetime(),
  migrations: z.array(z.string().regex(/^[\w-]+$/)),
  keyFingerprint: z.string(),
  /** The SHA-256 of every other file of the backup, by its path. */
  files: z.record(innerPath, z.string()).refine(files => DUMP in files),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const fingerprintOf = (secretKey: string) =>
  createHmac('sha256', secretKey).update('backup fingerprint').digest('hex');

export async function digestOf(content: AsyncIterable<Buffer>) {
  const hash = createHash('sha256');
  for await (const chunk of content) hash.update(chunk);
  return hash.digest('hex');
}

const damaged = (path: string, how: string) =>
  new SetupError(`The backup is damaged: ${path} ${how}.`);

const newer = (sign: string) =>
  new SetupError(
    `The backup is from a newer Unbolt (it has ${sign}): restore it with that release or a later one.`,
  );

export async function readManifest(folder: string): Promise<Manifest> {
  const json: unknown = await readFile(join(folder, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw code
        ? new SetupError(
            `${folder} holds no finished backup: cannot open its ${MANIFEST} (${code}).`,
          )
        : damaged(MANIFEST, 'cannot be read');
    });
  const { format = FORMAT } =
    z.object({ format: z.int() }).safeParse(json).data ?? {};
  if (format > FORMAT) throw newer(`format ${format}`);
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw damaged(MANIFEST, 'cannot be read');
  const unknown = manifest.migrations.find(
    name => !migrationNames.includes(name),
  );
  if (unknown) throw newer(`the migration ${unknown}`);
  return manifest;
}

export const requireIntact = (folder: string, { files }: Manifest) =>
  inParallel(Object.keys(files), async path => {
    const digest = await digestOf(createReadStream(join(folder, path))).catch(
      ({ code }: NodeJS.ErrnoException) => {
        throw damaged(
          path,
          code === 'ENOENT' ? 'is missing' : `cannot be read (${code})`,
        );
      },
    );
    if (digest !== files[path]) throw damaged(path, 'has changed');
  });

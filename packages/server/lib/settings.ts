import { randomBytes } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import * as z from 'zod';

import { SetupError } from './SetupError';

const networks = z
  .string()
  .transform(list => list.trim().split(/\s*,\s*/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
  .optional();

/** Each description completes the sentence "Set NAME to …". */
const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe(
      'the address of your PostgreSQL database, such as postgres://user:password@localhost:5432/unbolt',
    ),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(3000)
    .describe('a port number'),
  HOST: z.string().default('localhost').describe('the address to listen on'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('the address that users open, such as https://yard.example.com'),
  MEDIA_DIR: z.string().default('storage').describe('a folder'),
  SECRET_KEY: z
    .string()
    .min(32)
    .optional()
    .describe('at least 32 random characters, or leave it unset'),
  TRUSTED_PROXIES: networks.describe(
    'the IP addresses or ranges of your reverse proxies, separated by commas',
  ),
  PRIVATE_NETWORKS: networks.describe(
    'the private IP addresses or ranges that mailboxes, providers and photo links may reach, separated by commas',
  ),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const filled = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;
  const name = result.error.issues[0]?.path[0] as keyof Settings;
  throw new SetupError(
    `Set ${name} to ${settingsSchema.shape[name].description}.`,
  );
}

/** The key that signs tokens: the one set, or one made once and kept in a private file. */
export async function loadSecretKey({
  SECRET_KEY,
  MEDIA_DIR,
}: Pick<Settings, 'SECRET_KEY' | 'MEDIA_DIR'>): Promise<string> {
  if (SECRET_KEY) return SECRET_KEY;
  const file = resolve(MEDIA_DIR, '.secret-key');
  try {
    await mkdir(dirname(file), { recursive: true });
    const newKey = randomBytes(32).toString('base64url');
    await writeFile(file, newKey, { flag: 'wx', mode: 0o600, flush: true });
  } catch {
    // Usually the file is there already; reading it tells.
  }
  const key = await readFile(file, 'utf8').catch(() => '');
  if (key.length >= 32) return key;
  throw new SetupError(
    `Cannot keep a secret key in ${file}: set MEDIA_DIR to a writable folder, or set SECRET_KEY.`,
  );
}

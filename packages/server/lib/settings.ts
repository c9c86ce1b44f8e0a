import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import * as z from 'zod';

import { FolderStore } from './media/FolderStore';
import { SetupError } from './SetupError';

const networks = z
  .string()
  .transform(list => list.trim().split(/\s*,\s*/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
  .optional();

const webAddress = z.url({ protocol: /^https?$/ }).optional();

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
  PUBLIC_URL: webAddress.describe(
    'the address that users open, such as https://yard.example.com',
  ),
  MEDIA_DIR: z.string().default('storage').describe('a folder'),
  SECRET_KEY: z
    .string()
    .min(32)
    .optional()
    .describe('at least 32 random characters, the same on every machine'),
  TRUSTED_PROXIES: networks.describe(
    'the IP addresses or ranges of your reverse proxies, separated by commas',
  ),
  PRIVATE_NETWORKS: networks.describe(
    'the private IP addresses or ranges that mailboxes, providers and photo links may reach, separated by commas',
  ),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('warn')
    .describe('silent, error, warn, info or debug'),
  S3_BUCKET: z.string().optional().describe('the name of a private bucket'),
  S3_ENDPOINT: webAddress.describe(
    'the address of the store, such as https://s3.example.com',
  ),
  S3_REGION: z.string().default('us-east-1').describe("the bucket's region"),
  S3_ACCESS_KEY_ID: z
    .string()
    .optional()
    .describe(
      'the id of a key that may read, write, list and delete in the bucket',
    ),
  S3_SECRET_ACCESS_KEY: z
    .string()
    .optional()
    .describe("the secret of the bucket's key"),
  S3_PATH_STYLE: z.stringbool().default(true).describe('true or false'),
});

export type Settings = z.output<typeof settingsSchema>;

/** With a bucket there may be many machines, and a default would differ on each. */
const neededWithBucket = [
  'S3_BUCKET',
  'S3_ENDPOINT',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
  'SECRET_KEY',
  'PUBLIC_URL',
] as const;

const wanted = (name: keyof Settings) =>
  `${name} to ${settingsSchema.shape[name].description}.`;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const filled = Object.entries(environment).filter(([, value]) => value);
  const { data: settings, error } = settingsSchema.safeParse(
    Object.fromEntries(filled),
  );
  if (error) {
    throw new SetupError(
      `Set ${wanted(error.issues[0]?.path[0] as keyof Settings)}`,
    );
  }
  const missing = neededWithBucket.find(name => !settings[name]);
  if (missing && (settings.S3_BUCKET || settings.S3_ENDPOINT)) {
    throw new SetupError(`With an S3 store, set ${wanted(missing)}`);
  }
  return settings;
}

export const KEY_FILE = '.secret-key';

export const keptSecretKey = (mediaDir: string) =>
  readFile(resolve(mediaDir, KEY_FILE), 'utf8').catch(() => undefined);

/** The key that signs tokens: the one set, or one made once and kept in a private file. */
export async function loadSecretKey({
  SECRET_KEY,
  MEDIA_DIR,
}: Pick<Settings, 'SECRET_KEY' | 'MEDIA_DIR'>): Promise<string> {
  let key = SECRET_KEY ?? (await keptSecretKey(MEDIA_DIR));
  if (key === undefined) {
    const newKey = Buffer.from(randomBytes(32).toString('base64url'));
    // Another process may be first, or the folder read-only; reading tells.
    await new FolderStore(MEDIA_DIR).add(KEY_FILE, newKey).catch(() => {});
    key = await keptSecretKey(MEDIA_DIR);
  }
  if (key && key.length >= 32) return key;
  throw new SetupError(
    `Cannot keep a secret key in ${resolve(MEDIA_DIR, KEY_FILE)}: set MEDIA_DIR to a writable folder, or set SECRET_KEY.`,
  );
}

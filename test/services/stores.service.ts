import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import {
  CreateMultipartUploadCommand,
  ListMultipartUploadsCommand,
  UploadPartCommand,
} from '@aws-sdk/client-s3';
import { describe, expect, test } from 'vitest';

import { openStore } from '@unbolt/server/media/openStore';
import { readSettings } from '@unbolt/server/settings';

import { onBucket, onFolder, seaweed } from './stores';

const open = async settings =>
  openStore(readSettings({ DATABASE_URL: 'postgres://', ...settings }));

/** More than one part of an upload to a bucket. */
const LARGE = 6 * 1024 * 1024;

describe.each([
  ['a folder', onFolder],
  ['a bucket', onBucket],
])('%s', async (_, newSettings) => {
  const store = await open(await newSettings());
  const keysIn = async folder =>
    (await Readable.from(store.list(folder)).toArray()).sort();

  test('a file is read whole or by range, until it is removed', async () => {
    await store.add('a/digits', Buffer.from('0123456789'));
    expect(await store.sizeOf('a/digits')).toBe(10);
    expect(await text(await store.read('a/digits'))).toBe('0123456789');
    expect(await text(await store.read('a/digits', { start: 2, end: 4 }))).toBe(
      '234',
    );
    await store.remove('a/digits');
    await store.remove('a/digits');
    expect(await store.sizeOf('a/digits')).toBeUndefined();
  });

  test('an empty file is a file', async () => {
    await store.add('a/empty', Readable.from([]));
    expect(await store.sizeOf('a/empty')).toBe(0);
  });

  test.each([100, LARGE])(
    'of rival contents of %i bytes the first stays',
    async bytes => {
      const key = `a/race-${bytes}`;
      const add = content => store.add(key, Readable.from([content]));
      const rivals = [1, 2, 3].map(() => randomBytes(bytes));
      const wins = await Promise.all(rivals.map(add));
      expect(wins.filter(Boolean)).toHaveLength(1);
      expect(await add(randomBytes(bytes))).toBe(false);
      const kept = await buffer(await store.read(key));
      expect(kept.equals(rivals[wins.indexOf(true)])).toBe(true);
    },
  );

  test.each([100, 2 * LARGE])(
    'an upload cut after %i bytes leaves nothing',
    async bytes => {
      const cut = new Error('The signal went.');
      async function* upload() {
        yield Buffer.alloc(bytes);
        throw cut;
      }
      await expect(store.add('cut/file', Readable.from(upload()))).rejects.toBe(
        cut,
      );
      await expect(
        store.add('cut/file', new Readable().destroy(cut)),
      ).rejects.toBe(cut);
      expect(await keysIn('cut')).toEqual([]);
    },
  );

  test('a folder lists its own files, at any depth', async () => {
    for (const key of ['b/1', 'b/c/d/2', 'bb/3'])
      await store.add(key, Buffer.from(key));
    await store.dropUnfinished('b', new Date(Date.now() + 60_000));
    expect(await keysIn('b')).toEqual(['b/1', 'b/c/d/2']);
    expect(await keysIn('none')).toEqual([]);
  });
});

test("a crash's unfinished upload is cleared from a bucket once it is old", async () => {
  const settings = await onBucket();
  const store = await open(settings);
  const Bucket = settings.S3_BUCKET;
  for (const Key of ['a/video', 'b/video']) {
    const { UploadId } = await seaweed.send(
      new CreateMultipartUploadCommand({ Bucket, Key }),
    );
    await seaweed.send(
      new UploadPartCommand({
        Bucket,
        Key,
        UploadId,
        PartNumber: 1,
        Body: 'a start',
      }),
    );
  }
  async function leftAfter(ms) {
    await store.dropUnfinished('a', new Date(Date.now() + ms));
    const { Uploads } = await seaweed.send(
      new ListMultipartUploadsCommand({ Bucket }),
    );
    return Uploads.map(upload => upload.Key).sort();
  }
  expect(await leftAfter(-60_000)).toEqual(['a/video', 'b/video']);
  expect(await leftAfter(60_000)).toEqual(['b/video']);
});

test.each([
  [{ S3_BUCKET: 'missing' }, 'Cannot use the bucket missing (404)'],
  [{ S3_SECRET_ACCESS_KEY: 'mistyped' }, '(403)'],
  [{ SECRET_KEY: '' }, 'With an S3 store, set SECRET_KEY to'],
  [{ PUBLIC_URL: '' }, 'With an S3 store, set PUBLIC_URL to'],
  [{ S3_BUCKET: '' }, 'With an S3 store, set S3_BUCKET to'],
])('%o is refused at the start', async (wrong, sentence) => {
  await expect(open({ ...(await onBucket()), ...wrong })).rejects.toThrow(
    sentence,
  );
});

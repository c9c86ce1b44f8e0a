import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '@unbolt/data/photos/schema';
import { GRANT_PERIOD_MS, photoUrl } from '@unbolt/data/photos/url';
import { newId } from '@unbolt/data/records/record';
import { requestFor } from '@unbolt/data/request';

import { newYard } from '../../support/newYard';
import { addPhoto, redAndBlue } from '../../support/photos';
import { startRealServer } from '../../support/realServer';

const server = await startRealServer();
afterAll(server.stop);
const { owner, add, addItem, addDonor, reread, remove } = await newYard(server);

const grantOf = async client => (await client.call('getPhotoGrant')).grant;

async function load({ id }, { size = 'display', grant, headers } = {}) {
  const response = await fetch(
    server.url + photoUrl(grant ?? (await grantOf(owner)), id, size),
    { headers },
  );
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

const newPhoto = async file =>
  (await addPhoto(owner, await addItem(), { file })).photos[0];

test('a sideways JPEG is kept upright in two sizes, without its location', async () => {
  const file = await sharp(await redAndBlue(2000, 1500).png().toBuffer())
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 10/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const photo = await newPhoto(file);
  expect(photo).toMatchObject({ rotation: 0, width: 1080, height: 1440 });
  for (const [size, height] of [
    ['display', 1440],
    ['thumbnail', 320],
  ]) {
    const image = sharp((await load(photo, { size })).bytes);
    const kept = await image.metadata();
    expect([kept.height, kept.orientation, kept.exif]).toEqual([
      height,
      undefined,
      undefined,
    ]);
    const [red] = await image
      .extract({ left: kept.width - 1, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(200);
  }
});

test.for(['png', 'webp'])(
  'a %s is taken whatever type it claims',
  async format => {
    const photo = await newPhoto(
      await redAndBlue().toFormat(format).toBuffer(),
    );
    expect(await sharp((await load(photo)).bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 80,
    });
  },
);

test.for(['p3', 'cmyk'])('a photo in %s colours stays red', async profile => {
  const file = await redAndBlue().withIccProfile(profile).jpeg().toBuffer();
  const { bytes } = await load(await newPhoto(file));
  const [red, green] = await sharp(bytes).raw().toBuffer();
  const [wantedRed, wantedGreen] = await sharp(file).raw().toBuffer();
  expect((await sharp(bytes).metadata()).hasProfile).toBe(false);
  expect(Math.hypot(red - wantedRed, green - wantedGreen)).toBeLessThan(8);
});

test('a bad file is refused by its fault, and leaves nothing behind', async () => {
  const item = await addPhoto(owner, await addItem());
  const jpeg = await redAndBlue(800, 600).jpeg().toBuffer();
  const huge = Buffer.from(jpeg);
  huge.writeUInt32BE(0x7000_7000, huge.indexOf('ffc0', 0, 'hex') + 5);
  const filesBefore = await readdir(server.mediaDir, { recursive: true });
  for (const [code, file] of [
    ['photo_heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    [
      'photo_wrong_type',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
    ['photo_wrong_type', Buffer.alloc(0)],
    ['photo_broken', jpeg.subarray(0, 20)],
    ['photo_broken', jpeg.subarray(0, jpeg.length / 2)],
    ['photo_too_many_pixels', huge],
    ['photo_too_large', Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ]) {
    const { body } = await owner.attempt('addItemPhoto', {
      id: item.id,
      photoId: newId(),
      file,
    });
    expect(body.code).toBe(code);
  }
  expect(await reread(item)).toEqual(item);
  expect(await readdir(server.mediaDir, { recursive: true })).toEqual(
    filesBefore,
  );
});

test('an upload that may not happen is refused before its body is sent', async () => {
  const full = await addItem();
  await Promise.all(
    Array.from({ length: MAX_PHOTOS }, () => addPhoto(owner, full)),
  );
  for (const [code, { token }, { id }] of [
    ['session_expired', { token: 'none' }, full],
    ['forbidden', await add('sales'), full],
    ['not_found', (await newYard(server)).owner, full],
    ['item_deleted', owner, await remove(await addItem())],
    ['too_many_photos', owner, full],
  ]) {
    const { method, url } = requestFor('addItemPhoto', {
      id,
      photoId: newId(),
    });
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'image/jpeg',
      'content-length': 1000,
    };
    const upload = request(server.url + url, { method, headers });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    expect((await json(response)).code).toBe(code);
    upload.destroy();
  }
});

test.for([
  ['Item', addItem],
  ['Donor', addDonor],
])(
  'every change to the photos of a %s can be repeated',
  async ([kind, addCard]) => {
    const { id } = await addCard();
    const [a, b, c, d] = [newId(), newId(), newId(), newId()];
    for (const photoId of [a, b, a, c, d])
      await addPhoto(owner, { id }, { route: `add${kind}Photo`, photoId });
    for (let round = 0; round < 2; round++) {
      await owner.call(`rotate${kind}Photo`, { id, photoId: a, rotation: 90 });
      await owner.call(`remove${kind}Photo`, { id, photoId: b });
      await owner.call(`order${kind}Photos`, { id, photoIds: [c, b, a] });
      expect((await owner.call(`get${kind}`, { id })).photos).toMatchObject([
        { id: c, rotation: 0 },
        { id: a, rotation: 90 },
        { id: d },
      ]);
    }
  },
);

test("a photo and a colleague's edit made at once both stay", async () => {
  const item = await addItem();
  await Promise.all([
    addPhoto(owner, item),
    owner.attempt('saveItem', { id: item.id, baseVersion: 1, price: 500 }),
  ]);
  await owner.attempt('saveItem', {
    id: item.id,
    baseVersion: 1,
    maker: 'KYB',
  });
  expect(await reread(item)).toMatchObject({
    price: 500,
    maker: 'KYB',
    photos: [{ width: 80 }],
  });
});

test('a copy keeps its picture whatever happens to the original', async () => {
  const { id, photos } = await addPhoto(owner, await addItem());
  const { bytes } = await load(photos[0]);
  const photoId = photos[0].id;
  const [copy] = (await owner.call('duplicateItem', { id, copyIds: [newId()] }))
    .data;
  await owner.call('rotateItemPhoto', { id, photoId, rotation: 180 });
  await owner.call('removeItemPhoto', { id, photoId });
  const file = await redAndBlue(20, 20).jpeg().toBuffer();
  expect((await addPhoto(owner, { id }, { photoId, file })).photos).toEqual(
    photos,
  );
  expect((await reread(copy)).photos).toEqual(photos);
  expect((await load(photos[0])).bytes).toEqual(bytes);
});

test('a photo is served by ranges', async () => {
  const photo = await newPhoto();
  const { bytes } = await load(photo);
  const part = await load(photo, { headers: { range: 'bytes=10-19' } });
  expect(part).toMatchObject({ status: 206, bytes: bytes.subarray(10, 20) });
  expect(part.headers.get('content-range')).toBe(`bytes 10-19/${bytes.length}`);
  expect(
    (await load(photo, { headers: { range: 'bytes=999999-' } })).status,
  ).toBe(416);
});

test("a grant opens only its company's photos, stays the same for a while, and expires", async () => {
  server.clock.set('2031-01-01T10:01:00Z');
  const photo = await newPhoto();
  const grant = await grantOf(owner);
  const stranger = (await newYard(server)).owner;
  const theirs = await grantOf(stranger);
  const statusWith = async grant => (await load(photo, { grant })).status;
  expect(await statusWith(theirs)).toBe(404);
  for (const wrong of [
    '',
    owner.token,
    theirs.replace(stranger.companyId, owner.companyId),
  ]) {
    expect(await statusWith(wrong)).toBe(403);
  }

  server.clock.advance(GRANT_PERIOD_MS / 2);
  expect(await grantOf(owner)).toBe(grant);
  server.clock.advance(GRANT_PERIOD_MS);
  expect((await load(photo, { grant })).headers.get('cache-control')).toMatch(
    /^private, max-age=1\d{3},/,
  );
  server.clock.advance(GRANT_PERIOD_MS);
  expect(await statusWith(grant)).toBe(403);
});

test("a removed member's grant stops at once", async () => {
  const photo = await newPhoto();
  const clerk = await add('sales');
  const grant = await grantOf(clerk);
  expect((await load(photo, { grant })).status).toBe(200);

  const { memberships } = await clerk.call('getAccount');
  await owner.call('removeMember', { id: memberships[0].id });
  expect((await load(photo, { grant })).status).toBe(404);
  expect((await load(photo)).status).toBe(200);
});

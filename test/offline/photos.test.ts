import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { withEdits } from '@app/data/photos/edits';

import { addPhoto, redAndBlue } from '../support/photos';
import { eventually } from './handset';
import { yardsOnRealServer } from './yard';

const newYard = yardsOnRealServer();

const jpeg = await redAndBlue().jpeg().toBuffer();
const newShot = (bytes = jpeg) => ({
  id: newId(),
  width: 80,
  height: 60,
  bytes,
});
const idsOf = photos => photos.map(({ id }) => id);
const queueOf = phone => phone.runtime.workspace().photos;
const editsOf = phone => phone.state.sync.photoEdits;
const isUpload = ({ method, url }) =>
  method === 'put' && url.includes('/photos/');
const allSent = phone =>
  eventually(() => {
    expect(editsOf(phone)).toEqual([]);
    expect(phone.storage.photoFiles.size).toBe(0);
  });

async function doorOnPhone() {
  const yard = await newYard();
  const { id } = await yard.owner.create('saveItem', { name: 'Door' });
  const phone = await yard.phoneOf(yard.owner);
  const onServer = async (card = id) =>
    (await yard.owner.call('getItem', { id: card })).photos;
  return { ...yard, id, phone, onServer };
}

test('photos of a part made offline follow it after a restart, as they were shown', async () => {
  const { phone, onServer } = await doorOnPhone();
  phone.setOffline(true);
  const { id } = await phone.save('saveItem', { id: newId(), name: 'Hood' });
  const shots = [newShot(), newShot(), newShot()];
  const [first, second, third] = idsOf(shots);
  await queueOf(phone).attach('item', id, shots);
  await queueOf(phone).attach('item', id, shots);
  for (const change of [
    { action: 'rotate', photoId: first, rotation: 90 },
    { action: 'rotate', photoId: first, rotation: 180 },
    { action: 'order', photoIds: [third, first, second] },
    { action: 'remove', photoId: second },
  ]) {
    await queueOf(phone).change('item', id, change);
  }
  await eventually(() => expect(phone.storage.photoFiles.size).toBe(2));
  await phone.restart();

  const expected = [
    { id: third, rotation: 0 },
    { id: first, rotation: 180 },
  ];
  expect(withEdits([], editsOf(phone))).toMatchObject(expected);
  phone.setOffline(false);
  await allSent(phone);
  expect(await onServer(id)).toMatchObject(expected);
  expect(phone.requests.filter(isUpload)).toHaveLength(2);
});

test('a lost reply neither adds a photo twice nor turns it twice', async () => {
  const { id, phone, onServer } = await doorOnPhone();
  const seen = new Set();
  phone.meddle = async ({ url }, deliver) => {
    const reply = await deliver();
    if (!url.includes('/photos/') || seen.has(url)) return reply;
    seen.add(url);
    throw new Error('The reply was lost.');
  };
  const shot = newShot();
  await queueOf(phone).attach('item', id, [shot]);
  await queueOf(phone).change('item', id, {
    action: 'rotate',
    photoId: shot.id,
    rotation: 90,
  });

  await allSent(phone);
  expect(seen.size).toBe(2);
  expect(await onServer()).toMatchObject([{ id: shot.id, rotation: 90 }]);
});

test('a hanging upload holds up no other write, and can be cancelled', async () => {
  const { owner, id, phone, onServer } = await doorOnPhone();
  const [old] = (await addPhoto(owner, { id })).photos;
  const [slow, next] = [newShot(), newShot()];
  phone.meddle = (request, deliver) => {
    if (!isUpload(request) || !request.url.includes(slow.id)) return deliver();
    request.onUploadProgress({ progress: 0.4 });
    return new Promise((_, reject) => (request.signal.onabort = reject));
  };
  await queueOf(phone).attach('item', id, [slow, next]);
  await eventually(() => expect(phone.state.sync.uploading.share).toBe(0.4));

  await phone.save('saveItem', { id, price: 4200 });
  expect(await owner.call('getItem', { id })).toMatchObject({ price: 4200 });
  await queueOf(phone).change('item', id, {
    action: 'rotate',
    photoId: old.id,
    rotation: 270,
  });
  await eventually(async () =>
    expect(await onServer()).toMatchObject([{ rotation: 270 }]),
  );

  await queueOf(phone).change('item', id, {
    action: 'remove',
    photoId: slow.id,
  });
  await allSent(phone);
  expect(idsOf(await onServer())).toEqual([old.id, next.id]);
});

test('a photo that is refused, or that crashes the server, blocks no other', async () => {
  const { id, phone, onServer } = await doorOnPhone();
  const [broken, cursed, good] = [
    newShot(jpeg.subarray(0, 40)),
    newShot(),
    newShot(),
  ];
  phone.meddle = ({ url }, deliver) =>
    url.includes(cursed.id)
      ? { status: 500, data: { code: 'server_fault', status: 500 } }
      : deliver();
  await queueOf(phone).attach('item', id, [broken, cursed, good]);
  await eventually(() =>
    expect(editsOf(phone).map(edit => edit.refusal?.code)).toEqual([
      'photo_broken',
      undefined,
    ]),
  );
  expect(idsOf(await onServer())).toEqual([good.id]);

  phone.meddle = (_, deliver) => deliver();
  await queueOf(phone).change('item', id, {
    action: 'remove',
    photoId: broken.id,
  });
  await allSent(phone);
  expect(idsOf(await onServer())).toEqual([good.id, cursed.id]);
});

test('a photo that a proxy refuses is kept for a retry', async () => {
  const { id, phone, onServer } = await doorOnPhone();
  phone.meddle = (request, deliver) =>
    isUpload(request) ? { status: 413, data: '<html>' } : deliver();
  await queueOf(phone).attach('item', id, [newShot()]);
  await eventually(() =>
    expect(editsOf(phone)[0].refusal.code).toBe('too_large'),
  );

  phone.meddle = (_, deliver) => deliver();
  await queueOf(phone).retry(editsOf(phone)[0]);
  await allSent(phone);
  expect(await onServer()).toHaveLength(1);
});

test('two tabs send each photo once, and only as its author', async () => {
  const { owner, add, id, phone, start, onServer } = await doorOnPhone();
  const shots = [newShot(), newShot(), newShot()];
  phone.setOffline(true);
  await eventually(() => expect(phone.state.connectivity.isOnline).toBe(false));
  await queueOf(phone).attach('item', id, shots);
  await phone.runtime.client.signOut();
  phone.setOffline(false);
  await phone.signIn(await add('manager'));
  await phone.downloaded();
  expect(editsOf(phone)).toEqual([]);
  expect(await onServer()).toEqual([]);

  const tab = await start(phone.storage);
  await phone.runtime.client.signOut();
  await phone.signIn(owner);
  await allSent(phone);
  await allSent(await tab.ready());
  expect(idsOf(await onServer())).toEqual(idsOf(shots));
  expect([...phone.requests, ...tab.requests].filter(isUpload)).toHaveLength(3);
});

test('a photo is not called queued when the disk refuses it', async () => {
  const { id, phone } = await doorOnPhone();
  phone.storage.photos.keep = () => Promise.reject(new Error('Disk full.'));
  await expect(queueOf(phone).attach('item', id, [newShot()])).rejects.toThrow(
    'storage_failed',
  );
  expect(editsOf(phone)).toEqual([]);
});

test('photos wait for a refused new part, and are discarded with it', async () => {
  const { phone } = await doorOnPhone();
  phone.setOffline(true);
  const { id } = await phone.save('saveItem', {
    id: newId(),
    name: 'Hood',
    donorId: newId(),
  });
  await queueOf(phone).attach('item', id, [newShot()]);
  phone.setOffline(false);
  await eventually(() => expect(phone.unsent[0].refusal).toBeDefined());

  await phone.runtime.workspace().discard(phone.unsent[0]);
  await allSent(phone);
  expect(phone.requests.filter(isUpload)).toEqual([]);
});

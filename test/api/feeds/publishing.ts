import sharp from 'sharp';
import { expect, test } from 'vitest';

import { publish, pull } from '../../support/feeds';
import { newYard } from '../../support/newYard';
import { addPhoto } from '../../support/photos';

const articlesAt = async ({ url }) => (await pull(url))('part/id');
async function statusOf(url) {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

export function publishingTests(server) {
  test('a feed has the priced stock of its group, and says why not the rest', async () => {
    const { owner, ...yard } = await newYard(server);
    const add = (article, fields) =>
      yard.addItem({ article, price: 100, exportGroup: 'Doors', ...fields });
    await add('in');
    await add('own price', { price: 0, marketplacePrices: { drom: 100 } });
    await add('unpriced', { price: 0, marketplacePrices: { avito: 100 } });
    await add('zeroed', { marketplacePrices: { drom: 0 } });
    const deal = await yard.reserve(await add('reserved', { price: 0 }));
    await yard.sell(await add('sold'));
    await yard.post({ type: 'write_off', reason: 'Rust' }, [
      await add('rusty'),
    ]);
    await yard.remove(await add('deleted'));
    const loose = await add('loose', { exportGroup: '' });

    const doors = await publish(owner, { exportGroup: 'Doors' });
    const ungrouped = await publish(owner, { exportGroup: '' });
    expect(await articlesAt(doors)).toEqual(['in', 'own price']);
    expect(await articlesAt(ungrouped)).toEqual(['loose']);
    expect(await articlesAt(await publish(owner))).toHaveLength(3);

    const feedId = doors.id;
    const leftOut = async reason =>
      (await owner.all('listLeftOutParts', { feedId, reason, limit: 2 })).map(
        row => `${row.item.article}: ${row.reason}`,
      );
    expect(await leftOut()).toEqual([
      'rusty: written_off',
      'sold: sold',
      'reserved: reserved',
      'zeroed: no_price',
      'unpriced: no_price',
    ]);
    expect(await leftOut('sold')).toEqual(['sold: sold']);
    expect(await owner.call('countFeedParts', { feedId })).toMatchObject({
      published: 2,
      leftOut: [{ reason: 'no_price', count: 2 }, {}, {}, {}],
    });

    await owner.call('stepBackDeal', { id: deal.id, version: deal.version });
    await owner.call('repriceItems', { ids: [deal.lines[0].itemId], price: 1 });
    await owner.call('groupItems', { ids: [loose.id], exportGroup: 'Doors' });
    expect(await articlesAt(doors)).toEqual([
      'in',
      'own price',
      'reserved',
      'loose',
    ]);
    expect(await articlesAt(ungrouped)).toEqual([]);
    expect(await owner.call('listExportGroups')).toEqual({
      groups: [{ name: 'Doors', count: 6 }],
    });
  });

  test('a photo is public, and upright, only while its part is published', async () => {
    const { owner, addItem, reserve } = await newYard(server);
    const part = await addPhoto(owner, await addItem({ price: 100 }));
    const photoId = part.photos[0].id;
    await owner.call('rotateItemPhoto', { id: part.id, photoId, rotation: 90 });
    const { id, url } = await publish(owner);
    const [photoUrl] = (await pull(url))('photoUrl');
    const photo = sharp(await (await fetch(photoUrl)).arrayBuffer());
    expect(await photo.metadata()).toMatchObject({ width: 60, height: 80 });

    for (const [change, status] of [
      [{ paused: true }, 404],
      [{ paused: false, exportGroup: 'Other' }, 404],
      [{ exportGroup: null }, 200],
    ]) {
      await owner.call('saveFeed', { id, ...change });
      expect(await statusOf(photoUrl)).toBe(status);
    }
    await reserve(part);
    expect(await statusOf(photoUrl)).toBe(404);
  });

  test('a link outlasts edits and a pause, until it is replaced or deleted', async () => {
    const { owner } = await newYard(server);
    const { id, url } = await publish(owner);
    await owner.call('saveFeed', { id, paused: true, exportGroup: 'Doors' });
    expect(await statusOf(url)).toBe(403);
    await owner.call('saveFeed', { id, paused: false });
    expect(await statusOf(url)).toBe(200);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
    await owner.refusal('saveFeed', { id, marketplace: 'yandex' });

    await owner.call('replaceFeedLink', { id });
    const { url: newUrl } = await owner.call('getFeedLink', { feedId: id });
    expect([await statusOf(url), await statusOf(newUrl)]).toEqual([404, 200]);
    expect(JSON.stringify(await owner.changesAfter())).not.toContain(
      newUrl.slice(-36, -4),
    );
    await owner.call('deleteFeed', { id });
    expect(await statusOf(newUrl)).toBe(404);
  });
}

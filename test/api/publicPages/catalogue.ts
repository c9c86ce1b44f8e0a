import sharp from 'sharp';
import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { send } from '../../support/apiClient';
import { privateFacts } from '../../support/kits';
import { addPhoto } from '../../support/photos';
import { newShop, outcome } from './shop';

export function catalogueTests(server) {
  const fetchPhoto = url => server.app.inject({ url });

  test('pages that are off answer exactly as an unknown address does', async () => {
    const { owner, visit, request, offer } = await newShop(server);
    const { cover } = (await visit('getShopKit', { id: offer.id })).body;
    const unknown = (await visit('getShop', { slug: 'nobody' })).body;
    expect((await visit('listBuyerMessages')).body).toEqual(unknown);

    async function expectClosed() {
      for (const answer of [
        await visit('getShop'),
        await visit('listShopKits'),
        await visit('getShopKit', { id: offer.id }),
        await request(),
      ]) {
        expect([answer.status, answer.body]).toEqual([404, unknown]);
      }
      expect((await fetchPhoto(cover.display)).json()).toEqual(unknown);
    }
    await owner.call('saveSite', { hasCatalogue: false });
    await expectClosed();
    await owner.call('saveSite', { hasCatalogue: true, hasChat: true });
    await owner.call('saveCompany', { enabledSections: ['stock'] });
    await expectClosed();
  });

  test("an address is readable, starts closed, and stays its company's", async () => {
    const named = async () =>
      (await server.newCompany({ name: 'Разборка «Южная»' })).owner;
    const [first, second] = [await named(), await named()];
    const slug = 'razborka-yuzhnaya';
    expect(await first.call('getSite')).toEqual({
      slug,
      hasCatalogue: false,
      hasChat: false,
      origin: server.url,
    });
    await first.call('saveSite', { hasChat: true });
    expect((await second.call('saveSite', {})).slug).toBe(`${slug}-2`);

    await first.call('saveSite', { slug: ' South ' });
    expect((await send(server.url, 'getShop', { slug })).body.slug).toBe(
      'south',
    );
    for (const [typed, code] of [
      [slug, 'taken'],
      ['a/b c', 'not_slug'],
    ]) {
      const { errors } = await second.refusal('saveSite', { slug: typed });
      expect(errors).toMatchObject([{ field: 'slug', code }]);
    }
  });

  test('a kit shows its car and parts, and nothing private', async () => {
    const { visit, offer, parts, donor } = await newShop(server);
    const kit = (await visit('getShopKit', { id: offer.id })).body;
    expect(kit).toMatchObject({
      price: 2_000_000,
      partsTotal: 2_600_000,
      car: { make: 'Toyota', model: 'Camry', year: 2008 },
      parts: [{ name: 'Hood' }, { name: 'Bumper' }, { name: 'Grille' }],
    });
    const sent = JSON.stringify([
      kit,
      (await visit('listShopKits')).body,
      (await visit('getShop')).body,
    ]);
    for (const fact of [
      ...Object.values(privateFacts),
      donor.id,
      parts[0].id,
    ]) {
      expect(sent).not.toContain(fact);
    }
  });

  test('it is searched by title, car and part, and paged', async () => {
    const { owner, titles, visit, donor, parts } = await newShop(server);
    await owner.create('saveKitOffer', {
      donorId: donor.id,
      title: 'Решётка',
      itemIds: [parts[2].id],
      price: 100,
    });
    expect(await titles({ q: 'camry' })).toEqual(['Решётка', 'Front end']);
    expect(await titles({ q: 'решетка' })).toEqual(['Решётка']);
    expect(await titles({ q: 'hood front toyota' })).toEqual(['Front end']);
    expect(await titles({ q: privateFacts.vin })).toEqual([]);
    const cursor = (await visit('listShopKits', { limit: 1 })).body.nextCursor;
    expect(await titles({ cursor })).toEqual(['Front end']);
  });

  test('an offer reserves nothing, and is out of the catalogue while a part is away', async () => {
    const { owner, offer, parts, titles, ...yard } = await newShop(server);
    const missing = async () =>
      (await owner.call('getKitOffer', { id: offer.id })).missing.map(
        part => part.name,
      );

    const { id, version } = await yard.reserve(parts[1]);
    expect([await titles(), await missing()]).toEqual([[], ['Bumper']]);
    expect(outcome(await yard.request())).toBe('422 kit_gone');
    await owner.call('stepBackDeal', { id, version });
    expect([await titles(), await missing()]).toEqual([['Front end'], []]);

    await yard.remove(parts[1]);
    await owner.call('saveItem', { id: parts[2].id, donorId: null });
    expect([await titles(), await missing()]).toEqual([
      [],
      ['Bumper', 'Grille'],
    ]);
    await yard.edit({ itemIds: [parts[0].id, parts[0].id] });
    expect((await yard.visit('listShopKits')).body.data).toMatchObject([
      { partCount: 1 },
    ]);
    const itemIds = [parts[0].id, parts[2].id];
    expect(
      await owner.refusal('saveKitOffer', { id: offer.id, itemIds }),
    ).toMatchObject({
      code: 'kit_other_donor',
      params: { name: 'Grille' },
    });
  });

  test("only a published kit's photos are public, and they come upright", async () => {
    const { owner, offer, donor, parts, ...shop } = await newShop(server);
    const photos = async () =>
      (await shop.visit('getShopKit', { id: offer.id })).body.photos;
    const photoId = parts[0].photos[0].id;
    await owner.call('rotateItemPhoto', {
      id: parts[0].id,
      photoId,
      rotation: 90,
    });
    const [carPhotoId, otherId] = [newId(), newId()];
    await addPhoto(owner, donor, {
      route: 'addDonorPhoto',
      photoId: carPhotoId,
    });
    await addPhoto(owner, await shop.addItem(), { photoId: otherId });

    const [{ display }, ...others] = await photos();
    expect(others).toEqual([]);
    const picture = sharp((await fetchPhoto(display)).rawPayload);
    expect(await picture.metadata()).toMatchObject({ width: 60, height: 80 });
    const statusOf = async id =>
      (await fetchPhoto(display.replace(`${photoId}-90`, `${id}-0`)))
        .statusCode;
    expect(await statusOf(carPhotoId)).toBe(404);

    await shop.edit({ showsCar: true });
    expect([await statusOf(carPhotoId), await statusOf(otherId)]).toEqual([
      200, 404,
    ]);
    for (const fields of [
      { published: false },
      { published: true, archived: true },
    ]) {
      await shop.edit(fields);
      expect(await shop.titles()).toEqual([]);
      expect((await fetchPhoto(display)).statusCode).toBe(404);
    }
  });
}

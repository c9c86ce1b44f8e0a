import { expect, test } from 'vitest';

import { publish, readXml } from '../../support/feeds';
import { newYard } from '../../support/newYard';
import { addPhoto } from '../../support/photos';

const avito = {
  marketplace: 'avito',
  address: 'Ул. <1>',
  sparePartType: 'Автосвет',
};

export async function formatTests(server) {
  const { owner, addDonor, addItem } = await newYard(server);
  const donor = await addDonor({
    year: 2008,
    color: 'Silver',
    vin: 'SECRETVIN',
    plate: 'SECRET1',
    note: 'secret',
    purchaseCost: 7654321_00,
  });
  const lamp = await addItem({
    article: '007"&',
    name: 'Фара <b>',
    side: 'left',
    frontRear: 'front',
    oemNumber: '81150 33671, 81150-06320',
    crossNumbers: ['A1', 'B2'],
    marking: 'H11',
    textBlock: 'Целая ]]> &amp;\x01\uffff🔧\r\nс блоком',
    price: 9000_50,
    cost: 7654321_00,
    marketplacePrices: { avito: 9500_00 },
    donorId: donor.id,
  });
  await addPhoto(owner, lamp);
  await owner.create('addComment', { itemId: lamp.id, text: 'secret' });

  const title = 'Фара <b>, спереди слева Toyota Camry 2008';
  const description =
    'Целая ]]> &amp;  🔧\r\nс блоком\n\nСнято с: Toyota Camry 2008\nАртикул: 007"&';
  const photo = expect.stringMatching(/^http:.*-0\.jpg$/);

  async function expectFeed(fields, wanted) {
    const xml = await (await fetch((await publish(owner, fields)).url)).text();
    const at = readXml(xml);
    for (const [path, text] of Object.entries(wanted)) {
      expect(at(path), path).toEqual([text]);
    }
    expect(xml).not.toMatch(/secret|7654321/i);
  }

  test('Drom', () =>
    expectFeed(
      { marketplace: 'drom' },
      {
        'parts/part/id': '007"&',
        title,
        price: '9001',
        condition: 'Б/у',
        partname: 'Фара <b>',
        leftRight: 'left',
        frontRear: 'front',
        color: 'Silver',
        marking: 'H11',
        analogsNumbers: 'A1, B2',
        'photoUrls/photoUrl': photo,
        description,
      },
    ));

  test('Avito', () =>
    expectFeed(
      {
        ...avito,
        tags: [
          { name: 'AdType', value: 'Товар от производителя' },
          { name: 'ManagerName', value: 'A & B' },
        ],
      },
      {
        'Ads@formatVersion': '3',
        'Ads@target': 'Avito.ru',
        'Ads/Ad/Id': '007"&',
        Address: 'Ул. <1>',
        Category: 'Запчасти и аксессуары',
        AdType: 'Товар от производителя',
        SparePartType: 'Автосвет',
        ManagerName: 'A & B',
        Title: title,
        Description: description,
        Price: '9500',
        Condition: 'Б/у',
        Brand: 'Toyota',
        OEM: '8115033671',
        'Images/Image@url': photo,
      },
    ));

  test('YML', () =>
    expectFeed(
      { marketplace: 'yandex', partUrl: 'https://shop.example/p/{article}' },
      {
        'yml_catalog/shop/name': 'North Yard',
        'shop/url': 'https://shop.example',
        'currencies/currency@id': 'RUB',
        'categories/category@id': '1',
        'offers/offer@id': '007"&',
        'offer/name': title,
        price: '9000.50',
        categoryId: '1',
        'offer/url': 'https://shop.example/p/007%22%26',
        picture: photo,
        vendor: 'Toyota',
      },
    ));

  const tagged = (...names) => ({
    tags: names.map(name => ({ name, value: 'x' })),
  });
  test.for([
    [{ address: ' ' }, 'address', 'required'],
    [{ sparePartType: '' }, 'sparePartType', 'required'],
    [tagged('a><b'), 'tags.0.name', 'not_tag_name'],
    [tagged('price'), 'tags.0.name', 'own_tag'],
    [tagged('Make', 'Make'), 'tags.1.name', 'taken'],
  ])('Avito refuses %j', async ([fields, field, code]) => {
    const id = crypto.randomUUID();
    const { errors } = await owner.refusal('saveFeed', {
      id,
      ...avito,
      ...fields,
    });
    expect(errors).toMatchObject([{ field, code }]);
  });
}

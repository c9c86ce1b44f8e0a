import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { newYard } from '../../support/newYard';
import { addPhoto } from '../../support/photos';

export function intakeTests(server) {
  test('an intake keeps its stage and place for whoever resumes it', async () => {
    const { owner, add, addDonor, addShelves, addWarehouse } =
      await newYard(server);
    const worker = await add('warehouse');
    const shed = await addWarehouse();
    const [shelf] = await addShelves(['B-1'], shed.id);
    const { id } = await worker.create('saveIntake', {
      donorId: (await addDonor()).id,
    });
    await worker.call('saveIntake', { id, shelfId: shelf.id });
    await worker.call('saveIntake', { id, stage: 'price' });
    expect(
      await worker.all('listIntakes', { open: true, mine: true }),
    ).toMatchObject([
      {
        id,
        stage: 'price',
        warehouseId: shed.id,
        shelfId: shelf.id,
        car: { model: 'Camry' },
        points: 0,
      },
    ]);
    expect(await owner.all('listIntakes', { mine: true })).toEqual([]);
    await owner.call('saveIntake', { id, stage: 'done' });
    expect(await worker.all('listIntakes', { open: true })).toEqual([]);
  });

  test("points follow the cards, go to their creator, and count by the company's days", async () => {
    server.clock.set('2031-03-01T13:30:00Z');
    const { owner, add, addDonor, addItem, remove } = await newYard(server);
    const worker = await add('warehouse');
    const { id: intakeId } = await worker.create('saveIntake', {
      donorId: (await addDonor()).id,
    });
    const takeIn = name => worker.create('saveItem', { name, intakeId });
    let door = await takeIn('Door');
    for (let count = 0; count < 3; count++) door = await addPhoto(owner, door);
    await remove(await takeIn('Mistake'));
    await worker.call('duplicateItem', { id: door.id, copyIds: [newId()] });
    const hood = await addItem({ intakeId });
    server.clock.set('2031-03-01T14:30:00Z');
    const copyId = newId();
    await worker.call('duplicateItem', {
      id: hood.id,
      copyIds: [copyId],
      intakeId,
    });

    expect(await worker.call('getIntake', { id: intakeId })).toMatchObject({
      itemIds: [door.id, hood.id, copyId],
      points: 4,
    });
    expect(
      await worker.all('listIntakeItems', { id: intakeId, limit: 2 }),
    ).toHaveLength(3);
    const points = async (client, to) =>
      (await client.all('listPoints', { from: '2031-03-01', to })).map(row => [
        row.name,
        row.items,
        row.points,
      ]);
    expect(await points(owner, '2031-03-01')).toEqual([
      ['Test warehouse', 1, 2],
      ['Test owner', 1, 1],
    ]);
    expect(await points(worker, '2031-03-02')).toEqual([
      ['Test warehouse', 2, 3],
    ]);
    await worker.call('removeItemPhoto', {
      id: door.id,
      photoId: door.photos[0].id,
    });
    expect(await points(worker, '2031-03-02')).toEqual([
      ['Test warehouse', 2, 2],
    ]);
  });

  test("suggestions come from the model's other cars, with the prices asked and got", async () => {
    const { owner, addDonor, addItem, pay, remove } = await newYard(server);
    const [first, second, otherBody, otherModel, donor] = [
      await addDonor({ body: 'ACV40' }),
      await addDonor({ body: 'ACV40', model: 'CAMRY' }),
      await addDonor({ body: 'ASV50' }),
      await addDonor({ model: 'Camry Gracia' }),
      await addDonor({ body: 'ACV40' }),
    ].map(({ id }) => ({ donorId: id }));
    const light = { name: 'Headlight', side: 'left' };
    const sold = await addItem({
      ...first,
      ...light,
      oemNumber: '8115033',
      price: 9000,
    });
    await addItem({ ...second, ...light, oemNumber: '81150-33', price: 9500 });
    await addItem({
      ...otherBody,
      ...light,
      name: 'headlight',
      oemNumber: '81150-06',
      price: 20_000,
    });
    await addItem({ ...first, name: 'Hood' });
    await addItem({ ...donor, name: 'hood' });
    await addItem({ ...otherModel, name: 'Roof rail' });
    await remove(await addItem({ ...first, name: 'Mistake' }));
    const step = (name, { id, version }) => owner.call(name, { id, version });
    const deal = await owner.create('saveDeal', {
      lines: [{ itemId: sold.id, price: 8200 }],
    });
    await step('issueDeal', await pay(await step('reserveDeal', deal)));

    expect(
      await owner.all('listSuggestedParts', { id: donor.donorId }),
    ).toMatchObject([
      {
        ...light,
        oemNumbers: ['81150-33', '81150-06'],
        askedPrice: 9500,
        soldPrice: 8200,
        cars: 3,
        isGiven: false,
      },
      {
        name: 'Hood',
        askedPrice: null,
        soldPrice: null,
        cars: 1,
        isGiven: true,
      },
    ]);
    expect((await owner.call('listPartNames')).names).toEqual([
      'Headlight',
      'Hood',
      'Roof rail',
    ]);
  });
}

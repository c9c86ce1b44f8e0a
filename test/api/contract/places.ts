import { expect, test } from 'vitest';

import { shelfRange } from '@unbolt/data/warehouses/shelfRange';

import { newYard } from '../../support/newYard';

const codesOf = shelves => shelves.map(shelf => shelf.code);

export function placeTests(server) {
  test('shelves are made in bulk, passing over those that the warehouse has', async () => {
    const { owner, addShelves, addItem } = await newYard(server);
    const [kept, archived] = await addShelves(['s-2', 'S-3']);
    await addItem({ shelfId: kept.id });
    await owner.call('saveShelf', { id: archived.id, archived: true });

    const added = await addShelves(shelfRange('S-1', 'S-40'));

    expect(added).toHaveLength(39);
    const shelves = await owner.all('listShelves', { limit: 15 });
    expect(codesOf(shelves)).toEqual([
      'S-1',
      's-2',
      ...shelfRange('S-3', 'S-40'),
    ]);
    expect(shelves.slice(1, 3)).toMatchObject([
      { id: kept.id, itemCount: 1 },
      { id: archived.id, itemCount: 0 },
    ]);
    expect(codesOf(await owner.all('listShelves', { q: 's4' }))).toEqual([
      'S-4',
      'S-40',
    ]);
  });

  test('one code from another warehouse refuses a whole batch of shelves', async () => {
    const { owner, addShelves, addWarehouse } = await newYard(server);
    await addShelves(['S-02'], (await addWarehouse()).id);

    await expect(addShelves(['S-01', 'S-02'])).rejects.toThrow(
      'S-02 is already in use.',
    );
    expect(codesOf(await owner.all('listShelves'))).toEqual(['S-02']);
  });

  test('renaming a shelf renames it on its parts and frees the old code', async () => {
    const { owner, addShelves, addItem, reread } = await newYard(server);
    const [{ id }] = await addShelves(['S-01']);
    const item = await addItem({ shelfId: id });

    await owner.call('saveShelf', { id, code: 'R-01' });

    expect((await reread(item)).shelfCode).toBe('R-01');
    const find = q => owner.all('search', { mode: 'home', q });
    expect(await find('R-01')).toMatchObject([{ shelf: { id } }]);
    expect(await find('S-01')).toEqual([]);
    expect(await addShelves(['S-01'])).toHaveLength(1);
  });

  test('only what is empty is archived, and the last warehouse stays', async () => {
    const { owner, warehouse, ...yard } = await newYard(server);
    const shed = await yard.addWarehouse();
    const [shelf] = await yard.addShelves(['S-01'], shed.id);
    const item = await yard.addItem({ shelfId: shelf.id, price: 100 });
    const whyNot = async (name, { id }) =>
      (await owner.refusal(name, { id, archived: true })).code;

    expect(await whyNot('saveShelf', shelf)).toBe('shelf_not_empty');
    expect(await whyNot('saveWarehouse', shed)).toBe('warehouse_not_empty');
    await yard.sell(item);
    await owner.call('saveWarehouse', { id: shed.id, archived: true });

    expect(await whyNot('saveWarehouse', warehouse)).toBe('last_warehouse');
    expect(await owner.all('listShelves')).toEqual([]);
    for (const place of [{ shelfId: shelf.id }, { warehouseId: shed.id }]) {
      await expect(yard.addItem(place)).rejects.toThrow('is archived.');
    }
  });

  test('records of two kinds cannot share an id', async () => {
    const { owner, warehouse, addItem, addShelves } = await newYard(server);
    const { id } = await addItem();
    const [shelf] = await addShelves(['S-01']);
    const shelves = [{ id, code: 'S-02' }];

    for (const [name, input, field] of [
      ['addShelves', { warehouseId: warehouse.id, shelves }, 'shelves'],
      ['saveItem', { id: shelf.id, name: 'Door' }, 'id'],
      ['duplicateItem', { id, copyIds: [shelf.id] }, 'copyIds'],
      ['saveDonor', { id, make: 'Lada', model: 'Niva' }, 'id'],
    ]) {
      expect(await owner.refusal(name, input)).toMatchObject({
        errors: [{ field, code: 'taken' }],
      });
    }
  });

  test('a shelf implies its warehouse, and a new warehouse takes a part off its shelf', async () => {
    const { owner, warehouse, ...yard } = await newYard(server);
    const shed = await yard.addWarehouse();
    const [{ id: shelfId }] = await yard.addShelves(['S-01'], shed.id);
    const { id } = await yard.addItem();
    const warehouseId = warehouse.id;

    expect(
      (await owner.refusal('saveItem', { id, warehouseId, shelfId })).errors,
    ).toEqual([{ field: 'shelfId', code: 'shelf_elsewhere', value: 'S-01' }]);
    expect(await owner.call('saveItem', { id, shelfId })).toMatchObject({
      warehouseId: shed.id,
      shelfCode: 'S-01',
    });
    expect(await owner.call('saveItem', { id, warehouseId })).toMatchObject({
      warehouseId,
      shelfId: null,
      shelfCode: null,
    });
  });

  test('moving is all or nothing, and takes reserved parts along', async () => {
    const { owner, ...yard } = await newYard(server);
    const warehouseId = (await yard.addWarehouse()).id;
    const [{ id: shelfId }] = await yard.addShelves(['S-01'], warehouseId);
    const free = await yard.addItem();
    const held = await yard.addItem();
    const gone = await yard.remove(await yard.addItem());
    await yard.reserve(held);
    const place = { warehouseId, shelfId };

    await owner.refusal('moveItems', { ids: [free.id, gone.id], ...place });
    expect(await yard.reread(free)).toEqual(free);

    await owner.call('moveItems', { ids: [free.id, held.id], ...place });
    expect(await owner.all('listItems', { shelfId })).toMatchObject([
      { id: held.id, ...place, shelfCode: 'S-01', status: 'reserved' },
      { id: free.id, ...place, shelfCode: 'S-01' },
    ]);
  });

  test('a move to a warehouse leaves the parts that are there on their shelves', async () => {
    const { owner, ...yard } = await newYard(server);
    const warehouseId = (await yard.addWarehouse()).id;
    const [{ id: shelfId }] = await yard.addShelves(['S-01'], warehouseId);
    const ids = [
      (await yard.addItem({ shelfId })).id,
      (await yard.addItem()).id,
    ];
    const move = async shelf =>
      (await owner.call('moveItems', { ids, warehouseId, ...shelf })).data;

    const onFloor = { warehouseId, shelfId: null };
    expect(await move()).toMatchObject([{ warehouseId, shelfId }, onFloor]);
    expect(await move({ shelfId: null })).toMatchObject([onFloor, onFloor]);
  });

  test("a shelf cannot take the id of another company's item", async () => {
    const { owner, warehouse } = await newYard(server);
    const theirs = await newYard(server);
    const { id } = await theirs.addItem();
    const shelves = [{ id, code: 'S-1' }];

    expect(
      await owner.attempt('addShelves', { warehouseId: warehouse.id, shelves }),
    ).toMatchObject({ status: 404 });
    const hits = await theirs.owner.all('search', { mode: 'home', q: 'A100' });
    expect(hits).toMatchObject([{ item: { id } }]);
  });
}

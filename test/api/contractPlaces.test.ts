import { describe, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';
import { shelfRange } from '@unbolt/data/warehouses/shelfRange';

import { startBothServers } from '../support/bothServers';
import { newYard } from '../support/newYard';

const { onEach } = await startBothServers();

const codesOf = shelves => shelves.map(shelf => shelf.code);

describe('where parts are kept', () =>
  onEach(server => {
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
  }));

describe('where parts come from', () =>
  onEach(server => {
    test('a donor needs a make and a model, and gets the next free number', async () => {
      const { owner, addDonor } = await newYard(server);
      expect(
        (await owner.refusal('saveDonor', { id: newId() })).errors,
      ).toEqual([
        { field: 'make', code: 'required' },
        { field: 'model', code: 'required' },
      ]);

      await addDonor({ number: '2' });
      const lettered = await addDonor({ number: 'k-7' });
      expect((await addDonor()).number).toBe('1');
      expect((await addDonor()).number).toBe('3');
      await expect(addDonor({ number: 'K-7' })).rejects.toThrow(
        'already in use',
      );
      expect(
        await owner.call('saveDonor', { id: lettered.id, number: '' }),
      ).toMatchObject({ number: 'K-7', version: 1 });
    });

    test('a VIN may be a frame number, and is never longer than 17 characters', async () => {
      const { addDonor } = await newYard(server);
      expect((await addDonor({ vin: 'gx110-6012345' })).vin).toBe(
        'GX110-6012345',
      );
      // In capitals each ß becomes two letters.
      for (const vin of ['W'.repeat(18), 'ß'.repeat(17)]) {
        await expect(addDonor({ vin })).rejects.toThrow('vin: Use at most 17');
      }
    });

    test('donors are found by car, VIN and plate, and first by their own number', async () => {
      const { owner, addDonor } = await newYard(server);
      await addDonor({ number: '12', plate: 'А777ВС' });
      await addDonor({ number: 'M', model: 'Mark II', vin: 'GX110-6012345' });
      const found = async q =>
        (await owner.all('listDonors', { q, limit: 1 })).map(car => car.number);

      expect(await found('')).toEqual(['M', '12']);
      expect(await found('12')).toEqual(['12', 'M']);
      expect(await found('mark toyota')).toEqual(['M']);
      expect(await found('gx1106012')).toEqual(['M']);
      expect(await found('a777bc')).toEqual(['12']);
      expect(await owner.call('countDonors', { q: 'camry' })).toEqual({
        count: 1,
      });
    });

    test("a donor's edit reaches its parts and their search, but not their history", async () => {
      const { owner, addDonor, addItem } = await newYard(server);
      const { id } = await addDonor({ engine: '1AZ' });
      const item = await addItem({ donorId: id });

      await owner.call('saveDonor', { id, engine: '2AZ-FE' });

      expect(await owner.all('listItems', { car: '2azfe' })).toMatchObject([
        { id: item.id, car: { engine: '2AZ-FE' }, version: 2 },
      ]);
      expect(await owner.all('listItemHistory', { id: item.id })).toHaveLength(
        1,
      );
      expect(await owner.all('listDonorHistory', { id })).toMatchObject([
        { changes: { engine: ['1AZ', '2AZ-FE'] } },
        { action: 'created' },
      ]);
      await owner.call('saveItem', { id: item.id, donorId: null });
      expect(await owner.all('listItems', { car: 'camry' })).toEqual([]);
    });
  }));

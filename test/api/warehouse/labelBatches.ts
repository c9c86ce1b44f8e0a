import { expect, test } from 'vitest';

import { newYard } from '../../support/newYard';

export function labelBatchTests(server) {
  async function printing() {
    const yard = await newYard(server);
    return {
      ...yard,
      batch: source => yard.owner.create('makeLabelBatch', { source }),
    };
  }

  test("a blank tag's code is skipped, closed to shelves, and taken by one card", async () => {
    const { batch, addItem, addShelves } = await printing();
    await addItem({ article: 'A101' });
    expect((await batch({ of: 'tags', count: 2 })).tags).toEqual([
      'A100',
      'A102',
    ]);
    expect((await addItem()).article).toBe('A103');
    await expect(addShelves(['a102'])).rejects.toThrow('already in use');
    expect(await addItem({ article: 'A102' })).toMatchObject({
      article: 'A102',
      labelPrinted: true,
    });
    await expect(addItem({ article: 'A102' })).rejects.toThrow(
      'already in use',
    );
  });

  test("a batch takes a selection, an intake or a warehouse's shelves", async () => {
    const { owner, warehouse, batch, addItem, ...yard } = await printing();
    const [tenth, second] = await yard.addShelves(['S-10', 'S-2']);
    const { id: intakeId } = await owner.create('saveIntake', {
      donorId: (await yard.addDonor()).id,
    });
    const [taken, other] = [await addItem({ intakeId }), await addItem()];
    await yard.remove(await addItem({ intakeId }));
    const itemIds = [other.id, taken.id];
    expect(await batch({ of: 'items', itemIds })).toMatchObject({ itemIds });
    expect((await batch({ of: 'intake', intakeId })).itemIds).toEqual([
      taken.id,
    ]);
    expect(
      (await batch({ of: 'warehouse', warehouseId: warehouse.id })).shelfIds,
    ).toEqual([second.id, tenth.id]);
  });

  test("marking labels printed is nobody's edit", async () => {
    const { owner, batch, addItem, ...yard } = await printing();
    const [door, hood] = [await addItem(), await addItem()];
    await yard.sell(await addItem());
    const transfer = await yard.post(
      { type: 'transfer', toWarehouseId: (await yard.addWarehouse()).id },
      [hood],
    );
    expect(await owner.call('countUnprinted')).toEqual({ count: 2 });
    const { id, itemIds } = await batch({ of: 'unprinted' });
    expect(itemIds).toEqual([door.id, hood.id]);

    await owner.call('markLabelsPrinted', { id }, { 'x-device-id': 'desk' });
    await expect(batch({ of: 'unprinted' })).rejects.toThrow('no labels');
    const edit = { id: door.id, baseVersion: door.version, price: 100 };
    expect((await owner.attempt('saveItem', edit)).status).toBe(200);
    expect(
      (await owner.call('cancelDocument', { id: transfer.id })).status,
    ).toBe('cancelled');
  });
}

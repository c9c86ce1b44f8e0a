import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { newYard } from '../../support/newYard';

export function documentTests(server) {
  async function stocked() {
    const yard = await newYard(server);
    const [shelf] = await yard.addShelves(['S-1']);
    const door = await yard.addItem({ shelfId: shelf.id });
    const hood = await yard.addItem({ name: 'Hood', shelfId: shelf.id });
    const shed = await yard.addWarehouse();
    const transfer = { type: 'transfer', toWarehouseId: shed.id };
    return { ...yard, shelf, door, hood, shed, transfer };
  }
  const writeOff = { type: 'write_off', reason: 'Rust' };

  test('a write-off takes parts off their shelf, and cancelling puts them back', async () => {
    const { owner, shelf, door, post, reread } = await stocked();
    const { id, lines } = await post(writeOff, [door]);
    expect(lines[0].from.shelfCode).toBe('S-1');
    expect(await reread(door)).toMatchObject({
      status: 'written_off',
      shelfId: null,
    });
    expect((await owner.refusal('postDocument', { id })).code).toBe(
      'document_posted',
    );

    await owner.call('cancelDocument', { id });
    expect(await reread(door)).toMatchObject({
      status: 'in_stock',
      shelfId: shelf.id,
    });
    const history = await owner.all('listItemHistory', { id: door.id });
    expect(history.map(entry => entry.action)).toEqual([
      'released',
      'written_off',
      'created',
    ]);
  });

  test('a line that is no longer valid is named, and nothing is posted', async () => {
    const { owner, door, hood, draft, reserve, reread } = await stocked();
    const { id } = await draft(writeOff, [door, hood]);
    await reserve(hood);
    expect(await owner.refusal('postDocument', { id })).toMatchObject({
      code: 'item_reserved',
      params: { itemId: hood.id, deal: 1 },
    });
    expect(await reread(door)).toEqual(door);
    expect((await owner.call('getDocument', { id })).status).toBe('draft');
  });

  test('a transfer moves parts, reserved ones too, and cancelling brings them back', async () => {
    const { owner, door, hood, shed, shelf, ...yard } = await stocked();
    await yard.reserve(hood);
    const { id } = await yard.post(yard.transfer, [door, hood]);
    expect(await yard.reread(hood)).toMatchObject({
      status: 'reserved',
      warehouseId: shed.id,
      shelfCode: null,
    });
    await expect(yard.post(yard.transfer, [door])).rejects.toThrow(
      'already in that warehouse',
    );

    await owner.call('cancelDocument', { id });
    expect(await yard.reread(door)).toMatchObject({
      warehouseId: yard.warehouse.id,
      shelfId: shelf.id,
      shelfCode: 'S-1',
    });
  });

  test('a transfer cannot be cancelled once a part has been shelved', async () => {
    const { owner, door, shed, transfer, post, addShelves } = await stocked();
    const { id } = await post(transfer, [door]);
    const [there] = await addShelves(['B-1'], shed.id);
    await owner.call('saveItem', { id: door.id, shelfId: there.id });
    expect((await owner.refusal('cancelDocument', { id })).code).toBe(
      'document_part_changed',
    );
  });

  test('posting needs a reason, or a warehouse that is in use', async () => {
    const { owner, door, shed, transfer, post } = await stocked();
    await owner.call('saveWarehouse', { id: shed.id, archived: true });
    for (const [fields, fault] of [
      [{ type: 'write_off' }, 'reason: Fill this in.'],
      [{ type: 'transfer' }, 'toWarehouseId: Fill this in.'],
      [transfer, 'toWarehouseId: Shed is archived.'],
    ]) {
      await expect(post(fields, [door])).rejects.toThrow(fault);
    }
  });

  test('sales write only returns, and only a manager undoes a posting', async () => {
    const { door, draft, add } = await stocked();
    const [clerk, worker] = [await add('sales'), await add('warehouse')];
    const { id } = await draft(writeOff, [door]);
    for (const [name, input] of [
      ['saveDocument', { id: newId(), type: 'transfer' }],
      ['saveDocument', { id, reason: 'Mine now' }],
      ['postDocument', { id }],
      ['cancelDocument', { id }],
    ]) {
      expect((await clerk.attempt(name, input)).status, name).toBe(403);
    }
    await worker.call('postDocument', { id });
    expect((await worker.attempt('cancelDocument', { id })).status).toBe(403);
  });
}

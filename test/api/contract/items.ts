import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { newYard } from '../../support/newYard';

export function itemTests(server) {
  test('an edit of any combination of fields changes those and no others', async () => {
    const { owner, addItem, reread } = await newYard(server);
    const fields = 'name maker marking oemNumber textBlock exportGroup'.split(
      ' ',
    );
    let item = await addItem();
    for (let choice = 1; choice < 2 ** fields.length; choice++) {
      const chosen = fields.filter((_, bit) => choice & (1 << bit));
      const edit = Object.fromEntries(
        chosen.map(field => [field, `${choice}`]),
      );
      const { version, updatedAt } = await owner.call('saveItem', {
        id: item.id,
        ...edit,
      });
      item = { ...item, ...edit, version, updatedAt };
      expect(await reread(item)).toEqual(item);
    }
  });

  test('an item needs only a name, and keeps every field that it is given', async () => {
    const { owner, addItem, reread, warehouse } = await newYard(server);
    expect(await addItem()).toMatchObject({
      article: 'A100',
      status: 'in_stock',
      condition: 'used',
      warehouseId: warehouse.id,
      price: 0,
      version: 1,
    });

    const fields = {
      name: 'Фара "левая" <b>100%</b> \\ 🚗',
      oemNumber: '0081150-33',
      crossNumbers: ['007', 'NULL', '{a,b}'],
      maker: 'Koito',
      marking: "'; select 1; --",
      condition: 'contract',
      side: 'left',
      frontRear: 'front',
      applicability: ['Camry ACV40'],
      price: 999_999_999_999,
      cost: 1,
      installPrice: 150_050,
      marketplacePrices: { avito: 0 },
      textBlock: 'Two\nlines',
      exportGroup: 'Optics',
    };
    const item = await addItem(fields);
    expect(item).toMatchObject(fields);
    expect(await reread(item)).toEqual(item);

    const { errors } = await owner.refusal('saveItem', { id: newId() });
    expect(errors).toEqual([{ field: 'name', code: 'required' }]);
  });

  test('each invalid field is named, and what only commands change is refused', async () => {
    const { owner, addItem, reread } = await newYard(server);
    const item = await addItem();
    const faultsOf = async fields =>
      (await owner.refusal('saveItem', { id: item.id, ...fields })).errors;

    expect(
      await faultsOf({ name: ' ', price: 1.5, status: 'sold', deleted: true }),
    ).toEqual([
      { field: 'name', code: 'required' },
      { field: 'price', code: 'not_whole_number' },
      { field: 'status', code: 'unknown_field' },
      { field: 'deleted', code: 'unknown_field' },
    ]);
    expect(await faultsOf({ name: 'Hood', article: 'B1' })).toEqual([
      { field: 'article', code: 'read_only' },
    ]);
    expect(await reread(item)).toEqual(item);
  });

  test('articles run from A100, past codes that items and shelves have taken', async () => {
    const { addItem, addShelves, remove } = await newYard(server);
    await remove(await addItem({ article: 'a101' }));
    await addShelves(['A102']);
    const zeros = await addItem({ article: ' 003217 ' });

    expect(zeros.article).toBe('003217');
    expect((await addItem()).article).toBe('A100');
    expect((await addItem()).article).toBe('A103');
    expect((await addItem({ article: '3217' })).article).toBe('3217');
  });

  test('articles and shelf codes share one case-blind namespace, deleted cards too', async () => {
    const { owner, addItem, addShelves, remove, warehouse } =
      await newYard(server);
    const [shelf] = await addShelves(['Д-7']);
    await remove(await addItem({ article: 'TAG-1' }));

    const clashes = [
      ['saveItem', { id: newId(), name: 'Door', article: ' д-7' }],
      ['saveItem', { id: newId(), name: 'Door', article: 'tag-1' }],
      ['saveShelf', { id: shelf.id, code: 'Tag-1' }],
      [
        'addShelves',
        {
          warehouseId: warehouse.id,
          shelves: [{ id: newId(), code: 'tag-1' }],
        },
      ],
    ];
    for (const [name, input] of clashes) {
      const { errors } = await owner.refusal(name, input);
      expect(errors).toMatchObject([{ code: 'taken' }]);
    }
    const neighbour = await newYard(server);
    expect((await neighbour.addItem({ article: 'Д-7' })).article).toBe('Д-7');
  });

  test('copies get articles of their own, and are in stock though the original is sold', async () => {
    const yard = await newYard(server);
    const [shelf] = await yard.addShelves(['S-01']);
    const donor = await yard.addDonor();
    const fields = { oemNumber: '77', donorId: donor.id, shelfId: shelf.id };
    const { id } = await yard.addItem(fields);
    await yard.sell({ id });

    const copyIds = [newId(), newId()];
    const { data } = await yard.owner.call('duplicateItem', { id, copyIds });

    const copy = { ...fields, status: 'in_stock', dealId: null, version: 1 };
    expect(data).toMatchObject([
      { ...copy, id: copyIds[0], article: 'A101', shelfCode: 'S-01' },
      { ...copy, id: copyIds[1], article: 'A102', lastShelfId: null },
    ]);
    const twice = newId();
    for (const taken of [[id], [twice, twice]]) {
      expect(
        await yard.owner.refusal('duplicateItem', { id, copyIds: taken }),
      ).toMatchObject({ errors: [{ field: 'copyIds', code: 'taken' }] });
    }
  });

  test('a deleted card is view-only and off its shelf, and goes back when restored', async () => {
    const { owner, addItem, addShelves, remove } = await newYard(server);
    const [shelf] = await addShelves(['S-01']);
    const { id } = await addItem({ shelfId: shelf.id });

    expect(await remove({ id })).toMatchObject({
      deleted: true,
      shelfId: null,
    });
    expect(await owner.all('listItems')).toEqual([]);
    for (const [name, input] of [
      ['saveItem', { id, name: 'Hood' }],
      ['duplicateItem', { id, copyIds: [newId()] }],
      ['addComment', { itemId: id, id: newId(), text: 'Hello' }],
      ['reserveItem', { itemId: id, dealId: newId() }],
      ['repriceItems', { ids: [id], price: 1 }],
    ]) {
      expect((await owner.refusal(name, input)).code).toBe('item_deleted');
    }

    await owner.call('saveShelf', { id: shelf.id, code: 'S-99' });
    expect(await owner.call('restoreItem', { id })).toMatchObject({
      deleted: false,
      shelfId: shelf.id,
      shelfCode: 'S-99',
      lastShelfId: null,
    });
  });

  test('a reserved part cannot be deleted, and a restored sold part stays sold', async () => {
    const yard = await newYard(server);
    const [shelf] = await yard.addShelves(['S-01']);
    const held = await yard.addItem();
    const sold = await yard.addItem({ shelfId: shelf.id });
    await yard.reserve(held);
    await yard.sell(sold);
    await yard.remove(sold);

    const { detail } = await yard.owner.refusal('deleteItem', { id: held.id });
    expect(detail).toBe('A100 Door is reserved in deal #1.');
    expect(await yard.owner.call('restoreItem', { id: sold.id })).toMatchObject(
      { status: 'sold', shelfId: null, lastShelfId: shelf.id },
    );
  });

  test('a part never comes back to an archived shelf or warehouse', async () => {
    const { owner, warehouse, ...yard } = await newYard(server);
    const shed = await yard.addWarehouse();
    const [shelf] = await yard.addShelves(['S-01'], shed.id);
    const { id } = await yard.remove(await yard.addItem({ shelfId: shelf.id }));

    await owner.call('saveShelf', { id: shelf.id, archived: true });
    expect(await owner.call('restoreItem', { id })).toMatchObject({
      warehouseId: shed.id,
      shelfId: null,
    });

    await yard.remove({ id });
    await owner.call('saveWarehouse', { id: shed.id, archived: true });
    expect(await owner.call('restoreItem', { id })).toMatchObject({
      warehouseId: warehouse.id,
      shelfId: null,
    });
  });

  test('repricing is all or nothing, by one price or by a percentage', async () => {
    const { owner, addItem, sell, reread } = await newYard(server);
    const items = [
      await addItem({ price: 105 }),
      await addItem({ price: 9e11 }),
    ];
    const ids = items.map(item => item.id);
    const sold = await addItem({ price: 100 });
    await sell(sold);

    for (const [input, detail] of [
      [{ ids, percent: 20 }, 'percent: This amount is too large.'],
      [{ ids: [...ids, sold.id], price: 1 }, 'A102 Door was sold in deal #1.'],
      [{ ids }, 'price: Fill this in.'],
      [{ ids, price: 1, percent: 1 }, 'price: This value is not valid.'],
    ]) {
      expect((await owner.refusal('repriceItems', input)).detail).toBe(detail);
    }
    expect(await Promise.all(items.map(reread))).toEqual(items);

    const pricesAfter = async input =>
      (await owner.call('repriceItems', input)).data.map(item => item.price);
    expect(await pricesAfter({ ids: [...ids, ...ids], percent: -10 })).toEqual([
      95, 81e10,
    ]);
    expect(await pricesAfter({ ids, price: 0 })).toEqual([0, 0]);
  });

  test('comments and history name their authors, newest first', async () => {
    const { owner, add, addItem, sell } = await newYard(server);
    const worker = await add('warehouse', { name: 'Ivan' });
    const { id } = await addItem();
    await worker.create('addComment', { itemId: id, text: 'Scratched' });
    await owner.create('addComment', { itemId: id, text: 'Polish it' });
    await worker.call('saveItem', { id, name: 'Door', price: 500 });
    await worker.call('saveItem', { id, price: 500 });
    await owner.call('saveItem', { id, cost: 70 });
    await sell({ id });

    expect(
      await worker.all('listComments', { itemId: id, limit: 1 }),
    ).toMatchObject([
      { text: 'Polish it', authorName: 'Test owner' },
      { text: 'Scratched', authorName: 'Ivan' },
    ]);
    const history = await owner.all('listItemHistory', { id, limit: 2 });
    expect(history).toMatchObject([
      { version: 5, action: 'sold', changes: { status: ['reserved', 'sold'] } },
      { version: 4, action: 'reserved' },
      { version: 3, action: 'edited', changes: { cost: [0, 70] } },
      { version: 2, action: 'edited', authorName: 'Ivan' },
      { version: 1, action: 'created', authorName: 'Test owner' },
    ]);
    expect(history[3].changes).toEqual({ price: [0, 500] });
    expect(await worker.all('listItemHistory', { id })).toEqual(
      history.filter(entry => entry.version !== 3),
    );
  });

  test('a comment sent twice is kept once, and cannot be rewritten', async () => {
    const { owner, addItem } = await newYard(server);
    const itemId = (await addItem()).id;
    const input = { itemId, id: newId(), text: 'Scratched' };
    const comment = await owner.call('addComment', input);
    await owner.call('addComment', input);
    await owner.refusal('addComment', { ...input, text: 'Like new' });
    expect(await owner.all('listComments', { itemId })).toEqual([comment]);
  });
}

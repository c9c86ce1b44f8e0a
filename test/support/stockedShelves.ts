import { newId } from '@unbolt/data/records/record';

/** S-01 holds A100, A101 and A102, and S-02 holds A103. */
export async function stockShelves({ owner }) {
  const warehouseId = (await owner.call('listWarehouses', {})).data[0].id;
  const [first, second] = ['S-01', 'S-02'].map(code => ({ id: newId(), code }));
  await owner.call('addShelves', { warehouseId, shelves: [first, second] });
  const put = (name, { id }) => owner.create('saveItem', { name, shelfId: id });
  return {
    first,
    second,
    put,
    radiator: await put('Radiator', first),
    starter: await put('Starter', first),
    mirror: await put('Mirror', first),
    bumper: await put('Bumper', second),
  };
}

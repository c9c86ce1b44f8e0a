import { newId } from '@unbolt/data/records/record';

export const camry = { make: 'Toyota', model: 'Camry', body: 'ACV40' };

/** A car that was stripped before, for suggestions to come from, and a shelf. */
export async function stripEarlierCamry(owner) {
  const donor = await owner.create('saveDonor', { ...camry, year: 2007 });
  for (const part of [
    {
      name: 'Headlight',
      side: 'left',
      oemNumber: '81170-33670',
      price: 850000,
    },
    {
      name: 'Headlight',
      side: 'right',
      oemNumber: '81130-33650',
      price: 720000,
    },
    { name: 'Alternator', oemNumber: '27060-28300', price: 600000 },
  ]) {
    await owner.create('saveItem', { ...part, donorId: donor.id });
  }
  const [warehouse] = (await owner.call('listWarehouses')).data;
  const shelf = { id: newId(), code: 'S-01' };
  await owner.call('addShelves', {
    warehouseId: warehouse.id,
    shelves: [shelf],
  });
  return shelf;
}

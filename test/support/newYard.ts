import { newId } from '@unbolt/data/records/record';

/** A new company, with short ways for its owner to put things in it. */
export async function newYard(server, details) {
  const company = await server.newCompany(details);
  const { owner } = company;
  const [warehouse] = (await owner.call('listWarehouses')).data;

  async function addShelves(codes, warehouseId = warehouse.id) {
    const shelves = codes.map(code => ({ id: newId(), code }));
    return (await owner.call('addShelves', { warehouseId, shelves })).data;
  }

  const reserve = item =>
    owner.call('reserveItem', { itemId: item.id, dealId: newId() });
  const pay = ({ id, version }) =>
    owner.call('payDeal', { id, version, payMethod: 'cash' });

  const draft = (fields, items) =>
    owner.create('saveDocument', {
      ...fields,
      lines: items.map(item => ({ itemId: item.id })),
    });

  return {
    ...company,
    warehouse,
    addShelves,
    addItem: fields => owner.create('saveItem', { name: 'Door', ...fields }),
    addDonor: fields =>
      owner.create('saveDonor', { make: 'Toyota', model: 'Camry', ...fields }),
    addWarehouse: () => owner.create('saveWarehouse', { name: 'Shed' }),
    reread: ({ id }) => owner.call('getItem', { id }),
    remove: ({ id }) => owner.call('deleteItem', { id }),
    reserve,
    pay,
    draft,
    post: async (fields, items) =>
      owner.call('postDocument', { id: (await draft(fields, items)).id }),
    async sell(item) {
      const { id, version } = await pay(await reserve(item));
      return owner.call('issueDeal', { id, version });
    },
  };
}

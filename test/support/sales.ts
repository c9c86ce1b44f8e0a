import { newId } from '@unbolt/data/records/record';

/** A door at 4200 and a mirror at 800, as A100 and A101. */
export const addParts = async member => [
  await member.create('saveItem', { name: 'Door', price: 420000 }),
  await member.create('saveItem', { name: 'Mirror', price: 80000 }),
];

/** Harbour Garage, with 3000 on its balance. */
export async function addCustomer(member) {
  const { id } = await member.create('saveCustomer', {
    name: 'Harbour Garage',
  });
  return member.call('topUpBalance', { id, entryId: newId(), amount: 300000 });
}

/** A deal of both parts, for 5000. */
export async function reservedDeal(member, customerId = null) {
  const lines = (await addParts(member)).map(item => ({ itemId: item.id }));
  const { id, version } = await member.create('saveDeal', {
    customerId,
    lines,
  });
  return member.call('reserveDeal', { id, version });
}

export async function issuedDeal(member, customerId = null) {
  const { id, version } = await reservedDeal(member, customerId);
  const paid = await member.call('payDeal', { id, version, payMethod: 'cash' });
  return member.call('issueDeal', { id, version: paid.version });
}

export const partStatuses = (member, { lines }) =>
  Promise.all(
    lines.map(
      async ({ itemId: id }) => (await member.call('getItem', { id })).status,
    ),
  );

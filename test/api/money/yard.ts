import { expect } from 'vitest';

import { parseMoney } from '@unbolt/data/money';
import { newId } from '@unbolt/data/records/record';

export const ALL_TIME = { from: '2025-01-01', to: '2034-12-31' };

/** Minor units from an amount as it is written: 1500.5 is 150050. */
export const minor = amount =>
  Math.sign(amount) * parseMoney(String(Math.abs(amount)));

/** Sets the server's clock by the company's, which is ten hours ahead of UTC. */
export const setTime = (server, time) => server.clock.set(`${time}:00+10:00`);

/** A member's API client, with the steps of selling. */
export function seller(client) {
  const seen = async ({ id }) => ({
    id,
    version: (await client.call('getDeal', { id })).version,
  });
  const step = async (name, deal, input) =>
    client.call(name, { ...(await seen(deal)), ...input });

  const draft = (parts, customer) =>
    client.create('saveDeal', {
      customerId: customer?.id,
      lines: parts.map(({ id, price }) => ({ itemId: id, price })),
    });
  const reserve = async (parts, customer) =>
    step('reserveDeal', await draft(parts, customer));
  const pay = (deal, till) =>
    step('payDeal', deal, { payMethod: 'cash', ...till });
  const sell = async (parts, customer, till) =>
    step('issueDeal', await pay(await reserve(parts, customer), till));

  const draftReturn = parts =>
    client.create('saveDocument', {
      type: 'return',
      lines: parts.map(({ id }) => ({ itemId: id })),
    });

  return {
    ...client,
    seen,
    step,
    draft,
    reserve,
    pay,
    sell,
    draftReturn,
    takeBack: async parts =>
      client.call('postDocument', { id: (await draftReturn(parts)).id }),
    topUp: ({ id }, amount, till) =>
      client.call('topUpBalance', { id, entryId: newId(), amount, ...till }),
    get: (kind, { id }) => client.call(`get${kind}`, { id }),
    list: async (name, input) => (await client.call(name, input)).data,
  };
}

/** A company on the morning of 10 March 2027, with one shelf. */
export async function openYard(server) {
  setTime(server, '2027-03-10T09:00');
  const company = await server.newCompany();
  const owner = seller(company.owner);
  const [warehouse] = await owner.list('listWarehouses');
  const [desk] = await owner.list('listDesks');
  const shelf = { id: newId(), code: 'S-01' };
  await owner.call('addShelves', {
    warehouseId: warehouse.id,
    shelves: [shelf],
  });

  const feedPosition = async () =>
    server.database.sql
      .selectFrom('changes')
      .select(select => select.fn.max('position').as('position'))
      .where('companyId', '=', company.id)
      .execute();

  return {
    id: company.id,
    owner,
    desk,
    shelf,
    add: async (role, who) => seller(await company.add(role, who)),
    part: (price, fields) =>
      owner.create('saveItem', {
        name: 'Door',
        price,
        shelfId: shelf.id,
        ...fields,
      }),
    customer: (name = 'Ivan', fields = {}) =>
      owner.create('saveCustomer', { name, ...fields }),

    /** Gives the problem, after checking that the refusal changed nothing. */
    async refusal(name, input, member = owner) {
      const before = await feedPosition();
      const { status, body } = await member.attempt(name, input);
      expect([403, 404, 422]).toContain(status);
      expect(await feedPosition()).toEqual(before);
      return body;
    },
  };
}

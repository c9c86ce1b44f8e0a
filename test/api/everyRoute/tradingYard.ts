import { api, isUpload } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import { settled } from '../../support/imports';
import { newYard } from '../../support/newYard';
import {
  isRead,
  memberRoutes,
  SAMPLE_DAY,
  SAMPLE_FILE,
  SAMPLE_TEXT,
  variedInputsFor,
} from './samples';

/** No id, time or other amount holds these digits. */
export const COST = 987_654_321_987;

/** Every yard has the same names, codes and numbers, so a query that forgets the company shows. */
async function trade({ owner, ...yard }) {
  const name = SAMPLE_TEXT;
  const [shelf] = await yard.addShelves([`${name}-1`]);
  const donor = await yard.addDonor({ model: name });
  await owner.call('saveDonor', {
    id: donor.id,
    purchaseCost: COST,
    year: 2007,
  });

  const place = { donorId: donor.id, shelfId: shelf.id };
  const intake = await owner.create('saveIntake', place);

  async function addPart(article) {
    const { id } = await yard.addItem({
      name,
      oemNumber: name,
      article,
      intakeId: intake.id,
      ...place,
    });
    await owner.create('addComment', { itemId: id, text: name });
    return owner.call('saveItem', { id, cost: COST, price: 100 });
  }

  const customer = await owner.create('saveCustomer', { name });
  await owner.call('topUpBalance', {
    id: customer.id,
    entryId: newId(),
    amount: 900,
  });
  await owner.create('saveDeal', {
    customerId: customer.id,
    lines: [{ itemId: (await addPart(name)).id }],
  });
  await yard.remove(await addPart());
  await yard.reserve(await addPart());
  await yard.pay(await yard.reserve(await addPart()));
  for (const isPosted of [true, false]) {
    const [{ itemId }] = (await yard.sell(await addPart())).lines;
    const { id } = await owner.create('saveDocument', { type: 'return' });
    await owner.call('saveDocument', { id, lines: [{ itemId }] });
    if (isPosted) await owner.call('postDocument', { id });
  }

  await owner.create('makeLabelBatch', {
    source: { of: 'intake', intakeId: intake.id },
  });
  const shelfId = shelf.id;
  await owner.call('addScans', { id: shelfId, scans: [{ code: name }] });
  await owner.call('closeStocktake', { id: shelfId });
}

/** A company with records of each kind and in each status. */
export async function tradingYard(server) {
  server.clock.set(`${SAMPLE_DAY}T02:00:00Z`);
  const yard = await newYard(server);
  const records = new Map();
  let cursor;

  async function sync() {
    const feed = await yard.owner.changesAfter(cursor);
    cursor = feed.cursor;
    for (const { kind, id, record } of feed.changes) {
      if (record) records.set(`${kind} ${id}`, { kind, record });
    }
  }

  /** One record's id for each state that the kind's records are in, and then a new id. */
  function idsOf(wanted) {
    const byState = new Map();
    for (const { kind, record } of records.values()) {
      const state = [
        record.status,
        record.deleted,
        record.archived,
        record.source,
      ].join();
      if (kind === wanted && !byState.has(state)) byState.set(state, record.id);
    }
    return [...byState.values(), newId()];
  }

  /** Sends a step with its record's true version, and an edit as a stale one. */
  async function attempt(client, name, input) {
    const { record } = records.get(`${api[name].kind} ${input.id}`) ?? {};
    const { shape } = api[name].input;
    const answer = await client.attempt(name, {
      ...(record && shape.baseVersion && { baseVersion: 1 }),
      ...(isUpload(name) && { file: SAMPLE_FILE }),
      ...input,
      ...(record && input.version === 100 && { version: record.version }),
    });
    if (!isRead(name) && [200, 409].includes(answer.status)) await sync();
    return answer;
  }

  await trade(yard);
  await sync();
  // Kinds that `trade` knows nothing of are made by whichever route makes them.
  for (const name of memberRoutes.filter(each => !isRead(each))) {
    if (!api[name].kind || idsOf(api[name].kind).length > 1) continue;
    for (const input of variedInputsFor(name, { idsOf })) {
      await attempt(yard.owner, name, input);
    }
  }

  // A file is checked in the background, and must not change under a test.
  for (const record of await yard.owner.all('listImports')) {
    await settled(yard.owner, record);
  }

  const allIds = () => [...records.values()].map(({ record }) => record.id);
  return { ...yard, idsOf, allIds, attempt };
}

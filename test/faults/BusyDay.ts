import { setTimeout } from 'node:timers/promises';

import { expect } from 'vitest';

import { attachmentUrl } from '@unbolt/data/attachments/url';
import { isAtWork } from '@unbolt/data/imports/state';
import { photoUrl } from '@unbolt/data/photos/url';
import { newId } from '@unbolt/data/records/record';

import { csv } from '../api/imports/yard';
import { ALL_TIME } from '../api/money/yard';
import { eventually, Handset, stockOf } from '../offline/handset';
import { newGroup, say } from '../support/chats';
import { addPhoto } from '../support/photos';
import { breachesIn, diceOf } from './support';

/** More batches than are written at once, so that a fault can fall between them. */
const IMPORT_ROWS = 800;
const RETRY_MS = 50;

/**
 * A company that sells, uploads, imports and edits on a phone without a pause,
 * and remembers all that the server has acknowledged.
 */
export class BusyDay {
  writes = 0;
  repeats = 0;
  importedRows = 0;
  wantsImport = false;
  isOver = false;
  told = { names: [], deals: [], cards: [], files: [], income: 0, balance: 0 };
  /** By route. */
  firstWrites = {};

  /** As the app does, it repeats a request under one key until the answer is definite. */
  client = {
    create: (name, fields) =>
      this.client.call(name, { id: newId(), ...fields }),
    call: async (name, input, key = newId()) => {
      const headers = { 'idempotency-key': key };
      for (; !this.isAbandoned; this.repeats++) {
        const answer = await this.owner
          .attempt(name, input, headers)
          .catch(() => {});
        if (answer?.status < 500) {
          expect(answer.status, `${name}: ${answer.body.detail}`).toBe(200);
          if (name === 'getImport') return answer.body;
          this.writes++;
          this.firstWrites[name] ??= { input, key, body: answer.body };
          return answer.body;
        }
        await Promise.all([setTimeout(RETRY_MS), this.server.started]);
      }
      throw new Error('The test has ended.');
    },
  };

  constructor(server) {
    this.server = server;
  }

  async open(trades = ['sell', 'sell', 'upload', 'import', 'edit']) {
    const { owner } = await this.server.newCompany();
    this.owner = owner;
    this.customer = await owner.create('saveCustomer', { name: 'Ivan' });
    this.chat = await newGroup(owner, 'Files');
    this.phone = await (await new Handset(this.server).start()).signIn(owner);
    this.working = Promise.all(
      trades.map(async (trade, index) => {
        const dice = diceOf(`${trade} ${index}`);
        while (!this.isOver) await this[trade](dice);
      }),
    );
    // Whoever waits next is told.
    this.working.catch(error => (this.failure = error));
    return this;
  }

  abandon() {
    this.isOver = this.isAbandoned = true;
    this.phone.stop();
  }

  async until(isSo) {
    while (!isSo()) {
      if (this.failure) throw this.failure;
      await setTimeout(2);
    }
  }

  afterWrites(count) {
    const wanted = this.writes + count;
    return this.until(() => this.writes >= wanted);
  }

  /** Returns as soon as an import has committed some more rows. */
  async amidImport() {
    const before = this.importedRows;
    this.wantsImport = true;
    await this.until(() => this.importedRows > before);
    this.wantsImport = false;
  }

  /** Parts differ only by name, so one that is made twice shows. */
  newName() {
    const { names } = this.told;
    names.push(`Part ${names.length}`);
    return names.at(-1);
  }

  async sell({ below, pick }) {
    const { client, told, customer } = this;
    const price = 100 + below(900);
    const payMethod = pick(['cash', 'balance']);
    const part = await client.create('saveItem', {
      name: this.newName(),
      price,
    });
    await client.call('topUpBalance', {
      id: customer.id,
      entryId: newId(),
      amount: 1000,
    });
    let deal = await client.call('reserveItem', {
      itemId: part.id,
      dealId: newId(),
      customerId: customer.id,
    });
    const steps = [['payDeal', { payMethod }], ['issueDeal'], ['stepBackDeal']];
    for (const [name, input] of steps.slice(0, 2 + below(2))) {
      deal = await client.call(name, {
        id: deal.id,
        version: deal.version,
        ...input,
      });
    }
    told.deals.push(deal);
    told.income += 1000 + (payMethod === 'cash' ? price : 0);
    told.balance += 1000 - (payMethod === 'cash' ? 0 : price);
  }

  async upload({ below }) {
    const { client, told } = this;
    const part = await client.create('saveItem', { name: this.newName() });
    told.cards.push(await addPhoto(client, part));
    const bytes = 1 + below(100_000);
    const id = newId();
    await client.call('uploadAttachment', {
      id,
      name: 'notes.txt',
      file: Buffer.alloc(bytes, id),
    });
    told.files.push({
      id,
      bytes,
      message: await say(client, this.chat, '', { attachmentIds: [id] }),
    });
  }

  async import() {
    if (!this.wantsImport) return setTimeout(RETRY_MS);
    const rows = Array.from(
      { length: IMPORT_ROWS },
      () => `${this.newName()};5`,
    );
    const { id } = await this.client.create('uploadImport', {
      fileName: 'stock.csv',
      file: csv('Name;Price', ...rows),
    });
    const before = this.importedRows;
    const follow = async () => {
      for (; ; await setTimeout(20)) {
        const record = await this.client.call('getImport', { id });
        if (record.startedAt) this.importedRows = before + record.tally.rows;
        if (!isAtWork(record)) return record;
      }
    };
    const tally = { rows: IMPORT_ROWS, created: IMPORT_ROWS };
    expect(await follow()).toMatchObject({ status: 'ready', tally });
    await this.client.call('startImport', { id });
    expect(await follow()).toMatchObject({ status: 'done', tally });
  }

  async edit() {
    await this.phone.save('saveItem', { id: newId(), name: this.newName() });
    await setTimeout(250);
  }

  /** Every acknowledged write is there once, the phone has caught up, and the check passes. */
  async expectNothingLost() {
    this.isOver = true;
    await this.working;
    const { owner, phone, told } = this;
    await eventually(() => expect(phone.unsent).toEqual([]));
    await this.repeatFirstWrites();

    const stock = await stockOf(owner);
    const parts = stock.filter(record => record.article);
    expect(parts.map(part => part.name).sort()).toEqual(told.names.toSorted());
    const byId = records =>
      Object.fromEntries(records.map(each => [each.id, each]));
    expect(byId(parts.filter(part => part.photos.length === 1))).toEqual(
      byId(told.cards),
    );
    expect(byId(await owner.all('listDeals', { limit: 500 }))).toEqual(
      byId(told.deals),
    );
    expect(await owner.call('listCash', ALL_TIME)).toMatchObject({
      income: told.income,
      expense: 0,
    });
    expect((await owner.call('countCustomers')).balance).toBe(told.balance);
    await this.expectFilesWhole();

    const versions = records =>
      records.map(({ id, version }) => `${id} ${version}`).join();
    await eventually(async () =>
      expect(versions(await phone.copy()) === versions(stock)).toBe(true),
    );
    expect(await breachesIn(this.server)).toEqual([]);
  }

  /** Few faults fall between a commit and its answer, so these are sent as if theirs had. */
  async repeatFirstWrites() {
    for (const [name, first] of Object.entries(this.firstWrites)) {
      const again = await this.client.call(name, first.input, first.key);
      expect(again, name).toEqual(first.body);
    }
  }

  async expectFilesWhole() {
    const { owner, told } = this;
    const chatId = this.chat.id;
    const download = async path =>
      Buffer.from(await (await fetch(this.server.url + path)).arrayBuffer());

    const photos = await owner.call('getPhotoGrant');
    for (const card of told.cards) {
      for (const size of ['display', 'thumbnail']) {
        const jpeg = await download(
          photoUrl(photos.grant, card.photos[0].id, size),
        );
        expect(jpeg.toString('hex')).toMatch(/^ffd8.+ffd9$/);
      }
    }
    expect(await owner.all('listMessages', { chatId })).toHaveLength(
      told.files.length,
    );
    const { grant } = await owner.call('getChatGrant', { chatId });
    for (const { id, bytes, message } of told.files) {
      const content = await download(attachmentUrl(grant, message, id));
      expect(content.equals(Buffer.alloc(bytes, id)), id).toBe(true);
    }
  }
}

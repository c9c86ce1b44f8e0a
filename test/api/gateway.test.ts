import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { stateOf } from '@unbolt/data/channels/schema';
import { MAX_EVENT_BYTES } from '@unbolt/integration-gateway/events';
import { newSecret, signedRequest } from '@unbolt/integration-gateway/signing';
import { checkSending } from '@unbolt/server/features/channels/checks';
import { MAX_EVENTS_A_MINUTE } from '@unbolt/server/features/channels/serveGateway';
import { seal, unseal } from '@unbolt/server/features/channels/vault';
import { Outbound } from '@unbolt/server/Outbound';

import { StandInProvider } from '../../dev/provider/StandInProvider';
import { inboxOf, tablesHolding } from '../support/inbox';
import { listenAs } from '../support/liveSocket';
import { newYard } from '../support/newYard';
import { startRealServer } from '../support/realServer';

const server = await startRealServer({
  privateNetworks: ['127.0.0.1'],
  logLevel: 'error',
});
const provider = await StandInProvider.start();
afterAll(() => Promise.all([server.stop(), provider.stop()]));
afterEach(() => {
  provider.isDown = false;
  provider.refusal = () => undefined;
});

const yard = await newYard(server);
const { owner } = yard;
const clerk = await yard.add('sales');
const { chatsOf, messagesOf, reply, settled } = inboxOf(clerk);

const photo = await sharp({
  create: { width: 40, height: 30, channels: 3, background: 'red' },
})
  .jpeg()
  .toBuffer();

const says = (text, more = {}) => ({
  type: 'message.received',
  data: {
    id: randomUUID(),
    conversation: { id: 'order-1' },
    sender: { name: 'Oleg' },
    text,
    ...more,
  },
});

const connect = (kind = 'marketplace') =>
  provider.connect(owner, kind, 'Bazaar');

async function startChat() {
  const channel = await connect();
  await channel.post(says('Is it there?'));
  const [chat] = await chatsOf(channel);
  const taken = () =>
    provider.replies.filter(each => each.channelId === channel.id);
  const read = () => clerk.call('getChannel', { id: channel.id });
  return { channel, chat, taken, read };
}

describe('events from a provider', () => {
  test('a message reaches the clerk live, with its photo, customer and part', async () => {
    const item = await yard.addItem();
    const customer = await owner.create('saveCustomer', {
      name: 'Oleg Pak',
      phone: '8 (914) 555-77-01',
    });
    const channel = await connect('classifieds');
    expect(stateOf(await clerk.call('getChannel', { id: channel.id }))).toBe(
      'waiting',
    );
    const socket = await listenAs(server.url, clerk);

    const { status } = await channel.post(
      says('Will it fit?', {
        conversation: {
          id: 'ad-7',
          title: 'Headlight',
          article: item.article.toLowerCase(),
        },
        sender: { name: 'Oleg', phone: '+79145557701' },
        files: [{ name: 'mine.jpg', content: photo.toString('base64') }],
      }),
    );

    expect(status).toBe(204);
    expect(await chatsOf(channel)).toMatchObject([
      {
        kind: 'classifieds',
        title: 'Headlight',
        customerId: customer.id,
        itemId: item.id,
      },
    ]);
    await socket.catchUp();
    expect(
      socket.changes().find(({ event }) => event === 'message.created').record,
    ).toMatchObject({
      authorId: null,
      authorName: 'Oleg',
      text: 'Will it fit?',
      attachments: [{ type: 'photo', width: 40 }],
    });
    expect(stateOf(await clerk.call('getChannel', { id: channel.id }))).toBe(
      'connected',
    );
  });

  test('an email finds its customer, and only a code that is called an article its part', async () => {
    const item = await yard.addItem();
    const customer = await owner.create('saveCustomer', {
      name: 'Garage',
      email: 'Garage@Example.com',
    });
    const channel = await connect();
    const sender = { name: 'Roman', email: 'garage@example.com' };
    await channel.post(says(`For a Mercedes ${item.article}`, { sender }));
    expect(await chatsOf(channel)).toMatchObject([
      { customerId: customer.id, itemId: null },
    ]);
    await channel.post(says(`Артикул: ${item.article}.`));
    expect(await chatsOf(channel)).toMatchObject([{ itemId: item.id }]);
  });

  test('a null field or half an emoji does not cost a message', async () => {
    const channel = await connect();
    const sender = { name: 'Oleg', phone: null };
    await channel.post(says('👍 Hi\ud83d', { sender, files: null }));
    const [chat] = await chatsOf(channel);
    expect(await messagesOf(chat)).toMatchObject([{ text: '👍 Hi' }]);
  });

  test('repeats change nothing, also at once and under another event id', async () => {
    const channel = await connect();
    const event = says('Hello');
    const answers = await Promise.all(
      ['a', 'a', 'b', 'c'].map(id => channel.post(event, id)),
    );
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    const { cursor } = await clerk.changesAfter();
    await channel.post(says('Other words'), 'a');
    await channel.post(event, 'd');

    expect((await clerk.changesAfter(cursor)).changes).toEqual([]);
    const [chat, ...others] = await chatsOf(channel);
    expect(others).toEqual([]);
    expect(await messagesOf(chat)).toMatchObject([{ text: 'Hello' }]);
  });

  test('what is forged, stale, malformed or too much is refused', async () => {
    const { id, eventUrl, secret } = await connect();
    const minutes = count => new Date(Date.now() + count * 60_000);
    const signed = (event = says('Hi'), at?) =>
      signedRequest(secret, randomUUID(), event, at);
    async function answerTo(request, url = eventUrl) {
      const answer = await server.app.inject({ ...request, url });
      return `${answer.statusCode} ${answer.json().detail}`;
    }

    for (const [request, expected] of [
      [signedRequest(newSecret(), 'x', says('Hi')), /^401 .*No matching/],
      [{ ...signed(), body: signed().body }, /^401 .*No matching/],
      [{ ...signed(), headers: {} }, /^401 .*Missing/],
      [signed(undefined, minutes(-6)), /^401 .*too old/],
      [signed(undefined, minutes(6)), /^401 .*too new/],
      [signed(says('')), /^422 data.text/],
      [signed(says('\0')), /^422 data.text/],
      [signed(says('x'.repeat(8001))), /^422 data.text: Use at most 8000/],
      [
        signed(says('', { files: [{ content: '?' }] })),
        /^422 data.files.0.content/,
      ],
      [
        signed({ type: 'delivery.updated', data: { status: 'shipped' } }),
        /^422 type/,
      ],
      [{ ...signed(), body: Buffer.alloc(MAX_EVENT_BYTES + 1) }, /^413/],
    ]) {
      expect(await answerTo(request)).toMatch(expected);
    }
    expect(
      await answerTo(signed(), eventUrl.replace(id, randomUUID())),
    ).toMatch(/^404/);

    await sql`update "rateLimits" set count = ${MAX_EVENTS_A_MINUTE} where key like ${`gateway ${id} %`}`.execute(
      server.database.sql,
    );
    expect(await answerTo(signed())).toMatch(/^429/);
    expect(await chatsOf({ id })).toEqual([]);
  });

  test('a call is logged once, and its recording may follow', async () => {
    const phones = await connect('telephony');
    const recording = {
      name: 'call.wav',
      content: Buffer.alloc(6e6).toString('base64'),
    };
    const recorded = {
      type: 'call.recorded',
      data: { id: 'call-1', recording },
    };
    const ended = {
      type: 'call.ended',
      data: {
        id: 'call-1',
        direction: 'in',
        outcome: 'answered',
        phone: '+79145557702',
      },
    };
    // An event that was refused can be sent again under its id.
    expect((await phones.post(recorded, 'early')).status).toBe(404);
    await phones.post(ended);
    await phones.post(ended);
    await phones.post(recorded, 'early');

    expect(await clerk.all('listCalls', {})).toMatchObject([
      { phone: '+79145557702', recording: { bytes: 6e6 } },
    ]);
  });

  test("a carrier moves a deal's parcel, and a late repeat does not move it back", async () => {
    const deal = await yard.sell(await yard.addItem({ price: 100 }));
    const carrier = await connect('carrier');
    for (const status of ['in_transit', 'arrived', 'in_transit']) {
      const data = { status, dealNumber: deal.number, tracking: 'PE-1' };
      await carrier.post({ type: 'delivery.updated', data }, status);
    }
    expect(await clerk.all('listDeliveries', {})).toMatchObject([
      { dealId: deal.id, carrier: 'Bazaar', status: 'arrived' },
    ]);
  });
});

describe('replies', () => {
  test('a reply leaves signed, with its photo', async () => {
    const { chat, taken } = await startChat();
    const upload = await clerk.create('uploadAttachment', {
      name: 'part.jpg',
      file: photo,
    });
    const sent = await reply(chat, 'Here it is', {
      attachmentIds: [upload.id],
    });

    expect(sent.delivery).toBe('queued');
    await settled(sent, { delivery: 'sent' });
    expect(taken()).toMatchObject([
      { id: sent.id, conversation: { id: 'order-1' }, text: 'Here it is' },
    ]);
    const file = Buffer.from(taken()[0].files[0].content, 'base64');
    expect((await sharp(file).metadata()).width).toBe(40);
  });

  test('a dead provider shows on the channel and the replies, which leave in order when it returns', async () => {
    const { chat, taken, read } = await startChat();
    provider.isDown = true;
    const texts = ['one', 'two', 'three'];
    let last;
    for (const text of texts) last = await reply(chat, text);
    await settled(last, {
      delivery: 'queued',
      deliveryFault: { code: 'unreachable' },
    });
    expect(stateOf(await read())).toBe('failing');

    provider.isDown = false;
    await settled(last, { delivery: 'sent', deliveryFault: null });
    expect(taken().map(({ text }) => text)).toEqual(texts);
    expect(stateOf(await read())).toBe('connected');
  });

  test('a reply that the provider chokes on holds up only its own chat', async () => {
    const { channel, chat, taken } = await startChat();
    await channel.post(says('Hi', { conversation: { id: 'order-2' } }));
    const other = (await chatsOf(channel)).find(({ id }) => id !== chat.id);
    provider.refusal = ({ text }) => text === 'poison' && { status: 500 };
    await reply(chat, 'poison');
    await reply(chat, 'behind it');
    await settled(await reply(other, 'free'), { delivery: 'sent' });
    expect(taken()).toMatchObject([{ text: 'free' }]);
  });

  test('a refusal fails a reply with its reason, now or later, and Retry sends it again', async () => {
    const { channel, chat } = await startChat();
    provider.refusal = () => ({ status: 422, reason: 'The order is closed.' });
    const sent = await reply(chat, 'Hello');
    await settled(sent, {
      delivery: 'failed',
      deliveryFault: { code: 'refused', detail: 'The order is closed.' },
    });

    provider.refusal = () => undefined;
    await clerk.call('retryMessage', { id: sent.id });
    await settled(sent, { delivery: 'sent', deliveryFault: null });
    expect(await clerk.call('retryMessage', { id: sent.id })).toMatchObject({
      delivery: 'sent',
    });

    const failed = {
      type: 'reply.failed',
      data: { id: sent.id, reason: 'Moderated.' },
    };
    expect((await (await connect()).post(failed)).status).toBe(404);
    await channel.post(failed);
    await settled(sent, {
      delivery: 'failed',
      deliveryFault: { detail: 'Moderated.' },
    });
  });

  test('an address that is missing, private or redirects sends nothing, and says so', async () => {
    const { channel, chat, taken } = await startChat();
    const url = provider.urlFor(channel.id);
    const pointAt = providerUrl =>
      owner.call('saveGateway', {
        id: channel.id,
        kind: 'marketplace',
        name: 'Bazaar',
        providerUrl,
      });
    const waits = code =>
      settled(sent, { delivery: 'queued', deliveryFault: { code } });

    expect(stateOf(await pointAt(''))).toBe('failing');
    const sent = await reply(chat, 'Hello');
    await waits('no_address');
    const line = { providerUrl: url, secret: channel.secret };
    expect((await checkSending(new Outbound(), line)).code).toBe(
      'private_address',
    );
    provider.refusal = () => ({ status: 302 });
    await pointAt(url);
    await waits('wrong_address');
    expect(taken()).toEqual([]);
  });
});

describe('settings', () => {
  test('a replaced secret stops working both ways, and no secret is stored as it is', async () => {
    const { channel, chat } = await startChat();
    const { id, eventUrl } = channel;
    await owner.call('replaceChannelSecret', { id });
    expect((await channel.post(says('Hi'))).status).toBe(401);
    const sent = await reply(chat, 'Hello');
    await settled(sent, { deliveryFault: { code: 'wrong_secret' } });

    const { secret } = await owner.call('getChannelSecret', { channelId: id });
    provider.link(id, eventUrl, secret);
    expect(stateOf(await owner.call('checkChannel', { id }))).toBe('connected');
    await settled(sent, { delivery: 'sent' });
    expect(await tablesHolding(server, 'whsec_')).toEqual([]);
  });

  test("a secret opens only under the server's key, and only for its channel", () => {
    const sealed = seal('key', 'channel', 'пароль');
    expect(unseal('key', 'channel', sealed)).toBe('пароль');
    expect(unseal('new key', 'channel', sealed)).toBeNull();
    expect(unseal('key', 'another', sealed)).toBeNull();
  });

  test('a channel that is turned off takes and sends nothing', async () => {
    const { channel, chat } = await startChat();
    provider.isDown = true;
    const sent = await reply(chat, 'Hello');
    await owner.call('switchChannel', { id: channel.id, archived: true });

    await settled(sent, {
      delivery: 'failed',
      deliveryFault: { code: 'turned_off' },
    });
    expect((await channel.post(says('Hi'))).status).toBe(410);
    await expect(reply(chat, 'More')).rejects.toThrow('Bazaar is turned off');
    expect((await clerk.refusal('retryMessage', { id: sent.id })).code).toBe(
      'channel_off',
    );
  });
});

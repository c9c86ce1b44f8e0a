import { request } from 'undici';
import { expect, onTestFinished, test } from 'vitest';

import { MAX_BUYER_PHOTO_BYTES } from '@unbolt/data/buyerChat/limits';
import { chatEventsPath } from '@unbolt/data/buyerChat/paths';
import { newId } from '@unbolt/data/records/record';
import { requestFor } from '@unbolt/data/request';
import { createServer } from '@unbolt/server/createServer';

import { send } from '../../support/apiClient';
import { redAndBlue } from '../../support/photos';
import { outcome } from './shop';

const photo = await redAndBlue().png().toBuffer();

export function buyerChatTests(server) {
  async function newBuyer(slug) {
    const { headers } = await send(server.url, 'listBuyerMessages', { slug });
    const [cookie] = headers.get('set-cookie').split(';');
    const call = (name, input) =>
      send(server.url, name, { slug, ...input }, { cookie });
    return {
      cookie,
      call,
      write: (text, more) =>
        call('sendBuyerMessage', { key: newId(), text, ...more }),
      read: async input => (await call('listBuyerMessages', input)).body.data,
      open: async url =>
        (await server.app.inject({ url, headers: { cookie } })).statusCode,
    };
  }

  async function newChatPage() {
    const { owner } = await server.newCompany();
    const { slug } = await owner.call('saveSite', { hasChat: true });
    const chats = async () =>
      (await owner.changesAfter()).changes.flatMap(({ kind, record }) =>
        kind === 'chat' && record.kind === 'customer' ? record : [],
      );
    const answer = async fields =>
      owner.create('sendMessage', { chatId: (await chats())[0].id, ...fields });
    return { owner, slug, chats, answer, buyer: await newBuyer(slug) };
  }

  test('a buyer gets replies and photos, and nothing that is for staff', async () => {
    const { owner, buyer, chats, answer } = await newChatPage();
    const phone = '+7 924 555-03-41';
    await owner.create('saveCustomer', { name: 'Frolov', phone });
    expect(await chats()).toEqual([]);

    const first = { key: 'first', name: 'Denis', contact: phone };
    const [{ body: asked }] = await Promise.all(
      [1, 2, 3].map(() => buyer.write('A hood?', first)),
    );
    await buyer.call('sendBuyerPhoto', { key: 'second', file: photo });
    expect(await chats()).toMatchObject([
      { contact: { name: 'Denis', phone } },
    ]);

    const upload = await owner.create('uploadAttachment', {
      name: 'hood.png',
      file: photo,
    });
    await owner.call('labelMessage', { id: asked.id, label: 'found' });
    await answer({
      text: 'This one',
      attachmentIds: [upload.id],
      replyToId: asked.id,
    });

    const messages = await buyer.read();
    const shown = (isOwn, text, files, quotedText = null) => ({
      id: expect.any(String),
      createdAt: expect.any(String),
      ...{ isOwn, text, quotedText },
      files: files.map(type => expect.objectContaining({ type, width: 80 })),
    });
    expect(messages).toEqual([
      shown(false, 'This one', ['photo'], 'A hood?'),
      shown(true, '', ['photo']),
      shown(true, 'A hood?', []),
    ]);
    for (const { url, thumbnailUrl } of messages.flatMap(each => each.files)) {
      expect([await buyer.open(url), await buyer.open(thumbnailUrl)]).toEqual([
        200, 200,
      ]);
    }
    const cursor = (await buyer.call('listBuyerMessages', { limit: 1 })).body
      .nextCursor;
    expect(await buyer.read({ cursor })).toEqual(messages.slice(1));
  });

  test("one buyer gets nothing of another's, even under the same name, phone and key", async () => {
    const { slug, buyer, chats } = await newChatPage();
    const same = { key: 'same', name: 'Denis', contact: '+7 924 555-03-41' };
    const { body: sent } = await buyer.call('sendBuyerPhoto', {
      ...same,
      file: photo,
    });
    const [{ url }] = sent.files;
    const [{ externalId, contact }] = await chats();
    expect(contact).toEqual({ name: 'Denis', phone: same.contact, email: '' });

    const other = await newBuyer(slug);
    expect([await other.read(), await other.open(url)]).toEqual([[], 404]);
    await other.write('Me too', same);
    expect(await other.read()).toMatchObject([{ text: 'Me too' }]);
    expect([
      await other.read({ cursor: sent.id }),
      await other.open(url),
    ]).toEqual([[], 404]);
    expect(await chats()).toHaveLength(2);

    const cookie = `unbolt_buyer=${externalId}`;
    expect(
      (await send(server.url, 'listBuyerMessages', { slug }, { cookie })).body
        .data,
    ).toEqual([]);
    expect((await server.app.inject({ url })).json().code).toBe(
      'chat_needs_cookies',
    );
    expect(await buyer.read({ slug: (await newChatPage()).slug })).toEqual([]);
  });

  test('another server tells the buyer of a reply, until the chat is turned off', async () => {
    const { owner, slug, buyer, answer } = await newChatPage();
    const { database, clock, media, secretKey } = server;
    const second = await createServer({ database, clock, media, secretKey });
    onTestFinished(() => second.close());
    const url = await second.listen({ host: '127.0.0.1', port: 0 });

    await buyer.write('Hello');
    const { body } = await request(url + chatEventsPath(slug), {
      headers: { cookie: buyer.cookie },
    });
    let heard = '';
    body.on('data', chunk => (heard += chunk));
    const events = () => heard.match(/data: changed/g)?.length;
    const patiently = { timeout: 20_000 };
    await expect.poll(events, patiently).toBe(1);
    await answer({ text: 'Hello!' });
    await expect.poll(events, patiently).toBe(2);

    await owner.call('saveSite', { hasChat: false });
    await expect.poll(() => body.readableEnded, patiently).toBe(true);
    expect(outcome(await buyer.write('Still there?'))).toBe('404 not_found');
  });

  test('messages are limited in kind, size and rate', async () => {
    const { slug, buyer, chats } = await newChatPage();
    expect(outcome(await buyer.write('x'.repeat(2001)))).toBe(
      '422 invalid_input',
    );
    const file = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');
    expect(
      outcome(await buyer.call('sendBuyerPhoto', { key: 'a', file })),
    ).toBe('422 photo_wrong_type');
    const huge = await server.app.inject({
      ...requestFor('sendBuyerPhoto', { slug, key: 'b' }),
      headers: { cookie: buyer.cookie, 'content-type': 'image/png' },
      payload: Buffer.alloc(MAX_BUYER_PHOTO_BYTES + 1),
    });
    expect(huge.json().code).toBe('photo_too_large');
    expect(await chats()).toEqual([]);

    server.clock.advance(60 * 60_000);
    const started = await Promise.all(
      Array.from({ length: 11 }, async () =>
        (await newBuyer(slug)).write('Hi'),
      ),
    );
    expect(started.map(outcome).sort().slice(-2)).toEqual([
      '200 ok',
      '429 too_many_attempts',
    ]);
  });
}

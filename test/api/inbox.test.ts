import { afterAll, expect, test } from 'vitest';

import { receiveMessage } from '@unbolt/data/channels/receive';
import { dealsGroupId } from '@unbolt/data/chats/dealsGroup';
import { newId } from '@unbolt/data/records/record';
import { WritePath } from '@unbolt/server/write/WritePath';

import { say } from '../support/chats';
import { yardWithDonor } from '../support/kits';
import { newYard } from '../support/newYard';
import { startRealServer } from '../support/realServer';

const server = await startRealServer();
afterAll(server.stop);

/** A sender's name stands for their conversation. */
async function hear(yard, contact, { text = 'Hello', ...more } = {}) {
  const place = { kind: 'customer', channelId: null, externalId: contact.name };
  const writePath = new WritePath(server.database, server.clock);
  const { chat, message } = await writePath.transactFor(yard.id, work =>
    receiveMessage(
      work,
      { ...place, contact, ...more },
      { externalId: newId(), text },
    ),
  );
  return { ...chat, messageId: message.id };
}

const senders = async (clerk, filter) =>
  (await clerk.all('listCustomerChats', { ...filter, limit: 2 })).map(
    chat => chat.contact.name,
  );

test("pins are the company's, and unread conversations each member's own", async () => {
  const yard = await newYard(server);
  const { owner } = yard;
  const early = await hear(yard, { name: 'Early' });
  const clerk = await yard.add('sales');
  const oleg = await hear(yard, { name: 'Oleg' }, { kind: 'mail' });
  await hear(yard, { name: 'Irina' });
  async function unreadBy(member) {
    const names = await senders(member, { unread: true });
    const rows = await member.all('listCustomerChats');
    const { count } = await member.call('countUnreadCustomerChats');
    expect(rows.filter(row => row.unread)).toHaveLength(names.length);
    expect(count).toBe(names.length);
    return names;
  }

  await owner.call('changeCustomerChat', { id: early.id, pinned: true });
  expect(await senders(clerk)).toEqual(['Early', 'Irina', 'Oleg']);
  expect(await senders(clerk, { kind: 'mail' })).toEqual(['Oleg']);
  expect(await unreadBy(clerk)).toEqual(['Irina', 'Oleg']);

  await clerk.call('markChatRead', {
    chatId: oleg.id,
    messageId: oleg.messageId,
  });
  expect(await unreadBy(clerk)).toEqual(['Irina']);
  await say(clerk, oleg, 'Yes');
  expect(await unreadBy(clerk)).toEqual(['Irina']);
  expect(await unreadBy(owner)).toEqual(['Early', 'Oleg', 'Irina']);
  await hear(yard, { name: 'Oleg' }, { kind: 'mail' });
  expect(await unreadBy(clerk)).toEqual(['Oleg', 'Irina']);

  const { nextCursor } = await clerk.call('listChanges', {});
  await clerk.call('markInboxRead');
  expect(await unreadBy(clerk)).toEqual([]);
  expect(await unreadBy(owner)).toHaveLength(3);
  expect(
    (await clerk.call('listChanges', { cursor: nextCursor })).data,
  ).toMatchObject([{ kind: 'chatMember' }]);

  const { id, messageId } = await hear(yard, { name: 'Irina' });
  await hear(yard, { name: 'Irina' });
  expect((await clerk.call('getChat', { id })).unread).toBe(2);
  await clerk.call('markChatRead', { chatId: id, messageId });
  expect((await clerk.call('getChat', { id })).unread).toBe(1);
  expect(await unreadBy(clerk)).toEqual(['Irina']);

  const teamPin = { id: dealsGroupId(yard.id), pinned: false };
  expect((await owner.attempt('changeCustomerChat', teamPin)).status).toBe(404);
});

test('a conversation is found by its person, phone, subject, part and question', async () => {
  const yard = await newYard(server);
  const { article } = await yard.addItem({ name: 'Фара' });
  const oleg = { name: 'Oleg', phone: '+7 914 555-20-30' };
  await hear(yard, oleg, { title: 'Order 77', article, text: 'Any cracks?' });
  await hear(yard, { name: 'Irina' });
  for (const q of [
    'oleg фара',
    '8 (914) 5552030',
    'order 77',
    article,
    'crack',
  ]) {
    expect(await senders(yard.owner, { q }), q).toEqual(['Oleg']);
  }
  expect(await senders(yard.owner, { q: 'irina фара' })).toEqual([]);
});

test('a phone that a visitor typed is unproven until a clerk confirms it', async () => {
  const yard = await newYard(server);
  const { owner } = yard;
  const phone = '+7 914 555-20-30';
  const { id: customerId } = await owner.create('saveCustomer', {
    name: 'Garage',
    phone,
  });
  const { id, ...typed } = await hear(yard, { name: 'Oleg', phone });
  const reread = () => owner.call('getChat', { id });
  const rename = name => owner.call('saveCustomer', { id: customerId, name });
  const unproven = { customerId, customerName: null, isUnproven: true };
  expect(typed).toMatchObject(unproven);
  await rename('Harbour');
  expect(await reread()).toMatchObject(unproven);

  await owner.call('changeCustomerChat', { id, customerId });
  await rename('Bay Motors');
  expect(await senders(owner, { q: 'bay', customerId })).toEqual(['Oleg']);

  await owner.call('changeCustomerChat', { id, customerId: null });
  await hear(yard, { name: 'Oleg', phone });
  expect(await reread()).toMatchObject({
    customerId: null,
    customerName: null,
  });
});

test("a part is sent once, with upright copies of its own photos and no other card's", async () => {
  const yard = await yardWithDonor(server);
  const {
    owner,
    parts: [hood, bumper],
  } = yard;
  const photoId = hood.photos[0].id;
  await owner.call('rotateItemPhoto', { id: hood.id, photoId, rotation: 90 });
  const { id: chatId } = await hear(yard, { name: 'Oleg' });
  const offer = { chatId, id: newId(), text: 'Hood', photoIds: [photoId] };

  expect(
    await owner.refusal('sendPart', { ...offer, itemId: hood.id }),
  ).toMatchObject({ code: 'site_chat_off' });
  await owner.call('saveSite', { hasChat: true });

  const stray = await owner.attempt('sendPart', {
    ...offer,
    itemId: bumper.id,
  });
  expect(stray.status).toBe(404);
  await owner.call('sendPart', { ...offer, itemId: hood.id });
  await owner.call('sendPart', { ...offer, itemId: hood.id });
  expect(await owner.all('listMessages', { chatId })).toMatchObject([
    { text: 'Hood', attachments: [{ type: 'photo', width: 60, height: 80 }] },
    { text: 'Hello' },
  ]);
  expect((await owner.call('getChat', { id: chatId })).itemId).toBe(hood.id);
});

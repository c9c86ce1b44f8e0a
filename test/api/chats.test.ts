import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { receiveMessage } from '@unbolt/data/channels/receive';
import { dealsGroupId } from '@unbolt/data/chats/dealsGroup';
import { kinds } from '@unbolt/data/records/kinds';
import { newId } from '@unbolt/data/records/record';
import { connectDatabase } from '@unbolt/server/database/connect';
import { migrate } from '@unbolt/server/database/migrate';
import { readFeed } from '@unbolt/server/features/sync/feed';
import { CompanyData } from '@unbolt/server/records/CompanyData';
import { WritePath } from '@unbolt/server/write/WritePath';

import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { addColleague, newGroup, say } from '../support/chats';
import { listenAs } from '../support/liveSocket';
import { startRealServer } from '../support/realServer';
import {
  isRead,
  memberRoutes,
  SAMPLE_TEXT,
  variedInputsFor,
} from './everyRoute/samples';

const server = await startRealServer();
afterAll(server.stop);

const company = await server.newCompany();
const { owner } = company;
const anna = await addColleague(company, 'sales');
const viktor = await addColleague(company, 'warehouse');

// Generated searches ask for the sample text, so they would find it.
const SECRET = `${SAMPLE_TEXT} of gossip`;

/** The status of each way to reach a chat or its message. */
async function attemptsOn(outsider, { id, chatId }) {
  const own = await newGroup(outsider, 'Own');
  const mine = await say(outsider, own, 'Mine');
  const statuses = new Set();
  for (const [name, input] of [
    ['getChat', { id: chatId }],
    ['getChatGrant', { chatId }],
    ['listMessages', { chatId }],
    ['sendMessage', { chatId, id: newId(), text: 'Hello' }],
    ['labelMessage', { id, label: 'found' }],
    ['forwardMessage', { id, chatId: own.id, newMessageId: newId() }],
    ['forwardMessage', { id: mine.id, chatId, newMessageId: newId() }],
    ['muteChat', { chatId, muted: true }],
    ['markChatRead', { chatId, messageId: id }],
    ['saveGroup', { id: chatId, title: 'Taken' }],
    ['changeGroupMembers', { id: chatId, addUserIds: [viktor.userId] }],
    ['saveFolder', { id: newId(), name: 'Theirs', chatIds: [chatId] }],
  ]) {
    statuses.add((await outsider.attempt(name, input)).status);
  }
  for (const [name, input] of [
    ['listMessages', { upToMessageId: id }],
    ['sendMessage', { id, text: 'Again' }],
    ['sendMessage', { id: newId(), text: 'Quoting', replyToId: id }],
  ]) {
    const { status } = await outsider.attempt(name, {
      chatId: own.id,
      ...input,
    });
    expect(status, name).toBe(404);
  }
  return [...statuses];
}

/** All that every read, the change feed among them, and the socket give. */
async function everythingReadBy(client, socket, { id, chatId }) {
  const idsOf = kind => [{ chat: chatId, message: id }[kind] ?? newId()];
  const bodies = [];
  for (const name of memberRoutes.filter(isRead)) {
    for (const input of variedInputsFor(name, { idsOf })) {
      bodies.push((await client.attempt(name, input)).body);
    }
  }
  await socket.catchUp();
  return JSON.stringify([bodies, await client.changesAfter(), socket.frames]);
}

test('not even the owner gets a group or a direct chat that they are not in', async () => {
  const socket = await listenAs(server.url, owner);
  const direct = await anna.call('openDirectChat', { userId: viktor.userId });
  const group = await newGroup(anna, SECRET, viktor);
  expect(await attemptsOn(owner, await say(anna, direct, SECRET))).toEqual([
    404,
  ]);
  const message = await say(anna, group, SECRET);
  expect(await attemptsOn(owner, message)).toEqual([404]);

  const read = await everythingReadBy(owner, socket, message);
  expect(read).toContain('"Mine"');
  expect(read.match(`gossip|${group.id}|${direct.id}`)?.[0]).toBeUndefined();
});

test("a customer's chat is for those who work with customers, and stays out of the team's list", async () => {
  const socket = await listenAs(server.url, viktor);
  const { chat, message } = await new WritePath(
    server.database,
    server.clock,
  ).transactFor(company.id, work =>
    receiveMessage(
      work,
      {
        kind: 'customer',
        channelId: null,
        externalId: 'a',
        contact: { name: 'Пётр' },
      },
      { externalId: 'b', text: `${SAMPLE_TEXT} of haggling` },
    ),
  );
  expect(await attemptsOn(viktor, message)).toEqual([403]);
  const read = await everythingReadBy(viktor, socket, message);
  expect(read.includes('haggling')).toBe(false);

  expect(await anna.all('listCustomerChats', { q: 'петр' })).toMatchObject([
    { id: chat.id, unread: 1 },
  ]);
  expect(await anna.all('listCustomerChats', { q: 'иван' })).toEqual([]);
  expect(JSON.stringify(await anna.all('listChats'))).not.toContain(chat.id);
});

test("a member's socket hears of messages and labels, then of being removed, and no more", async () => {
  const group = await newGroup(anna, 'Packing', viktor);
  const socket = await listenAs(server.url, viktor);
  const { id } = await say(anna, group, 'Pack the door');
  for (const label of ['packed', null]) {
    await socket.catchUp();
    await anna.call('labelMessage', { id, label });
  }
  await socket.catchUp();
  await anna.call('changeGroupMembers', {
    id: group.id,
    removeUserIds: [viktor.userId],
  });
  const later = await say(anna, group, 'He has gone');
  await socket.catchUp();

  const heard = socket
    .changes()
    .filter(({ kind }) => kind === 'message' || kind === 'chatMember');
  expect(heard).toMatchObject([
    { event: 'message.created', record: { text: 'Pack the door' } },
    { event: 'message.label', record: { label: 'packed' } },
    { event: 'message.label', record: { label: null } },
    { event: 'chatmember.updated', record: { chatId: group.id } },
  ]);
  expect(await attemptsOn(viktor, later)).toEqual([404]);
});

test('messages are found by every word in any order and case, with their chat', async () => {
  const group = await newGroup(anna, 'Wipers');
  await say(anna, group, 'Щётка стеклоочистителя, 85212-33260');
  await say(anna, group, 'Щётка на 100% новая');
  const found = async q =>
    (await anna.all('searchMessages', { q, limit: 1 })).map(
      hit => `${hit.chat.title}: ${hit.text.slice(-5)}`,
    );
  expect(await found('ЩЕТКА')).toEqual(['Wipers: новая', 'Wipers: 33260']);
  expect(await found('8521233260 щетка')).toEqual(['Wipers: 33260']);
  expect(await found('%')).toEqual(['Wipers: новая']);
  expect(await found('...')).toEqual([]);
});

test('a company from before chats gets its deals group, and its members in the feed', async () => {
  const name = `unbolt_test_${randomUUID().slice(0, 8)}`;
  const database = await connectDatabase(await ensureDatabase(name));
  onTestFinished(() => database.close().then(() => dropDatabase(name)));
  await migrate(database, '005-warehouse');
  const [companyId, userId, memberId] = [newId(), newId(), newId()];
  await sql
    .raw(
      `insert into companies values ('${companyId}', '${companyId}', 1, now(), now(),
        'North Yard', '', '', '', '', '', '', 'UTC', 'RUB', '{chats}');
      insert into users values ('${userId}', 'Olga', 'olga@example.com', null, '');
      insert into members values ('${memberId}', '${companyId}', '${userId}', 'owner', 'Olga');
      insert into counters values ('${companyId}', 'changes', 7)`,
    )
    .execute(database.sql);

  await migrate(database);
  const data = new CompanyData(database.sql, companyId);
  const { changes } = await readFeed(data, 7, ['member', 'chat'], 10);
  expect(changes).toMatchObject([
    { kind: 'member', record: { id: memberId, name: 'Olga' } },
    { kind: 'chat', record: { id: dealsGroupId(companyId), pinned: true } },
  ]);
  for (const { kind, record } of changes) kinds[kind].schema.parse(record);
});

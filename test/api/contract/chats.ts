import { beforeAll, expect, test } from 'vitest';

import { MAX_FOLDERS } from '@unbolt/data/chats/schema';
import { newId } from '@unbolt/data/records/record';

import { addColleague, newGroup, say } from '../../support/chats';
import { issuedDeal } from '../../support/sales';

const texts = messages => messages.map(message => message.text);
const ids = records => records.map(record => record.id);

export function chatTests(server) {
  let company, anna, viktor;
  beforeAll(async () => {
    company = await server.newCompany();
    anna = await addColleague(company, 'sales', 'Анна Щёткина');
    viktor = await addColleague(company, 'warehouse', 'Viktor Kim');
  });

  /** Messages of one millisecond are read together. */
  function sayLater(...message) {
    server.clock.advance(5);
    return say(...message);
  }

  test('a chat counts what others wrote after the last message seen, and a mute takes it off the badge', async () => {
    const group = await newGroup(anna, 'Counting', viktor);
    const chatId = group.id;
    const first = await sayLater(anna, group, 'One');
    await sayLater(viktor, group, 'Two');
    const last = await sayLater(anna, group, 'Three');
    const row = () => viktor.call('getChat', { id: chatId });
    const badge = async () => (await viktor.call('countUnreadChats')).count;
    expect(await row()).toMatchObject({ unread: 2, lastMessage: last });
    expect(await badge()).toBe(1);

    await viktor.call('muteChat', { chatId, muted: true });
    expect(await badge()).toBe(0);
    expect((await anna.call('getChat', { id: chatId })).muted).toBe(false);

    await viktor.call('markChatRead', { chatId, messageId: last.id });
    await viktor.call('markChatRead', { chatId, messageId: first.id });
    expect(await row()).toMatchObject({ unread: 0, muted: true });
  });

  test('two people have one direct chat, listed and found under the name of the other', async () => {
    const [direct, again] = await Promise.all([
      anna.call('openDirectChat', { userId: viktor.userId }),
      viktor.call('openDirectChat', { userId: anna.userId }),
    ]);
    expect(again.id).toBe(direct.id);
    await newGroup(anna, 'Made later', viktor);
    await sayLater(anna, direct, 'Hello');

    const [top, next] = await viktor.all('listChats', { limit: 1 });
    expect(top.circle).toBe('deals');
    expect(next).toMatchObject({ id: direct.id, partnerName: 'Анна Щёткина' });
    const found = async q => ids(await viktor.all('listChats', { q }));
    expect(await found('щетк')).toEqual([direct.id]);
    expect(await found('viktor')).toEqual([]);
    expect(await found('сделки')).toEqual([top.id]);

    for (const { id } of [direct, top]) {
      const refusal = await anna.refusal('saveGroup', { id, title: 'Ours' });
      expect(refusal.code).toBe('not_a_group');
    }
  });

  test('anyone in a group renames it, adds and leaves; its creator removes others', async () => {
    const group = await newGroup(anna, 'Shed');
    const { id } = group;
    await sayLater(anna, group, 'Before Viktor');
    await anna.call('changeGroupMembers', { id, addUserIds: [viktor.userId] });
    await viktor.call('saveGroup', { id, title: 'Big shed' });
    expect(await viktor.call('getChat', { id })).toMatchObject({
      title: 'Big shed',
      unread: 0,
      lastMessage: { text: 'Before Viktor' },
    });

    for (const [name, input] of [
      ['changeGroupMembers', { removeUserIds: [anna.userId] }],
      ['saveGroup', { userIds: [] }],
    ]) {
      expect((await viktor.attempt(name, { id, ...input })).status).toBe(403);
    }
    const stranger = { id, addUserIds: [newId()] };
    expect((await anna.attempt('changeGroupMembers', stranger)).status).toBe(
      404,
    );
    const leaving = { id, removeUserIds: [viktor.userId] };
    await viktor.call('changeGroupMembers', leaving);
    expect(ids(await viktor.all('listChats'))).not.toContain(id);
  });

  test('history is paged back from its end, and both ways from any message', async () => {
    const group = await newGroup(anna, 'Paging');
    const sent = [];
    for (const text of 'abcde') sent.push(await sayLater(anna, group, text));
    const read = async input =>
      texts(
        await anna.all('listMessages', {
          chatId: group.id,
          limit: 2,
          ...input,
        }),
      ).join('');
    expect(await read()).toBe('edcba');
    expect(await read({ upToMessageId: sent[2].id })).toBe('cba');
    expect(await read({ afterMessageId: sent[1].id })).toBe('cde');
  });

  test('a forwarded copy has the text, and no author, label or quote of the original', async () => {
    const source = await newGroup(anna, 'Source', viktor);
    const target = await newGroup(viktor, 'Target');
    const { id: replyToId } = await say(viktor, source, 'Which door?');
    const { id, quote } = await say(anna, source, 'The left', { replyToId });
    expect(quote).toMatchObject({
      authorName: 'Viktor Kim',
      text: 'Which door?',
    });
    await viktor.call('labelMessage', { id, label: 'packed' });

    const forward = { id, chatId: target.id, newMessageId: newId() };
    await viktor.call('forwardMessage', forward);
    await viktor.refusal('forwardMessage', forward);
    expect(
      await viktor.all('listMessages', { chatId: target.id }),
    ).toMatchObject([
      { text: 'The left', authorId: viktor.userId, label: null, quote: null },
    ]);
  });

  test("folders are their owner's alone, and limited in number", async () => {
    const group = await newGroup(anna, 'Filed away', viktor);
    const chatIds = [group.id];
    const { id } = await anna.create('saveFolder', { name: 'Mine', chatIds });
    expect(ids(await anna.all('listChats', { folderId: id }))).toEqual(chatIds);
    expect(await viktor.all('listFolders')).toEqual([]);
    for (const [name, input] of [
      ['listChats', { folderId: id }],
      ['saveFolder', { id, name: 'His' }],
      ['deleteFolder', { folderId: id }],
    ]) {
      expect((await viktor.attempt(name, input)).status, name).toBe(404);
    }

    const addFolder = () => anna.create('saveFolder', { name: 'Another' });
    for (let count = 1; count < MAX_FOLDERS; count++) await addFolder();
    await expect(addFolder()).rejects.toThrow('at most 12 folders');
    await anna.call('deleteFolder', { folderId: id });
    expect(await anna.all('listFolders')).toHaveLength(MAX_FOLDERS - 1);
  });

  test('the deals group gets a line for each step, with the parts and no amount', async () => {
    const { id, version } = await issuedDeal(company.owner);
    const paid = await anna.call('stepBackDeal', { id, version });
    await anna.call('refundDeal', { id, version: paid.version });

    const [dealsGroup] = await viktor.all('listChats');
    const lines = await viktor.all('listMessages', { chatId: dealsGroup.id });
    expect(lines.reverse()).toMatchObject(
      ['reserved', 'paid', 'issued', 'paid', 'refunded'].map((status, at) => ({
        text: '#1\nA100 Door\nA101 Mirror',
        deals: [{ id, number: 1 }],
        dealStep: { status, isBack: at === 3 },
      })),
    );
    expect(JSON.stringify(lines)).not.toMatch(/:(500000|420000|80000)\b/);
    const { deals } = await say(viktor, dealsGroup, '1 is packed, 2 is not');
    expect(deals).toEqual([{ id, number: 1 }]);
  });
}

import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { MAX_FILE_BYTES } from '@unbolt/data/attachments/limits';
import { attachmentUrl } from '@unbolt/data/attachments/url';
import { dealsGroupId } from '@unbolt/data/chats/dealsGroup';
import { GRANT_PERIOD_MS } from '@unbolt/data/photos/url';
import { newId } from '@unbolt/data/records/record';
import { storeAttachment } from '@unbolt/server/features/attachments/storeAttachment';
import { BODY_MS } from '@unbolt/server/http/slowBodies';

import { replies } from '@app/data/cache/replies';

import { newGroup, say } from '../support/chats';
import { redAndBlue } from '../support/photos';
import { eventually } from './handset';
import { yardsOnRealServer } from './yard';

const newYard = yardsOnRealServer();

const MP4 = `\0\0\0\x18ftypisom\0\0\0\0isommp41${'0123456789'.repeat(10)}`;
const jpeg = await redAndBlue().jpeg().toBuffer();

const upload = (client, name, file, more = {}) =>
  client.create('uploadAttachment', { name, file: Buffer.from(file), ...more });

async function inDealsGroup() {
  const yard = await newYard();
  const { owner, server } = yard;
  const chatId = dealsGroupId(yard.id);
  const post = ({ id }, to = chatId) =>
    owner.create('sendMessage', { chatId: to, text: '', attachmentIds: [id] });
  const grantOf = async (client, { chatId }) =>
    (await client.call('getChatGrant', { chatId })).grant;
  const open = (grant, message, variant, headers) =>
    fetch(
      server.url +
        attachmentUrl(grant, message, message.attachments[0].id, variant),
      { headers },
    );
  const read = async (message, ...rest) =>
    open(await grantOf(owner, message), message, ...rest);
  return { ...yard, chatId, post, grantOf, open, read };
}

describe('the server', () => {
  test('knows a photo by its content, turns it upright and drops its location', async () => {
    const { owner, post, read } = await inDealsGroup();
    const sideways = await redAndBlue(2000, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '43/1 7/1 0/1' } })
      .jpeg()
      .toBuffer();
    const photo = await upload(owner, 'door.pdf', sideways);
    expect(photo).toMatchObject({
      type: 'photo',
      name: 'door.jpg',
      width: 720,
    });

    const message = await post(photo);
    for (const [variant, height] of [
      ['content', 1440],
      ['thumbnail', 560],
    ]) {
      const reply = await read(message, variant);
      const facts = await sharp(await reply.arrayBuffer()).metadata();
      expect([facts.height, facts.exif]).toEqual([height, undefined]);
    }
  });

  test('serves pages, SVG and damaged photos as downloads, under names that stay text', async () => {
    const { owner, post, read } = await inDealsGroup();
    for (const [name, content, header] of [
      ['a.jpg', '<script>alert(1)</script>', 'attachment; filename=a.jpg'],
      ['a.svg', '<?xml version="1.0"?><svg/>', 'attachment; filename=a.svg'],
      ['cut.jpg', jpeg.subarray(0, 99), 'attachment; filename=cut.jpg'],
      [
        '../Я"\r\nx: 1\u202e.mp4',
        'text',
        `attachment; filename="..__\\"__x: 1_.mp4"; filename*=UTF-8''.._%D0%AF%22__x%3A%201_.mp4`,
      ],
    ]) {
      const reply = await read(await post(await upload(owner, name, content)));
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': header,
        'x-content-type-options': 'nosniff',
      });
      expect(Buffer.from(await reply.arrayBuffer())).toEqual(
        Buffer.from(content),
      );
    }
  });

  test('keeps a video with its duration and picture, and serves a range of it', async () => {
    const { owner, post, read } = await inDealsGroup();
    const { id } = await upload(owner, 'run.mp4', MP4, { durationS: 180.4 });
    await owner.call('addVideoThumbnail', { id, file: jpeg });
    const message = await post({ id });
    expect(message.attachments).toMatchObject([
      { type: 'video', durationS: 180.4, hasThumbnail: true, width: 80 },
    ]);

    const part = await read(message, 'content', { range: 'bytes=24-27' });
    expect([part.status, await part.text()]).toEqual([206, '0123']);
    expect(Object.fromEntries(part.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-range': 'bytes 24-27/124',
    });
    const beyond = await read(message, 'content', { range: 'bytes=124-' });
    expect(beyond.status).toBe(416);
  });

  test('refuses what is empty, too long or too large, and stores none of it', async () => {
    const { owner, server, id } = await inDealsGroup();
    await expect(upload(owner, 'a.txt', '')).rejects.toThrow('is empty');
    await expect(
      upload(owner, 'a.mp4', MP4, { durationS: 181 }),
    ).rejects.toThrow('at most 3 minutes');

    // The answer comes though no byte of the body has been sent.
    const large = httpRequest(
      `${server.url}/api/attachments/${newId()}?name=a`,
      {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${owner.token}`,
          'content-length': MAX_FILE_BYTES + 1,
        },
      },
    );
    onTestFinished(() => void large.destroy());
    const reply = await new Promise(resolve =>
      large.on('response', resolve).flushHeaders(),
    );
    expect(await json(reply)).toMatchObject({
      status: 413,
      detail: 'A file can be at most 200 MB.',
    });
    await expect(readdir(`${server.mediaDir}/${id}`)).rejects.toThrow('ENOENT');
  });

  test('opens a file only to its chat, and to the chat that it is forwarded to', async () => {
    const { owner, add, server, chatId, post, grantOf, open } =
      await inDealsGroup();
    const outsider = await add('manager');
    const group = await owner.create('saveGroup', { title: 'Us', userIds: [] });
    const file = await upload(owner, 'wages.txt', 'secret');
    const message = await post(file, group.id);
    const inMail = await storeAttachment(server.media, owner.companyId, {
      id: newId(),
      name: 'invoice.txt',
      content: Buffer.from('secret'),
    });

    const statusOf = async (...request) =>
      (await outsider.attempt(...request)).status;
    const theirs = await grantOf(outsider, { chatId });
    expect([
      await statusOf('getChatGrant', { chatId: group.id }),
      await statusOf('uploadAttachment', { id: file.id, name: 'a', file: 'a' }),
      await statusOf('uploadAttachment', {
        id: inMail.id,
        name: 'a',
        file: 'a',
      }),
      await statusOf('addVideoThumbnail', { id: file.id, file: jpeg }),
      await statusOf('sendMessage', {
        chatId,
        id: newId(),
        text: '',
        attachmentIds: [file.id],
      }),
      (await open(theirs, { ...message, chatId })).status,
      (await open(theirs, message)).status,
      (await open('', message)).status,
    ]).toEqual([404, 404, 404, 404, 404, 404, 403, 403]);
    expect(JSON.stringify(await outsider.changesAfter(''))).not.toMatch(
      'wages',
    );

    const copy = await owner.call('forwardMessage', {
      id: message.id,
      chatId,
      newMessageId: newId(),
    });
    expect(await (await open(theirs, copy)).text()).toBe('secret');
    server.clock.advance(2 * GRANT_PERIOD_MS);
    expect((await open(theirs, copy)).status).toBe(403);
  });

  test('closes a file at once to whoever leaves its chat or the company', async () => {
    const { owner, add, post, grantOf, open } = await inDealsGroup();
    const clerk = await add('sales');
    const { id, userId } = (await owner.all('listMembers')).find(
      ({ role }) => role === 'sales',
    );
    const userIds = [userId];
    const group = await owner.create('saveGroup', { title: 'Us', userIds });
    const file = await upload(owner, 'wages.txt', 'secret');
    const links = [];
    for (const message of [await post(file, group.id), await post(file)]) {
      links.push([await grantOf(clerk, message), message]);
    }
    const statuses = () =>
      Promise.all(links.map(async link => (await open(...link)).status));

    expect(await statuses()).toEqual([200, 200]);
    await owner.call('saveGroup', { id: group.id, userIds: [] });
    expect(await statuses()).toEqual([404, 200]);
    await owner.call('removeMember', { id });
    expect(await statuses()).toEqual([404, 404]);
  });

  test("waits for a member's slow upload, and for no other slow body", async () => {
    const { owner, server } = await inDealsGroup();
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout'],
      shouldClearNativeTimers: true,
    });
    onTestFinished(() => void vi.useRealTimers());
    async function begin(method, path, headers) {
      const request = httpRequest(`${server.url}/api${path}`, {
        method,
        agent: false,
        headers: { ...headers, 'content-length': 2, expect: '100-continue' },
      });
      const outcome = once(request, 'response').then(
        ([reply]) => reply.resume().statusCode,
        error => error.code,
      );
      await once(request, 'continue');
      request.write('{');
      return { request, outcome };
    }
    const file = await begin('PUT', `/attachments/${newId()}?name=a`, {
      authorization: `Bearer ${owner.token}`,
    });
    const login = await begin('POST', '/auth/login', {
      'content-type': 'application/json',
    });
    await owner.call('listChats');

    vi.advanceTimersByTime(BODY_MS);
    expect(await login.outcome).toBe('ECONNRESET');
    file.request.end('}');
    expect(await file.outcome).toBe(200);
  });
});

describe('a phone', () => {
  const outgoing = (name, uri, type = 'file') => ({
    ...{ id: newId(), type, name, uri, bytes: uri.length },
    ...{ width: null, height: null, durationS: null },
  });
  const isUpload = ({ url }) => url.includes('/attachments/');
  const isPost = ({ url }) => url.includes('/messages/');

  async function chatOnPhone() {
    const yard = await inDealsGroup();
    const { owner, chatId } = yard;
    const phone = await yard.phoneOf(owner);
    const queue = () => phone.runtime.workspace().messages;
    return {
      ...yard,
      phone,
      queue,
      write: (text, ...files) =>
        queue().add({ chatId, text, replyToId: null, quote: null }, files),
      unsent: () => phone.state.sync.messages,
      async expectThread(texts) {
        await eventually(async () => {
          const thread = await owner.all('listMessages', { chatId });
          expect(thread.map(({ text }) => text).reverse()).toEqual(texts);
        });
        return owner.all('listMessages', { chatId });
      },
    };
  }

  test('keeps messages, files and a draft through a restart, and sends each once, in order', async () => {
    const { phone, chatId, write, unsent, expectThread, read } =
      await chatOnPhone();
    const drafts = () => phone.runtime.workspace().drafts;
    phone.setOffline(true);
    await Promise.all([
      write('1'),
      write('2', outgoing('list.txt', 'hood, door')),
      write('3'),
      drafts().change(chatId, () => ({ text: 'And the' })),
    ]);
    await phone.restart();
    expect(drafts().of(chatId).text).toBe('And the');

    let repliesToLose = 1;
    phone.meddle = async (request, deliver) => {
      const reply = await deliver();
      if (isPost(request) && repliesToLose-- > 0) throw new Error('Lost.');
      return reply;
    };
    phone.setOffline(false);
    const [, second] = await expectThread(['1', '2', '3']);
    expect(await (await read(second)).text()).toBe('hood, door');
    await eventually(() => expect(unsent()).toEqual([]));
    expect(phone.storage.messageFiles.size).toBe(0);
  });

  test('lets text pass a video, stays awake for it, and leaves nothing of a cancelled one', async () => {
    const { phone, queue, write, unsent, expectThread } = await chatOnPhone();
    let locks = 0;
    const finishes = [];
    Object.assign(phone.runtime.device, {
      keepAwake: () => (locks++, () => locks--),
      videos: {
        compress: (_, { signal, onProgress }) =>
          new Promise((resolve, reject) => {
            onProgress(0.4);
            signal.onabort = reject;
            finishes.push(resolve);
          }),
      },
    });
    await write('Wrong', outgoing('a.mov', 'large', 'video'));
    await write('Right', outgoing('b.mov', 'large', 'video'));
    await write('Coming');
    await expectThread(['Coming']);
    expect([locks, phone.state.sync.sending[unsent()[0].id]]).toEqual([
      1,
      { stage: 'compressing', percent: 40 },
    ]);

    await queue().discard(unsent()[0]);
    await eventually(() => finishes[1]({ uri: MP4, bytes: MP4.length }));
    const [video] = await expectThread(['Coming', 'Right']);
    expect(video.attachments).toMatchObject([{ type: 'video', name: 'b.mp4' }]);
    await eventually(() => expect(phone.storage.messageFiles.size).toBe(0));
    expect(locks).toBe(0);
  });

  test('keeps a refused message for Retry, which repeats no finished upload', async () => {
    const { phone, queue, write, unsent, expectThread } = await chatOnPhone();
    phone.meddle = (request, deliver) =>
      request.url.includes('b.txt') ? { status: 413, data: '' } : deliver();
    await write('Both', outgoing('a.txt', 'a'), outgoing('b.txt', 'b'));
    await write('Later');
    await expectThread(['Later']);
    await phone.restart();
    expect(unsent()[0]).toMatchObject({ failure: { code: 'too_large' } });

    phone.meddle = (_, deliver) => deliver();
    await Promise.all([queue().retry(unsent()[0]), queue().retry(unsent()[0])]);
    const [both] = await expectThread(['Later', 'Both']);
    expect(both.attachments.map(({ name }) => name)).toEqual([
      'a.txt',
      'b.txt',
    ]);
    expect(phone.requests.filter(isUpload)).toHaveLength(3);
  });

  test('forgets the messages of a chat that its user has lost', async () => {
    const { phone, owner, chatId } = await chatOnPhone();
    const group = await newGroup(owner, 'Us');
    await say(owner, group, 'Wages rise');
    await say(owner, { id: chatId }, 'Gate is open');
    const list = (name, input = {}) =>
      phone.runtime.store.dispatch(
        replies.endpoints.list.initiate(
          { name, input },
          { subscribe: false, forceRefetch: true },
        ),
      );
    const cached = () => JSON.stringify(phone.state.replies.queries);
    await list('listChats');
    await list('listMessages', { chatId });
    await list('listMessages', { chatId: group.id });
    await list('searchMessages', { q: 'rise' });
    expect(cached()).toMatch('Wages');

    const removeUserIds = group.userIds;
    await owner.call('changeGroupMembers', { id: group.id, removeUserIds });
    await list('listChats');
    expect(cached()).not.toMatch('Wages');
    expect(cached()).toMatch(/listMessages.+Gate is open/);
  });

  test("never sends one user's message as the next user's", async () => {
    const { phone, owner, add, write, unsent, expectThread } =
      await chatOnPhone();
    phone.setOffline(true);
    await write('Mine');
    await phone.runtime.client.signOut();
    phone.setOffline(false);
    await phone.signIn(await add('sales'));
    expect(unsent()).toEqual([]);
    await write('Theirs');
    await expectThread(['Theirs']);

    await phone.runtime.client.signOut();
    await phone.signIn(owner);
    const [mine] = await expectThread(['Theirs', 'Mine']);
    expect(mine.authorName).toBe('Test owner');
  });
});

import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import MailComposer from 'nodemailer/lib/mail-composer';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { stateOf } from '@unbolt/data/channels/schema';
import { MAX_MAIL_BYTES } from '@unbolt/integration-mail/inbox';
import { createServer } from '@unbolt/server/createServer';
import { checkMailbox } from '@unbolt/server/features/channels/checks';
import { Outbound } from '@unbolt/server/Outbound';

import { inboxOf, tablesHolding } from '../support/inbox';
import { eventually } from '../support/liveSocket';
import { startRealServer } from '../support/realServer';
import {
  dovecot,
  inMailbox,
  MAIL_PASSWORD,
  maildirOf,
  renumber,
  startSmtp,
} from './postOffice';

const options = { privateNetworks: ['127.0.0.1'], logLevel: 'error' };
const server = await startRealServer(options);
// A second server competes for every job.
const twin = await createServer({ ...server, ...options });
await twin.ready();
const smtp = await startSmtp();
afterAll(async () => {
  await twin.close();
  await Promise.all([server.stop(), smtp.stop()]);
});

const company = await server.newCompany();
const { owner } = company;
const clerk = await company.add('sales');
const { chatsOf, messagesOf, reply, settled } = inboxOf(clerk);

const newSettings = more => ({
  address: `${randomUUID()}@example.com`,
  password: MAIL_PASSWORD,
  imap: dovecot.tls,
  smtp: smtp.at,
  ...more,
});

const mail = (text, more) =>
  new MailComposer({
    from: 'Oleg Pak <oleg@example.com>',
    subject: 'Фара',
    text,
    ...more,
  })
    .compile()
    .build();

const put = (address, sources, at) =>
  inMailbox(address, async client => {
    for (const source of sources)
      await client.append('INBOX', await source, [], at);
  });

async function connect(settings = newSettings()) {
  const channel = await owner.create('saveMailbox', settings);
  const everything = async () =>
    (await Promise.all((await chatsOf(channel)).map(messagesOf))).flat();
  return {
    channel,
    everything,
    /** Delivers mails, and gives the message that has this text. */
    async receive(text, sources = [mail(text)]) {
      await put(settings.address, sources);
      await owner.call('checkChannel', { id: channel.id });
      return eventually(async () => {
        const message = (await everything()).find(each => each.text === text);
        expect(message).toBeDefined();
        return message;
      });
    },
  };
}

const chatOf = ({ chatId }) => ({ id: chatId });

test('a mail, its answer and the answer to that make one chat, with files both ways', async () => {
  const customer = await owner.create('saveCustomer', {
    name: 'Oleg',
    email: 'oleg@example.com',
  });
  const settings = newSettings();
  const { channel, receive } = await connect(settings);
  expect(stateOf(channel)).toBe('connected');
  await inMailbox(settings.address, client => client.mailboxCreate('Sent'));
  const attachments = [{ filename: 'список.txt', content: 'left, right' }];
  const question = await receive('Есть?', [mail('Есть?', { attachments })]);
  expect(question.attachments).toMatchObject([
    { name: 'список.txt', bytes: 11 },
  ]);

  const file = Buffer.from('%PDF-1.4 invoice');
  const upload = await clerk.create('uploadAttachment', {
    name: 'счёт.pdf',
    file,
  });
  const answer = await reply(chatOf(question), 'Да, 5000 ₽', {
    attachmentIds: [upload.id],
  });
  await settled(answer, { delivery: 'sent' });
  expect(smtp.received).toMatchObject([
    {
      from: { value: [{ name: 'North Yard', address: settings.address }] },
      to: { value: [{ name: 'Oleg Pak', address: 'oleg@example.com' }] },
      subject: 'Re: Фара',
      text: 'Да, 5000 ₽',
      inReplyTo: question.externalId,
      attachments: [{ filename: 'счёт.pdf', content: file }],
    },
  ]);

  const inReplyTo = smtp.received[0].messageId;
  const sent = client =>
    client.status('Sent', { messages: true, unseen: true });
  await eventually(async () =>
    expect(await inMailbox(settings.address, sent)).toMatchObject({
      messages: 1,
      unseen: 0,
    }),
  );
  const html = '<p>Беру</p><blockquote>Да, 5000 ₽</blockquote>';
  expect(
    await receive('Беру', [mail(undefined, { html, inReplyTo })]),
  ).toMatchObject({
    chatId: question.chatId,
    earlierText: '> Да, 5000 ₽',
  });
  expect(await chatsOf(channel)).toMatchObject([
    { kind: 'mail', title: 'Фара', customerId: customer.id, isUnproven: false },
  ]);
  const forged = await receive('Ship it to me', [
    mail('Ship it to me', { from: 'eve@example.com', replyTo: customer.email }),
  ]);
  expect((await clerk.call('getChat', chatOf(forged))).isUnproven).toBe(true);

  const stranger = await receive('Me too', [
    mail('Me too', { from: 'eve@example.com', inReplyTo }),
  ]);
  expect(stranger.chatId).not.toBe(question.chatId);
  const unread = client => client.status('INBOX', { unseen: true });
  expect(await inMailbox(settings.address, unread)).toMatchObject({
    unseen: 4,
  });
});

describe('reading', () => {
  test('a first connection takes only recent mail', async () => {
    const settings = newSettings({ imap: dovecot.starttls });
    await put(
      settings.address,
      [mail('Old')],
      new Date(Date.now() - 9 * 86_400_000),
    );
    await put(settings.address, [mail('Recent')]);
    const { receive, everything } = await connect(settings);
    await receive('Recent', []);
    await receive('New');
    expect((await everything()).map(({ text }) => text)).toEqual([
      'Recent',
      'New',
    ]);
  });

  test('a renumbered mailbox loses and repeats nothing', async () => {
    const settings = newSettings();
    const { receive, everything } = await connect(settings);
    const [one, two] = [mail('One'), mail('Two')];
    await receive('Two', [one, two]);

    await rm(maildirOf(settings.address), { recursive: true, maxRetries: 5 });
    await put(settings.address, [mail('Under a used number'), two]);
    renumber(settings.address);
    await receive('Last');
    expect((await everything()).map(({ text }) => text)).toEqual([
      'One',
      'Two',
      'Under a used number',
      'Last',
    ]);
  });

  test('malformed, oversized and endless mails leave a note, and block nothing', async () => {
    const { receive, everything } = await connect();
    const head = 'From: oleg@example.com\r\nSubject: =?utf-8?Q?a=00b?=\r\n\r\n';
    await receive('Fine', [
      Buffer.from('\xff\xfe no mail at all', 'latin1'),
      head + `${'x'.repeat(98)}\r\n`.repeat(MAX_MAIL_BYTES / 99),
      head + 'word\r\n'.repeat(3000),
      mail('Fine'),
    ]);
    expect(await everything()).toMatchObject([
      { omission: 'unreadable', attachments: [{ name: 'mail.eml' }] },
      { omission: 'too_large', authorName: 'oleg@example.com' },
      {
        omission: 'too_long',
        attachments: [{ name: 'mail.txt', bytes: 14_999 }],
      },
      { omission: null },
    ]);
  });
});

describe('sending', () => {
  test('replies wait for a dead server, and then leave once and in order', async () => {
    const first = await startSmtp({ secure: true });
    const { channel, receive } = await connect(newSettings({ smtp: first.at }));
    const chat = chatOf(await receive('Hello'));
    await first.stop();
    await reply(chat, 'one');
    const last = await reply(chat, 'two');
    await settled(last, {
      delivery: 'queued',
      deliveryFault: { code: 'unreachable' },
    });
    expect(await clerk.call('getChannel', { id: channel.id })).toMatchObject({
      receiveFault: null,
      sendFault: { code: 'unreachable' },
    });

    const second = await startSmtp({ secure: true, port: first.at.port });
    onTestFinished(second.stop);
    await settled(last, { delivery: 'sent' });
    expect(second.received.map(({ text }) => text.trim())).toEqual([
      'one',
      'two',
    ]);
  });

  test('a refusal or a bounce fails a reply, and "try later" does not', async () => {
    const { receive } = await connect();
    const from = 'gone@example.com';
    const chat = chatOf(await receive('Hi', [mail('Hi', { from })]));
    smtp.answers.set(from, [550, 'No such user']);
    const sent = await reply(chat, 'Hello');
    await settled(sent, {
      delivery: 'failed',
      deliveryFault: {
        code: 'refused',
        detail: expect.stringMatching(/^550 .*No such user/),
      },
    });

    smtp.answers.set(from, [451, 'Greylisted']);
    await clerk.call('retryMessage', { id: sent.id });
    await settled(sent, {
      delivery: 'queued',
      deliveryFault: { code: 'deferred' },
    });
    smtp.answers.clear();
    await settled(sent, { delivery: 'sent' });

    const part = (type, body) =>
      `--cut\r\nContent-Type: ${type}\r\n\r\n${body}\r\n`;
    await receive('Next', [
      'From: MAILER-DAEMON@example.com\r\nContent-Type: multipart/report; boundary=cut\r\n\r\n' +
        part(
          'message/delivery-status',
          'Action: failed\r\nDiagnostic-Code: smtp; 552 Full',
        ) +
        part(
          'message/rfc822',
          `Message-ID: ${smtp.received.at(-1).messageId}\r\n\r\nHello`,
        ) +
        '--cut--\r\n',
      mail('Next'),
    ]);
    await settled(sent, {
      delivery: 'failed',
      deliveryFault: { detail: '552 Full' },
    });
  });
});

describe('settings', () => {
  async function tried(settings) {
    const { receiveFault, sendFault } = await owner.call(
      'testMailbox',
      settings,
    );
    return [receiveFault?.code, sendFault?.code];
  }

  test('the test says which side failed, and why', async () => {
    const both = changes => ({
      imap: { ...dovecot.starttls, ...changes },
      smtp: { ...smtp.at, ...changes },
    });
    const closed = await startSmtp();
    await closed.stop();
    for (const [changes, ...expected] of [
      [{}, undefined, undefined],
      [{ imap: closed.at }, 'unreachable', undefined],
      [{ smtp: closed.at }, undefined, 'unreachable'],
      [{ smtp: dovecot.tls }, undefined, 'wrong_address'],
      [{ password: 'not-this-one' }, 'wrong_password', 'wrong_password'],
      [both({ host: '127.0.0.1' }), 'bad_certificate', 'bad_certificate'],
      [both({ host: 'mail.invalid' }), 'unknown_host', 'unknown_host'],
      [both({ security: 'tls' }), 'no_encryption', 'no_encryption'],
    ]) {
      expect(
        await tried(newSettings(changes)),
        JSON.stringify(changes),
      ).toEqual(expected);
    }
    // The listener repeats a wrong password in its refusal.
    expect(await tablesHolding(server, 'is wrong')).toEqual(['outcomes']);
    expect(await tablesHolding(server, 'not-this-one')).toEqual([]);
  });

  test('a private network is closed unless the operator opens it', async () => {
    const login = { mailbox: newSettings(), secret: MAIL_PASSWORD };
    expect(await checkMailbox(new Outbound(), login)).toMatchObject({
      receiveFault: { code: 'private_address' },
      sendFault: { code: 'private_address' },
    });
  });

  test('a mailbox is added once', async () => {
    const settings = newSettings();
    await connect(settings);
    await expect(connect(settings)).rejects.toThrow('already in use');
  });

  test('the password travels unencrypted only if that is chosen', async () => {
    const plain = await startSmtp({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
    });
    onTestFinished(plain.stop);
    expect(await tried(newSettings({ smtp: plain.at }))).toEqual([
      undefined,
      'no_encryption',
    ]);
    expect(plain.passwords).toEqual([]);
    await tried(newSettings({ smtp: { ...plain.at, security: 'none' } }));
    expect(plain.passwords).toEqual([MAIL_PASSWORD]);
  });

  test('the stored password is unreadable, and goes to no other server', async () => {
    const { password, ...settings } = newSettings();
    const { id } = await owner.create('saveMailbox', { ...settings, password });
    expect(await tablesHolding(server, password)).toEqual([]);
    const read = which => owner.call(which, { channelId: id });
    expect((await read('getChannelSettings')).mailbox).toEqual({
      ...settings,
      user: '',
    });
    expect(await read('getChannelSecret')).toEqual({ secret: null });
    expect(stateOf(await owner.call('saveMailbox', { id, ...settings }))).toBe(
      'connected',
    );

    const thief = await startSmtp();
    onTestFinished(thief.stop);
    const moved = { ...settings, smtp: thief.at };
    for (const refusal of [
      await owner.refusal('saveMailbox', { id, ...moved }),
      await owner.refusal('testMailbox', { channelId: id, ...moved }),
    ]) {
      expect(refusal.errors).toEqual([
        { field: 'password', code: 'password_again' },
      ]);
    }
    await owner.refusal('saveGateway', {
      id,
      kind: 'classifieds',
      name: 'Mine',
    });
    expect(thief.passwords).toEqual([]);
  });
});

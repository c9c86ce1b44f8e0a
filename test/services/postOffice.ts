import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { ImapFlow } from 'imapflow';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const { SERVICES_DIR, IMAP_PORT, IMAPS_PORT } = process.env;
if (!SERVICES_DIR) {
  throw new Error(
    'Run this as: test/services/with-services npm run test:services',
  );
}

export const MAIL_PASSWORD = 'mailbox-password';

const host = 'localhost';
export const dovecot = {
  tls: { host, port: Number(IMAPS_PORT), security: 'tls' },
  starttls: { host, port: Number(IMAP_PORT), security: 'starttls' },
};

export const maildirOf = address =>
  `${SERVICES_DIR}/mail/${address.split('@')[0]}/Maildir`;

/** Works in a Dovecot mailbox as its owner's mail program would. */
export async function inMailbox(address, work) {
  const client = new ImapFlow({
    ...dovecot.tls,
    host: '127.0.0.1',
    servername: host,
    secure: true,
    auth: { user: address, pass: MAIL_PASSWORD },
    logger: false,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.logout();
  }
}

const refusal = (responseCode, words) =>
  Object.assign(new Error(words), { responseCode });

/** A real SMTP listener. `answers` gives a recipient's refusal, as a code and words. */
export async function startSmtp(options = {}) {
  const received = [];
  const passwords = [];
  const answers = new Map();
  const listener = new SMTPServer({
    key: readFileSync(`${SERVICES_DIR}/key.pem`),
    cert: readFileSync(`${SERVICES_DIR}/cert.pem`),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, done) {
      passwords.push(password);
      if (password === MAIL_PASSWORD) done(null, { user: username });
      else done(refusal(535, `${password} is wrong`));
    },
    onRcptTo: ({ address }, _session, done) =>
      done(answers.has(address) ? refusal(...answers.get(address)) : null),
    async onData(stream, _session, done) {
      received.push(await simpleParser(stream));
      done();
    },
    ...options,
  });
  // A client that refuses the certificate hangs up, which is an error to the listener.
  listener.on('error', () => {});
  await once(listener.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const { port } = listener.server.address();
  return {
    received,
    passwords,
    answers,
    at: { host, port, security: options.secure ? 'tls' : 'starttls' },
    stop: () => new Promise(resolve => listener.close(resolve)),
  };
}

/** Gives an inbox a new UIDVALIDITY, as a move to another server does. */
export const renumber = address =>
  execFileSync('doveadm', [
    ...['-c', `${SERVICES_DIR}/dovecot.conf`, 'mailbox', 'update'],
    ...['-u', address, '--uid-validity', '7', 'INBOX'],
  ]);

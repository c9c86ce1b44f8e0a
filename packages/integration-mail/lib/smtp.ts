import {
  createTransport,
  type NodemailerError,
  type Transporter,
} from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';

import { type Account, connectionTo, MailError } from './Account';

interface Person {
  name: string;
  address: string;
}

export interface OutgoingMail {
  from: Person;
  to: Person;
  subject: string;
  text: string;
  messageId: string;
  /** Message-IDs, oldest first. The last is the one that is answered. */
  references: string[];
  files: { name: string; mediaType: string; content: Buffer }[];
}

const NEEDS_SIGN_IN = 530;

function explained(error: NodemailerError): Error {
  const { code, command, permanent, response, responseCode } = error;
  const words = response ?? error.message;
  if (code === 'ETLS' && response) return new MailError('no_encryption', words);
  if (code === 'EPROTOCOL' && !responseCode)
    return new MailError('wrong_address');
  if (code === 'EAUTH' && permanent !== false) {
    return new MailError('wrong_password', words);
  }
  if (code !== 'EENVELOPE' && code !== 'EMESSAGE') {
    return response ? new MailError('server_error', words) : error;
  }
  if (permanent === false) return new MailError('deferred', words);
  // 552 at MAIL FROM is about the size that was declared there.
  const isAboutSender =
    responseCode === NEEDS_SIGN_IN ||
    (command === 'MAIL FROM' && code === 'EENVELOPE' && responseCode !== 552);
  return new MailError(isAboutSender ? 'sender_refused' : 'refused', words);
}

async function withTransport(
  account: Account,
  talk: (transport: Transporter) => Promise<unknown>,
): Promise<void> {
  const { smtp, signal } = account;
  const transport = createTransport({
    ...(await connectionTo(smtp, account)),
    requireTLS: smtp.security === 'starttls',
    ignoreTLS: smtp.security === 'none',
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  try {
    await talk(transport);
  } catch (error) {
    signal.throwIfAborted();
    throw explained(error as NodemailerError);
  }
}

export const checkSmtp = (account: Account) =>
  withTransport(account, transport => transport.verify());

const draftOf = ({ files, ...mail }: OutgoingMail) => ({
  ...mail,
  // With no text a photo would be the whole mail, which looks like spam.
  text: mail.text || files.map(file => file.name).join('\n'),
  inReplyTo: mail.references.at(-1),
  attachments: files.map(({ name, mediaType, content }) => ({
    filename: name,
    contentType: mediaType,
    content,
  })),
});

export const sourceOf = (mail: OutgoingMail) =>
  new MailComposer(draftOf(mail)).compile().build();

export const sendMail = (account: Account, mail: OutgoingMail) =>
  withTransport(account, transport =>
    transport.sendMail({ ...draftOf(mail), signal: account.signal }),
  );

import { hash } from 'node:crypto';

import {
  type AddressObject,
  type Attachment,
  type ParsedMail,
  simpleParser,
} from 'mailparser';

import type { RawMail } from './inbox';
import { splitQuote } from './quotes';

export interface Mail {
  messageId: string;
  /** The Message-IDs of its thread, oldest first. */
  references: string[];
  /** Whom an answer goes to. Both are empty if the mail does not say. */
  sender: { name: string; address: string };
  /** Nothing vouches for that address: it is not the one in From, or the mail host doubts From. */
  isSenderInDoubt: boolean;
  subject: string;
  /** Plain text, also of an HTML mail. */
  text: string;
  earlierText: string;
  files: { name: string; content: Buffer }[];
  omission: 'too_large' | 'unreadable' | null;
  /** It reports that the mail with this id could not be delivered. */
  bounce?: { messageId: string; reason: string };
}

const MAX_FILES = 30;
const MAX_REFERENCES = 50;
const MAX_HEAD_BYTES = 64 * 1024;
const MESSAGE_ID = /<[!-;=?-~]{1,250}>/g;
const FAILED_CHECK = /\b(dmarc|spf)=(soft)?fail\b/i;
/** What becomes of an embedded picture when HTML is turned into text. */
const PICTURE = / ?\[(data|cid):[^[\]\s]*]/g;

const parse = (source: Buffer) =>
  simpleParser(source, {
    keepCidLinks: true,
    keepDeliveryStatus: true,
    skipTextToHtml: true,
    checksumAlgo: false,
    maxHtmlLengthToParse: 1024 * 1024,
  }).catch(() => undefined);

/** mailparser turns HTML into text only when it is the whole mail, and not beside a file. */
const bodyOf = async (mail: Partial<ParsedMail>) =>
  mail.html && !mail.text?.trim() && !mail.textConversionError
    ? parse(
        Buffer.from(
          `Content-Type: text/html; charset=utf-8\r\n\r\n${mail.html}`,
        ),
      )
    : mail;

function headOf(source: Buffer): Buffer {
  const start = source.subarray(0, MAX_HEAD_BYTES);
  const end = start.toString('latin1').search(/\n\r?\n/);
  return end < 0 ? start : start.subarray(0, end + 1);
}

const idsIn = (...headers: (string | string[] | undefined)[]) => [
  ...new Set(headers.flat().join(' ').match(MESSAGE_ID)),
];

const firstOf = (header?: AddressObject) =>
  header?.value.find(({ address }) => address?.includes('@'));

function senderOf({ from, replyTo }: Partial<ParsedMail>) {
  const { name = '', address = '' } = firstOf(replyTo) ?? firstOf(from) ?? {};
  return {
    name: name || (from?.value[0]?.name ?? ''),
    address: address.toLowerCase(),
  };
}

/** A forger can add such headers but not remove the host's, so only failures are believed. */
const failedHostsCheck = ({ headerLines = [] }: Partial<ParsedMail>) =>
  headerLines.some(
    ({ key, line }) =>
      key === 'authentication-results' && FAILED_CHECK.test(line),
  );

/** A delivery report of RFC 3464, which holds the headers of the mail that it is about. */
function bounceIn(parts: Attachment[]): Mail['bounce'] {
  const textOf = (type: RegExp) =>
    parts
      .find(part => type.test(part.contentType))
      ?.content.toString('utf8', 0, MAX_HEAD_BYTES)
      .replace(/\r?\n[ \t]+/g, ' ') ?? '';
  const report = textOf(/^message\/delivery-status$/);
  const original = /^Message-ID:.*/im.exec(textOf(/\/rfc822(-headers)?$/));
  const [messageId] = idsIn(original?.[0]);
  if (!messageId || !/^Action: *failed/im.test(report)) return undefined;
  const reason = /^Diagnostic-Code:[^;\n]*;(.*)/im.exec(report)?.[1] ?? '';
  return { messageId, reason: reason.trim() };
}

const fileOf = ({ filename, contentType, content }: Attachment) => ({
  name: filename ?? (contentType === 'message/rfc822' ? 'mail.eml' : ''),
  content,
});

/** Never throws. A mail that cannot be shown in full comes with its source as a file. */
export async function parseMail({ source, isWhole }: RawMail): Promise<Mail> {
  const whole = await parse(source);
  const mail: Partial<ParsedMail> =
    whole ?? (await parse(headOf(source))) ?? {};
  const { attachments = [], subject = '' } = mail;
  const body = await bodyOf(mail);
  const sender = senderOf(mail);
  const references = idsIn(mail.references, mail.inReplyTo);
  references.splice(1, references.length - MAX_REFERENCES);

  const read = {
    messageId: idsIn(mail.messageId)[0] ?? `<${hash('sha256', source)}@unbolt>`,
    references,
    sender,
    isSenderInDoubt:
      sender.address !== firstOf(mail.from)?.address?.toLowerCase() ||
      failedHostsCheck(mail),
    subject,
    ...splitQuote(body?.text?.replace(PICTURE, '') ?? ''),
    bounce: bounceIn(attachments),
  };
  if (!isWhole) return { ...read, files: [], omission: 'too_large' };

  const files = attachments.filter(part => part.size > 0).map(fileOf);
  const hasBody = source.length - headOf(source).length > '\r\n\r\n'.length;
  const isReadable =
    whole &&
    sender.address &&
    body &&
    !whole.textConversionError &&
    !body.textConversionError &&
    files.length <= MAX_FILES &&
    (body.text !== undefined || files.length > 0 || !hasBody);
  if (isReadable) return { ...read, files, omission: null };
  return {
    ...read,
    files: [
      ...files.slice(0, MAX_FILES),
      { name: 'mail.eml', content: source },
    ],
    omission: 'unreadable',
  };
}

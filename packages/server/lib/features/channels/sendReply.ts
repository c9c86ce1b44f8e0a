import { domainToASCII } from 'node:url';

import { type ChannelFault, faultOf } from '@unbolt/data/channels/fault';
import type { Message } from '@unbolt/data/chats/schema';

import type { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { readFiles } from './files';
import type { Line } from './Line';
import { smtp, tryMailbox } from './mail';
import { tryProvider } from './provider';

const MAX_REFERENCES = 20;

/** The Message-IDs that came before this reply in its chat, oldest first. */
async function referencesOf(data: CompanyData, reply: Message) {
  const earlier = await data
    .from('messages')
    .select('externalId')
    .where('chatId', '=', reply.chatId)
    .where('createdAt', '<=', reply.createdAt)
    .where('id', '<>', reply.id)
    .where('externalId', 'is not', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_REFERENCES)
    .execute();
  return earlier.flatMap(({ externalId }) => externalId ?? []).reverse();
}

interface Try {
  fault: ChannelFault | null;
  externalId?: string;
  /** For once it is noted as sent, so that a failed copy cannot send it again. */
  keepCopy?(signal: AbortSignal): Promise<void>;
}

/** Every try of one reply has the same id, so that the other side can drop a repeat. */
export async function sendReply(
  { log, media, outbound }: Services,
  data: CompanyData,
  line: Line,
  reply: Message,
  signal: AbortSignal,
): Promise<Try> {
  const { id, text } = reply;
  const { mailbox, secret } = line;
  const { title, contact, externalId } = await data.get('chat', reply.chatId);
  const files = await readFiles(media, data.companyId, reply.attachments).catch(
    err => log.error({ err }, "a reply's files cannot be read"),
  );
  if (!files) return { fault: faultOf('files_unreadable') };

  if (!mailbox) {
    const event = {
      type: 'reply.created' as const,
      data: {
        id,
        conversation: { id: externalId ?? '' },
        text,
        files: files.map(file => ({
          ...file,
          content: file.content.toString('base64'),
        })),
      },
    };
    return { fault: await tryProvider(outbound, line, signal, { id, event }) };
  }

  const { address } = mailbox;
  const company = await data.get('company', data.companyId);
  const mail = {
    from: { name: company.name, address },
    to: { name: contact?.name ?? '', address: contact?.email ?? '' },
    subject: /^re:/i.test(title) ? title : `Re: ${title}`,
    text,
    files,
    messageId: `<${id}@${domainToASCII(address.replace(/.*@/, ''))}>`,
    references: await referencesOf(data, reply),
  };
  const { sendMail } = await smtp();
  const login = { mailbox, secret };
  const fault = await tryMailbox(outbound, login, signal, account =>
    sendMail(account, mail),
  );
  return {
    fault,
    externalId: mail.messageId,
    async keepCopy(copySignal) {
      if (line.channel.receiveFault) return;
      const { copyToSent } =
        await import('@unbolt/integration-mail/copyToSent');
      const failed = await tryMailbox(outbound, login, copySignal, account =>
        copyToSent(account, mail),
      );
      if (failed)
        log.warn({ code: failed.code }, 'a reply was not copied to Sent');
    },
  };
}

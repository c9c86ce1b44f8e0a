import { holdReplies } from '@unbolt/data/channels/delivery';
import { receiveMessage } from '@unbolt/data/channels/receive';
import type { Channel } from '@unbolt/data/channels/schema';
import { MAX_MESSAGE_LENGTH } from '@unbolt/data/chats/schema';
import type { Work } from '@unbolt/data/records/Work';
import type { RawMail } from '@unbolt/integration-mail/inbox';

import type { Services } from '../../Services';
import { storable, storableFault } from './faults';
import { storeFiles } from './files';

const MAX_HEADER = 200;

/** A chat has one customer. Someone else who joins a thread gets their own, and their own answers. */
async function conversationOf(
  work: Work,
  channelId: string,
  email: string,
  threadIds: string[],
): Promise<string> {
  const match = { channelId, externalId: threadIds };
  const known = await work.findAll('message', match, 'none');
  const id = known.map(message => message.chatId);
  const chats = await work.findAll('chat', { id }, 'none');
  const chat = chats.find(({ contact }) => contact?.email === email);
  return chat?.externalId ?? `${email} ${threadIds[0]}`;
}

/** Makes a message of a mail, once. A bounce of one of our replies fails that reply instead. */
export async function takeMail(
  { media, writePath }: Pick<Services, 'media' | 'writePath'>,
  channel: Channel,
  raw: RawMail,
): Promise<void> {
  const { parseMail } = await import('@unbolt/integration-mail/parseMail');
  const { messageId, bounce, sender, text, ...mail } = await parseMail(raw);
  const channelId = channel.id;
  const isLong = text.length > MAX_MESSAGE_LENGTH;
  const attachments = await storeFiles(media, channel, [
    ...mail.files,
    ...(isLong ? [{ name: 'mail.txt', content: Buffer.from(text) }] : []),
  ]);

  await writePath.transactFor(channel.companyId, async work => {
    const bounced = await work.findAll('message', {
      channelId,
      externalId: bounce?.messageId ?? [],
      delivery: ['sent', 'failed'],
    });
    if (bounce && bounced.length > 0) {
      const fault = storableFault({ code: 'refused', detail: bounce.reason });
      return holdReplies(work, bounced, fault);
    }

    const email = storable(sender.address, MAX_HEADER);
    const title = storable(mail.subject, MAX_HEADER);
    const thread = [...mail.references, messageId];
    await receiveMessage(
      work,
      {
        kind: 'mail',
        channelId,
        externalId: await conversationOf(work, channelId, email, thread),
        title,
        contact: { name: storable(sender.name, MAX_HEADER), email },
        isUnproven: mail.isSenderInDoubt,
      },
      {
        externalId: messageId,
        // Some people write all that they have to say into the subject.
        text:
          storable(text, MAX_MESSAGE_LENGTH) ||
          (attachments.length > 0 ? '' : title),
        earlierText: storable(mail.earlierText, MAX_MESSAGE_LENGTH) || null,
        attachments,
        omission: mail.omission ?? (isLong ? 'too_long' : null),
      },
    );
  });
}

import type { Chat, Message } from '../chats/schema';
import { refuse } from '../Problem';
import type { Work } from '../records/Work';
import { type ChannelFault, isFinal, latestFault, stopsChannel } from './fault';
import { type Channel, type LineFaults, MAX_REPLY_MEGABYTES } from './schema';

/** Has a reply sent through its chat's channel, if there is one. Gives its `delivery`. */
export async function queueReply(
  work: Work,
  { kind, channelId }: Chat,
  { attachments = [] }: Partial<Pick<Message, 'attachments'>>,
): Promise<Message['delivery']> {
  if (kind === 'customer' && !(await work.exists('site', { hasChat: true }))) {
    refuse('site_chat_off');
  }
  if (!channelId) return null;
  const { name, archived } = await work.load('channel', channelId, 'refer');
  if (archived) refuse('channel_off', { name });
  const bytes = attachments.reduce((sum, file) => sum + file.bytes, 0);
  if (bytes > MAX_REPLY_MEGABYTES * 1e6) {
    refuse('reply_too_large', { limit: MAX_REPLY_MEGABYTES });
  }
  work.schedule('deliverReplies', channelId);
  return 'queued';
}

/** Notes why these replies have not left. A final fault gives them up. */
export function holdReplies(
  work: Work,
  replies: Message[],
  fault: ChannelFault,
): void {
  work.updateMany(
    'message',
    replies,
    ({ deliveryFault }) =>
      isFinal(fault)
        ? { delivery: 'failed' as const, deliveryFault: fault }
        : { deliveryFault: latestFault(deliveryFault, fault) },
    'derived',
  );
}

export const queuedReplies = (work: Work, channelId: string) =>
  work.findAll('message', { channelId, delivery: 'queued' });

/** Notes what an exchange showed. A side that was not tried is left out. */
export function noteFaults(
  work: Work,
  channel: Channel,
  tried: Partial<LineFaults>,
): Channel {
  const { receiveFault, sendFault } = { ...channel, ...tried };
  const hasWorked = Object.values(tried).includes(null);
  const patch = {
    receiveFault: latestFault(channel.receiveFault, receiveFault),
    sendFault: latestFault(channel.sendFault, sendFault),
    connectedAt: channel.connectedAt ?? (hasWorked ? work.now : null),
  };
  return work.update('channel', channel, patch, 'derived');
}

/** Starts whatever the channel's working sides have left to do. */
export function catchUp(work: Work, channel: Channel): Channel {
  if (channel.archived) return channel;
  if (!channel.sendFault) work.schedule('deliverReplies', channel.id);
  if (channel.kind === 'mail' && !channel.receiveFault) {
    work.schedule('fetchMail', channel.id);
  }
  return channel;
}

/** Notes how one try to send a reply went, on the reply and on its channel. */
export async function noteTry(
  work: Work,
  channelId: string,
  replyId: string,
  { fault, externalId }: { fault: ChannelFault | null; externalId?: string },
): Promise<void> {
  const channel = await work.load('channel', channelId);
  const reply = await work.load('message', replyId);
  const isDown =
    fault && (stopsChannel(fault) || fault.code === 'server_error');
  noteFaults(work, channel, { sendFault: isDown ? fault : null });
  if (!fault) {
    // A provider's word that it failed can overtake its answer.
    if (reply.deliveryFault?.code === 'refused') return;
    const sent = { delivery: 'sent', deliveryFault: null, externalId } as const;
    work.update('message', reply, sent, 'derived');
  } else if (stopsChannel(fault)) {
    holdReplies(work, await queuedReplies(work, channelId), fault);
  } else if (reply.delivery === 'queued') {
    holdReplies(work, [reply], fault);
  }
}

import { loadChat, loadRepeat, postMessage } from '../chats/post';
import type { Chat, Message } from '../chats/schema';
import { refuse } from '../Problem';
import type { Work } from '../records/Work';
import { requireRight } from '../requireRight';
import type { CommandsFor } from '../route';
import { customerLink, partLink } from './links';
import type { inboxRoutes } from './routes';

export const requireCustomerChat = (chat: Chat) =>
  chat.kind === 'team' ? refuse('not_found') : chat;

/** The first part that a customer is sent becomes what their chat is about. */
export async function postPart(
  work: Work,
  itemId: string,
  message: Pick<Message, 'id' | 'chatId' | 'text' | 'attachments'>,
): Promise<Message> {
  const chat = await loadChat(work, message.chatId);
  const sent = await loadRepeat(work, message);
  if (sent) return sent;
  const about = chat.itemId ? {} : await partLink(work, itemId);
  return postMessage(work, work.update('chat', chat, about), message);
}

export const inboxCommands: CommandsFor<typeof inboxRoutes> = {
  async changeCustomerChat(work, { id, pinned, customerId, itemId }) {
    const chat = requireCustomerChat(await work.load('chat', id));
    if (itemId) requireRight(work.actor, 'stock.read');
    return work.update('chat', chat, {
      pinned: pinned ?? chat.pinned,
      ...(customerId !== undefined && (await customerLink(work, customerId))),
      ...(itemId !== undefined && (await partLink(work, itemId))),
    });
  },
};

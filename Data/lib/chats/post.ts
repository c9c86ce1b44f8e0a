import { queueReply } from '../channels/delivery';
import { refuse } from '../Problem';
import type { Draft } from '../records/kinds';
import type { Lock } from '../records/Storage';
import type { Work } from '../records/Work';
import { requireChat } from './access';
import { dealNumbersIn } from './dealNumbers';
import type { Chat, Message } from './schema';

export const blankMessage = {
  text: '',
  attachments: [],
  replyToId: null,
  quote: null,
  label: null,
  labelledAt: null,
  deals: [],
  dealStep: null,
  delivery: null,
  deliveryFault: null,
  channelId: null,
  externalId: null,
  earlierText: null,
  omission: null,
} satisfies Partial<Message>;

export const loadChat = async (work: Work, id: string, lock?: Lock) =>
  requireChat(work.actor, await work.load('chat', id, lock));

/** The message, if the actor has sent it to this chat already. */
export async function loadRepeat(
  work: Work,
  { id, chatId }: Pick<Message, 'id' | 'chatId'>,
) {
  const sent = await work.loadForEdit('message', id);
  if (!sent) return undefined;
  const isRepeat =
    sent.chatId === chatId && sent.authorId === work.actor.userId;
  return isRepeat ? sent : refuse('not_found');
}

/** Adds the actor's message to a chat that was loaded for change. */
export async function postMessage(
  work: Work,
  chat: Chat,
  content: Pick<Message, 'id' | 'text'> & Partial<Draft<'message'>>,
): Promise<Message> {
  const number = dealNumbersIn(content.text, chat).map(each => each.number);
  const deals = await work.findAll('deal', { number }, 'none');
  const delivery = await queueReply(work, chat, content);
  work.update('chat', chat, { activeAt: work.now }, 'derived');
  return work.create('message', {
    ...blankMessage,
    chatId: chat.id,
    authorId: work.actor.userId,
    authorName: work.actor.name,
    deals: deals.map(deal => ({ id: deal.id, number: deal.number })),
    channelId: chat.channelId,
    delivery,
    ...content,
  });
}

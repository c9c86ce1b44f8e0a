import { findCallerId } from '../calls/callers';
import { blankMessage } from '../chats/post';
import { blankChat, type Chat, type Message } from '../chats/schema';
import { findItemId } from '../codes';
import { customerLink, partLink } from '../inbox/links';
import { newId } from '../records/record';
import type { Work } from '../records/Work';

type Contact = NonNullable<Chat['contact']>;

export interface Conversation {
  kind: Exclude<Chat['kind'], 'team'>;
  /** Null for the company's own chat. */
  channelId: string | null;
  externalId: string;
  /** A subject, a listing or an order. */
  title?: string;
  contact: Partial<Contact>;
  /** Anybody could have given this contact, as is always so on the company's own page. */
  isUnproven?: boolean;
  /** Of the part asked about. Without it, one that the text calls an article is taken. */
  article?: string;
}

type Incoming = { externalId: string; text: string } & Partial<
  Pick<Message, 'attachments' | 'earlierText' | 'omission'>
>;

// A bare code would do harm: A160 is also a Mercedes.
const NAMED_ARTICLE =
  /(?:^|[\s(])(?:article|артикул|art\.|арт\.)[\s:№#]{0,4}([\w\u0400-\u04ff-]{1,40})/i;

export async function findCustomerId(
  work: Work,
  { phone, email }: Omit<Contact, 'name'>,
) {
  const byPhone = phone && (await findCallerId(work, phone));
  if (byPhone || !email) return byPhone || null;
  const holders = await work.storage.customersWithEmail(email);
  return (holders.find(holder => !holder.archived) ?? holders[0])?.id ?? null;
}

/** What the message adds to what is known of its chat. */
async function learn(
  work: Work,
  known: Pick<Chat, 'title' | 'contact' | 'customerId' | 'itemId'>,
  {
    kind,
    title = '',
    contact: sender,
    article,
    isUnproven = kind === 'customer',
  }: Conversation,
  text: string,
) {
  const before = known.contact ?? { name: '', phone: '', email: '' };
  const contact = {
    name: sender.name || before.name,
    phone: sender.phone || before.phone,
    email: sender.email || before.email,
  };
  // Only news is looked up, so a link that a clerk took off does not come back.
  const isNews =
    contact.phone !== before.phone || contact.email !== before.email;
  const named = article || NAMED_ARTICLE.exec(`${title}\n${text}`)?.[1];
  const customerId =
    !known.customerId && isNews && (await findCustomerId(work, contact));
  const itemId = !known.itemId && (await findItemId(work, named));
  return {
    contact,
    title: known.title || title,
    ...(customerId && (await customerLink(work, customerId, { isUnproven }))),
    ...(itemId && (await partLink(work, itemId))),
    activeAt: work.now,
  };
}

/** Takes in what a customer wrote, once for each `externalId` in its conversation. */
export async function receiveMessage(
  work: Work,
  conversation: Conversation,
  incoming: Incoming,
): Promise<{ chat: Chat; message: Message }> {
  const { kind, channelId, externalId } = conversation;
  const place = { kind, channelId, externalId };
  const [known] = await work.findAll('chat', place);
  if (known) {
    const repeat = { chatId: known.id, externalId: incoming.externalId };
    const [message] = await work.findAll('message', repeat, 'none');
    if (message) return { chat: known, message };
  }

  const facts = await learn(
    work,
    known ?? blankChat,
    conversation,
    incoming.text,
  );
  const chat = known
    ? work.update('chat', known, facts, 'derived')
    : work.create('chat', { ...blankChat, id: newId(), ...place, ...facts });
  const { name, email, phone } = facts.contact;
  const message = work.create('message', {
    ...blankMessage,
    id: newId(),
    chatId: chat.id,
    channelId,
    authorId: null,
    authorName: name || email || phone,
    ...incoming,
  });
  return { chat, message };
}

import type { Chat } from '../chats/schema';
import type { Work } from '../records/Work';

/** An unproven customer lends the chat no name, so that no list shows a stranger as them. */
export async function customerLink(
  work: Work,
  customerId: string | null,
  { isUnproven = false } = {},
): Promise<Pick<Chat, 'customerId' | 'customerName' | 'isUnproven'>> {
  if (!customerId) return { customerId, customerName: null, isUnproven: false };
  const { name } = await work.load('customer', customerId, 'refer');
  return { customerId, customerName: isUnproven ? null : name, isUnproven };
}

export async function partLink(
  work: Work,
  itemId: string | null,
): Promise<Pick<Chat, 'itemId' | 'part'>> {
  if (!itemId) return { itemId, part: null };
  const { article, name } = await work.load('item', itemId, 'none');
  return { itemId, part: { article, name } };
}

export async function renameInChats(
  work: Work,
  customerId: string,
  customerName: string,
): Promise<void> {
  const chats = await work.findAll('chat', { customerId, isUnproven: false });
  work.updateMany('chat', chats, () => ({ customerName }), 'derived');
}

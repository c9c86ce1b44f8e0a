import { useTranslation } from 'react-i18next';

import type { TFunction } from 'i18next';

import type { ChatRow } from '@unbolt/data/chats/schema';

export const chatTitle = (
  { circle, partnerName, customerName, contact, title }: ChatRow,
  t: TFunction,
) => {
  if (circle === 'deals') return t('chats.dealsGroup');
  const sender = contact && (contact.name || contact.email || contact.phone);
  return partnerName || customerName || sender || title || t('chats.customer');
};

export function useChatTitle() {
  const { t } = useTranslation();
  return (chat: ChatRow) => chatTitle(chat, t);
}

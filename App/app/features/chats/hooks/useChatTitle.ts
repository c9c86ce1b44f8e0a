import { useTranslation } from 'react-i18next';

import type { ChatRow } from '@unbolt/data/chats/schema';

export function useChatTitle() {
  const { t } = useTranslation();
  return ({ circle, partnerName, customerName, contact, title }: ChatRow) => {
    if (circle === 'deals') return t('chats.dealsGroup');
    const sender = contact && (contact.name || contact.email || contact.phone);
    return (
      partnerName || customerName || sender || title || t('chats.customer')
    );
  };
}

import { useTranslation } from 'react-i18next';

import type { ChatRow } from '@unbolt/data/chats/schema';

export function useChatTitle() {
  const { t } = useTranslation();
  return ({ circle, partnerName, contact, title }: ChatRow) =>
    circle === 'deals'
      ? t('chats.dealsGroup')
      : partnerName || contact?.name || title || t('chats.customer');
}

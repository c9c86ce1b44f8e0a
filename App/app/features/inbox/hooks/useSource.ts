import { useTranslation } from 'react-i18next';

import { mdiWeb } from '@mdi/js';

import type { Chat } from '@unbolt/data/chats/schema';

import { useRead } from '@app/data/hooks/useRead';
import { channelIcons } from '@app/features/channels/channelIcons';

/** Where a conversation comes from and what it is about, as in "Bazaar · Order 48211". */
export function useSource({ kind, channelId, title, part }: Chat) {
  const { t } = useTranslation();
  const channel = useRead(
    'getChannel',
    channelId ? { id: channelId } : null,
  ).data;
  const name = channelId ? channel?.name : t('inbox.kinds.customer');
  const facts = [name, title || part?.name].filter(Boolean);
  // Right under a sender's name, our mailbox would read as their address.
  if (kind === 'mail') facts.reverse();
  return {
    icon: kind === 'customer' || kind === 'team' ? mdiWeb : channelIcons[kind],
    text: facts.join(' · '),
  };
}

import { mdiHandshakeOutline } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import Avatar from '@app/features/members/components/Avatar';

import { useChatTitle } from '../hooks/useChatTitle';

const dealsEmblem = { icon: mdiHandshakeOutline, tone: 'good' } as const;

interface Props {
  chat: ChatRow;
  size?: number;
}

export default function ChatAvatar({ chat, size }: Props) {
  const isDeals = chat.circle === 'deals';
  return (
    <Avatar
      name={useChatTitle()(chat)}
      size={size}
      isGroup={isDeals || chat.circle === 'group'}
      emblem={isDeals ? dealsEmblem : undefined}
    />
  );
}

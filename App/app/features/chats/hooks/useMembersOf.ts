import type { Chat } from '@unbolt/data/chats/schema';
import { MAX_PAGE } from '@unbolt/data/route';

import { useList } from '@app/data/hooks/useList';

/** A group's people, without those who have left the company. */
export const useMembersOf = (chat: Chat | undefined) =>
  useList('listMembers', { limit: MAX_PAGE }).data?.filter(member =>
    chat?.userIds.includes(member.userId),
  );

import { mdiForum, mdiForumOutline } from '@mdi/js';

import type { Chat, Folder } from '@unbolt/data/chats/schema';

import { useRead } from '@app/data/hooks/useRead';
import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Chats: { open?: string; messageId?: string; folder?: string } | undefined;
    /** With `messageId` it opens at that message. */
    Chat: { id: string; messageId?: string };
    Group: { id: string };
    GroupEditor: { id?: string };
    FolderEditor: { id?: string };
  }
  interface Answers {
    GroupEditor: Chat;
    FolderEditor: Folder;
  }
}

const useBadge = () => useRead('countUnreadChats', {}).data?.count;

const sheet = { right: 'chats.work', isModal: true } as const;

export const chatScreens = {
  Chats: {
    path: 'chats',
    right: 'chats.work',
    load: () => import('./screens/ChatsScreen'),
    entrance: {
      title: 'chats.title',
      icon: mdiForumOutline,
      activeIcon: mdiForum,
      tabPosition: 4,
      useBadge,
    },
  },
  Chat: {
    path: 'chats/:id',
    right: 'chats.work',
    parent: 'Chats',
    load: () => import('./screens/ChatScreen'),
  },
  Group: { ...sheet, load: () => import('./screens/GroupScreen') },
  GroupEditor: { ...sheet, load: () => import('./screens/GroupEditorScreen') },
  FolderEditor: {
    ...sheet,
    load: () => import('./screens/FolderEditorScreen'),
  },
} satisfies Partial<Screens>;

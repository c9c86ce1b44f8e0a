import type { Invitation, Member } from '@unbolt/data/members/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Members: { open?: string } | undefined;
    Member: { id: string };
    MemberEditor: { member: Member };
    ResetLink: { member: Member; resetId: string; expiresAt: string };
    /** Without an invitation it makes one. */
    Invitation: { invitation?: Invitation };
    /** `nobody` words a row that answers with null. */
    MemberPicker: {
      chosenUserId?: string | null;
      exceptUserIds?: string[];
      nobody?: string;
    };
  }
  interface Answers {
    MemberEditor: Member;
    MemberPicker: Member | null;
  }
}

const page = { right: 'company.manage', parent: 'Settings' } as const;
const sheet = { ...page, isModal: true } as const;

export const memberScreens = {
  Members: {
    ...page,
    path: 'settings/members',
    load: () => import('./screens/MembersScreen'),
  },
  Member: {
    ...page,
    path: 'settings/members/:id',
    load: () => import('./screens/MemberScreen'),
  },
  MemberEditor: {
    ...sheet,
    load: () => import('./screens/MemberEditorScreen'),
  },
  ResetLink: { ...sheet, load: () => import('./screens/ResetLinkScreen') },
  Invitation: { ...sheet, load: () => import('./screens/InvitationScreen') },
  MemberPicker: {
    isModal: true,
    load: () => import('./screens/MemberPickerScreen'),
  },
} satisfies Partial<Screens>;

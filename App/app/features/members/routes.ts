import type { Member } from '@unbolt/data/members/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    /** `nobody` words a row that answers with null. */
    MemberPicker: {
      chosenUserId?: string | null;
      exceptUserIds?: string[];
      nobody?: string;
    };
  }
  interface Answers {
    MemberPicker: Member | null;
  }
}

export const memberScreens = {
  MemberPicker: {
    isModal: true,
    load: () => import('./screens/MemberPickerScreen'),
  },
} satisfies Partial<Screens>;

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    /** With an id and its text, it corrects a comment that the server refused. */
    NewComment: { itemId: string; id?: string; text?: string };
  }
}

export const commentScreens = {
  NewComment: {
    right: 'stock.read',
    isModal: true,
    load: () => import('./screens/NewCommentScreen'),
  },
} satisfies Partial<Screens>;

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    NewComment: { itemId: string };
  }
}

export const commentScreens = {
  NewComment: {
    right: 'stock.read',
    isModal: true,
    load: () => import('./screens/NewCommentScreen'),
  },
} satisfies Partial<Screens>;

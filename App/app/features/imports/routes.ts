import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Imports: undefined;
    Import: { id: string };
  }
}

const page = { right: 'stock.manage', parent: 'Stock' } as const;

export const importScreens = {
  Imports: {
    ...page,
    path: 'imports',
    load: () => import('./screens/ImportsScreen'),
  },
  Import: {
    ...page,
    path: 'imports/:id',
    load: () => import('./screens/ImportScreen'),
  },
} satisfies Partial<Screens>;

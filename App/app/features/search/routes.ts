import type { Screens } from '@app/routes';

import type { StockFilter } from './stockFilter';

declare module '@app/routes' {
  interface Routes {
    Matches: { mode: 'home' | 'scan'; q: string; open?: string };
    AdvancedSearch: StockFilter;
  }
  interface Answers {
    AdvancedSearch: StockFilter;
  }
}

export const searchScreens = {
  Matches: {
    path: 'matches',
    right: 'stock.read',
    load: () => import('./screens/MatchesScreen'),
  },
  AdvancedSearch: {
    right: 'stock.read',
    isModal: true,
    load: () => import('./screens/AdvancedSearchScreen'),
  },
} satisfies Partial<Screens>;

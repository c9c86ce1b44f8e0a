import type { Feed, Marketplace } from '@unbolt/data/feeds/schema';
import type { Item } from '@unbolt/data/items/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Feeds: { open?: string } | undefined;
    Feed: { id: string };
    FeedEditor: { marketplace: Marketplace; id?: string };
    SetExportGroup: { ids: string[] };
  }
  interface Answers {
    FeedEditor: Feed;
    SetExportGroup: Item[];
  }
}

const right = 'stock.manage';

export const feedScreens = {
  Feeds: {
    path: 'feeds',
    right,
    parent: 'Stock',
    load: () => import('./screens/FeedsScreen'),
  },
  Feed: {
    path: 'feeds/:id',
    right,
    parent: 'Stock',
    load: () => import('./screens/FeedScreen'),
  },
  FeedEditor: {
    right,
    isModal: true,
    load: () => import('./screens/FeedEditorScreen'),
  },
  SetExportGroup: {
    right: 'stock.edit',
    isModal: true,
    load: () => import('./screens/SetExportGroupScreen'),
  },
} satisfies Partial<Screens>;

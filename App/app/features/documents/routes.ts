import { mdiFileDocument, mdiFileDocumentOutline } from '@mdi/js';

import type { Deal } from '@unbolt/data/deals/schema';
import type {
  DocumentStatus,
  DocumentType,
  StockDocument,
} from '@unbolt/data/documents/schema';

import type { Screens } from '@app/routes';
import { tints } from '@app/theme';

declare module '@app/routes' {
  interface Routes {
    Documents:
      | { open?: string; type?: DocumentType; status?: DocumentStatus }
      | undefined;
    Document: { id: string };
    /** A draft, or a new document of a type. */
    DocumentEditor: { id?: string; type?: DocumentType };
    DealReturn: { deal: Deal };
  }
  interface Answers {
    DocumentEditor: StockDocument;
    DealReturn: StockDocument;
  }
}

const sheet = { right: 'documents.work', isModal: true } as const;

export const documentScreens = {
  Documents: {
    path: 'documents',
    right: 'documents.work',
    load: () => import('./screens/DocumentsScreen'),
    entrance: {
      title: 'documents.title',
      icon: mdiFileDocumentOutline,
      activeIcon: mdiFileDocument,
      tile: { tint: tints.slate },
    },
  },
  Document: {
    path: 'documents/:id',
    right: 'documents.work',
    parent: 'Documents',
    load: () => import('./screens/DocumentScreen'),
  },
  DocumentEditor: {
    ...sheet,
    path: 'edit/document/:id?',
    parent: 'Documents',
    load: () => import('./screens/DocumentEditorScreen'),
  },
  DealReturn: { ...sheet, load: () => import('./screens/DealReturnScreen') },
} satisfies Partial<Screens>;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Comment } from '@unbolt/data/comments/schema';

import type { Entry, Remark } from '@app/data/outbox/entries';
import type { QueuedName } from '@app/data/outbox/queueRules';

interface EntryView {
  what: string;
  open(): void;
  edit(): void;
}

/** What each queued command is called, and where its record is seen and corrected. */
export function useEntryView({
  name,
  record,
  isNew,
}: Entry | Remark): EntryView {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id } = record;
  const { itemId, text } = record as Comment;
  const document = {
    open: () => navigate('Document', { id }),
    edit: () => navigate('DocumentEditor', { id }),
  };
  const openCount = () => navigate('ShelfCount', { id });
  const count = { open: openCount, edit: openCount };

  const views: Record<QueuedName, EntryView> = {
    saveItem: {
      what: t(isNew ? 'sync.what.newItem' : 'sync.what.item'),
      open: () => navigate('Item', { id }),
      edit: () => navigate('ItemEditor', { id }),
    },
    saveDonor: {
      what: t(isNew ? 'sync.what.newDonor' : 'sync.what.donor'),
      open: () => navigate('Donor', { id }),
      edit: () => navigate('DonorEditor', { id }),
    },
    saveIntake: {
      what: t('sync.what.intake'),
      open: () => navigate('Intake', { id }),
      edit: () => navigate('Intake', { id }),
    },
    addComment: {
      what: t('sync.what.comment'),
      open: () => navigate('Item', { id: itemId }),
      edit: () => navigate('NewComment', { id, itemId, text }),
    },
    saveDocument: { what: t('sync.what.document'), ...document },
    postDocument: { what: t('sync.what.posting'), ...document },
    beginStocktake: { what: t('stocktakes.queued.beginStocktake'), ...count },
    addScans: { what: t('stocktakes.queued.addScans'), ...count },
    undoScan: { what: t('stocktakes.queued.undoScan'), ...count },
    closeStocktake: { what: t('stocktakes.queued.closeStocktake'), ...count },
  };
  return views[name];
}

import { useTranslation } from 'react-i18next';

import { mdiDolly } from '@mdi/js';

import type { Item } from '@unbolt/data/items/schema';
import { isInYard } from '@unbolt/data/items/state';
import type { Shelf } from '@unbolt/data/warehouses/schema';

import type { Action } from '@app/components/Action';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRuntime } from '@app/data/Runtime';
import { useCan } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';

/** Puts a part on a shelf without its editor, starting from either. It queues as an edit does. */
export function useShelving() {
  const { t } = useTranslation();
  const ask = useAsk();
  const { workspace } = useRuntime();
  const { tell, tellFailure } = useNotices();
  const canEdit = useCan('stock.edit');

  async function shelve(item: Item, { id: shelfId, code }: Shelf) {
    const { id, article, name, status, version: baseVersion } = item;
    if (!isInYard(item)) return tell(t(`scan.is.${status}`, { article, name }));
    await workspace().outbox.submit('saveItem', { id, baseVersion, shelfId });
    tell(t('warehouses.shelved', { name, code }));
  }

  return {
    pickShelfFor: (item: Item): Action | false =>
      canEdit &&
      isInYard(item) && {
        label: t('warehouses.shelve'),
        icon: mdiDolly,
        async onPress() {
          const shelf = await ask('ShelfPicker', {});
          if (shelf) await shelve(item, shelf).catch(tellFailure);
        },
      },
    pickPartFor: (shelf: Shelf): Action | false =>
      canEdit &&
      !shelf.archived && {
        label: t('warehouses.putHere'),
        icon: mdiDolly,
        async onPress() {
          const item = await ask('ItemPicker', {});
          if (item) await shelve(item, shelf).catch(tellFailure);
        },
      },
  };
}

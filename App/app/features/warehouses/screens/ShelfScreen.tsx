import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiArchiveOutline,
  mdiBookshelf,
  mdiChevronRight,
  mdiPencilOutline,
} from '@mdi/js';

import Chips from '@app/components/Chips';
import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import PartsPage from '@app/features/items/components/PartsPage';
import { useCountShelf } from '@app/features/stocktakes/hooks/useCountShelf';

import { useArchiving } from '../hooks/useArchiving';
import { useShelfActions } from '../hooks/useShelfActions';
import { useWarehouses } from '../hooks/useWarehouses';

export default function ShelfScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const read = useRead('getShelf', { id });
  const { nameOf } = useWarehouses();
  const archiving = useArchiving('saveShelf');
  const canEdit = useCan('stock.edit');
  const actionsFor = useShelfActions();
  const { canCount, lastCounted } = useCountShelf();
  const shelf = read.data;
  if (!shelf) return <PendingPage read={read} />;

  const { code, warehouseId } = shelf;
  const { count, print } = actionsFor(shelf);
  return (
    <PartsPage
      title={t('warehouses.shelf', { code })}
      actions={[count]}
      menu={[
        print,
        canEdit && {
          label: t('warehouses.changeCode'),
          icon: mdiPencilOutline,
          onPress: () => navigate('ShelfEditor', { id }),
        },
        canEdit && archiving(shelf, code),
      ]}
      filter={{ shelfId: id, warehouseId, deleted: 'hidden' }}
      empty={
        shelf.archived
          ? {
              icon: mdiArchiveOutline,
              title: t('warehouses.shelfArchived'),
              actions: [canEdit && archiving(shelf, code)],
            }
          : {
              icon: mdiBookshelf,
              title: t('warehouses.emptyShelf'),
              hint: t('warehouses.emptyShelfHint'),
            }
      }
    >
      <Chips
        chips={[
          {
            label: nameOf(warehouseId) ?? '…',
            icon: mdiChevronRight,
            onPress: () => navigate('Warehouses', { id: warehouseId }),
          },
          canCount && {
            label: lastCounted(shelf),
            icon: mdiChevronRight,
            onPress: () =>
              shelf.countedAt
                ? navigate('Stocktakes', { shelfId: id })
                : navigate('ShelfCount', { id }),
          },
        ]}
      />
    </PartsPage>
  );
}

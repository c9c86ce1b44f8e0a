import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiArchiveOutline,
  mdiBookshelf,
  mdiChevronRight,
  mdiPencilOutline,
} from '@mdi/js';

import ButtonRow from '@app/components/ButtonRow';
import Chips from '@app/components/Chips';
import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import PartsPage from '@app/features/items/components/PartsPage';
import { useCountShelf } from '@app/features/stocktakes/hooks/useCountShelf';
import { useIsDesk } from '@app/hooks/useIsDesk';

import { useArchiving } from '../hooks/useArchiving';
import { useShelfActions } from '../hooks/useShelfActions';
import { useShelving } from '../hooks/useShelving';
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
  const { pickPartFor } = useShelving();
  const isDesk = useIsDesk();
  const shelf = read.data;
  if (!shelf) return <PendingPage read={read} />;

  const { code, warehouseId } = shelf;
  const { count, print } = actionsFor(shelf);
  // Without it the two links share a phone's line.
  const chevron = isDesk ? mdiChevronRight : undefined;
  const work = [pickPartFor(shelf), count];
  return (
    <PartsPage
      title={t('warehouses.shelf', { code })}
      actions={isDesk ? work : []}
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
            icon: chevron,
            onPress: () => navigate('Warehouses', { id: warehouseId }),
          },
          canCount && {
            label: lastCounted(shelf),
            icon: chevron,
            onPress: () =>
              shelf.countedAt
                ? navigate('Stocktakes', { shelfId: id })
                : navigate('ShelfCount', { id }),
          },
        ]}
      />
      {!isDesk && <ButtonRow actions={work} />}
    </PartsPage>
  );
}

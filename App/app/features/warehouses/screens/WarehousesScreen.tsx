import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiBookshelf,
  mdiPencilOutline,
  mdiPlus,
  mdiViewGridOutline,
  mdiWarehouse,
} from '@mdi/js';

import type { Action } from '@app/components/Action';
import Chips from '@app/components/Chips';
import ListPage from '@app/components/list/ListPage';
import PendingPage from '@app/components/page/PendingPage';
import Row from '@app/components/Row';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';
import { usePrintLabels } from '@app/features/labels/hooks/usePrintLabel';
import { useCountShelf } from '@app/features/stocktakes/hooks/useCountShelf';
import { useAsk } from '@app/hooks/useAsk';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useSearchText } from '@app/hooks/useSearchText';

import WarehouseFigures from '../components/WarehouseFigures';
import { useArchiving } from '../hooks/useArchiving';
import { useShelfActions } from '../hooks/useShelfActions';
import { type ShelfRow, useShelfColumns } from '../hooks/useShelfColumns';
import { useWarehouses } from '../hooks/useWarehouses';

function ShelfSummary({ row }: { row: ShelfRow }) {
  const { t } = useTranslation();
  const { canCount, lastCounted } = useCountShelf();
  return (
    <Row
      icon={mdiBookshelf}
      label={row.code}
      detail={canCount ? lastCounted(row) : undefined}
      value={t('items.count', { count: row.itemCount })}
    />
  );
}

export default function WarehousesScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const archiving = useArchiving('saveWarehouse');
  const canEdit = useCan('stock.edit');
  const canManage = useCan('stock.manage');
  const { read, all, options } = useWarehouses();
  const warehouse =
    all.find(each => each.id === id) ??
    all.find(each => each.id === options[0]?.value);
  const [q, searchField] = useSearchText();
  const shelves = useList(
    'listShelves',
    warehouse ? { warehouseId: warehouse.id, q } : null,
  );
  const columns = useShelfColumns();
  const actionsFor = useShelfActions();
  const printLabels = usePrintLabels();
  const isDesk = useIsDesk();

  if (!warehouse) return <PendingPage read={read} />;
  const warehouseId = warehouse.id;
  const addShelves: Action | false = canEdit &&
    !warehouse.archived && {
      label: t('warehouses.addShelves'),
      icon: mdiPlus,
      isPrimary: true,
      onPress: () => ask('NewShelves', { warehouseId }),
    };

  async function addWarehouse() {
    const added = await ask('WarehouseEditor', {});
    if (added) navigate('Warehouses', { id: added.id });
  }

  return (
    <ListPage
      bar={{
        title: t('warehouses.title'),
        actions: [addShelves],
        menu: [
          {
            label: t('warehouses.allParts'),
            icon: mdiViewGridOutline,
            onPress: () => navigate('Stock', { warehouseId }),
          },
          printLabels(t('labels.printShelves'), {
            of: 'warehouse',
            warehouseId,
          }),
          canManage && {
            label: t('warehouses.edit'),
            icon: mdiPencilOutline,
            onPress: () => ask('WarehouseEditor', { id: warehouseId }),
          },
          canManage && archiving(warehouse, warehouse.name),
          canManage && {
            label: t('warehouses.new'),
            icon: mdiWarehouse,
            onPress: addWarehouse,
          },
        ],
      }}
      list={shelves}
      keyOf={shelf => shelf.id}
      columns={columns}
      summary={ShelfSummary}
      onOpen={shelf => navigate('Shelf', { id: shelf.id })}
      menuFor={shelf => Object.values(actionsFor(shelf))}
      empty={{
        icon: mdiBookshelf,
        title: t(q ? 'search.nothing' : 'warehouses.noShelves'),
        hint: t(q ? 'search.checkCode' : 'warehouses.noShelvesHint'),
        actions: [addShelves],
      }}
    >
      <SearchField placeholder={t('warehouses.code')} {...searchField} />
      <Chips
        chips={all.map(
          each =>
            (canManage || !each.archived) && {
              label: each.archived
                ? `${each.name} · ${t('common.archived')}`
                : each.name,
              isChecked: each.id === warehouseId,
              onPress: () => navigate('Warehouses', { id: each.id }),
            },
        )}
      />
      {isDesk && <WarehouseFigures warehouseId={warehouseId} />}
    </ListPage>
  );
}

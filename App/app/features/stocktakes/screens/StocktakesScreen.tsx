import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiBookshelf, mdiClipboardCheckOutline, mdiClose } from '@mdi/js';

import type { Stocktake } from '@unbolt/data/stocktakes/schema';

import ButtonRow from '@app/components/ButtonRow';
import Chips from '@app/components/Chips';
import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import Summary from '@app/components/list/Summary';
import TitleCell from '@app/components/list/TitleCell';
import Thumbnail from '@app/components/Thumbnail';
import { useList } from '@app/data/hooks/useList';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRead } from '@app/data/hooks/useRead';
import { useShelfScan } from '@app/features/warehouses/hooks/useShelfScan';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useScannedCode } from '@app/hooks/useScannedCode';
import type { Routes } from '@app/routes';

import QueuedCounts from '../components/QueuedCounts';
import Verdict from '../components/Verdict';
import { useCountShelf } from '../hooks/useCountShelf';
import StocktakeScreen from './StocktakeScreen';

const dateOf = ({ closedAt, createdAt }: Stocktake) => closedAt ?? createdAt;

function StocktakeSummary({ row }: { row: Stocktake }) {
  const { moment } = useFormat();
  return (
    <Summary
      picture={<Thumbnail icon={mdiBookshelf} />}
      title={row.shelfCode}
      mark={<Verdict stocktake={row} />}
      detail={`${moment(dateOf(row))} · ${row.workerNames.join(', ')}`}
    />
  );
}

export default function StocktakesScreen({
  shelfId,
  open,
}: NonNullable<Routes['Stocktakes']>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { moment } = useFormat();
  const { nameOf } = useWarehouses();
  const { tell } = useNotices();
  const { pickAndCount } = useCountShelf();
  const isDesk = useIsDesk();
  const pane = useDetailPane('Stocktake', open);
  const shelf = useRead('getShelf', shelfId ? { id: shelfId } : null).data;
  useScannedCode(
    useShelfScan({
      onShelf: ({ id }) => navigate('ShelfCount', { id }),
      onMiss: tell,
    }),
  );

  const columns: Column<Stocktake>[] = [
    {
      title: t('items.fields.shelfCode'),
      render: row => (
        <TitleCell
          picture={<Thumbnail icon={mdiBookshelf} size={36} />}
          title={row.shelfCode}
          detail={nameOf(row.warehouseId)}
        />
      ),
    },
    {
      title: t('stocktakes.workers'),
      needsWidth: 900,
      render: row => row.workerNames.join(', '),
    },
    {
      title: t('stocktakes.date'),
      width: 170,
      needsWidth: 560,
      render: row => moment(dateOf(row)),
    },
    {
      title: t('stocktakes.result'),
      render: row => <Verdict stocktake={row} />,
    },
  ];
  const start = {
    label: t('stocktakes.start'),
    icon: mdiClipboardCheckOutline,
    isPrimary: true,
    onPress: pickAndCount,
  };

  return (
    <SplitListPage
      pane={pane}
      card={StocktakeScreen}
      bar={{ title: t('stocktakes.title'), actions: [isDesk && start] }}
      list={useList('listStocktakes', { shelfId })}
      keyOf={row => row.id}
      columns={columns}
      summary={StocktakeSummary}
      onOpen={row =>
        row.status === 'open'
          ? navigate('ShelfCount', { id: row.shelfId })
          : pane.open(row.id)
      }
      empty={{
        icon: mdiClipboardCheckOutline,
        title: t('stocktakes.empty'),
        hint: t('stocktakes.emptyHint'),
      }}
    >
      <ButtonRow actions={[!isDesk && start]} />
      <QueuedCounts />
      {shelfId ? (
        <Chips
          chips={[
            {
              label: t('warehouses.shelf', { code: shelf?.code ?? '…' }),
              icon: mdiClose,
              isChecked: true,
              onPress: () => navigate('Stocktakes', {}),
            },
          ]}
        />
      ) : null}
    </SplitListPage>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiHistory } from '@mdi/js';

import type { Stocktake } from '@unbolt/data/stocktakes/schema';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useFormat } from '@app/hooks/useFormat';

import Report from '../components/Report';
import Verdict from '../components/Verdict';
import { useCountShelf } from '../hooks/useCountShelf';
import { useFixes } from '../hooks/useFixes';

function StocktakeCard({ stocktake }: { stocktake: Stocktake }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { moment } = useFormat();
  const { nameOf } = useWarehouses();
  const { pickAndCount } = useCountShelf();
  const { id, shelfId, shelfCode, warehouseId, closedAt } = stocktake;
  const latestId = useRead('getShelf', { id: shelfId }).data?.stocktakeId ?? id;
  const { shortageFix, surplusFix } = useFixes(stocktake, latestId === id);

  return (
    <Page title={t('stocktakes.reportTitle', { code: shelfCode })}>
      {latestId !== id && (
        <Banner
          tone="accent"
          icon={mdiHistory}
          text={t('stocktakes.outdated')}
          onPress={() => navigate('Stocktake', { id: latestId })}
        />
      )}
      <Columns>
        {closedAt !== null && (
          <Report
            report={stocktake}
            shortageFix={shortageFix && <Row {...shortageFix} />}
            surplusFix={surplusFix && <Row {...surplusFix} />}
          />
        )}
        <>
          <Group>
            <Row
              label={t('items.fields.shelfCode')}
              value={`${nameOf(warehouseId) ?? '…'} · ${shelfCode}`}
              onPress={() => navigate('Shelf', { id: shelfId })}
            />
            <Row
              label={t('stocktakes.workers')}
              value={stocktake.workerNames.join(', ')}
            />
            <Row
              label={t('stocktakes.date')}
              value={moment(closedAt ?? stocktake.createdAt)}
              trailing={!closedAt && <Verdict stocktake={stocktake} />}
            />
            <Row
              label={t('stocktakes.ofShelf')}
              onPress={() => navigate('Stocktakes', { shelfId })}
            />
          </Group>
          <ButtonRow
            actions={[
              {
                label: t(closedAt ? 'stocktakes.again' : 'stocktakes.goOn'),
                isPrimary: !closedAt,
                onPress: () => navigate('ShelfCount', { id: shelfId }),
              },
              closedAt !== null && {
                label: t('stocktakes.nextShelf'),
                isPrimary: true,
                onPress: pickAndCount,
              },
            ]}
          />
        </>
      </Columns>
    </Page>
  );
}

export default function StocktakeScreen({ id }: { id: string }) {
  const read = useRead('getStocktake', { id });
  return read.data ? (
    <StocktakeCard stocktake={read.data} />
  ) : (
    <PendingPage read={read} />
  );
}

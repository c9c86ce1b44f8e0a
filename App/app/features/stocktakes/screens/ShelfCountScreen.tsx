import { useEffect } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCloudClockOutline } from '@mdi/js';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import SecondTapCover from '@app/components/SecondTapCover';
import { useScannedCode } from '@app/hooks/useScannedCode';

import Counting from '../components/Counting';
import LastScan from '../components/LastScan';
import Report from '../components/Report';
import { useCountShelf } from '../hooks/useCountShelf';
import { useShelfCount } from '../hooks/useShelfCount';

export default function ShelfCountScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickAndCount } = useCountShelf();
  const count = useShelfCount(id);
  useScannedCode(count.scan);

  const shelf = count.shelf.data;
  const reportId = shelf?.stocktakeId;
  const isReported = count.isClosedHere && count.isSent;
  useEffect(() => {
    if (!isReported || !reportId) return;
    navigation.dispatch({
      ...StackActions.replace('Stocktake', { id: reportId }),
      // This screen, though a card may have been opened over it meanwhile.
      target: navigation.getState()?.key,
    });
  }, [navigation, isReported, reportId]);

  if (!shelf) return <PendingPage read={count.shelf} />;
  const again = { label: t('stocktakes.again'), onPress: count.beginAgain };
  if (!count.isClosedHere) {
    return (
      <>
        <Page title={shelf.code} isCode menu={[count.isClosed && again]}>
          {count.isClosed && reportId ? (
            <Banner
              tone="waiting"
              title={t('stocktakes.closedByOther')}
              text={t('stocktakes.closedByOtherText')}
              onPress={() => navigation.navigate('Stocktake', { id: reportId })}
            />
          ) : null}
          <Counting count={count} />
        </Page>
        {/* A tick or an undo slides the next line under the finger. */}
        <SecondTapCover key={count.scans.length} />
      </>
    );
  }

  return (
    <Page title={t('stocktakes.reportTitle', { code: shelf.code })}>
      {count.outcome && <LastScan outcome={count.outcome} />}
      {count.isQueued && (
        <Banner
          tone="accent"
          icon={mdiCloudClockOutline}
          title={t('stocktakes.closedHere')}
          text={t('stocktakes.closedHereText')}
        />
      )}
      <Columns>
        <Report report={count.report} />
        <ButtonRow
          actions={[
            again,
            {
              label: t('stocktakes.nextShelf'),
              isPrimary: true,
              onPress: pickAndCount,
            },
          ]}
        />
      </Columns>
    </Page>
  );
}

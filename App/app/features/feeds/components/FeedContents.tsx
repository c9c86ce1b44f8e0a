import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlaylistRemove } from '@mdi/js';

import { type Obstacle, obstacles } from '@unbolt/data/feeds/contents';
import { sum } from '@unbolt/data/money';

import Badge from '@app/components/Badge';
import Banner from '@app/components/Banner';
import Chips from '@app/components/Chips';
import Figures from '@app/components/Figures';
import ListGroup from '@app/components/list/ListGroup';
import Pending from '@app/components/Pending';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import ItemSummary from '@app/features/items/components/ItemSummary';

const SHOWN = 20;

/** How many parts a feed has, and those that it leaves out, by reason. */
export default function FeedContents({ feedId }: { feedId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [chosen, choose] = useState<Obstacle>();
  const counts = useRead('countFeedParts', { feedId });
  const { published, leftOut = [] } = counts.data ?? {};
  const shown = leftOut.find(({ reason }) => reason === chosen) ?? leftOut[0];
  const parts = useList(
    'listLeftOutParts',
    shown ? { feedId, reason: shown.reason, limit: SHOWN } : null,
  );
  if (!counts.data) return <Pending read={counts} />;

  return (
    <>
      <Figures
        figures={[
          { label: t('feeds.published'), value: published },
          {
            label: t('feeds.leftOut'),
            value: sum(leftOut.map(({ count }) => count)),
          },
        ]}
      />
      {published === 0 && (
        <Banner
          tone="waiting"
          icon={mdiPlaylistRemove}
          text={t('feeds.nothingPublished')}
        />
      )}
      {shown && (
        <>
          <Chips
            chips={leftOut.map(({ reason, count }) => ({
              label: `${t(`feeds.reasons.${reason}`)} · ${count}`,
              isChecked: reason === shown.reason,
              onPress: () => choose(reason),
            }))}
          />
          <ListGroup
            caption={t(`feeds.leftOutFor.${shown.reason}`)}
            list={parts}
            renderRow={({ reason, item }) => (
              <Touchable
                key={item.id}
                onPress={() => navigate('Item', { id: item.id })}
              >
                <ItemSummary
                  row={item}
                  reason={
                    !('status' in obstacles[reason]) && (
                      <Badge
                        tone="danger"
                        label={t(`feeds.reasons.${reason}`)}
                      />
                    )
                  }
                />
              </Touchable>
            )}
          />
        </>
      )}
    </>
  );
}

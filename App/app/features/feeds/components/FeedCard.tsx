import { useTranslation } from 'react-i18next';

import { mdiPause } from '@mdi/js';

import type { Feed } from '@unbolt/data/feeds/schema';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Facts from '@app/components/Facts';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';

import { useFeedActions } from '../hooks/useFeedActions';
import FeedContents from './FeedContents';
import FeedLink from './FeedLink';
import FeedSummary from './FeedSummary';

export default function FeedCard({ feed }: { feed: Feed }) {
  const { t } = useTranslation();
  const { edit, resume, pause, replace, remove } = useFeedActions(feed);
  return (
    <Page
      title={t('feeds.feed')}
      actions={[edit]}
      menu={[!feed.paused && pause, replace, remove]}
    >
      <Columns>
        <>
          <Group>
            <FeedSummary row={feed} />
          </Group>
          {feed.paused ? (
            <>
              <Banner
                tone="waiting"
                icon={mdiPause}
                text={t('feeds.isPaused')}
              />
              <ButtonRow actions={[resume]} />
            </>
          ) : (
            <FeedLink key={feed.linkNumber} feedId={feed.id} />
          )}
          <Facts
            facts={[
              ...(['address', 'sparePartType', 'partUrl'] as const).map(
                name => ({
                  label: t(`feeds.fields.${name}`),
                  value: feed[name],
                }),
              ),
              ...feed.tags.map(({ name, value }) => ({ label: name, value })),
            ]}
          />
        </>
        <FeedContents feedId={feed.id} />
      </Columns>
    </Page>
  );
}

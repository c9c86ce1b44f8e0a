import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiPlus, mdiRss } from '@mdi/js';

import type { Feed, Marketplace } from '@unbolt/data/feeds/schema';
import { marketplaces } from '@unbolt/data/items/schema';

import type { Action } from '@app/components/Action';
import Icon from '@app/components/Icon';
import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';

import FeedBadge from '../components/FeedBadge';
import FeedSummary from '../components/FeedSummary';
import PublishedCount from '../components/PublishedCount';
import { feedTitle, groupTitle } from '../feedWords';
import FeedScreen from './FeedScreen';

export default function FeedsScreen({ open }: { open?: string }) {
  const { t } = useTranslation();
  const ask = useAsk();
  const { showMenu } = usePrompts();
  const pane = useDetailPane('Feed', open);
  const feeds = useList('listFeeds', {});

  async function publish(marketplace: Marketplace) {
    const feed = await ask('FeedEditor', { marketplace });
    if (feed) pane.open(feed.id);
  }
  const add: Action = {
    label: t('feeds.new'),
    icon: mdiPlus,
    isPrimary: true,
    isDisabled: !useIsOnline(),
    onPress: event =>
      showMenu(
        event,
        marketplaces.map(marketplace => ({
          label: feedTitle({ marketplace }, t),
          onPress: () => publish(marketplace),
        })),
      ),
  };

  const columns = useMemo(
    (): Column<Feed>[] => [
      {
        title: t('feeds.feed'),
        render: feed => (
          <TitleCell
            picture={<Icon path={mdiRss} />}
            title={feedTitle(feed, t)}
            detail={groupTitle(feed.exportGroup, t)}
          />
        ),
      },
      {
        title: t('feeds.published'),
        width: 140,
        render: feed => <PublishedCount feedId={feed.id} />,
      },
      {
        title: t('feeds.state'),
        width: 140,
        render: feed => <FeedBadge feed={feed} />,
      },
    ],
    [t],
  );

  return (
    <SplitListPage
      pane={pane}
      card={FeedScreen}
      bar={{ title: t('feeds.title'), actions: [add] }}
      list={feeds}
      keyOf={feed => feed.id}
      columns={columns}
      summary={FeedSummary}
      empty={{
        icon: mdiRss,
        title: t('feeds.empty'),
        hint: t('feeds.emptyHint'),
        actions: [add],
      }}
    />
  );
}

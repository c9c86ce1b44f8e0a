import { useTranslation } from 'react-i18next';

import { mdiRss } from '@mdi/js';

import type { Feed } from '@unbolt/data/feeds/schema';

import Row from '@app/components/Row';

import { feedTitle, groupTitle } from '../feedWords';
import FeedBadge from './FeedBadge';

export default function FeedSummary({ row: feed }: { row: Feed }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={mdiRss}
      label={feedTitle(feed, t)}
      detail={groupTitle(feed.exportGroup, t)}
      trailing={<FeedBadge feed={feed} />}
    />
  );
}

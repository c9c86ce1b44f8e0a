import { useTranslation } from 'react-i18next';

import type { Feed } from '@unbolt/data/feeds/schema';

import Badge from '@app/components/Badge';

export default function FeedBadge({ feed: { paused } }: { feed: Feed }) {
  const { t } = useTranslation();
  return paused ? (
    <Badge tone="waiting" label={t('feeds.paused')} />
  ) : (
    <Badge tone="good" label={t('feeds.live')} />
  );
}

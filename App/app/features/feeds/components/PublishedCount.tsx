import { useTranslation } from 'react-i18next';

import Text from '@app/components/Text';
import { useRead } from '@app/data/hooks/useRead';

export default function PublishedCount({ feedId }: { feedId: string }) {
  const { t } = useTranslation();
  const count = useRead('countFeedParts', { feedId }).data?.published;
  return <Text>{count === undefined ? '…' : t('items.count', { count })}</Text>;
}

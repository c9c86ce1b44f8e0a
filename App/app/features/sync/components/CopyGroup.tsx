import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Group from '@app/components/Group';
import ProgressRow from '@app/components/ProgressRow';
import Row from '@app/components/Row';
import { MAX_COPIED_ITEMS } from '@app/data/stored';
import { selectSync } from '@app/data/syncStatus';

export default function CopyGroup() {
  const { t, i18n } = useTranslation();
  const { copiedItems, totalItems, isCopyComplete, isStockTooLarge } =
    useSelector(selectSync);
  if (isCopyComplete === null) return null;
  if (isStockTooLarge) {
    const limit = MAX_COPIED_ITEMS.toLocaleString(i18n.language);
    return (
      <Group
        caption={t('sync.copy.title')}
        footer={t('sync.copy.tooLargeHint', { limit })}
      >
        <Row label={t('sync.copy.tooLarge')} />
      </Group>
    );
  }
  const total = isCopyComplete ? null : totalItems;
  return (
    <Group
      caption={t('sync.copy.title')}
      footer={t(isCopyComplete ? 'sync.copy.hint' : 'sync.copy.partialHint')}
    >
      <ProgressRow
        label={t(isCopyComplete ? 'sync.copy.ready' : 'sync.copy.loading')}
        value={
          total
            ? t('sync.copy.progress', {
                done: Math.min(copiedItems, total),
                total,
              })
            : t('items.count', { count: copiedItems })
        }
        share={total ? copiedItems / total : undefined}
      />
    </Group>
  );
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Group from '@app/components/Group';
import ProgressRow from '@app/components/ProgressRow';
import { selectSync } from '@app/data/syncStatus';

export default function CopyGroup() {
  const { t } = useTranslation();
  const { copiedItems, totalItems, isCopyComplete } = useSelector(selectSync);
  if (isCopyComplete === null) return null;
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

import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from 'react-native-paper';
import { useSelector } from 'react-redux';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { selectSync } from '@app/data/syncStatus';
import { GUTTER } from '@app/theme';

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
      <View>
        <Row
          label={t(isCopyComplete ? 'sync.copy.ready' : 'sync.copy.loading')}
          value={
            total
              ? t('sync.copy.progress', {
                  done: Math.min(copiedItems, total),
                  total,
                })
              : t('items.count', { count: copiedItems })
          }
        />
        {total ? (
          <View style={styles.bar}>
            <ProgressBar
              aria-label={t('sync.copy.loading')}
              animatedValue={Math.min(copiedItems / total, 1)}
            />
          </View>
        ) : null}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, marginHorizontal: GUTTER, marginBottom: 14 },
});

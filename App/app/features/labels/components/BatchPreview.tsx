import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';

import { countLabels, type LabelBatch } from '@unbolt/data/labels/schema';

import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';

import { useLabel } from '../hooks/useLabel';
import LabelPicture from './LabelPicture';

export default function BatchPreview({ batch }: { batch: LabelBatch }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const label = useLabel({
    itemId: batch.itemIds[index],
    shelfId: batch.shelfIds[index],
    tag: batch.tags[index],
  });
  const total = countLabels(batch);
  const turn = (by: number) => setIndex((index + by + total) % total);
  return (
    <View>
      <LabelPicture label={label} />
      {total > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={mdiChevronLeft}
            label={t('labels.previous')}
            onPress={() => turn(-1)}
          />
          <Text ink="secondary">
            {t('labels.position', { number: index + 1, total })}
          </Text>
          <IconButton
            icon={mdiChevronRight}
            label={t('labels.next')}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginBottom: -8,
  },
});

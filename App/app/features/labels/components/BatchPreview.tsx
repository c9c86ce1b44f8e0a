import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';

import { itemLabel, shelfLabel, tagLabel } from '@unbolt/data/labels/label';
import { countLabels, type LabelBatch } from '@unbolt/data/labels/schema';

import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';
import { useRead } from '@app/data/hooks/useRead';
import type { Language } from '@app/locales/createI18n';

import LabelPicture from './LabelPicture';

const byId = (id?: string) => (id ? { id } : null);

function useLabel({ itemIds, shelfIds, tags }: LabelBatch, index: number) {
  const { i18n } = useTranslation();
  const item = useRead('getItem', byId(itemIds[index])).data;
  const shelf = useRead('getShelf', byId(shelfIds[index])).data;
  const warehouse = useRead('getWarehouse', byId(shelf?.warehouseId)).data;
  const tag = tags[index];
  if (item) return itemLabel(item, i18n.language as Language);
  if (shelf) return shelfLabel(shelf, warehouse);
  return tag ? tagLabel(tag) : undefined;
}

export default function BatchPreview({ batch }: { batch: LabelBatch }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const total = countLabels(batch);
  const turn = (by: number) => setIndex((index + by + total) % total);
  return (
    <View>
      <LabelPicture label={useLabel(batch, index)} />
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

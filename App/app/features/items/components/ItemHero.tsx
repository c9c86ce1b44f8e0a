import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { carLine } from '@unbolt/data/donors/car';
import type { Item } from '@unbolt/data/items/schema';

import Text from '@app/components/Text';
import CardPhotos from '@app/features/photos/components/CardPhotos';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useFormat } from '@app/hooks/useFormat';

import { partIcon } from '../partIcon';
import { partTitle } from '../partTitle';
import ItemStatusBadge from './ItemStatusBadge';

export default function ItemHero({ item }: { item: Item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ink = item.deleted ? 'secondary' : 'text';
  return (
    <>
      <CardPhotos kind="item" card={item} icon={partIcon(item.name)} />
      <View style={styles.line}>
        <View style={styles.names}>
          <Text role="heading" aria-level={2} size="title" ink={ink} selectable>
            {partTitle(item, t)}
          </Text>
          {item.car && (
            <Text size="detail" ink="secondary">
              {item.car.make} {carLine(item.car)}
            </Text>
          )}
        </View>
        <View style={styles.price}>
          <Text size="title" ink={ink}>
            {format.money(item.price)}
          </Text>
          <ItemStatusBadge item={item} />
          <QueuedBadge id={item.id} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12, paddingHorizontal: 4 },
  names: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end', gap: 2 },
});

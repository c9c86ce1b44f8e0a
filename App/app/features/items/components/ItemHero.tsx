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

/** More letters than these do not fit beside the price. */
const LONG_TITLE = 24;
const LONG_CAR = 36;

export default function ItemHero({ item }: { item: Item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ink = item.deleted ? 'secondary' : 'text';
  const title = partTitle(item, t);
  const car = item.car ? `${item.car.make} ${carLine(item.car)}` : '';
  const isLong = title.length > LONG_TITLE || car.length > LONG_CAR;
  return (
    <>
      <CardPhotos kind="item" card={item} icon={partIcon(item.name)} />
      <View style={isLong ? styles.stack : styles.line}>
        <View style={[styles.names, !isLong && styles.besidePrice]}>
          <Text role="heading" aria-level={2} size="title" ink={ink} selectable>
            {title}
          </Text>
          {item.car && (
            <Text size="detail" ink="secondary">
              {car}
            </Text>
          )}
        </View>
        <View style={isLong ? styles.priceLine : styles.price}>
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
  stack: { gap: 8, paddingHorizontal: 4 },
  names: { gap: 2 },
  besidePrice: { flex: 1 },
  price: { alignItems: 'flex-end', gap: 2 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});

import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Item } from '@unbolt/data/items/schema';

import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import ItemStatusBadge from '@app/features/items/components/ItemStatusBadge';
import ItemThumbnail from '@app/features/items/components/ItemThumbnail';
import { partTitle } from '@app/features/items/partTitle';
import { useFormat } from '@app/hooks/useFormat';
import { GUTTER, TARGET, usePalette } from '@app/theme';

interface Props {
  item: Item;
  onPress(): void;
}

/** Keeps the part in sight where the details are in a sheet. */
export default function PartStrip({ item, onPress }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { card, hairline } = usePalette();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.strip, { backgroundColor: card, borderColor: hairline }]}
    >
      <ItemThumbnail item={item} size={32} />
      <Text numberOfLines={1} style={styles.title}>
        {partTitle(item, t)}
      </Text>
      <Text weight="bold">{money(item.price)}</Text>
      <ItemStatusBadge item={item} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET,
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});

import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { carLine } from '@unbolt/data/donors/car';
import type { Item } from '@unbolt/data/items/schema';

import Badge from '@app/components/Badge';
import IconButton from '@app/components/IconButton';
import Summary from '@app/components/list/Summary';
import Thumbnail from '@app/components/Thumbnail';
import Touchable from '@app/components/Touchable';
import ItemThumbnail from '@app/features/items/components/ItemThumbnail';
import { partIcon } from '@app/features/items/partIcon';

interface Props {
  /** An unknown code has no card to open. */
  itemId?: string;
  /** Its photo and car tell the part from its neighbours on the shelf. */
  card?: Item;
  article: string;
  name: string;
  detail?: string;
  badge?: ComponentProps<typeof Badge> | false;
  action?: ComponentProps<typeof IconButton>;
}

export default function PartLine({
  itemId,
  card,
  badge,
  action,
  ...part
}: Props) {
  const { navigate } = useNavigation();
  const summary = (
    <Summary
      picture={
        card ? (
          <ItemThumbnail item={card} />
        ) : (
          <Thumbnail icon={partIcon(part.name)} />
        )
      }
      title={part.name}
      detail={part.detail ?? (card?.car ? carLine(card.car) : undefined)}
      codes={part.article}
      badges={badge && <Badge {...badge} />}
    />
  );
  return (
    <View style={[styles.line, action && styles.withAction]}>
      <View style={styles.part}>
        {itemId ? (
          <Touchable onPress={() => navigate('Item', { id: itemId })}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  withAction: { paddingRight: 6 },
  part: { flex: 1 },
});

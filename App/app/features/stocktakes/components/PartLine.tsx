import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import Badge from '@app/components/Badge';
import IconButton from '@app/components/IconButton';
import Summary from '@app/components/list/Summary';
import Touchable from '@app/components/Touchable';

interface Props {
  /** An unknown code has no card to open. */
  itemId?: string;
  article: string;
  name: string;
  detail?: string;
  badge?: ComponentProps<typeof Badge> | false;
  action?: ComponentProps<typeof IconButton>;
}

export default function PartLine({ itemId, badge, action, ...part }: Props) {
  const { navigate } = useNavigation();
  const summary = (
    <Summary
      title={part.name}
      detail={part.detail}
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

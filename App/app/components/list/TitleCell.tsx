import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../Text';

interface Props {
  picture?: ReactNode;
  title: string;
  mark?: ReactNode;
  detail?: string;
  isGreyed?: boolean;
}

/** A table's main cell: a name with a line under it. */
export default function TitleCell({
  picture,
  title,
  mark,
  detail,
  isGreyed,
}: Props) {
  return (
    <View style={styles.cell}>
      {picture}
      <View style={styles.words}>
        <Text ink={isGreyed ? 'secondary' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text size="detail" ink="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {mark}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 5,
  },
  words: { flexShrink: 1 },
});

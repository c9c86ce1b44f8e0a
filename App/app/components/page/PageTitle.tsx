import { StyleSheet, View } from 'react-native';

import Text from '../Text';

interface Props {
  title: string;
  subtitle?: string;
  isCode?: boolean;
}

const LONGEST_LARGE = 32;

export default function PageTitle({ title, subtitle, isCode }: Props) {
  if (!title) return null;
  return (
    <View style={styles.titles}>
      <Text
        role="heading"
        size={title.length > LONGEST_LARGE ? 'title' : 'largeTitle'}
        isCode={isCode}
        style={styles.title}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text ink="secondary" weight="medium">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});

import { StyleSheet } from 'react-native';

import { GUTTER } from '@app/theme';

import Text from './Text';

export default function Caption({ text }: { text: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="caption"
      ink="secondary"
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: GUTTER, paddingVertical: 6 },
});

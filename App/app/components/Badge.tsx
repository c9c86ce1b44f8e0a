import { StyleSheet, View } from 'react-native';

import { type Tone, usePalette } from '@app/theme';

import Text from './Text';

export default function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { wash } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: wash[tone] }]}>
      <Text size="tiny" ink={tone} weight="semibold" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10 },
});

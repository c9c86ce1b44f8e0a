import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/theme';

import Text from './Text';

const MAX_SHOWN = 99;

/** How many things wait for the user. With none it shows nothing. */
export default function CountBadge({ count }: { count: number | undefined }) {
  const { accent } = usePalette();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: accent }]}>
      <Text
        size="tiny"
        ink="onAccent"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 12,
  },
});

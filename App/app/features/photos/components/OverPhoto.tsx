import type { ComponentProps } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import IconButton from '@app/components/IconButton';
import { TARGET, usePalette } from '@app/theme';

interface Props extends ComponentProps<typeof IconButton> {
  place: StyleProp<ViewStyle>;
}

/** A button that stays legible on any picture. */
export default function OverPhoto({ place, ...action }: Props) {
  return (
    <View style={[styles.disc, { backgroundColor: usePalette().card }, place]}>
      <IconButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', borderRadius: TARGET / 2, opacity: 0.92 },
});

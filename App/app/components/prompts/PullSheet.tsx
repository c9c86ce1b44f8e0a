import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';

import { GUTTER, usePalette } from '@app/theme';

const Scrim = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

// The library's own ground and handle announce themselves as sliders, in English.
const Ground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.ground]} />
);

function Handle() {
  const backgroundColor = usePalette().placeholder;
  return <View style={[styles.handle, { backgroundColor }]} />;
}

interface Props {
  ground: 'card' | 'page';
  onClose(): void;
  children: ReactNode;
}

/** Rises from the foot of its parent, as high as its content, and is pulled down to close. */
export default function PullSheet({ ground, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const palette = usePalette();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={top + GUTTER}
        onClose={onClose}
        backdropComponent={Scrim}
        backgroundComponent={Ground}
        backgroundStyle={{ backgroundColor: palette[ground] }}
        handleComponent={Handle}
      >
        <BottomSheetScrollView>
          <View style={{ paddingBottom: bottom + GUTTER }}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: 15 },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    margin: 10,
    borderRadius: 2,
  },
});

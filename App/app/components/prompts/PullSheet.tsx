import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';

import { GUTTER, usePalette } from '@app/theme';

const Scrim = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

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
        enablePanDownToClose
        topInset={top + GUTTER}
        onClose={onClose}
        backdropComponent={Scrim}
        backgroundStyle={{ backgroundColor: palette[ground] }}
        handleIndicatorStyle={{ backgroundColor: palette.placeholder }}
      >
        <BottomSheetScrollView>
          <View style={{ paddingBottom: bottom + GUTTER }}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

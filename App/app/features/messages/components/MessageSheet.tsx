import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';

import Caption from '@app/components/Caption';
import MenuLine from '@app/components/prompts/MenuLine';
import type { OwnMenuProps } from '@app/components/prompts/prompts';
import { GUTTER, RADIUS, usePalette } from '@app/theme';

const renderBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

/** A message's menu on a phone. The actions that have a tone are its labels. */
export default function MessageSheet({ actions, onClose }: OwnMenuProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const palette = usePalette();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        topInset={top + GUTTER}
        onClose={onClose}
        backdropComponent={renderBackdrop}
        backgroundStyle={{ backgroundColor: palette.card }}
        handleIndicatorStyle={{ backgroundColor: palette.placeholder }}
      >
        <BottomSheetScrollView>
          <View role="menu" style={{ paddingBottom: bottom + GUTTER }}>
            {actions.map(
              (action, index) =>
                !action.tone && <MenuLine key={index} {...action} />,
            )}
            <Caption text={t('messages.label')} />
            <View style={styles.labels}>
              {actions.map(
                action =>
                  action.tone && (
                    <MenuLine
                      key={action.label}
                      {...action}
                      style={[
                        styles.label,
                        { backgroundColor: palette.wash[action.tone] },
                      ]}
                    />
                  ),
              )}
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  label: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: 10,
    borderRadius: RADIUS,
  },
});

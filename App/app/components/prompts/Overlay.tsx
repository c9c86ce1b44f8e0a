import type { ReactNode } from 'react';
import {
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useIsNew } from '@app/hooks/doubleTap';
import { usePalette } from '@app/theme';

interface Props {
  label: string;
  isVisible?: boolean;
  /** Without a scrim. */
  isClear?: boolean;
  onClose(): void;
  /** iOS only: the overlay has gone. */
  onGone?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Covers the app, keeps the focus, and closes on Esc, Back or a tap outside. */
export default function Overlay({
  label,
  isVisible = true,
  onClose,
  style,
  children,
  ...props
}: Props) {
  const { scrim } = usePalette();
  const isNew = useIsNew();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={props.onGone}
    >
      <View
        style={[
          styles.stage,
          !props.isClear && { backgroundColor: scrim },
          style,
        ]}
      >
        {children}
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.outside}
          onPress={isNew ? undefined : onClose}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  outside: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
});

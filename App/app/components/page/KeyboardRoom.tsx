import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  type ViewProps,
} from 'react-native';

interface Props extends Pick<ViewProps, 'role' | 'children'> {
  isSheet?: boolean;
}

/**
 * Fills a parent that starts at the window's top, and ends above the keyboard. Neither system
 * shrinks the window: Android does not when an app draws edge to edge.
 */
export default function KeyboardRoom({ isSheet, ...view }: Props) {
  // An iOS sheet starts lower by an unknown amount, so there the scroll views make room.
  const isMeasurable = !(isSheet && Platform.OS === 'ios');
  return (
    <KeyboardAvoidingView
      {...view}
      behavior={isMeasurable ? 'padding' : undefined}
      style={styles.room}
    />
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });

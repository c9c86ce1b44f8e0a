import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '@app/theme';

/** The scrolling content of a sheet. */
export default function SheetBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: GUTTER, paddingBottom: 24 },
});

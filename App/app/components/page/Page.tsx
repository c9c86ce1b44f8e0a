import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, usePalette } from '@app/theme';

import { useIsWide } from './exit';
import PageBar, { type PageBarProps } from './PageBar';
import PageHead from './PageHead';

interface Props extends PageBarProps {
  children?: ReactNode;
}

/** A scrolling screen, or the same card in the pane beside a list. */
export default function Page({ children, ...bar }: Props) {
  const { page } = usePalette();
  const isWide = useIsWide();
  return (
    <View style={[styles.page, { backgroundColor: page }]}>
      <PageBar {...bar} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <PageHead {...bar} />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 28 },
  wideContent: { paddingHorizontal: 24 },
});

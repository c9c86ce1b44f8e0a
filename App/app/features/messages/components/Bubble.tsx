import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_WIDTH } from '@app/features/attachments/components/FileGrid';
import { TARGET, type Tone, usePalette } from '@app/theme';

interface Props {
  /** It stands on the right. */
  isOurs: boolean;
  tone?: Tone;
  /** Its text is then no wider than its pictures. */
  hasFiles?: boolean;
  /** Stands in the margin beside it. */
  aside?: ReactNode;
  children: ReactNode;
}

export default function Bubble({
  isOurs,
  tone,
  hasFiles,
  aside,
  children,
}: Props) {
  const palette = usePalette();
  const plain = isOurs ? palette.wash.accent : palette.card;
  const colors = tone
    ? { backgroundColor: palette.wash[tone], borderColor: palette[tone] }
    : { backgroundColor: plain, borderColor: plain };
  return (
    <View style={[styles.line, isOurs && styles.ourLine]}>
      <View
        style={[
          styles.bubble,
          isOurs ? styles.ours : styles.theirs,
          hasFiles && styles.withFiles,
          colors,
        ]}
      >
        {children}
      </View>
      <View style={styles.margin}>{aside}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingHorizontal: 12, paddingVertical: 3 },
  ourLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    gap: 2,
    maxWidth: 560,
    paddingHorizontal: 11,
    paddingTop: 7,
    paddingBottom: 5,
    borderRadius: 16,
    borderWidth: 1,
  },
  withFiles: { maxWidth: GRID_WIDTH + 24 },
  ours: { borderBottomRightRadius: 4 },
  theirs: { borderBottomLeftRadius: 4 },
  margin: { width: TARGET, justifyContent: 'center' },
});

import { memo, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { useIsDesk } from '@app/hooks/useIsDesk';
import { codeFontFamily, fontFamily, type Ink, usePalette } from '@app/theme';

interface Props extends TextProps {
  size?: keyof typeof sizes;
  ink?: Ink;
  weight?: keyof typeof weights;
  /** Articles, shelf codes and part numbers. */
  isCode?: boolean;
  children?: ReactNode;
}

const inkStyles = new Map<string, TextStyle>();

/** On the web, one inline style makes all of a text's styles be worked out on every render. */
function inkStyle(color: string): TextStyle {
  const style =
    inkStyles.get(color) ?? StyleSheet.create({ ink: { color } }).ink;
  inkStyles.set(color, style);
  return style;
}

function Text({
  size = 'body',
  ink = 'text',
  weight,
  isCode,
  style,
  ...props
}: Props) {
  const color = usePalette()[ink];
  const isDesk = useIsDesk();
  return (
    <NativeText
      // As in the systems' own apps, what is large already grows less.
      maxFontSizeMultiplier={
        size === 'largeTitle' ? 1.3 : size === 'title' ? 1.6 : 2
      }
      {...props}
      style={[
        isCode ? styles.code : styles.words,
        sizes[size],
        isDesk && size === 'body' && styles.deskBody,
        isCode && size === 'body' && styles.codeBody,
        weight && weights[weight],
        inkStyle(color),
        style,
      ]}
    />
  );
}

export default memo(Text);

const sizes = StyleSheet.create({
  largeTitle: {
    fontSize: 30,
    lineHeight: 38,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    textTransform: 'uppercase',
    letterSpacing: 0.2,
  },
  tiny: { fontSize: 12, lineHeight: 16 },
});

const weights = StyleSheet.create({
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

const styles = StyleSheet.create({
  words: { fontFamily },
  code: { fontFamily: codeFontFamily },
  deskBody: { fontSize: 15, lineHeight: 20 },
  codeBody: { fontSize: 14 },
});

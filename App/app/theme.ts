import { Platform } from 'react-native';
// On its own line: among values, Paper's Babel plugin would bundle all of Paper for it.
import type { MD3Theme } from 'react-native-paper';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
} from 'react-native-paper';

import { dark, light, type Palette } from './palette';

export type { Palette };
/** A colour with a meaning, which has a pale wash to stand on. */
export type Tone = keyof Palette['wash'];
export type Ink = Tone | 'text' | 'onAccent';

export const MARK_COLOR = '#E8620C';

export const tints = {
  blue: '#1560D4',
  green: '#1E9A4A',
  orange: '#D97700',
  purple: '#8E44C9',
  teal: '#0C8CA0',
  indigo: '#4F55C9',
  red: '#D0453A',
  slate: '#5D6B82',
};

export const GUTTER = 16;
export const RADIUS = 12;
/** The least height of anything that a gloved thumb must hit. */
export const TARGET = 44;

export const fontFamily = Platform.select({
  web: '"Inter Variable", system-ui, sans-serif',
  ios: 'System',
  default: 'sans-serif',
});

export const codeFontFamily = Platform.select({
  web: 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace',
  ios: 'Menlo',
  default: 'monospace',
});

const themeOf = (base: MD3Theme, palette: Palette) => ({
  ...base,
  palette,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...base.colors,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    background: palette.page,
    surface: palette.card,
    onSurface: palette.text,
    outlineVariant: palette.hairline,
    error: palette.danger,
    inverseSurface: dark.hairline,
    inverseOnSurface: dark.text,
    inversePrimary: dark.accent,
  },
});

export const themes = {
  light: themeOf(MD3LightTheme, light),
  dark: themeOf(MD3DarkTheme, dark),
};

export const usePalette = () => useTheme<typeof themes.light>().palette;

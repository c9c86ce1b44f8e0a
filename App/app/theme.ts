import { Platform } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

const light = {
  page: '#F2F3F7',
  card: '#FFFFFF',
  hairline: '#DCDEE4',
  well: '#E4E5EB',
  text: '#111318',
  secondary: '#62666F',
  placeholder: '#72767F',
  accent: '#1560D4',
  good: '#187A3C',
  waiting: '#9A5200',
  danger: '#C62828',
  purple: '#7133A8',
  teal: '#08697A',
  yellow: '#6B5E00',
  onAccent: '#FFFFFF',
  pressed: 'rgba(17, 19, 24, 0.08)',
  scrim: 'rgba(17, 19, 24, 0.4)',
  wash: {
    secondary: '#E4E5EB',
    accent: '#E2ECFD',
    good: '#E0F4E6',
    waiting: '#FFEED4',
    danger: '#FDE7E7',
    purple: '#F2E8FB',
    teal: '#DAF3F6',
    yellow: '#FBF7C6',
  },
};

const dark: Palette = {
  page: '#000000',
  card: '#1B1C20',
  hairline: '#35373D',
  well: '#292B30',
  text: '#FFFFFF',
  secondary: '#A0A4AD',
  placeholder: '#858992',
  accent: '#6BA6FF',
  good: '#5FD68A',
  waiting: '#FFB74D',
  danger: '#FF7B72',
  purple: '#CDA2F7',
  teal: '#55D3E4',
  yellow: '#E6DA5C',
  onAccent: '#06142B',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  wash: {
    secondary: '#303238',
    accent: '#162B4D',
    good: '#14331F',
    waiting: '#3B2A0F',
    danger: '#411A18',
    purple: '#321F47',
    teal: '#0E3238',
    yellow: '#33300D',
  },
};

export type Palette = typeof light;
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

import { StyleSheet, useColorScheme } from 'react-native';

const lightColors = {
  background: '#F4F7FD',
  surface: '#FFFFFF',
  border: '#E3E9F7',
  inputBorder: '#8A93B2',
  text: '#273568',
  textSecondary: '#5B6488',
  textSecondaryTint: '#E3E9F7',
  primary: '#4F5FE0',
  primaryTint: '#EEF1FF',
  warning: '#983A08',
  warningTint: '#FFF4E0',
  success: '#117040',
  successTint: '#E7F7EE',
  danger: '#B8323A',
  dangerTint: '#FDECEC',
  onFilled: '#FFFFFF',
  headerStart: '#384684',
  headerEnd: '#4F5FE0',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  toast: '#1B2550',
  onToast: '#FFFFFF',
  toastAction: '#93D9F4',
  viewer: '#000000',
  viewerControl: 'rgba(0, 0, 0, 0.6)',
  scrim: 'rgba(15, 20, 36, 0.5)',
  shadow: 'rgba(39, 53, 104, 0.06)',
  raisedShadow: 'rgba(27, 37, 80, 0.28)',
};

const darkColors = {
  ...lightColors,
  background: '#0F1424',
  surface: '#181E33',
  border: '#2A3354',
  inputBorder: '#7A82A3',
  text: '#E6E9FF',
  textSecondary: '#A3AAC8',
  textSecondaryTint: '#2A3354',
  primary: '#8494FF',
  primaryTint: '#262D52',
  warning: '#F5A524',
  warningTint: '#3A2A0D',
  success: '#3DD68C',
  successTint: '#13301F',
  danger: '#FF6B6F',
  dangerTint: '#3A1618',
  onFilled: '#0F1424',
  headerStart: '#1B2550',
  headerEnd: '#3B47B0',
  toast: '#343E6B',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  raisedShadow: 'rgba(0, 0, 0, 0.5)',
};

export const THEMES = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

/** A tone is a colour token that has a matching `<tone>Tint` background token. */
export const TONES = ['primary', 'warning', 'success', 'danger', 'textSecondary'];

export const ORDER_STATE_STYLES = {
  usual: { tone: 'primary', icon: 'heart' },
  next: { tone: 'warning', icon: 'bookmark' },
  tried: { tone: 'success', icon: 'checkmark-circle' },
};

export const AVATAR_GRADIENTS = [
  ['#4F5FE0', '#384684'],
  ['#BB4C02', '#7C300B'],
  ['#B8323A', '#7F1D28'],
  ['#0F6C95', '#134C67'],
  ['#117040', '#0B4D2C'],
  ['#7A4BD0', '#4A2B8F'],
];

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 8, md: 12, lg: 16, pill: 999 };
export const fonts = { regular: 'LINESeedJP_400Regular', bold: 'LINESeedJP_700Bold' };
export const TOUCH_TARGET = 48;

export const typography = {
  caption: { fontSize: 12, lineHeight: 17 },
  footnote: { fontSize: 13, lineHeight: 19 },
  body: { fontSize: 15, lineHeight: 22 },
  headline: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 21, lineHeight: 29 },
  usualOrder: { fontSize: 24, lineHeight: 33 },
  counter: { fontSize: 40, lineHeight: 52 },
};

/** The centred content column, which limits line length on tablets. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: spacing.lg };

function useThemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme() {
  return THEMES[useThemeName()];
}

/** Returns a hook that gives the style sheet for the phone's current theme. */
export function createStyles(defineStyles) {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(lightColors)),
    dark: StyleSheet.create(defineStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}

import {createContext, useContext} from 'react';
import {StyleSheet, type ColorSchemeName, type TextStyle} from 'react-native';
import type {Settings} from '../domain/settings';

const darkColors = {
  background: '#0A0B0D',
  surface: '#15161A',
  control: '#1C1D21',
  /** The selected segment of a control. */
  controlSelected: '#34363D',
  /** The empty part of a slider, switch or progress bar. */
  track: '#34363D',
  separator: '#24262B',
  text: '#F5F6F8',
  secondaryText: '#A2A5AD',
  accent: '#6CCBFF',
  accentTint: '#12222C',
  onAccent: '#04121C',
  steady: '#4ADE80',
  unsteady: '#FBBF24',
  unsteadyTint: '#29220F',
  error: '#F87171',
  errorTint: '#2B1719',
  /** Behind labels and controls that lie on a photo, and their text. */
  overlay: 'rgba(10, 11, 13, 0.66)',
  onOverlay: '#FFFFFF',
  thumb: '#FFFFFF',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  ...darkColors,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  control: '#E8EAEE',
  controlSelected: '#FFFFFF',
  track: '#CBCED5',
  separator: '#DADCE1',
  text: '#101114',
  secondaryText: '#5C6069',
  accent: '#0A6CB0',
  accentTint: '#E3F0FA',
  onAccent: '#FFFFFF',
  steady: '#15803D',
  unsteady: '#B45309',
  unsteadyTint: '#FEF5E4',
  error: '#C62828',
  errorTint: '#FCEBEB',
};

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  dark: {scheme: 'dark', colors: darkColors},
  light: {scheme: 'light', colors: lightColors},
};

/** Around a panorama in the editor and the viewer; it equals the empty areas of a JPEG. */
export const STAGE_COLOR = '#000000';

export const SPACING = {xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32};
export const RADII = {s: 8, m: 12, l: 16, round: 999};
export const MIN_TOUCH_SIZE = 44;
export const DURATIONS_MS = {press: 100, fade: 250};

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  title: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -1,
  },
  heading: {
    fontFamily: FONTS.semibold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  emphasis: {
    fontFamily: FONTS.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  control: {
    fontFamily: FONTS.medium,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  secondary: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  chip: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const resolveTheme = (
  appearance: Settings['appearance'],
  systemScheme: ColorSchemeName | null | undefined,
): Theme => {
  if (appearance !== 'system') {
    return THEMES[appearance];
  }
  return systemScheme === 'light' ? THEMES.light : THEMES.dark;
};

export const ThemeContext = createContext(THEMES.dark);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook that gives the current theme's styles, each built once. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (theme: Theme) => Styles,
): (() => Styles) => {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  };
  return function useThemedStyles() {
    return stylesByScheme[useTheme().scheme];
  };
};

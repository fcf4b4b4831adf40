import {createContext} from 'react';
import {initialWindowMetrics} from 'react-native-safe-area-context';

/** The height of the system's home indicator. A screen above the tab bar has a bottom inset of 0, but its sheets cover that bar. */
export const WindowBottomInsetContext = createContext(
  initialWindowMetrics?.insets.bottom ?? 0,
);

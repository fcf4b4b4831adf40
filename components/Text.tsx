import type {FC} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {TYPOGRAPHY, useTheme, type ColorName} from '../helpers/theme';

/** Layouts are designed to hold up to this system text size. */
export const MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for readouts. */
  isTabular?: boolean;
}

export const Text: FC<TextProps> = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

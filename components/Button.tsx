import type {FC} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useTheme,
  type ColorName,
} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'control', foreground: 'text'},
  destructive: {background: 'errorTint', foreground: 'error'},
  plain: {background: null, foreground: 'accent'},
} satisfies Record<
  string,
  {background: ColorName | null; foreground: ColorName}
>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  style,
}) => {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: colors[background]}],
        style,
      ]}>
      {icon && <Icon name={icon} color={foreground} />}
      <Text
        variant="emphasis"
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.s,
  },
  filled: {
    minHeight: 52,
    borderRadius: RADII.l,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xs,
  },
  label: {flexShrink: 1},
});

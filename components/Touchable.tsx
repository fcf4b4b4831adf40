import type {FC, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {DURATIONS_MS} from '../helpers/theme';

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.75;
export const DISABLED_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped; it shrinks and dims while pressed. */
export const Touchable: FC<TouchableProps> = ({
  style,
  onPressIn,
  onPressOut,
  disabled,
  ...props
}) => {
  const pressedFraction = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : 1 - (1 - PRESSED_OPACITY) * pressedFraction.get(),
    transform: [{scale: 1 - (1 - PRESSED_SCALE) * pressedFraction.get()}],
  }));
  const animateTo = (fraction: number): void =>
    pressedFraction.set(withTiming(fraction, {duration: DURATIONS_MS.press}));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      style={[style, animatedStyle]}
      onPressIn={event => {
        animateTo(1);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        animateTo(0);
        onPressOut?.(event);
      }}
    />
  );
};

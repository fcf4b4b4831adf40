import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADII,
  useTheme,
  type ColorName,
} from '../../helpers/theme';
import {Touchable} from '../Touchable';
import {Icon, type IconName} from './Icon';

const VARIANTS = {
  control: {background: 'control', foreground: 'text'},
  accent: {background: 'accent', foreground: 'onAccent'},
  overlay: {background: 'overlay', foreground: 'onOverlay'},
  plain: {background: null, foreground: 'text'},
} satisfies Record<
  string,
  {background: ColorName | null; foreground: ColorName}
>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isDisabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'control',
  size = MIN_TOUCH_SIZE,
  isDisabled,
}) => {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size},
        background && {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} color={foreground} size={Math.round(size * 0.46)} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});

import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {ChoiceProps} from './option';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export const SegmentedControl = <Value extends string | number | boolean>({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            accessibilityLabel={option.label}
            accessibilityHint={option.hint}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            hitSlop={{top: SPACING.xs, bottom: SPACING.xs}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="control"
              color={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.m,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.m - 3,
  },
  selected: {backgroundColor: colors.controlSelected},
}));

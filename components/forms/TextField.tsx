import {useState, type FC} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  RADII,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../helpers/theme';
import {MAX_FONT_SCALE, Text} from '../Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  unit?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  unit,
  error,
  style,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text variant="secondary" color="secondaryText">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {!!unit && <Text color="secondaryText">{unit}</Text>}
      </View>
      {!!error && (
        <Text role="alert" variant="secondary" color="error">
          {error}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: SPACING.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.m,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.control,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));

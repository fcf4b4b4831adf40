import type {FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {DISABLED_OPACITY, Touchable} from '../../components/Touchable';
import type {Tool} from '../../domain/editor/handles';
import {useTranslate} from '../../helpers/locale';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useTheme,
} from '../../helpers/theme';
import {messages} from './messages';
import type {EditDraft} from './useEditDraft';

const TOOLS: {name: Tool; icon: IconName}[] = [
  {name: 'horizon', icon: 'column-width'},
  {name: 'corners', icon: 'gateway'},
  {name: 'crop', icon: 'scissor'},
];

interface ToolButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  isBusy?: boolean;
  /** Dims the button, which stays pressable so that the panel can give this reason. */
  unavailableReason?: string;
  onPress: () => void;
}

const ToolButton: FC<ToolButtonProps> = ({
  label,
  icon,
  isSelected,
  isBusy,
  unavailableReason,
  onPress,
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={unavailableReason}
      aria-selected={isSelected}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.slot}>
      <View
        style={[
          styles.tool,
          !!unavailableReason && !isSelected && styles.unavailable,
        ]}>
        <View style={[styles.circle, isSelected && styles.selected]}>
          {isBusy ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name={icon} color={color} />
          )}
        </View>
        <Text
          variant="secondary"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

interface ToolBarProps {
  tool: Tool;
  draft: EditDraft;
  wraps: boolean;
  onToolChange: (tool: Tool) => void;
}

export const ToolBar: FC<ToolBarProps> = ({
  tool,
  draft,
  wraps,
  onToolChange,
}) => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  return (
    <View style={styles.bar}>
      <ToolButton
        label={translate('autoCrop')}
        icon="thunderbolt"
        isSelected={draft.isAutoCropOn}
        isBusy={draft.isAutoCropPending}
        onPress={draft.startAutoCrop}
      />
      {TOOLS.map(({name, icon}) => (
        <ToolButton
          key={name}
          label={translate(name)}
          icon={icon}
          isSelected={name === tool}
          unavailableReason={
            name === 'corners' && wraps
              ? translate('cornersUnavailable')
              : undefined
          }
          onPress={() => onToolChange(name)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {flexDirection: 'row', paddingHorizontal: SPACING.s},
  slot: {flexGrow: 1, flexShrink: 1, flexBasis: 64},
  tool: {alignItems: 'center', gap: SPACING.xs},
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.control,
  },
  selected: {backgroundColor: colors.accentTint},
  unavailable: {opacity: DISABLED_OPACITY},
}));

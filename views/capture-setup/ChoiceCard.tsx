import type {FC, PropsWithChildren} from 'react';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';

interface ChoiceCardProps extends PropsWithChildren {
  label: string;
  hint?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One option of a radio group that shows three cards a row. */
export const ChoiceCard: FC<ChoiceCardProps> = ({
  label,
  hint,
  isSelected,
  isDisabled,
  onPress,
  children,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}>
      {children}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.s,
    paddingHorizontal: 2,
    borderRadius: RADII.l,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));

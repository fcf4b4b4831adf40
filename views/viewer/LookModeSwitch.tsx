import type {FC} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTranslate} from '../../helpers/locale';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';
import {messages} from './messages';

const LOOK_MODES = ['drag', 'motion'] as const;
export type LookMode = (typeof LOOK_MODES)[number];

interface LookModeSwitchProps {
  mode: LookMode;
  hasSensor: boolean;
  onChange: (mode: LookMode) => void;
}

export const LookModeSwitch: FC<LookModeSwitchProps> = ({
  mode,
  hasSensor,
  onChange,
}) => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  if (!hasSensor) {
    return (
      <View style={styles.pill}>
        <View style={styles.segment}>
          <Text variant="control" color="onOverlay" isCentered>
            {translate('dragOnly')}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View
      role="radiogroup"
      accessibilityLabel={translate('lookMode')}
      style={styles.pill}>
      {LOOK_MODES.map(option => (
        <Touchable
          key={option}
          role="radio"
          accessibilityLabel={translate(option)}
          aria-checked={option === mode}
          hitSlop={{top: SPACING.xs, bottom: SPACING.xs}}
          onPress={() => onChange(option)}
          style={[styles.segment, option === mode && styles.selected]}>
          <Text
            variant="control"
            color={option === mode ? 'background' : 'onOverlay'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {translate(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.overlay,
  },
  segment: {
    flexShrink: 1,
    minWidth: 84,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.round,
  },
  selected: {backgroundColor: colors.onOverlay},
}));

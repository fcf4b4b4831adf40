import type {FC} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {BRACKET_SIZE} from '../../domain/capture/bracket';
import {useTranslate} from '../../helpers/locale';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {selectCaptureSession} from '../../store/capture/sessionSlice';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {Pill} from './Pill';

/** One tick an exposure, lit as it fires. */
export const BracketTicks: FC = () => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  const {exposureIndex} = useAppSelector(selectCaptureSession);
  const firedCount = exposureIndex === null ? 0 : exposureIndex + 1;
  return (
    <Pill
      accessible
      role="img"
      accessibilityLabel={translate(firedCount > 0 ? 'exposure' : 'bracket', {
        number: firedCount,
        total: BRACKET_SIZE,
      })}
      style={styles.ticks}>
      <Text
        variant="label"
        color="onOverlay"
        allowFontScaling={false}
        style={styles.label}>
        {translate('hdr')}
      </Text>
      {Array.from({length: BRACKET_SIZE}, (_, index) => (
        <View
          key={index}
          style={[styles.tick, index < firedCount && styles.fired]}
        />
      ))}
    </Pill>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  ticks: {minHeight: 28, gap: SPACING.xs},
  label: {marginRight: SPACING.xs},
  tick: {
    width: 16,
    height: 4,
    borderRadius: 2,
    backgroundColor: 'rgba(255, 255, 255, 0.3)',
  },
  fired: {backgroundColor: colors.steady},
}));

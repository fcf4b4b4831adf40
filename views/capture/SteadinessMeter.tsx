import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {useTranslate} from '../../helpers/locale';
import {THEMES} from '../../helpers/theme';
import type {Reading} from '../../store/capture/captureSession';
import {messages} from './messages';

const {steady, unsteady, error} = THEMES.dark.colors;
const UNLIT_COLOR = 'rgba(255, 255, 255, 0.22)';

/** Each bar lights at its multiple of the steadiness threshold, and gives the meter its colour. */
const BARS = [
  {speedRatio: 0, color: steady},
  {speedRatio: 0.3, color: steady},
  {speedRatio: 0.65, color: steady},
  {speedRatio: 1, color: unsteady},
  {speedRatio: 2, color: unsteady},
  {speedRatio: 4, color: error},
  {speedRatio: 10, color: error},
];

const Bar: FC<{index: number; litCount: SharedValue<number>}> = ({
  index,
  litCount,
}) => {
  const litStyle = useAnimatedStyle(() => ({
    backgroundColor:
      index < litCount.get() ? BARS[litCount.get() - 1].color : UNLIT_COLOR,
  }));
  return (
    <Animated.View style={[styles.bar, {height: 7 + 1.5 * index}, litStyle]} />
  );
};

/** Shows movement by length and by colour. */
export const SteadinessMeter: FC<{reading: SharedValue<Reading>}> = ({
  reading,
}) => {
  const translate = useTranslate(messages);
  const litCount = useDerivedValue(() => {
    const {speedRatio} = reading.get();
    return BARS.filter(bar => speedRatio >= bar.speedRatio).length;
  });
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={translate('steadiness')}
      style={styles.meter}>
      {BARS.map((_, index) => (
        <Bar key={index} index={index} litCount={litCount} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 2},
});

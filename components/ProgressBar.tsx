import type {FC} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles, DURATIONS_MS, RADII} from '../helpers/theme';

interface ProgressBarProps {
  /** 0–1. */
  fraction: number;
  accessibilityLabel: string;
}

export const ProgressBar: FC<ProgressBarProps> = ({
  fraction,
  accessibilityLabel,
}) => {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, {duration: DURATIONS_MS.fade}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));

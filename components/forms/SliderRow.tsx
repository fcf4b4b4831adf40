import {useState, type FC} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clampNumber} from '../../domain/geometry';
import type {NumberRange} from '../../domain/settings';
import {createThemedStyles, MIN_TOUCH_SIZE, RADII} from '../../helpers/theme';
import {Row} from './Row';

const THUMB_SIZE = 24;
/** A drag moves the slider once it is this far sideways; before that it can still scroll the screen. */
const ACTIVATION_DISTANCE = 6;

interface SliderRowProps {
  label: string;
  hint?: string;
  value: number;
  range: NumberRange;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export const SliderRow: FC<SliderRowProps> = ({
  label,
  hint,
  value,
  range,
  formatValue,
  onChange,
}) => {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const {min, max, step} = range;
  const filledWidth = `${(100 * (value - min)) / (max - min)}%` as const;

  const changeValue = (requested: number): void => {
    const snapped = clampNumber(Math.round(requested / step) * step, min, max);
    if (snapped !== value) {
      onChange(snapped);
    }
  };
  const moveThumb = ({x}: {x: number}): void =>
    changeValue(min + ((x - THUMB_SIZE / 2) / trackWidth) * (max - min));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );

  return (
    <View
      accessible
      role="slider"
      accessibilityLabel={label}
      accessibilityHint={hint}
      aria-valuetext={formatValue(value)}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        changeValue(
          value + (nativeEvent.actionName === 'increment' ? step : -step),
        )
      }>
      <Row label={label} hint={hint} value={formatValue(value)} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.touchArea}>
          <View style={styles.track} />
          <View
            style={styles.thumbRange}
            onLayout={({nativeEvent}) =>
              setTrackWidth(nativeEvent.layout.width)
            }>
            <View style={[styles.fill, {width: filledWidth}]} />
            <View style={[styles.thumb, {left: filledWidth}]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  touchArea: {
    height: MIN_TOUCH_SIZE,
    marginTop: -8,
    marginBottom: 4,
    justifyContent: 'center',
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.track,
  },
  thumbRange: {marginHorizontal: THUMB_SIZE / 2, justifyContent: 'center'},
  fill: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    height: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.round,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
}));

import {
  Canvas,
  Circle,
  Fill,
  Group,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import {useMemo, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useViewport} from '../../components/layout/useViewport';
import {Text} from '../../components/Text';
import {
  ANGLE_LIMITS_DEG,
  dragAngleDeg,
  limitAngleDeg,
  type AngleName,
} from '../../domain/editor/edit';
import type {PanoramaEdit} from '../../domain/panorama';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useServices} from '../../helpers/services';
import {STAGE_COLOR, useTheme} from '../../helpers/theme';
import {messages} from './messages';
import type {EditDraft} from './useEditDraft';
import {useReadout} from './useLiveEdit';

const TICK_SPACING = 9;
const RULER_HEIGHT = 36;

/** `stepDeg` is one adjustment by screen reader. */
const SCALES = {
  horizonDeg: {tickDeg: 1, ticksPerMajor: 5, stepDeg: 0.5},
  pitchDeg: {tickDeg: 1, ticksPerMajor: 5, stepDeg: 0.5},
  headingDeg: {tickDeg: 5, ticksPerMajor: 6, stepDeg: 5},
} satisfies Record<AngleName, object>;

const EDGE_FADE_COLORS = [
  STAGE_COLOR,
  'transparent',
  'transparent',
  STAGE_COLOR,
];
const EDGE_FADE_POSITIONS = [0.02, 0.25, 0.75, 0.98];

/** Returns a tick of `length` at every `interval`-th position, from −`tickCount` to `tickCount`. */
const getTicksPath = (
  tickCount: number,
  interval: number,
  length: number,
): string =>
  Array.from({length: 2 * tickCount + 1}, (_, index) => index - tickCount)
    .filter(position => position % interval === 0)
    .map(position => `M${position * TICK_SPACING} ${RULER_HEIGHT}v${-length}`)
    .join('');

const RulerScale: FC<{name: AngleName; edit: SharedValue<PanoramaEdit>}> = ({
  name,
  edit,
}) => {
  const {colors} = useTheme();
  const {viewport, onLayout} = useViewport();
  const {tickDeg, ticksPerMajor} = SCALES[name];
  const tickCount = ANGLE_LIMITS_DEG[name] / tickDeg;
  const middle = viewport.width / 2;
  const transform = useDerivedValue(() => [
    {translateX: middle - (edit.get()[name] / tickDeg) * TICK_SPACING},
  ]);
  return (
    <View onLayout={onLayout} style={styles.scale}>
      <Canvas style={styles.scale}>
        <Group transform={transform}>
          <Path
            path={getTicksPath(tickCount, 1, 10)}
            style="stroke"
            strokeWidth={1}
            color={colors.secondaryText}
            opacity={0.7}
          />
          <Path
            path={getTicksPath(tickCount, ticksPerMajor, 17)}
            style="stroke"
            strokeWidth={1.25}
            color={colors.text}
          />
          <Circle cx={0} cy={RULER_HEIGHT - 25} r={2.5} color={colors.text} />
        </Group>
        <Fill>
          <LinearGradient
            start={{x: 0, y: 0}}
            end={{x: viewport.width, y: 0}}
            colors={EDGE_FADE_COLORS}
            positions={EDGE_FADE_POSITIONS}
          />
        </Fill>
        <Path
          path={`M${middle} 4V${RULER_HEIGHT}`}
          style="stroke"
          strokeWidth={2}
          color={colors.accent}
        />
      </Canvas>
    </View>
  );
};

const useFormatAngle = (): ((angleDeg: number) => string) => {
  const {formatNumber} = useFormatters();
  return angleDeg =>
    `${angleDeg < 0 ? '−' : ''}${formatNumber(Math.abs(angleDeg), 1)}°`;
};

const AngleReadout: FC<{
  name: AngleName;
  edit: SharedValue<PanoramaEdit>;
  initialDeg: number;
}> = ({name, edit, initialDeg}) => {
  const formatAngle = useFormatAngle();
  const angleDeg = useReadout(
    useDerivedValue(() => edit.get()[name]),
    initialDeg,
  );
  return (
    <Text variant="emphasis" color="accent" isTabular isCentered>
      {formatAngle(angleDeg)}
    </Text>
  );
};

interface AngleRulerProps {
  name: AngleName;
  draft: EditDraft;
  edit: SharedValue<PanoramaEdit>;
  isDragging: SharedValue<boolean>;
}

/** A ruler that moves under a fixed pointer, with a detent at zero. */
export const AngleRuler: FC<AngleRulerProps> = ({
  name,
  draft,
  edit,
  isDragging,
}) => {
  const {haptics} = useServices();
  const translate = useTranslate(messages);
  const formatAngle = useFormatAngle();
  const start = useSharedValue({x: 0, angleDeg: 0});
  const {adjust} = draft;
  const {tickDeg, stepDeg} = SCALES[name];
  const limitDeg = ANGLE_LIMITS_DEG[name];
  const angleDeg = draft.edit[name];

  const gesture = useMemo(() => {
    const playDetentCue = () => haptics.playCue('selection');
    return Gesture.Pan()
      .withTestId('editor-ruler')
      .activeOffsetX([-2, 2])
      .onStart(({x}) => {
        start.set({x, angleDeg: edit.get()[name]});
        isDragging.set(true);
      })
      .onUpdate(({x}) => {
        const travelDeg = ((start.get().x - x) / TICK_SPACING) * tickDeg;
        const nextDeg = dragAngleDeg(start.get().angleDeg, travelDeg, limitDeg);
        const previousDeg = edit.get()[name];
        if (previousDeg !== 0 && previousDeg * nextDeg <= 0) {
          scheduleOnRN(playDetentCue);
        }
        edit.set({...edit.get(), [name]: nextDeg});
      })
      .onEnd(() => {
        isDragging.set(false);
        scheduleOnRN(adjust, {[name]: edit.get()[name]});
      });
  }, [adjust, edit, haptics, isDragging, limitDeg, name, start, tickDeg]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        accessibilityLabel={translate(name)}
        aria-valuetext={formatAngle(angleDeg)}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent: {actionName}}) => {
          const changeDeg = actionName === 'increment' ? stepDeg : -stepDeg;
          adjust({[name]: limitAngleDeg(angleDeg + changeDeg, limitDeg)});
        }}>
        <AngleReadout name={name} edit={edit} initialDeg={angleDeg} />
        <RulerScale name={name} edit={edit} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({scale: {height: RULER_HEIGHT}});

import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {convertToRadians} from '../../domain/geometry';
import {THEMES} from '../../helpers/theme';

const SIZE = {width: 260, height: 168};
const LENS = {x: SIZE.width / 2, y: 100};
const WALL_Y = 16;
const BODY_DISTANCE = 48;
const {colors} = THEMES.dark;

/** The user and the phone from above, with the lens at the origin and its view opening upward. */
const Photographer: FC = () => (
  <>
    <Path path="M0 0 L-44 -84 L44 -84 Z" color={colors.accent} opacity={0.22} />
    <Path
      path={`M-17 ${BODY_DISTANCE} L-9 4 M17 ${BODY_DISTANCE} L9 4`}
      color={colors.secondaryText}
      style="stroke"
      strokeWidth={4}
      strokeCap="round"
    />
    <RoundedRect
      x={-21}
      y={BODY_DISTANCE - 7}
      width={42}
      height={14}
      r={7}
      color={colors.secondaryText}
    />
    <Circle cx={0} cy={BODY_DISTANCE} r={9} color={colors.text} />
    <RoundedRect
      x={-12}
      y={-1}
      width={24}
      height={5}
      r={2.5}
      color={colors.text}
    />
    <Circle cx={0} cy={0} r={4} color={colors.accent} />
  </>
);

/** Three positions of a capture, seen from above: around one point, or along a wall. */
export const IntroDrawing: FC<{isPlanar: boolean}> = ({isPlanar}) => (
  <Canvas style={styles.canvas}>
    {isPlanar ? (
      <Line
        p1={{x: 4, y: WALL_Y}}
        p2={{x: SIZE.width - 4, y: WALL_Y}}
        color={colors.secondaryText}
        strokeWidth={3}
        strokeCap="round"
      />
    ) : (
      <Circle
        c={LENS}
        r={BODY_DISTANCE}
        color={colors.track}
        style="stroke"
        strokeWidth={1.5}>
        <DashPathEffect intervals={[4, 5]} />
      </Circle>
    )}
    {[-1, 1, 0].map(step => (
      <Group
        key={step}
        opacity={step === 0 ? 1 : 0.35}
        transform={[
          {translateX: LENS.x + (isPlanar ? step * 68 : 0)},
          {translateY: LENS.y},
          {rotate: isPlanar ? 0 : convertToRadians(step * 56)},
        ]}>
        <Photographer />
      </Group>
    ))}
  </Canvas>
);

const styles = StyleSheet.create({canvas: {...SIZE, alignSelf: 'center'}});

import {Canvas, Circle, Group, Oval, Path} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {View} from 'react-native';
import type {Point} from '../domain/geometry';
import {useTheme} from '../helpers/theme';

// The drawing is centred on the origin, in a square of DRAWING_SIZE units.
const DRAWING_SIZE = 180;
const RADIUS = 86;
const EQUATOR_HALF_HEIGHT = 28;
const MERIDIAN_HALF_WIDTHS = [35, 67];

const getEquatorPoint = (x: number): Point => ({
  x,
  y: EQUATOR_HALF_HEIGHT * Math.sqrt(1 - (x / RADIUS) ** 2),
});

const CAPTURED_TARGETS = [-66, -34].map(getEquatorPoint);
const CURRENT_TARGET = getEquatorPoint(34);
const CAPTURED_ARC = `M ${-RADIUS} 0 A ${RADIUS} ${EQUATOR_HALF_HEIGHT} 0 0 0 ${
  CURRENT_TARGET.x
} ${CURRENT_TARGET.y}`;

const getOvalRect = (halfWidth: number, halfHeight: number) => ({
  x: -halfWidth,
  y: -halfHeight,
  width: 2 * halfWidth,
  height: 2 * halfHeight,
});

/** The app's mark. */
export const WireSphere: FC<{size: number}> = ({size}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Canvas colorSpace="srgb" style={{width: size, height: size}}>
        <Group
          transform={[
            {translateX: size / 2},
            {translateY: size / 2},
            {scale: size / DRAWING_SIZE},
          ]}>
          <Group style="stroke" strokeWidth={1.25} color={colors.track}>
            {[...MERIDIAN_HALF_WIDTHS, RADIUS].map(halfWidth => (
              <Oval key={halfWidth} rect={getOvalRect(halfWidth, RADIUS)} />
            ))}
            <Oval rect={getOvalRect(RADIUS, EQUATOR_HALF_HEIGHT)} />
          </Group>
          <Path
            path={CAPTURED_ARC}
            style="stroke"
            strokeWidth={2.5}
            strokeCap="round"
            color={colors.accent}
          />
          {CAPTURED_TARGETS.map(point => (
            <Circle key={point.x} c={point} r={4.5} color={colors.accent} />
          ))}
          <Circle c={CURRENT_TARGET} r={6.5} color={colors.text} />
          <Circle
            c={CURRENT_TARGET}
            r={14}
            style="stroke"
            strokeWidth={2}
            color={colors.text}
          />
        </Group>
      </Canvas>
    </View>
  );
};

import {Canvas, Circle, Group, Path} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {Touchable} from '../../components/Touchable';
import {convertToRadians} from '../../domain/geometry';
import type {PanoramaGeometry} from '../../domain/panorama';
import {getRectCenter, type Viewport} from '../../domain/rect';
import {convertQuaternionToPose} from '../../domain/rotation';
import {
  getFocalLength,
  getSpanDeg,
  getViewOrientation,
  type SphereView,
} from '../../domain/viewer/sphereView';
import {useTranslate} from '../../helpers/locale';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  useTheme,
} from '../../helpers/theme';
import {messages} from './messages';

const RING_RADIUS = 16;
const RING_WIDTH = 1.5;
const WEDGE_RADIUS = 13;
const CENTER = [
  {translateX: MIN_TOUCH_SIZE / 2},
  {translateY: MIN_TOUCH_SIZE / 2},
];

/** Returns a clockwise circle that starts at its top, so that trimming it gives an arc. */
const getCirclePath = (radius: number): string =>
  `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius} ${radius} 0 0 1 0 ${-radius}`;

interface CompassProps {
  view: SharedValue<SphereView>;
  geometry: PanoramaGeometry;
  viewport: Viewport;
  onPress: () => void;
}

/** Seen from above: the bright arc is the panorama, with its middle at the top, and the wedge is the view. */
export const Compass: FC<CompassProps> = ({
  view,
  geometry,
  viewport,
  onPress,
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const translate = useTranslate(messages);
  const middleYawRad = getRectCenter(geometry.bounds).x;
  const wedgeFraction = useDerivedValue(
    () =>
      getSpanDeg(viewport.width, getFocalLength(view.get().fovDeg, viewport)) /
      360,
  );
  const wedgeTransform = useDerivedValue(() => {
    const {yawDeg} = convertQuaternionToPose(getViewOrientation(view.get()));
    const startDeg = yawDeg - 180 * wedgeFraction.get();
    return [{rotate: convertToRadians(startDeg) - middleYawRad}];
  });

  return (
    <Touchable
      accessibilityLabel={translate('centerView')}
      onPress={onPress}
      style={styles.button}>
      <Canvas style={styles.canvas}>
        <Group transform={CENTER} style="stroke" strokeWidth={RING_WIDTH}>
          <Circle
            cx={0}
            cy={0}
            r={RING_RADIUS}
            color={colors.onOverlay}
            opacity={0.25}
          />
          <Group transform={[{rotate: -geometry.bounds.width / 2}]}>
            <Path
              path={getCirclePath(RING_RADIUS)}
              end={Math.min(1, geometry.hfovDeg / 360)}
              color={colors.onOverlay}
              opacity={0.8}
            />
          </Group>
          <Group transform={wedgeTransform}>
            <Path
              path={getCirclePath(WEDGE_RADIUS / 2)}
              end={wedgeFraction}
              strokeWidth={WEDGE_RADIUS}
              color={colors.accent}
            />
          </Group>
        </Group>
      </Canvas>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  button: {borderRadius: RADII.round, backgroundColor: colors.overlay},
  canvas: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
}));

import {Path} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import type {Rect} from '../../domain/geometry';
import {expandRect, getRectCorners} from '../../domain/rect';
import {STAGE_COLOR, THEMES} from '../../helpers/theme';

const LINE_COLOR = THEMES.dark.colors.onOverlay;
const BRACKET_LENGTH = 20;
const BRACKET_WIDTH = 3;
const SURROUND_OPACITY = 0.62;

/** Far beyond any screen. */
const SURROUND_EXTENT = 10000;

const getOutlinePath = ({left, top, width, height}: Rect): string => {
  'worklet';
  return `M${left} ${top}h${width}v${height}h${-width}Z`;
};

const getThirdsPath = ({left, top, width, height}: Rect): string => {
  'worklet';
  return [1 / 3, 2 / 3]
    .map(
      fraction =>
        `M${left + fraction * width} ${top}v${height}` +
        `M${left} ${top + fraction * height}h${width}`,
    )
    .join('');
};

const getBracketsPath = (crop: Rect): string => {
  'worklet';
  const length = Math.min(BRACKET_LENGTH, crop.width / 2, crop.height / 2);
  return getRectCorners(expandRect(crop, BRACKET_WIDTH / 2))
    .map(({x, y}) => {
      const armX = x < crop.left ? length : -length;
      const armY = y < crop.top ? length : -length;
      return `M${x + armX} ${y}H${x}v${armY}`;
    })
    .join('');
};

interface CropOverlayProps {
  /** On the canvas. */
  crop: DerivedValue<Rect>;
  thirdsOpacity: DerivedValue<number>;
  hasBrackets: boolean;
}

/** The dimmed surround, the outline, the thirds and the brackets. */
export const CropOverlay: FC<CropOverlayProps> = ({
  crop,
  thirdsOpacity,
  hasBrackets,
}) => {
  const outline = useDerivedValue(() => getOutlinePath(crop.get()));
  const surround = useDerivedValue(
    () =>
      getOutlinePath(expandRect(crop.get(), SURROUND_EXTENT)) + outline.get(),
  );
  const thirds = useDerivedValue(() => getThirdsPath(crop.get()));
  const brackets = useDerivedValue(() => getBracketsPath(crop.get()));
  return (
    <>
      <Path
        path={surround}
        fillType="evenOdd"
        color={STAGE_COLOR}
        opacity={SURROUND_OPACITY}
      />
      <Path
        path={thirds}
        style="stroke"
        strokeWidth={0.5}
        color={LINE_COLOR}
        opacity={thirdsOpacity}
      />
      <Path
        path={outline}
        style="stroke"
        strokeWidth={1}
        color={LINE_COLOR}
        opacity={hasBrackets ? 0.85 : 0.35}
      />
      {hasBrackets && (
        <Path
          path={brackets}
          style="stroke"
          strokeWidth={BRACKET_WIDTH}
          color={LINE_COLOR}
        />
      )}
    </>
  );
};

import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkPaint,
} from '@shopify/react-native-skia';
import {THEMES} from '../../../helpers/theme';

const {colors} = THEMES.dark;

export const createFill = (color: string, opacity = 1): SkPaint => {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
};

const createStroke = (
  color: string,
  opacity: number,
  width: number,
): SkPaint => {
  const paint = createFill(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
};

/** Skia's edge antialiasing scatters fragments of a rectangle that reaches behind the camera. */
const turnOffAntiAlias = (paint: SkPaint): SkPaint => {
  paint.setAntiAlias(false);
  return paint;
};

/** Created once and never changed, so that drawing a pose sample allocates no paint. */
export const PAINTS = {
  frame: turnOffAntiAlias(createFill(colors.onOverlay)),
  shadow: createFill(colors.background, 0.4),
  pendingDot: createFill(colors.onOverlay, 0.55),
  brightDot: createFill(colors.onOverlay),
  capturedDot: createFill(colors.accent),
  ringShadow: createStroke(colors.background, 0.35, 6),
  ring: createStroke(colors.onOverlay, 0.8, 2.5),
  rejectedRing: createStroke(colors.error, 1, 3),
  lockRing: createStroke(colors.steady, 1, 4.5),
  arrow: createStroke(colors.onAccent, 1, 2.5),
  markedFootprint: turnOffAntiAlias(createFill(colors.accent, 0.16)),
  nextFootprint: turnOffAntiAlias(createFill(colors.onOverlay, 0.1)),
  // A width of 0 is a hairline, which perspective does not scale.
  markedOutline: createStroke(colors.accent, 0.9, 0),
  nextOutline: createStroke(colors.onOverlay, 1, 0),
};

/** The logo is a wire sphere with a ring on its equator, centred on the origin. */
export interface LogoStroke {
  /** SVG path data. */
  path: string;
  width: number;
  opacity: number;
}

export const LOGO_ROTATION_DEG = -16;

const SPHERE_RADIUS = 22;
const RING_RADIUS = 30.5;
/** The sine of the angle at which the viewer looks down on the equator. */
const TILT_SINE = 0.3;
const TILT_COSINE = Math.sqrt(1 - TILT_SINE ** 2);
/** The far side of the ring ends this far from the sphere's outline. */
const RING_GAP = 3.4;

const formatNumbers = (...values: number[]): string =>
  values.map(value => Number(value.toFixed(2))).join(' ');

const traceEllipse = (radiusX: number): string => {
  const arc = `A${formatNumbers(radiusX, SPHERE_RADIUS)} 0 0 0 0`;
  return `M0 ${-SPHERE_RADIUS}${arc} ${SPHERE_RADIUS}${arc} ${-SPHERE_RADIUS}Z`;
};

/** Traces a horizontal circle's near side, between two points at `endAngle` above its widest. */
const traceNearSide = (
  radius: number,
  centerY: number,
  endAngle: number,
): string => {
  const x = radius * Math.cos(endAngle);
  const y = centerY - radius * TILT_SINE * Math.sin(endAngle);
  const radii = formatNumbers(radius, radius * TILT_SINE);
  const isLargeArc = Number(endAngle > 0);
  return `M${formatNumbers(-x, y)}A${radii} 0 ${isLargeArc} 0 ${formatNumbers(
    x,
    y,
  )}`;
};

const traceParallel = (latitude: number): string =>
  traceNearSide(
    SPHERE_RADIUS * Math.cos(latitude),
    -SPHERE_RADIUS * Math.sin(latitude) * TILT_COSINE,
    Math.asin((Math.tan(latitude) * TILT_SINE) / TILT_COSINE),
  );

const traceRing = (): string => {
  const clearance = (SPHERE_RADIUS + RING_GAP) / RING_RADIUS;
  return traceNearSide(
    RING_RADIUS,
    0,
    Math.asin(Math.sqrt(1 - clearance ** 2) / TILT_COSINE),
  );
};

/** One path, so that the translucent wires are no brighter where they cross. */
const WIRE_PATH = [
  ...[0.26, 0.71].map(share => traceEllipse(SPHERE_RADIUS * share)),
  ...[0.85, 0.4, -0.5].map(traceParallel),
].join('');

export const LOGO_STROKES: LogoStroke[] = [
  {path: WIRE_PATH, width: 1.1, opacity: 0.6},
  {path: traceEllipse(SPHERE_RADIUS), width: 2, opacity: 1},
  {path: traceRing(), width: 3.6, opacity: 1},
];

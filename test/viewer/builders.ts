import {getAngularBounds} from '../../domain/projection';

export const SPHERE_BOUNDS = {
  left: -Math.PI,
  top: -Math.PI / 2,
  width: 2 * Math.PI,
  height: Math.PI,
};
export const ARC_BOUNDS = {left: -0.5, top: -0.25, width: 1, height: 0.5};
export const PHONE_VIEWPORT = {width: 430, height: 932};

export const buildGeometry = ({
  projection = 'equirectangular',
  bounds = SPHERE_BOUNDS,
  widthPx = 4096,
} = {}) => {
  const span = getAngularBounds(projection, bounds);
  return {
    projection,
    bounds,
    widthPx,
    heightPx: Math.round((widthPx * bounds.height) / bounds.width),
    hfovDeg: span.width,
    vfovDeg: span.height,
    wraps: projection !== 'planar' && span.width >= 360,
  };
};

/** Lays out the levels as the engine does. */
export const buildPyramid = (
  geometry,
  {tileSizePx = 512, maxBaseSidePx = 4096} = {},
) => {
  const levels = [];
  let size = {widthPx: geometry.widthPx, heightPx: geometry.heightPx};
  while (Math.max(size.widthPx, size.heightPx) > maxBaseSidePx) {
    levels.push(size);
    size = {
      widthPx: Math.ceil(size.widthPx / 2),
      heightPx: Math.ceil(size.heightPx / 2),
    };
  }
  return {directory: 'tiles', geometry, baseSize: size, tileSizePx, levels};
};

export const buildView = (overrides = {}) => ({
  yawDeg: 0,
  pitchDeg: 0,
  fovDeg: 90,
  device: null,
  ...overrides,
});

import type {Uniforms} from '@shopify/react-native-skia';
import type {PanoramaGeometry} from '../../domain/panorama';

/** The conversions of domain/projection.ts, for the shaders that sample a panorama. */
export const PROJECTION_SKSL = `
const float PI = 3.14159265359;
const float CYLINDRICAL = 1;
const float EQUIRECTANGULAR = 2;

uniform float projection;
// Left, top, right and bottom of the panorama on the projection plane.
uniform float4 bounds;
uniform float wraps;

float3 convertPlaneToDirection(float2 point) {
  if (projection == EQUIRECTANGULAR) {
    return float3(cos(point.y) * sin(point.x), sin(point.y), cos(point.y) * cos(point.x));
  }
  if (projection == CYLINDRICAL) {
    return float3(sin(point.x), point.y, cos(point.x));
  }
  return float3(point, 1);
}

// An angular x is returned within half a turn of nearX.
float2 convertDirectionToPlane(float3 direction, float nearX) {
  if (projection != EQUIRECTANGULAR && projection != CYLINDRICAL) {
    return direction.xy / max(direction.z, 1e-9);
  }
  float x = atan(direction.x, direction.z);
  x -= 2 * PI * floor((x - nearX) / (2 * PI) + 0.5);
  float radius = max(length(direction.xz), 1e-9);
  return float2(x, projection == CYLINDRICAL ? direction.y / radius : atan(direction.y, radius));
}

bool isInsideBounds(float2 point) {
  bool isInsideColumns = wraps > 0 || (point.x >= bounds.x && point.x <= bounds.z);
  return isInsideColumns && point.y >= bounds.y && point.y <= bounds.w;
}
`;

const PROJECTION_VALUES = {planar: 0, cylindrical: 1, equirectangular: 2};

export const getProjectionUniforms = ({
  projection,
  bounds: {left, top, width, height},
  wraps,
}: PanoramaGeometry): Uniforms => ({
  projection: PROJECTION_VALUES[projection],
  bounds: [left, top, left + width, top + height],
  wraps: Number(wraps),
});

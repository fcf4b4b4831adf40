import {Fill, Shader} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {compileShader} from '../../../components/skia/compileShader';
import {convertToRadians} from '../../../domain/geometry';
import {invertMatrix, transposeMatrix} from '../../../domain/matrix';
import type {Reading} from '../../../store/capture/captureSession';
import type {OverlayLayout} from './layout';
import {getSceneCamera} from './scene';

const GRID_SHADER = compileShader(`
uniform float3x3 screenToDirection;
uniform float3 position;
uniform float isPlanar;
// Radians on the sphere; distances to the surface on the plane.
uniform float spacing;
uniform float focalLength;

half4 main(float2 point) {
  float3 ray = screenToDirection * float3(point, 1);
  // The position on the grid, and the points on screen that one grid unit spans there.
  float2 gridPoint;
  float2 scale;
  if (isPlanar > 0) {
    gridPoint = position.xy + ray.xy * (1 - position.z) / max(ray.z, 1e-4);
    scale = float2(focalLength);
  } else {
    float radius = length(ray.xz);
    gridPoint = float2(atan(ray.x, ray.z), atan(ray.y, radius));
    scale = focalLength * float2(radius, length(ray));
  }
  float2 lineDistance = abs(fract(gridPoint / spacing + 0.5) - 0.5) * spacing * scale;
  // Meridians fade where they crowd together at the poles.
  float2 coverage = saturate(1 - lineDistance) * saturate(spacing * scale / 16);
  return half4(0.11 * max(coverage.x, coverage.y));
}
`);

/** Each divides a full turn, so that the lines meet where the sphere closes. */
const SPACINGS_DEG = [2, 3, 5, 10, 15];
const MIN_LINE_DISTANCE = 40;

interface GridBackdropProps {
  layout: OverlayLayout;
  reading: SharedValue<Reading>;
  isPlanar: boolean;
}

/** Faint lines on the sphere or the surface that is being captured. */
export const GridBackdrop: FC<GridBackdropProps> = ({
  layout,
  reading,
  isPlanar,
}) => {
  const spacings = SPACINGS_DEG.map(convertToRadians);
  const spacing =
    spacings.find(
      angleRad => angleRad * layout.focalLength >= MIN_LINE_DISTANCE,
    ) ?? Math.max(...spacings);
  const uniforms = useDerivedValue(() => {
    const {matrix, position} = getSceneCamera(reading.get(), layout);
    return {
      screenToDirection: transposeMatrix(invertMatrix(matrix)),
      position: [position.x, position.y, position.z],
      isPlanar: isPlanar ? 1 : 0,
      spacing,
      focalLength: layout.focalLength,
    };
  });
  return (
    <Fill>
      <Shader source={GRID_SHADER} uniforms={uniforms} />
    </Fill>
  );
};

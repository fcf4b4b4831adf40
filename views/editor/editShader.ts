import type {Uniforms} from '@shopify/react-native-skia';
import {compileShader} from '../../components/skia/compileShader';
import {
  getProjectionUniforms,
  PROJECTION_SKSL,
} from '../../components/skia/projectionShader';
import {
  getCornerHomography,
  getEditRotation,
} from '../../domain/editor/editMapping';
import {
  convertQuaternionToMatrix,
  invertMatrix,
  multiplyMatrices,
  transposeMatrix,
  type Matrix3,
} from '../../domain/matrix';
import type {
  PanoramaEdit,
  PanoramaGeometry,
  PlaneRect,
} from '../../domain/panorama';
import {getPixelsPerUnit} from '../../domain/projection';

/** Draws an edit from the image of the unedited panorama, by the mapping that `PanoramaEdit` describes. */
export const EDIT_SHADER = compileShader(`${PROJECTION_SKSL}
uniform shader image;
uniform float2 pixelsPerUnit;
// From the canvas to the output plane, followed by the corner homography.
uniform float3x3 canvasToPlane;
uniform float3x3 rotation;
// A quarter of a device pixel, in the canvas's unit.
uniform float sampleOffset;

half4 samplePanorama(float2 position) {
  float3 homogeneous = canvasToPlane * float3(position, 1);
  float2 warped = homogeneous.xy / homogeneous.z;
  float3 direction = rotation * convertPlaneToDirection(warped);
  float2 point = convertDirectionToPlane(direction, (bounds.x + bounds.z) / 2);
  bool isBeyondPole = projection == EQUIRECTANGULAR && abs(warped.y) > PI / 2;
  if (homogeneous.z <= 0 || isBeyondPole || !isInsideBounds(point)) {
    return half4(0);
  }
  return image.eval((point - bounds.xy) * pixelsPerUnit);
}

// The image is larger than the canvas, and mipmaps would show a line where it wraps.
half4 main(float2 position) {
  float2 offset = float2(sampleOffset, -sampleOffset);
  return (samplePanorama(position + offset.xx) + samplePanorama(position + offset.xy) +
          samplePanorama(position + offset.yx) + samplePanorama(position + offset.yy)) / 4;
}
`);

/** Returns the uniforms that depend on the image alone. */
export const getImageUniforms = (
  geometry: PanoramaGeometry,
  pixelRatio: number,
): Uniforms => ({
  ...getProjectionUniforms(geometry),
  pixelsPerUnit: getPixelsPerUnit(geometry),
  sampleOffset: 0.25 / pixelRatio,
});

/** `viewMatrix` maps the output plane to the canvas. */
export const getEditUniforms = (
  uneditedBounds: PlaneRect,
  edit: PanoramaEdit,
  viewMatrix: Matrix3,
): Uniforms => {
  'worklet';
  return {
    canvasToPlane: transposeMatrix(
      multiplyMatrices(
        getCornerHomography(uneditedBounds, edit.corners),
        invertMatrix(viewMatrix),
      ),
    ),
    rotation: transposeMatrix(convertQuaternionToMatrix(getEditRotation(edit))),
  };
};

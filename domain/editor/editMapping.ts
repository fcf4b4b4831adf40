import type {Point, Quaternion, Vector3} from '../geometry';
import {
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix3,
} from '../matrix';
import type {
  Corners,
  PanoramaEdit,
  PanoramaGeometry,
  PlaneRect,
} from '../panorama';
import {convertDirectionToPlane, convertPlaneToDirection} from '../projection';
import {getRectCorners} from '../rect';
import {
  convertPoseToQuaternion,
  invertQuaternion,
  rotateVector,
} from '../rotation';

// The engine renders with the same mapping; test/fixtures/edit-vectors.json keeps the two equal.

/** The panorama before any edit. */
export type EditSource = Pick<PanoramaGeometry, 'projection' | 'bounds'>;

/** Returns where the edit puts the corners of `bounds` on the output plane. */
export const getDisplacedCorners = (
  bounds: PlaneRect,
  displacements: Corners,
): Point[] => {
  'worklet';
  return getRectCorners(bounds).map(({x, y}, index) => ({
    x: x + displacements[index].x * bounds.width,
    y: y + displacements[index].y * bounds.height,
  }));
};

/** Returns the homography from the unit square to a quadrilateral. */
const getSquareToQuadMatrix = (quad: Point[]): Matrix3 => {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const right = {x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y};
  const bottom = {
    x: bottomLeft.x - bottomRight.x,
    y: bottomLeft.y - bottomRight.y,
  };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skewX * bottom.y - bottom.x * skewY) / determinant;
  const h = (right.x * skewY - skewX * right.y) / determinant;
  // prettier-ignore
  return [
    topRight.x * (1 + g) - topLeft.x, bottomLeft.x * (1 + h) - topLeft.x, topLeft.x,
    topRight.y * (1 + g) - topLeft.y, bottomLeft.y * (1 + h) - topLeft.y, topLeft.y,
    g, h, 1,
  ];
};

/** Returns the homography that takes the displaced corners back to the corners of `bounds`. */
export const getCornerHomography = (
  bounds: PlaneRect,
  displacements: Corners,
): Matrix3 => {
  'worklet';
  return multiplyMatrices(
    getSquareToQuadMatrix(getRectCorners(bounds)),
    invertMatrix(
      getSquareToQuadMatrix(getDisplacedCorners(bounds, displacements)),
    ),
  );
};

/** Returns the rotation from an output direction to the scene. */
export const getEditRotation = (edit: PanoramaEdit): Quaternion => {
  'worklet';
  return convertPoseToQuaternion({
    yawDeg: edit.headingDeg,
    pitchDeg: edit.pitchDeg,
    rollDeg: -edit.horizonDeg,
  });
};

/** Returns the point of the output plane that shows a direction of the scene. */
export const mapSceneToOutput = (
  {projection, bounds}: EditSource,
  edit: PanoramaEdit,
  direction: Vector3,
): Point =>
  transformPoint(
    invertMatrix(getCornerHomography(bounds, edit.corners)),
    convertDirectionToPlane(
      projection,
      rotateVector(invertQuaternion(getEditRotation(edit)), direction),
    ),
  );

/** Returns where the edit moves a point of the unedited panorama. */
export const mapSourceToOutput = (
  source: EditSource,
  edit: PanoramaEdit,
  point: Point,
): Point =>
  mapSceneToOutput(
    source,
    edit,
    convertPlaneToDirection(source.projection, point),
  );

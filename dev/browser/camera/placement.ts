import {clampNumber, type Pose, type Vector3} from '../../../domain/geometry';
import {createObservable, type Observable} from '../observable';

/** Where the simulated phone is held. */
export interface Placement {
  pose: Pose;
  /** Set while the camera tracks a flat surface, which the phone then slides along. */
  surface: {facingPose: Pose; position: Vector3} | null;
}

export type ObservablePlacement = Observable<Placement>;

/** Distance moved along a surface, in units of the distance to it, for each degree of aiming input. */
const SURFACE_UNITS_PER_DEG = 0.018;

export const createPlacement = (): ObservablePlacement =>
  createObservable<Placement>({
    pose: {yawDeg: 0, pitchDeg: 0, rollDeg: 0},
    surface: null,
  });

/** Turns the phone, or slides it if it faces a surface. */
export const movePhone = (
  placement: ObservablePlacement,
  rightDeg: number,
  upDeg: number,
): void => {
  const {pose, surface} = placement.get();
  if (surface) {
    const {x, y, z} = surface.position;
    const position = {
      x: x + rightDeg * SURFACE_UNITS_PER_DEG,
      y: y - upDeg * SURFACE_UNITS_PER_DEG,
      z,
    };
    placement.update({surface: {...surface, position}});
  } else {
    placement.update({
      pose: {
        ...pose,
        yawDeg: pose.yawDeg + rightDeg,
        pitchDeg: clampNumber(pose.pitchDeg + upDeg, -90, 90),
      },
    });
  }
};

/** Before tracking starts, the surface is the wall, floor or ceiling that the phone points at. */
export const getSurface = ({
  pose,
  surface,
}: Placement): NonNullable<Placement['surface']> =>
  surface ?? {
    facingPose: {
      yawDeg: pose.yawDeg,
      pitchDeg: 90 * Math.round(pose.pitchDeg / 90),
      rollDeg: 0,
    },
    position: {x: 0, y: 0, z: 0},
  };

import type {GridTarget} from '../../../domain/capture/model';
import {getTargetPoint, getTargetPose} from '../../../domain/capture/targets';
import {ORIGIN, subtractVectors} from '../../../domain/capture/viewpoint';
import type {Pose, Quaternion, Vector3} from '../../../domain/geometry';
import {wrapAngle} from '../../../domain/projection';
import {
  convertPoseToQuaternion,
  convertQuaternionToPose,
  invertQuaternion,
  multiplyQuaternions,
} from '../../../domain/rotation';
import {isCaptureDocument} from '../../../store/capture/captureGrid';
import {selectCaptureSession} from '../../../store/capture/sessionSlice';
import {selectProjectDocument} from '../../../store/projects/selectors';
import type {Preview} from '../preview';

const TICK_INTERVAL_MS = 16;
const TURN_SPEED_DEG_PER_S = 110;
/** In distances to the surface. It is set a tick, not a second, so that a slow machine never outruns the tracker. */
const SLIDE_STEP = 0.02;

const turnToward = (pose: Pose, goal: Pose, maxStepDeg: number): Pose => {
  const yawDeg = wrapAngle(goal.yawDeg, pose.yawDeg, 360) - pose.yawDeg;
  const pitchDeg = goal.pitchDeg - pose.pitchDeg;
  const fraction = Math.min(1, maxStepDeg / Math.hypot(yawDeg, pitchDeg));
  return {
    yawDeg: pose.yawDeg + fraction * yawDeg,
    pitchDeg: pose.pitchDeg + fraction * pitchDeg,
    rollDeg: 0,
  };
};

const slideToward = (position: Vector3, goal: Vector3): Vector3 => {
  const {x, y} = subtractVectors(goal, position);
  const fraction = Math.min(1, SLIDE_STEP / Math.hypot(x, y));
  return {x: position.x + fraction * x, y: position.y + fraction * y, z: 0};
};

const getSensorPose = (target: GridTarget, gridRotation: Quaternion): Pose =>
  convertQuaternionToPose(
    multiplyQuaternions(
      invertQuaternion(gridRotation),
      convertPoseToQuaternion(getTargetPose(target)),
    ),
  );

/** While the control `followsTargets` is on, moves the phone to each next target as a user would. */
export const startTargetFollower = ({
  app,
  controls,
  placement,
}: Preview): void => {
  let surfaceOrigin = ORIGIN;
  let lastTickMs = performance.now();

  setInterval(() => {
    const elapsedS = (performance.now() - lastTickMs) / 1000;
    lastTickMs = performance.now();
    const state = app.store.getState();
    const session = selectCaptureSession(state);
    const document = selectProjectDocument(state, session.projectId ?? '');
    if (!isCaptureDocument(document)) {
      return;
    }
    const {targets, captureSettings} = document;
    if (session.phase === 'liningUp') {
      const reference = targets.find(
        ({id}) => id === session.referenceTargetId,
      );
      surfaceOrigin = reference
        ? getTargetPoint(reference, captureSettings)
        : ORIGIN;
    }
    const target = targets.find(({id}) => id === session.nextTargetId);
    if (
      !target ||
      session.phase !== 'aiming' ||
      !controls.get().followsTargets
    ) {
      return;
    }
    const {pose, surface} = placement.get();
    if (surface) {
      const goal = subtractVectors(
        getTargetPoint(target, captureSettings),
        surfaceOrigin,
      );
      placement.update({
        surface: {...surface, position: slideToward(surface.position, goal)},
      });
    } else {
      const goal = getSensorPose(target, session.gridRotation);
      placement.update({
        pose: turnToward(pose, goal, TURN_SPEED_DEG_PER_S * elapsedS),
      });
    }
  }, TICK_INTERVAL_MS);
};

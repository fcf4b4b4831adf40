import fc from 'fast-check';
import {
  convertPoseToQuaternion,
  convertQuaternionToPose,
  getForwardVector,
  measureRotationAngleDeg,
} from '../../domain/rotation';

const arbitraryAngle = limitDeg =>
  fc.double({min: -limitDeg, max: limitDeg, noNaN: true});
const arbitraryPose = fc.record({
  yawDeg: arbitraryAngle(180),
  pitchDeg: arbitraryAngle(90),
  rollDeg: arbitraryAngle(180),
});

test('positive yaw looks right and positive pitch looks up', () => {
  const forward = getForwardVector(
    convertPoseToQuaternion({yawDeg: 90, pitchDeg: 30, rollDeg: 0}),
  );

  expect(forward).toEqual({
    x: expect.closeTo(0.866),
    y: expect.closeTo(-0.5),
    z: expect.closeTo(0),
  });
});

test('converting a quaternion to a pose and back keeps the rotation, also at the poles', () => {
  fc.assert(
    fc.property(arbitraryPose, pose => {
      const orientation = convertPoseToQuaternion(pose);
      const restored = convertPoseToQuaternion(
        convertQuaternionToPose(orientation),
      );
      expect(measureRotationAngleDeg(orientation, restored)).toBeLessThan(1e-4);
    }),
  );
});

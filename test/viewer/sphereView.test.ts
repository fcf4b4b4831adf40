import fc from 'fast-check';
import {
  invertMatrix,
  transformPoint,
  transformVector,
} from '../../domain/matrix';
import {
  convertPoseToQuaternion,
  convertQuaternionToPose,
  measureRotationAngleDeg,
  multiplyQuaternions,
  NO_ROTATION,
} from '../../domain/rotation';
import {
  getInterfaceRollDeg,
  getScreenOrientation,
} from '../../domain/viewer/screenOrientation';
import {getSpherePlacement} from '../../domain/viewer/spherePlacement';
import {
  getCorrection,
  getInitialSphereView,
  getSphereViewMatrix,
  getViewOrientation,
  limitSphereView,
  moveSphereView,
  scaleRotation,
  switchDevice,
} from '../../domain/viewer/sphereView';
import {anyNumberBetween} from '../support/arbitraries';
import {
  ARC_BOUNDS,
  buildGeometry,
  buildView,
  PHONE_VIEWPORT,
  SPHERE_BOUNDS,
} from './builders';

const CENTER = {x: 215, y: 466};
const anyPoint = fc.record({
  x: anyNumberBetween(100, 330),
  y: anyNumberBetween(300, 630),
});
const anyPose = fc.record({
  yawDeg: anyNumberBetween(-180, 180),
  pitchDeg: anyNumberBetween(-90, 90),
  rollDeg: anyNumberBetween(-180, 180),
});
const buildDevice = pose =>
  convertPoseToQuaternion({yawDeg: 0, pitchDeg: 0, rollDeg: 0, ...pose});
const buildPlacement = (bounds, tilt) =>
  getSpherePlacement({
    geometry: buildGeometry({bounds}),
    tilt: {yawDeg: 0, pitchDeg: 0, rollDeg: 0, ...tilt},
  });
const getPose = view => convertQuaternionToPose(getViewOrientation(view));

/** Returns how far from `step.to` the direction touched at `step.from` ends up. */
const measureSlip = (view, step) => {
  const getMatrix = state =>
    getSphereViewMatrix(state, PHONE_VIEWPORT, NO_ROTATION, NO_ROTATION);
  const touched = transformVector(invertMatrix(getMatrix(view)), {
    ...step.from,
    z: 1,
  });
  const {x, y, z} = transformVector(
    getMatrix(moveSphereView(view, step, PHONE_VIEWPORT)),
    touched,
  );
  return Math.hypot(x / z - step.to.x, y / z - step.to.y);
};

test('the touched point stays under the finger during a drag', () => {
  fc.assert(
    fc.property(
      anyPoint,
      anyPoint,
      anyNumberBetween(-40, 40),
      anyNumberBetween(30, 110),
      (from, to, pitchDeg, fovDeg) => {
        expect(
          measureSlip(buildView({pitchDeg, fovDeg}), {from, to, scale: 1}),
        ).toBeLessThan(1e-3);
      },
    ),
  );
});

test('the touched point stays under the finger during a drag in motion mode', () => {
  const view = buildView({
    device: buildDevice({yawDeg: 70, pitchDeg: -20, rollDeg: 15}),
  });

  fc.assert(
    fc.property(anyPoint, anyPoint, (from, to) => {
      expect(measureSlip(view, {from, to, scale: 1})).toBeLessThan(1e-3);
    }),
  );
});

test('a drag beyond the zenith does not flip the view', () => {
  const step = {from: {x: 215, y: 100}, to: {x: 215, y: 105}, scale: 1};

  const view = moveSphereView(buildView({pitchDeg: 80}), step, PHONE_VIEWPORT);

  expect(view.yawDeg).toBeCloseTo(0);
});

test('a pinch zooms about its focal point', () => {
  fc.assert(
    fc.property(anyPoint, anyNumberBetween(0.5, 2), (focus, scale) => {
      expect(
        measureSlip(buildView({fovDeg: 70}), {from: focus, to: focus, scale}),
      ).toBeLessThan(1e-3);
    }),
  );
});

test.each([
  [100, 30],
  [0.01, 110],
])('a pinch by %d ends at a field of view of %d°', (scale, fovDeg) => {
  expect(
    moveSphereView(
      buildView(),
      {from: CENTER, to: CENTER, scale},
      PHONE_VIEWPORT,
    ).fovDeg,
  ).toBe(fovDeg);
});

test('the view of a partial panorama cannot leave its span', () => {
  const view = limitSphereView(
    buildView({yawDeg: 100, pitchDeg: 60}),
    buildPlacement(ARC_BOUNDS),
  );

  expect(view).toMatchObject({
    yawDeg: expect.closeTo(28.65, 1),
    pitchDeg: expect.closeTo(14.32, 1),
  });
});

test('the view of a full sphere turns through the wrap', () => {
  expect(
    limitSphereView(buildView({yawDeg: 190}), buildPlacement(SPHERE_BOUNDS))
      .yawDeg,
  ).toBeCloseTo(-170);
});

test('a partial panorama opens on its content, filling the screen', () => {
  const bounds = {left: 1, top: -0.9, width: 2, height: 0.8};

  expect(
    getInitialSphereView(buildPlacement(bounds), PHONE_VIEWPORT),
  ).toMatchObject({
    yawDeg: expect.closeTo(114.6, 1),
    pitchDeg: expect.closeTo(28.6, 1),
    fovDeg: expect.closeTo(45.8, 1),
  });
});

describe('an image from a tilted camera', () => {
  /** Returns where a level view shows a direction of the image. */
  const projectDirection = (tilt, direction) =>
    transformPoint(
      getSphereViewMatrix(
        buildView(),
        PHONE_VIEWPORT,
        NO_ROTATION,
        buildPlacement(SPHERE_BOUNDS, tilt).orientation,
      ),
      direction,
    );

  test('has its middle above the horizon if the camera pointed up', () => {
    expect(projectDirection({pitchDeg: 45}, {x: 0, y: 0})).toEqual({
      x: expect.closeTo(CENTER.x),
      y: expect.closeTo(0),
    });
  });

  test('has its right side lower if the camera rolled clockwise', () => {
    expect(projectDirection({rollDeg: 90}, {x: 1, y: 0})).toEqual({
      x: expect.closeTo(CENTER.x),
      y: expect.closeTo(PHONE_VIEWPORT.height),
    });
  });

  test('opens on its content if it is partial', () => {
    const placement = buildPlacement(ARC_BOUNDS, {pitchDeg: 40});

    expect(
      getInitialSphereView(placement, PHONE_VIEWPORT).pitchDeg,
    ).toBeCloseTo(40);
  });

  test('opens on the horizon if it is a full sphere', () => {
    const placement = buildPlacement(SPHERE_BOUNDS, {pitchDeg: 40});

    expect(
      getInitialSphereView(placement, PHONE_VIEWPORT).pitchDeg,
    ).toBeCloseTo(0);
  });
});

test('starting motion keeps the direction of the view, wherever an upright device points', () => {
  fc.assert(
    fc.property(
      anyNumberBetween(-180, 180),
      anyNumberBetween(-85, 85),
      (yawDeg, pitchDeg) => {
        const view = switchDevice(
          buildView({yawDeg: 90, pitchDeg: 10}),
          buildDevice({yawDeg, pitchDeg}),
        );

        expect(getPose(view)).toMatchObject({
          yawDeg: expect.closeTo(90),
          pitchDeg: expect.closeTo(10),
        });
      },
    ),
  );
});

test('the correction hides any remaining turn at the moment that motion starts', () => {
  const before = getViewOrientation(buildView({yawDeg: 90, pitchDeg: 10}));

  fc.assert(
    fc.property(anyPose, pose => {
      const view = switchDevice(
        buildView({yawDeg: 90, pitchDeg: 10}),
        buildDevice(pose),
      );
      const shown = multiplyQuaternions(
        getViewOrientation(view),
        scaleRotation(getCorrection(view, before), 1),
      );

      expect(measureRotationAngleDeg(shown, before)).toBeLessThan(1e-6);
    }),
  );
});

test.each([90, -90])(
  'in landscape, a device rolled by %d° shows a level horizon',
  rollDeg => {
    const device = buildDevice({yawDeg: 30, pitchDeg: 20, rollDeg});

    const screen = getScreenOrientation(
      device,
      getInterfaceRollDeg(device, true, 0),
    );

    expect(convertQuaternionToPose(screen).rollDeg).toBeCloseTo(0);
  },
);

test('in landscape, a device that lies flat keeps the side it had', () => {
  expect(
    getInterfaceRollDeg(buildDevice({pitchDeg: -88, rollDeg: 90}), true, 90),
  ).toBe(90);
});

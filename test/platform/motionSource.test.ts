import './support/mockLibraries';
import {convertQuaternionToPose} from '../../domain/rotation';
import {motionSource} from '../../platform/motionSource';
import {emitOrientation, orientationSensor} from './support/sensorsMock';

const UPRIGHT = [0.7071, 0, 0, 0.7071];
const flushPromises = () => new Promise(setImmediate);

const recordSample = async (quaternion, timestampMs) => {
  const onSample = jest.fn();
  const subscription = motionSource.subscribe({
    onSample,
    onUnavailable: jest.fn(),
  });
  await flushPromises();
  emitOrientation(quaternion, timestampMs);
  subscription.remove();
  return onSample.mock.calls[0][0];
};

test.each([
  [UPRIGHT, [0, 0, 0]],
  [
    [0.5, 0.5, 0.5, 0.5],
    [-90, 0, 0],
  ],
  [
    [0.866, 0, 0, 0.5],
    [0, 30, 0],
  ],
  [
    [0.233, 0.3036, 0.8536, 0.3536],
    [-120, -45, -15],
  ],
  [
    [0.8067, -0.1422, -0.1962, 0.539],
    [30, 20, 10],
  ],
])(
  'the sensor quaternion %j is the yaw, pitch and roll %j',
  async (quaternion, expectedAnglesDeg) => {
    const {orientation} = await recordSample(quaternion);

    const {yawDeg, pitchDeg, rollDeg} = convertQuaternionToPose(orientation);

    expect([yawDeg, pitchDeg, rollDeg]).toEqual(
      expectedAnglesDeg.map(angle => expect.closeTo(angle, 1)),
    );
  },
);

test("a sample carries the sensor's timestamp", async () => {
  expect(await recordSample(UPRIGHT, 1234.5)).toMatchObject({
    timestampMs: 1234.5,
  });
});

test('removing the last subscription stops the sensor', async () => {
  await recordSample(UPRIGHT);

  expect(orientationSensor.stopUpdates).toHaveBeenCalledTimes(1);
});

test('a subscription that is removed at once never starts the sensor', async () => {
  motionSource
    .subscribe({onSample: jest.fn(), onUnavailable: jest.fn()})
    .remove();
  await flushPromises();

  expect(orientationSensor.startUpdates).not.toHaveBeenCalled();
});

test('a phone without the sensor reports it as unavailable', async () => {
  // The library remembers the availability of a sensor.
  jest.resetModules();
  require('./support/sensorsMock').orientationSensor.isAvailable.mockRejectedValue(
    new Error('No sensor found'),
  );
  const onUnavailable = jest.fn();

  require('../../platform/motionSource').motionSource.subscribe({
    onSample: jest.fn(),
    onUnavailable,
  });
  await flushPromises();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

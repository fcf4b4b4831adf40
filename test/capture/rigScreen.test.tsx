import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {buildPose, buildRigPlan} from './support/builders';
import {renderCapture} from './support/captureScreen';
import {pressTopmostControl} from './support/screen';

const renderRigCapture = async () => {
  const capture = await renderCapture({plan: buildRigPlan()});
  await pressTopmostControl('Start here');
  await capture.holdAt(buildPose(), 10);
  return capture;
};
const tapScreen = point =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('rig-tap'), [
      {state: State.BEGAN},
      {state: State.ACTIVE, ...point},
    ]),
  );

test('a tap on a dot marks it', async () => {
  const {width, height} = Dimensions.get('window');
  await renderRigCapture();

  await tapScreen({x: width / 2 + 10, y: height / 2});

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('a tap beside the dots marks nothing', async () => {
  await renderRigCapture();

  await tapScreen({x: 20, y: 200});

  expect(screen.getByText('0 of 4')).toBeOnTheScreen();
});

test('Finish leaves the project waiting for its photos', async () => {
  const {holdAt, getDocument} = await renderRigCapture();
  await holdAt(buildPose(), 1200);
  await holdAt(buildPose(27.7), 1200);

  await pressTopmostControl('Finish');

  expect(getDocument().project.status).toBe('draft');
});

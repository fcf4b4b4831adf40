import {act, screen} from '@testing-library/react-native';
import {finishCapture} from '../../store/capture/captureProject';
import {renderScreen} from '../support/renderScreen';
import {buildPose} from './support/builders';
import {
  closeScreen,
  renderCapture,
  renderWithFrames,
} from './support/captureScreen';
import {pressTopmostControl} from './support/screen';

test('Finish opens the project, ready to stitch', async () => {
  const {navigator, projectId, getDocument, camera} = await renderWithFrames(2);

  await pressTopmostControl('Finish');

  expect(navigator.openTab).toHaveBeenCalledWith('projects', {
    name: 'projectDetail',
    params: {projectId},
  });
  expect(getDocument().project.status).toBe('ready');
  expect(camera.isMeteringLocked).toBe(false);
});

test('Finish with one frame asks for another', async () => {
  const {navigator} = await renderWithFrames(1);

  await pressTopmostControl('Finish');

  expect(screen.getByText('Not enough to stitch yet')).toBeOnTheScreen();
  expect(navigator.openTab).not.toHaveBeenCalled();
});

test('leaving without a frame leaves no project behind', async () => {
  const {services} = await renderCapture();

  await closeScreen();

  expect(await services.files.listDirectory('projects')).toEqual([]);
});

test('with frames taken, the system back action asks first', async () => {
  const {navigator} = await renderWithFrames(1);
  const [handleBack] = navigator.setBackHandler.mock.lastCall;

  await act(async () => handleBack());

  expect(screen.getByText('Leave this capture?')).toBeOnTheScreen();
});

test('"Save for later" keeps the capture open to resume', async () => {
  const {getDocument} = await renderWithFrames(1);

  await pressTopmostControl('Close');
  await pressTopmostControl('Save for later');
  await closeScreen();

  expect(getDocument()).toMatchObject({
    project: {status: 'capturing'},
    frames: [{}],
  });
});

test('"Discard capture" deletes the project and its files', async () => {
  const {services} = await renderWithFrames(1);

  await pressTopmostControl('Close');
  await pressTopmostControl('Discard capture');

  expect(await services.files.listDirectory('projects')).toEqual([]);
});

test('a retake returns to the project by itself', async () => {
  const capture = await renderWithFrames(2);
  const {projectId, store, holdAt} = capture;
  await closeScreen();
  await store.dispatch(finishCapture(projectId));
  const {navigator} = await renderScreen(
    'capture',
    {projectId, retakeTargetId: 'target-1'},
    capture,
  );
  await holdAt(buildPose());

  await pressTopmostControl('Lined up');
  await holdAt(buildPose(36));

  expect(navigator.pop).toHaveBeenCalledTimes(1);
});

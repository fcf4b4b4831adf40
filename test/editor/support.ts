import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../support/gestures';
import {importTestProject} from '../support/projects';
import {pressControl, renderScreen} from '../support/renderScreen';

/** Stitches a project on the fake engine. */
export const stitchTestPanorama = async ({
  app = undefined,
  options = {},
} = {}) => {
  const project = await importTestProject({app});
  await project.stitch(options);
  const getPanorama = () => project.getDocument().panoramas[0];
  project.services.stitcher.requests.length = 0;
  return {...project, getPanorama, panoramaId: getPanorama().id};
};

/** Needs fake timers. `arrange` runs between the stitch and the opening of the editor. */
export const openEditor = async ({
  arrange = _project => {},
  ...stitch
} = {}) => {
  const project = await stitchTestPanorama(stitch);
  await arrange(project);
  const {projectId, panoramaId} = project;
  const {navigator} = await renderScreen(
    'editor',
    {projectId, panoramaId},
    project.app,
  );
  await advanceTime();
  return {...project, navigator};
};

/** Needs fake timers. Also waits for the animation that the press starts. */
export const press = async label => {
  await pressControl(label);
  await advanceTime(500);
};

export const runAccessibilityAction = (element, actionName) =>
  act(async () =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );

export const getRuler = (name = 'Horizon') =>
  screen.getByRole('slider', {name});

/** Makes an unsaved edit of 0.5°. */
export const tiltHorizon = () =>
  runAccessibilityAction(getRuler(), 'increment');

import {finishCapture} from '../../store/capture/captureProject';
import {buildPose} from '../capture/support/builders';
import {lineUpAt, openSession, startSession} from '../capture/support/session';
import {bindProject} from '../support/projects';

/** Stitches two captured targets, then shoots the first again. */
const stitchAndRetake = async () => {
  const capture = await startSession();
  await capture.holdAt(buildPose(0));
  await capture.holdAt(buildPose(36), 1000);
  await capture.store.dispatch(finishCapture(capture.projectId));
  const project = bindProject(capture, capture.projectId);
  await project.stitch();
  const [{path: replacedPath, targetId}] = project.getDocument().frames;

  await capture.session.close();
  const retake = await openSession(capture, capture.projectId, {
    retakeTargetId: targetId,
  });
  await lineUpAt(retake, buildPose(0));
  await retake.holdAt(buildPose(0));
  return {...project, replacedPath};
};

test('a retake keeps the file that the earlier panorama is rendered from', async () => {
  const {services, getDocument, replacedPath} = await stitchAndRetake();

  expect(getDocument().frames.map(({path}) => path)).not.toContain(
    replacedPath,
  );
  expect(await services.files.exists(replacedPath)).toBe(true);
});

test('the stitch after a retake replaces the panorama and removes the replaced file', async () => {
  const {services, getDocument, stitch, replacedPath} = await stitchAndRetake();

  await stitch();

  expect(getDocument().panoramas).toHaveLength(1);
  expect(await services.files.exists(replacedPath)).toBe(false);
});

import {createFakeServices} from '../../dev/fakes/fakeServices';
import {getProjectPaths} from '../../domain/projectPaths';
import {MAX_START_COUNT} from '../../domain/stitchJobs';
import {startForegroundTimer} from '../../services/stitching/foregroundTimer';
import {
  deleteProject,
  setFramesExcluded,
} from '../../store/projects/management';
import {settingsChanged} from '../../store/settings';
import {cancelStitch} from '../../store/stitching/stitches';
import {
  bindProject,
  importTestProject,
  listFilePaths,
  listRequests,
  settlePromises,
} from '../support/projects';
import {createTestServices, launchTestApp} from '../support/testApp';

const STAGE_REQUESTS = [
  'registerFrames',
  'describeAlignment',
  'findAutoCrop',
  'estimateOutput',
  'buildModel',
  'renderPreview',
  'renderPanorama',
];

/** Starts a stitch and holds it in `requestType`. `finishStitch` lets it run to its end. */
const holdStitch = async (project, requestType = 'renderPanorama') => {
  project.services.stitcher.holdRequests(requestType);
  project.stitch({autoCrop: true});
  await settlePromises();
  const finishStitch = () => {
    project.services.stitcher.releaseRequests();
    return settlePromises();
  };
  return {...project, finishStitch};
};

/** Abandons the running app, as a kill does, and launches another on its files. */
const relaunchProject = async (
  {services: {files}, projectId},
  heldRequestType = undefined,
) => {
  const services = createFakeServices(files);
  services.stitcher.holdRequests(heldRequestType);
  const app = await launchTestApp(services);
  await settlePromises();
  return bindProject(app, projectId);
};

test('a second project waits until the first is stitched', async () => {
  const first = await holdStitch(await importTestProject());
  const second = await holdStitch(await importTestProject({app: first.app}));
  expect(second.getDocument().jobs[0].state).toBe('queued');

  await first.finishStitch();

  expect(second.getDocument().project.status).toBe('stitched');
});

test('a double tap renders once', async () => {
  const {services, stitch} = await importTestProject();

  await Promise.all([stitch(), stitch()]);

  expect(listRequests(services, 'renderPanorama')).toHaveLength(1);
});

test.each(STAGE_REQUESTS)(
  'cancelling during %s leaves a ready project without outputs',
  async requestType => {
    const {store, services, projectId, getDocument} = await holdStitch(
      await importTestProject(),
      requestType,
    );

    await store.dispatch(cancelStitch(projectId));

    expect(getDocument()).toMatchObject({
      project: {status: 'ready'},
      jobs: [{state: 'cancelled'}],
    });
    expect(
      listFilePaths(services, getProjectPaths(projectId).rendersDirectory),
    ).toEqual([]);
    expect(listFilePaths(services, 'temporary')).toEqual([]);
  },
);

test('a waiting stitch is cancelled without waiting for the running one', async () => {
  const first = await holdStitch(await importTestProject());
  const second = await holdStitch(await importTestProject({app: first.app}));

  await second.store.dispatch(cancelStitch(second.projectId));

  expect(second.getDocument().project.status).toBe('ready');
  expect(first.getDocument().project.status).toBe('stitching');
});

test.each(STAGE_REQUESTS)(
  'deleting the project during %s leaves no file',
  async requestType => {
    const {store, services, projectId, finishStitch} = await holdStitch(
      await importTestProject(),
      requestType,
    );

    await store.dispatch(deleteProject(projectId));
    await finishStitch();

    expect([...services.files.contents.keys()]).toEqual([]);
  },
);

test.each(STAGE_REQUESTS)(
  'excluding a frame during %s gives a panorama without it',
  async requestType => {
    const {store, projectId, getDocument, finishStitch} = await holdStitch(
      await importTestProject(),
      requestType,
    );
    const [excludedFrame, ...otherFrames] = getDocument().frames;

    await store.dispatch(
      setFramesExcluded(projectId, [excludedFrame.id], true),
    );
    await finishStitch();

    expect(getDocument().panoramas).toMatchObject([
      {framePaths: otherFrames.map(({path}) => path)},
    ]);
  },
);

test('a stitch that was killed while rendering resumes from its saved alignment', async () => {
  const killed = await holdStitch(await importTestProject());

  const {services, getDocument} = await relaunchProject(killed);

  expect(getDocument().project.status).toBe('stitched');
  expect(listRequests(services, 'registerFrames')).toEqual([]);
});

test.each(['registerFrames', 'renderPanorama'])(
  'a stitch that is killed in %s again and again fails instead of resuming',
  async requestType => {
    const killed = await holdStitch(await importTestProject(), requestType);
    for (let startCount = 1; startCount < MAX_START_COUNT; startCount++) {
      await relaunchProject(killed, requestType);
    }

    const {getDocument} = await relaunchProject(killed);

    expect(getDocument().project.status).toBe('failed');
  },
);

test('the screen stays awake only while a stitch runs', async () => {
  const {services, finishStitch} = await holdStitch(await importTestProject());
  expect(services.keepAwake.isHeld()).toBe(true);

  await finishStitch();

  expect(services.keepAwake.isHeld()).toBe(false);
});

test('the screen may sleep if the setting is off', async () => {
  const project = await importTestProject();
  project.store.dispatch(settingsChanged({keepAwake: false}));

  await holdStitch(project);

  expect(project.services.keepAwake.isHeld()).toBe(false);
});

test('a stitch pauses in the background and resumes in the foreground', async () => {
  const {services, getDocument, finishStitch} = await holdStitch(
    await importTestProject(),
  );

  services.appLifecycle.setInForeground(false);
  await finishStitch();
  expect(getDocument().project.status).toBe('stitching');

  services.appLifecycle.setInForeground(true);
  await settlePromises();
  expect(getDocument().project.status).toBe('stitched');
  expect(services.backgroundTime.isHeld()).toBe(false);
});

test('a notification announces a stitch that has been in the background', async () => {
  const {services, finishStitch} = await holdStitch(await importTestProject());
  services.appLifecycle.setInForeground(false);
  services.appLifecycle.setInForeground(true);

  await finishStitch();

  expect(services.notifications.shown).toMatchObject([
    {title: 'Your panorama is ready', body: 'Panorama 1'},
  ]);
});

test('the time left does not count the time in the background', () => {
  const {appLifecycle} = createTestServices();
  const getTimeMs = jest.spyOn(Date, 'now').mockReturnValue(0);
  const timer = startForegroundTimer(appLifecycle);

  getTimeMs.mockReturnValue(10_000);
  appLifecycle.setInForeground(false);
  getTimeMs.mockReturnValue(600_000);
  appLifecycle.setInForeground(true);

  expect(timer.estimateRemainingMs(0.25)).toBe(30_000);
  getTimeMs.mockRestore();
});

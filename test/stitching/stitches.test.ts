import {getProjectPaths} from '../../domain/projectPaths';
import {setFramesExcluded} from '../../store/projects/management';
import {
  selectAlignmentError,
  selectStitchProgress,
} from '../../store/stitching/slice';
import {prepareProject, stitchProject} from '../../store/stitching/stitches';
import {
  arrangeFormatLimit,
  arrangeGroups,
  importTestProject,
  listFilePaths,
  listRequests,
  settlePromises,
  STITCH_OPTIONS,
} from '../support/projects';

const recordProgress = ({store, projectId}) => {
  const fractions = [];
  store.subscribe(() =>
    fractions.push(selectStitchProgress(store.getState(), projectId)?.fraction),
  );
  return () => fractions.filter(fraction => fraction !== undefined);
};

test('a stitch stores a panorama with its file', async () => {
  const {services, stitch, getDocument} = await importTestProject();

  await stitch();

  const {project, panoramas} = getDocument();
  expect(project.status).toBe('stitched');
  expect(await services.files.exists(panoramas[0].render.path)).toBe(true);
});

test('the options reach the engine', async () => {
  const {services, stitch} = await importTestProject();

  await stitch({
    projection: 'cylindrical',
    deghost: false,
    autoCrop: true,
    presetId: 'tiff16',
  });

  expect(listRequests(services, 'buildModel')[0].params).toMatchObject({
    deghost: false,
    exposureMatch: true,
  });
  expect(listRequests(services, 'renderPanorama')[0].params).toMatchObject({
    projection: 'cylindrical',
    edit: {crop: {width: 2.6}},
    encoding: {format: 'tiff16'},
  });
});

test('each group gets its own job and panorama', async () => {
  const {services, stitch, getDocument} = await importTestProject();
  arrangeGroups(services, [
    [0, 2],
    [1, 3],
  ]);

  await stitch();

  const {jobs, panoramas} = getDocument();
  expect(jobs.map(({state}) => state)).toEqual(['done', 'done']);
  expect(panoramas.map(({jobId}) => jobId)).toEqual(jobs.map(({id}) => id));
});

test('a group that fails does not stop the next', async () => {
  const {services, stitch, getDocument} = await importTestProject();
  arrangeGroups(services, [
    [0, 1],
    [2, 3],
  ]);
  jest
    .spyOn(services.stitcher.handlers, 'buildModel')
    .mockRejectedValueOnce(new Error('out of memory'));

  await stitch();

  expect(getDocument().jobs.map(({state}) => state)).toEqual([
    'failed',
    'done',
  ]);
});

test("stitching one group again keeps the other group's panorama", async () => {
  const {store, services, projectId, stitch, getDocument} =
    await importTestProject();
  arrangeGroups(services, [
    [0, 1],
    [2, 3],
  ]);
  await stitch();
  const [first, second] = getDocument().panoramas;

  await store.dispatch(
    stitchProject(
      projectId,
      STITCH_OPTIONS,
      getDocument().alignment.groups[1].id,
    ),
  );

  expect(getDocument().panoramas).toEqual([
    first,
    expect.not.objectContaining({id: second.id}),
  ]);
});

test('progress never decreases across the steps and groups', async () => {
  const project = await importTestProject();
  arrangeGroups(project.services, [
    [0, 1],
    [2, 3],
  ]);
  const getFractions = recordProgress(project);

  await project.stitch();

  expect(getFractions()).toEqual(
    getFractions().sort((first, second) => first - second),
  );
  expect(getFractions().at(-1)).toBeGreaterThan(0.9);
});

test('progress writes nothing and leaves the project list unchanged', async () => {
  const {store, services, projectId, stitch} = await importTestProject();
  const startRequest = jest.spyOn(services.stitcher, 'startRequest');
  services.stitcher.holdRequests('renderPanorama');
  stitch();
  await settlePromises();
  const {projectIndex} = store.getState();
  const writeText = jest.spyOn(services.files, 'writeText');
  const [, , reportProgress] = startRequest.mock.lastCall;

  reportProgress({stage: 'blending', fraction: 1});

  expect(selectStitchProgress(store.getState(), projectId).fraction).toBe(1);
  expect(store.getState().projectIndex).toBe(projectIndex);
  expect(writeText).not.toHaveBeenCalled();
});

test('a stitch reuses the alignment that was prepared', async () => {
  const {store, services, projectId, stitch} = await importTestProject();
  await store.dispatch(prepareProject(projectId));

  await stitch();

  expect(listRequests(services, 'registerFrames')).toHaveLength(1);
});

test('a stitch continues an alignment that is being prepared', async () => {
  const {store, services, projectId, stitch, getDocument} =
    await importTestProject();
  services.stitcher.holdRequests('registerFrames');
  store.dispatch(prepareProject(projectId));
  const stitching = stitch();
  await settlePromises();

  services.stitcher.releaseRequests();
  await stitching;

  expect(getDocument().project.status).toBe('stitched');
  expect(listRequests(services, 'registerFrames')).toHaveLength(1);
});

test('a failed preparation is reported without failing the project', async () => {
  const {store, services, projectId, getDocument} = await importTestProject();
  services.stitcher.failures.registerFrames = 'tooManyFrames';

  await store.dispatch(prepareProject(projectId));

  expect(selectAlignmentError(store.getState(), projectId)).toBe(
    'tooManyFrames',
  );
  expect(getDocument().project.status).toBe('ready');
});

test.each([
  ['a single frame', 1],
  ['frames that match nothing', 3],
])('a stitch of %s fails with noOverlap', async (_description, photoCount) => {
  const {services, stitch, getDocument} = await importTestProject({photoCount});
  arrangeGroups(services, []);

  await stitch();

  expect(getDocument()).toMatchObject({
    project: {status: 'failed'},
    jobs: [{errorCode: 'noOverlap'}],
  });
});

test.each([
  ['three times the file', {fileBytes: 100, temporaryBytes: 50}, 300],
  [
    'the file and its temporary tiles',
    {fileBytes: 100, temporaryBytes: 900},
    1000,
  ],
])(
  'a stitch is refused before any work without space for %s',
  async (_description, sizes, requiredBytes) => {
    const {services, stitch, getDocument} = await importTestProject();
    const {estimateOutput} = services.stitcher.handlers;
    services.stitcher.handlers.estimateOutput = async params => ({
      ...(await estimateOutput(params)),
      ...sizes,
    });
    services.files.freeBytes = requiredBytes - 1;

    await stitch();

    expect(getDocument().jobs[0].errorCode).toBe('notEnoughStorage');
    expect(listRequests(services, 'buildModel')).toEqual([]);
  },
);

test('a result beyond the limit of its format is never scaled silently', async () => {
  const {services, stitch, getDocument} = await importTestProject();
  arrangeFormatLimit(services);

  await stitch();

  expect(getDocument().jobs[0].errorCode).toBe('formatLimitExceeded');
});

test('scaling to fit renders at the limit of the format', async () => {
  const {services, stitch, getDocument} = await importTestProject();
  arrangeFormatLimit(services);

  await stitch({scalesToFit: true});

  expect(getDocument().panoramas[0].render.encoding.maxLongEdge).toBe(65500);
});

test('a failed restitch keeps the earlier panorama', async () => {
  const {services, stitch, getDocument} = await importTestProject();
  await stitch();
  const {panoramas} = getDocument();
  services.stitcher.failures.renderPanorama = 'writeFailed';

  await stitch();

  expect(getDocument().panoramas).toEqual(panoramas);
  expect(await services.files.exists(panoramas[0].render.path)).toBe(true);
});

test('a restitch without a frame removes the earlier result and its alignment', async () => {
  const {store, services, projectId, stitch, getDocument} =
    await importTestProject();
  await stitch();
  await store.dispatch(
    setFramesExcluded(projectId, [getDocument().frames[0].id], true),
  );

  await stitch();

  const {alignmentsDirectory, rendersDirectory} = getProjectPaths(projectId);
  expect(await services.files.listDirectory(alignmentsDirectory)).toHaveLength(
    1,
  );
  expect(await services.files.listDirectory(rendersDirectory)).toHaveLength(1);
  expect(getDocument().panoramas).toMatchObject([{framePaths: {length: 3}}]);
});

describe('a panorama whose group an exclusion has split', () => {
  const stitchAndSplit = async () => {
    const project = await importTestProject({photoCount: 5});
    await project.stitch();
    const {frames, panoramas} = project.getDocument();
    await project.store.dispatch(
      setFramesExcluded(project.projectId, [frames[2].id], true),
    );
    arrangeGroups(project.services, [
      [0, 1],
      [2, 3],
    ]);
    return {...project, earlierPanorama: panoramas[0]};
  };

  test('stays if one of the parts fails', async () => {
    const {services, stitch, getDocument, earlierPanorama} =
      await stitchAndSplit();
    jest
      .spyOn(services.stitcher.handlers, 'buildModel')
      .mockResolvedValueOnce({})
      .mockRejectedValueOnce(new Error('out of memory'));

    await stitch();

    expect(getDocument().panoramas).toContainEqual(earlierPanorama);
  });

  test('is replaced once both parts are stitched', async () => {
    const {stitch, getDocument} = await stitchAndSplit();

    await stitch();

    expect(getDocument().panoramas).toMatchObject([
      {framePaths: {length: 2}},
      {framePaths: {length: 2}},
    ]);
  });
});

test('a stitch leaves no temporary files', async () => {
  const {services, stitch} = await importTestProject();

  await stitch();

  expect(listFilePaths(services, 'temporary')).toEqual([]);
});

test('the stitch after a file error registers the frames anew', async () => {
  const {services, stitch, getDocument} = await importTestProject();
  services.stitcher.failures.buildModel = 'fileNotFound';
  await stitch();
  services.stitcher.failures = {};
  const earlierDirectory = getDocument().alignment.directory;

  await stitch();

  expect(getDocument().alignment.directory).not.toBe(earlierDirectory);
  expect(getDocument().project.status).toBe('stitched');
});

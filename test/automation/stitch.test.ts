import {startStitch} from '../../automation/stitch';
import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {AppError} from '../../domain/errors';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {
  arrangeFormatLimit,
  arrangeGroups,
  listFilePaths,
  listRequests,
  settlePromises,
} from '../support/projects';
import {launchTestApp} from '../support/testApp';

const PHOTO_PATHS = [1, 2, 3, 4, 5].map(number => `/in/${number}.jpg`);

let app;
let services;

beforeEach(async () => {
  app = await launchTestApp();
  services = app.services;
});

const startTestStitch = ({
  uris = PHOTO_PATHS,
  onProgress = () => {},
  ...request
} = {}) =>
  startStitch(
    app,
    {files: uris.map(uri => ({uri})), outputDirectory: '/out', ...request},
    onProgress,
  );

test('Stitch leaves its output and no other file or project', async () => {
  const {panoramas} = await startTestStitch().result;

  expect([...services.files.contents.keys()]).toEqual([panoramas[0].path]);
  expect(selectProjectSummaries(app.store.getState())).toEqual([]);
});

test('Stitch reports its stages and ends at 1', async () => {
  const onProgress = jest.fn();

  await startTestStitch({onProgress}).result;

  expect(onProgress).toHaveBeenCalledWith(
    expect.objectContaining({stage: 'matching'}),
  );
  expect(onProgress).toHaveBeenLastCalledWith(
    expect.objectContaining({fraction: 1}),
  );
});

test('Stitch does not pause in the background', async () => {
  services.appLifecycle.setInForeground(false);

  expect((await startTestStitch().result).panoramas).toHaveLength(1);
});

test('Stitch does not write to a path that exists', async () => {
  const exists = jest
    .spyOn(services.files, 'exists')
    .mockResolvedValueOnce(true);

  const {panoramas} = await startTestStitch().result;

  expect(panoramas[0].path).not.toBe(exists.mock.calls[0][0]);
});

test('Stitch decodes file URIs and leaves plain paths as they are', async () => {
  const {panoramas} = await startTestStitch({
    uris: ['file:///in/caf%C3%A9%20100%25.jpg', '/in/a%20b.jpg'],
  }).result;

  expect(panoramas[0].framePaths).toEqual([
    '/in/café 100%.jpg',
    '/in/a%20b.jpg',
  ]);
});

test('Stitch returns one panorama a group, and the unused frames', async () => {
  arrangeGroups(services, [
    [0, 1],
    [3, 4],
  ]);

  const {panoramas, unusedFramePaths} = await startTestStitch().result;

  expect(panoramas.map(({framePaths}) => framePaths)).toEqual([
    PHOTO_PATHS.slice(0, 2),
    PHOTO_PATHS.slice(3),
  ]);
  expect(unusedFramePaths).toEqual(['/in/3.jpg']);
});

test.each([
  ['small panoramas together', 1000, 'jpeg-full', 2],
  ['large panoramas in turn', 10000, 'jpeg-full', 1],
  ['scaled panoramas in turn', 1000, 'jpeg-share', 1],
])(
  'Stitch renders %s',
  async (_description, sidePx, presetId, runningCount) => {
    arrangeGroups(services, [
      [0, 1],
      [3, 4],
    ]);
    const {handlers} = services.stitcher;
    const {estimateOutput} = handlers;
    handlers.estimateOutput = async params => ({
      ...(await estimateOutput(params)),
      geometry: {widthPx: sidePx, heightPx: sidePx},
    });
    services.stitcher.holdRequests('renderPanorama');

    startTestStitch({presetId});
    await settlePromises();

    expect(listRequests(services, 'renderPanorama')).toHaveLength(runningCount);
  },
);

test('Stitch names an unreadable file with the cause and stitches the rest', async () => {
  const {registerFrames} = services.stitcher.handlers;
  services.stitcher.handlers.registerFrames = async ({
    frames: [first, ...frames],
    ...params
  }) => ({
    ...(await registerFrames({...params, frames})),
    unreadableFrames: [{frameId: first.id, error: {code: 'emptyFile'}}],
  });

  const {panoramas, skippedFiles} = await startTestStitch().result;

  expect(skippedFiles).toMatchObject([{message: '1.jpg: The file is empty'}]);
  expect(panoramas[0].framePaths).toHaveLength(4);
});

test('Stitch takes a single file that is no photo as a video', async () => {
  await services.files.writeText('/in/pan.mp4', 'video');

  const {panoramas} = await startTestStitch({uris: ['/in/pan.mp4']}).result;

  expect(panoramas[0].framePaths[0]).toBe('/in/pan.mp4#frame=1');
});

test('Stitch names the cause of a single damaged photo', async () => {
  await services.files.writeText('/in/1.jpg', 'truncated');
  services.stitcher.failures.extractVideoFrames = 'unsupportedFormat';

  await expect(startTestStitch({uris: ['/in/1.jpg']}).result).rejects.toThrow(
    '1.jpg: The file is damaged or incomplete',
  );
});

test('Stitch refuses a single photo', async () => {
  await services.files.writeText('/in/1.jpg', encodeFakeImage());

  await expect(startTestStitch({uris: ['/in/1.jpg']}).result).rejects.toThrow(
    "Frames don't overlap",
  );
});

test.each([
  ['no overlap', () => arrangeGroups(services, []), {}, "Frames don't overlap"],
  [
    'too little space',
    () => (services.files.freeBytes = 1),
    {},
    'Not enough storage',
  ],
  [
    'too little space on the volume of the output',
    () =>
      (services.files.getFreeBytes = async directory =>
        directory?.startsWith('/out') ? 1 : Infinity),
    {stagingDirectory: '/out/.staging'},
    'Not enough storage',
  ],
  [
    'the format limit',
    () => arrangeFormatLimit(services),
    {},
    'Use the TIFF preset',
  ],
  [
    'an unfit projection',
    () => {},
    {projection: 'planar'},
    'too wide for a planar projection',
  ],
  [
    'an unknown preset',
    () => {},
    {presetId: 'gif'},
    'There is no export preset "gif"',
  ],
  [
    'a malformed URI',
    () => {},
    {uris: ['file:///100%.jpg', '/in/2.jpg']},
    'is not a valid file address',
  ],
])(
  "Stitch reports %s in the user's words before it renders",
  async (_description, arrange, request, expectedMessage) => {
    arrange();

    await expect(startTestStitch(request).result).rejects.toThrow(
      expectedMessage,
    );

    expect(listRequests(services, 'buildModel')).toEqual([]);
  },
);

test('a failure in the second group removes the output of the first', async () => {
  arrangeGroups(services, [
    [0, 1],
    [3, 4],
  ]);
  jest
    .spyOn(services.stitcher.handlers, 'buildModel')
    .mockResolvedValueOnce({})
    .mockRejectedValueOnce(new Error('out of memory'));

  await expect(startTestStitch().result).rejects.toThrow(
    'Something went wrong',
  );

  expect(listFilePaths(services, '/out')).toEqual([]);
});

test.each(['registerFrames', 'buildModel', 'renderPanorama'])(
  'cancelling Stitch during %s leaves no file',
  async requestType => {
    services.stitcher.holdRequests(requestType);
    const task = startTestStitch();
    await settlePromises();

    task.cancel();

    await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
    expect([...services.files.contents.keys()]).toEqual([]);
  },
);

test('Stitch reports a cancellation that also ends the engine as cancelled', async () => {
  const task = startTestStitch();
  services.stitcher.handlers.buildModel = async () => {
    task.cancel();
    throw new Error('engine process ended with SIGTERM');
  };

  await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
});

test('Stitch removes the partial files of an engine that was killed', async () => {
  services.stitcher.handlers.renderPanorama = async params => {
    await services.files.writeText(`${params.outputPath}.partial`, 'rows');
    await services.files.writeText(`${params.temporaryDirectory}/0`, 'tile');
    throw new Error('engine process ended with SIGKILL');
  };

  await expect(startTestStitch().result).rejects.toThrow();

  expect([...services.files.contents.keys()]).toEqual([]);
});

test('Stitch refuses an unwritable output directory before any work', async () => {
  services.files.makeDirectory = () =>
    Promise.reject(new AppError('writeFailed', 'permission denied'));

  await expect(startTestStitch().result).rejects.toMatchObject({
    code: 'writeFailed',
  });

  expect(services.stitcher.requests).toEqual([]);
});

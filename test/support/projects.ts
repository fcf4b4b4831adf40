import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {createTargets} from '../../domain/capture/targets';
import {DEFAULT_STITCH_OPTIONS} from '../../domain/stitching';
import {startImport} from '../../store/importing/importFiles';
import {updateProject} from '../../store/projects/documents';
import {selectProjectDocument} from '../../store/projects/selectors';
import {stitchProject} from '../../store/stitching/stitches';
import {launchTestApp} from './testApp';

export const STITCH_OPTIONS = {
  ...DEFAULT_STITCH_OPTIONS,
  presetId: 'jpeg-full',
};

/** Returns the contents of fake photos by file name. */
export const buildPhotos = count =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [
      `IMG_${index + 1}.jpg`,
      encodeFakeImage({sharpness: 400 + index}),
    ]),
  );

/** Starts an import of `contentsByName` from the fake library. */
export const startTestImport = async (
  {store, services: {photoLibrary}},
  contentsByName,
  request = {},
) => {
  await photoLibrary.selectFiles(contentsByName);
  const pickedFiles = await photoLibrary.pickPhotos();
  return store.dispatch(
    startImport({
      source: 'photos',
      pickedFiles,
      onProgress: () => {},
      ...request,
    }),
  );
};

/** Binds the common steps of a test to one project. */
export const bindProject = (app, projectId) => ({
  ...app,
  app,
  projectId,
  getDocument: () => selectProjectDocument(app.store.getState(), projectId),
  stitch: (options = {}) =>
    app.store.dispatch(
      stitchProject(projectId, {...STITCH_OPTIONS, ...options}),
    ),
});

/** Imports fake photos as a project, in a newly launched app unless `app` is given. */
export const importTestProject = async ({
  photoCount = 4,
  app = undefined,
} = {}) => {
  const launchedApp = app ?? (await launchTestApp());
  const task = await startTestImport(launchedApp, buildPhotos(photoCount));
  return bindProject(launchedApp, (await task.result).projectId);
};

/** Makes the fake stitcher register frames, by index, as `groups`; the others are unused. */
export const arrangeGroups = (
  {stitcher, files},
  groups,
  groupOverrides = _frameIds => ({}),
) => {
  stitcher.handlers.registerFrames = async ({frames, outputDirectory}) => {
    await files.makeDirectory(outputDirectory);
    return {
      groups: groups.map((indices, groupIndex) => {
        const frameIds = indices.map(index => frames[index].id);
        return {
          modelDirectory: `${outputDirectory}/${groupIndex}`,
          frameIds,
          brackets: [],
          motionModel: 'rotation',
          poorlyAlignedFrameIds: [],
          ...groupOverrides(frameIds),
        };
      }),
      unusedFrameIds: frames
        .filter((_, index) => !groups.flat().includes(index))
        .map(({id}) => id),
      unreadableFrames: [],
    };
  };
};

/** Makes every output too large for JPEG unless it is scaled. */
export const arrangeFormatLimit = ({stitcher: {handlers}}) => {
  const {estimateOutput} = handlers;
  handlers.estimateOutput = async params => ({
    ...(await estimateOutput(params)),
    exceededLimitPx:
      params.encoding.format === 'jpeg' && !params.encoding.maxLongEdge
        ? 65500
        : null,
  });
};

/** Resolves once the fakes, which use no timers, have done all that they can. */
export const settlePromises = () =>
  new Promise(resolve => setImmediate(resolve));

export const listRequests = ({stitcher}, type) =>
  stitcher.requests.filter(request => request.type === type);

export const listFilePaths = ({files}, directory) =>
  [...files.contents.keys()].filter(path => path.startsWith(`${directory}/`));

/** Turns an imported project into a spherical capture, with `pendingCount` targets still to shoot. */
export const convertToCapture = (
  {store, projectId},
  {pendingCount = 0, ...projectChanges} = {},
) =>
  store.dispatch(
    updateProject(projectId, draft => {
      Object.assign(draft.project, {mode: 'spherical', ...projectChanges});
      draft.targets = createTargets(
        projectId,
        Array(draft.frames.length + pendingCount).fill({
          yawDeg: 0,
          pitchDeg: 0,
        }),
      );
      draft.frames.forEach((frame, index) => {
        draft.targets[index].state = 'captured';
        Object.assign(frame, {
          targetId: draft.targets[index].id,
          source: 'capture',
          originalName: undefined,
        });
      });
    }),
  );

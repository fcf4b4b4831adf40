import {nanoid} from '@reduxjs/toolkit';
import {AppError} from '../../domain/errors';
import {NO_EDIT, type Projection} from '../../domain/panorama';
import {
  getRequiredBytes,
  type Alignment,
  type FrameGroup,
  type ModelOptions,
  type OutputEncoding,
  type ProjectionLimit,
  type StitchOptions,
} from '../../domain/stitching';
import type {
  ModelView,
  OutputEstimate,
  RenderedPanorama,
} from '../engine/compositingRequests';
import type {RequestParams} from '../engine/protocol';
import {checkFreeSpace, TEMPORARY_DIRECTORY} from '../files';
import {
  runRequest,
  splitProgress,
  throttleProgress,
  type PipelineContext,
  type ProgressListener,
} from './context';

/** Each step's share of the CPU time that a stitch of 12 MP frames takes. */
export const STEP_COSTS = {align: 0.25, buildModel: 0.1, render: 0.65};

type QueryContext = Pick<PipelineContext, 'stitcher'>;

/** The options that decide the size of the result. */
export type PlanOptions = Pick<
  StitchOptions,
  'projection' | 'autoCrop' | 'scalesToFit'
>;

export class ProjectionError extends AppError {
  constructor(projection: Projection, readonly limit: ProjectionLimit) {
    super(
      'projectionUnavailable',
      `projection ${projection} is limited by ${limit}`,
    );
  }
}

/** Finds the groups among the frames. Leaves no directory behind if it fails. */
export const alignFrames = async (
  context: PipelineContext,
  params: RequestParams<'registerFrames'>,
): Promise<Alignment> => {
  const directory = params.outputDirectory;
  const frameIds = params.frames.map(({id}) => id);
  if (frameIds.length < 2) {
    return {
      directory,
      frameIds,
      groups: [],
      unusedFrameIds: frameIds,
      unreadableFrames: [],
    };
  }
  try {
    const registration = await runRequest(context, 'registerFrames', params);
    const groups = await Promise.all(
      registration.groups.map(async group => ({
        id: nanoid(),
        ...group,
        ...(await context.stitcher.startRequest('describeAlignment', {
          modelDirectory: group.modelDirectory,
        }).result),
      })),
    );
    return {...registration, directory, frameIds, groups};
  } catch (error) {
    await context.files.remove(directory);
    throw error;
  }
};

/** Applies the projection and auto-crop options to a group. */
const selectView = async (
  {stitcher}: QueryContext,
  group: FrameGroup,
  options: PlanOptions,
): Promise<ModelView> => {
  const projection = options.projection ?? group.recommendedProjection;
  const limit = group.projectionLimits[projection];
  if (limit) {
    throw new ProjectionError(projection, limit);
  }
  const view = {
    modelDirectory: group.modelDirectory,
    projection,
    edit: NO_EDIT,
  };
  if (!options.autoCrop) {
    return view;
  }
  const {crop} = await stitcher.startRequest('findAutoCrop', view).result;
  return {...view, edit: {...NO_EDIT, crop}};
};

export interface RenderPlan {
  view: ModelView;
  encoding: OutputEncoding;
  estimate: OutputEstimate;
  /** True if the model is expected to be saved already, so that building it takes no share of the progress. */
  hasModel?: boolean;
}

/** Scales the output down to the limit of its format only if `scalesToFit`. */
export const planRender = async (
  context: QueryContext,
  view: ModelView,
  encoding: OutputEncoding,
  scalesToFit: boolean,
): Promise<RenderPlan> => {
  const estimate = await context.stitcher.startRequest('estimateOutput', {
    ...view,
    encoding,
  }).result;
  return scalesToFit && estimate.exceededLimitPx !== null
    ? planRender(
        context,
        view,
        {...encoding, maxLongEdge: estimate.exceededLimitPx},
        false,
      )
    : {view, encoding, estimate};
};

/** Plans the first render of a group. Throws `projectionUnavailable` if the projection cannot hold it. */
export const planGroupRender = async (
  context: QueryContext,
  group: FrameGroup,
  options: PlanOptions,
  encoding: OutputEncoding,
): Promise<RenderPlan> =>
  planRender(
    context,
    await selectView(context, group, options),
    encoding,
    options.scalesToFit,
  );

/** Throws `formatLimitExceeded` or `notEnoughStorage` if the render cannot succeed. */
export const checkRenderPlan = async (
  {files}: PipelineContext,
  {encoding, estimate}: RenderPlan,
): Promise<void> => {
  const {geometry, exceededLimitPx} = estimate;
  if (exceededLimitPx !== null) {
    throw new AppError(
      'formatLimitExceeded',
      `${geometry.widthPx} × ${geometry.heightPx} px exceeds the ${exceededLimitPx} px limit of ${encoding.format}`,
    );
  }
  await checkFreeSpace(files, getRequiredBytes(estimate));
};

export interface RenderOutput {
  outputPath: string;
  /** Also writes viewer tiles, unless null. */
  tileDirectory: string | null;
  /** Runs between building the model and rendering it. */
  onModelReady?: () => Promise<void>;
  /** Receives the progress of the render alone. */
  onRenderProgress?: ProgressListener;
}

/** Checks the plan, builds the model unless one with `modelOptions` is saved, and renders. */
export const renderPlan = async (
  context: PipelineContext,
  plan: RenderPlan,
  {deghost, exposureMatch}: ModelOptions,
  {
    outputPath,
    tileDirectory,
    onModelReady,
    onRenderProgress = () => {},
  }: RenderOutput,
): Promise<RenderedPanorama> => {
  await checkRenderPlan(context, plan);

  const {
    view: {modelDirectory},
    hasModel,
  } = plan;
  const [buildContext, renderContext] = splitProgress(context, [
    hasModel ? 0 : STEP_COSTS.buildModel,
    STEP_COSTS.render,
  ]);
  await runRequest(buildContext, 'buildModel', {
    modelDirectory,
    deghost,
    exposureMatch,
  });
  await onModelReady?.();

  const reportRenderProgress = throttleProgress(onRenderProgress);
  const onProgress: ProgressListener = progress => {
    renderContext.onProgress(progress);
    reportRenderProgress(progress);
  };
  const temporaryDirectory = `${TEMPORARY_DIRECTORY}/render-${nanoid()}`;
  try {
    return await runRequest({...context, onProgress}, 'renderPanorama', {
      ...plan.view,
      encoding: plan.encoding,
      outputPath,
      tileDirectory,
      temporaryDirectory,
    });
  } catch (error) {
    // An engine process that was killed has not removed it.
    await context.files.remove(temporaryDirectory);
    throw error;
  }
};

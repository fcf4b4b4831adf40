import {nanoid} from '@reduxjs/toolkit';
import {lightFormat} from 'date-fns/lightFormat';
import type {PixelSize} from '../domain/geometry';
import type {BitDepth, Projection} from '../domain/panorama';
import {FILE_EXTENSIONS, type ExportFormat} from '../domain/presets';
import {
  getRequiredBytes,
  type FrameGroup,
  type OutputEncoding,
  type StitchOptions,
} from '../domain/stitching';
import {checkFreeSpace, type Files} from '../services/files';
import {runConcurrentSteps} from '../services/stitching/concurrentSteps';
import type {PipelineContext} from '../services/stitching/context';
import {
  checkRenderPlan,
  planGroupRender,
  renderPlan,
  type RenderPlan,
} from '../services/stitching/pipeline';
import {listSourcePaths, type SourcedFrame} from './stitchInput';

export interface StitchedPanorama extends PixelSize {
  path: string;
  bitDepth: BitDepth;
  projection: Projection;
  hfovDeg: number;
  vfovDeg: number;
  framePaths: string[];
}

interface OutputSettings {
  options: StitchOptions;
  encoding: OutputEncoding;
  outputDirectory: string;
  /** On the volume of `outputDirectory`; holds the files until all of them are complete. */
  stagingDirectory: string;
}

const NAME_SUFFIX_LENGTH = 4;
/**
 * An unscaled panorama of this size has small frames: it leaves about half of
 * the cores idle and needs little memory, so several are rendered at once.
 */
const MAX_SMALL_PIXEL_COUNT = 12e6;
const SMALL_PANORAMA_CONCURRENCY = 3;

/** The random suffix keeps apart runs that start within the same second. */
const chooseOutputPath = async (
  files: Files,
  directory: string,
  exportFormat: ExportFormat,
): Promise<string> => {
  const stem = `panorama-${lightFormat(new Date(), 'yyyyMMdd-HHmmss')}-${nanoid(
    NAME_SUFFIX_LENGTH,
  )}`;
  const path = `${directory}/${stem}.${FILE_EXTENSIONS[exportFormat]}`;
  return (await files.exists(path))
    ? chooseOutputPath(files, directory, exportFormat)
    : path;
};

/** Moves all of the files into `outputDirectory`, or none. */
const publishPanoramas = async (
  files: Files,
  stagedPanoramas: StitchedPanorama[],
  {encoding, outputDirectory}: OutputSettings,
): Promise<StitchedPanorama[]> => {
  const panoramas: StitchedPanorama[] = [];
  try {
    for (const staged of stagedPanoramas) {
      const path = await chooseOutputPath(
        files,
        outputDirectory,
        encoding.format,
      );
      await files.move(staged.path, path);
      panoramas.push({...staged, path});
    }
    return panoramas;
  } catch (error) {
    await Promise.all(panoramas.map(({path}) => files.remove(path)));
    throw error;
  }
};

/** Throws if any of the renders cannot succeed. */
const planGroups = async (
  context: PipelineContext,
  groups: FrameGroup[],
  {options, encoding, stagingDirectory}: OutputSettings,
): Promise<RenderPlan[]> => {
  const plans = await Promise.all(
    groups.map(group => planGroupRender(context, group, options, encoding)),
  );
  for (const plan of plans) {
    await checkRenderPlan(context, plan);
  }
  const fileBytes = plans.reduce(
    (sum, {estimate}) => sum + estimate.fileBytes,
    0,
  );
  await checkFreeSpace(
    context.files,
    getRequiredBytes({fileBytes, temporaryBytes: 0}),
    stagingDirectory,
  );
  return plans;
};

const isSmallPanorama = ({
  encoding,
  estimate: {geometry},
}: RenderPlan): boolean =>
  encoding.maxLongEdge === null &&
  geometry.widthPx * geometry.heightPx <= MAX_SMALL_PIXEL_COUNT;

const stagePanorama = async (
  context: PipelineContext,
  plan: RenderPlan,
  options: StitchOptions,
  path: string,
): Promise<Omit<StitchedPanorama, 'framePaths'>> => {
  const {geometry, bitDepth} = await renderPlan(context, plan, options, {
    outputPath: path,
    tileDirectory: null,
  });
  const {widthPx, heightPx, projection, hfovDeg, vfovDeg} = geometry;
  return {path, widthPx, heightPx, bitDepth, projection, hfovDeg, vfovDeg};
};

/** Writes one file for each group, or none. */
export const renderGroups = async (
  context: PipelineContext,
  groups: FrameGroup[],
  frames: SourcedFrame[],
  settings: OutputSettings,
): Promise<StitchedPanorama[]> => {
  const {options, stagingDirectory} = settings;
  const plans = await planGroups(context, groups, settings);
  const panoramas = await runConcurrentSteps(
    context,
    groups.map(({frameIds}, index) => ({
      cost: frameIds.length,
      run: async groupContext => ({
        ...(await stagePanorama(
          groupContext,
          plans[index],
          options,
          `${stagingDirectory}/${index}`,
        )),
        framePaths: listSourcePaths(frames, frameIds),
      }),
    })),
    plans.every(isSmallPanorama) ? SMALL_PANORAMA_CONCURRENCY : 1,
  );
  return publishPanoramas(context.files, panoramas, settings);
};

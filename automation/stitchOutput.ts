import {nanoid} from '@reduxjs/toolkit';
import {lightFormat} from 'date-fns/lightFormat';
import type {PixelSize} from '../domain/geometry';
import type {BitDepth, Projection} from '../domain/panorama';
import {FILE_EXTENSIONS, type ExportFormat} from '../domain/presets';
import type {
  FrameGroup,
  OutputEncoding,
  StitchOptions,
} from '../domain/stitching';
import type {Files} from '../services/files';
import {
  splitProgress,
  type PipelineContext,
} from '../services/stitching/context';
import {
  checkRenderPlan,
  planRender,
  renderPlan,
  selectView,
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
}

const NAME_SUFFIX_LENGTH = 4;

/** The random suffix keeps apart runs that start within the same second. */
const chooseOutputPath = async (
  files: Files,
  directory: string,
  exportFormat: ExportFormat,
): Promise<string> => {
  const stem = `panorama-${lightFormat(new Date(), 'yyyyMMdd-HHmmss')}-${nanoid(
    NAME_SUFFIX_LENGTH,
  )}`;
  const path = `${directory.replace(/\/$/, '')}/${stem}.${
    FILE_EXTENSIONS[exportFormat]
  }`;
  return (await files.exists(path))
    ? chooseOutputPath(files, directory, exportFormat)
    : path;
};

/** Writes one file for each group, or none: every group is checked first, and a failure removes the earlier files. */
export const renderGroups = async (
  context: PipelineContext,
  groups: FrameGroup[],
  frames: SourcedFrame[],
  {options, encoding, outputDirectory}: OutputSettings,
): Promise<StitchedPanorama[]> => {
  const plans: RenderPlan[] = [];
  for (const group of groups) {
    const view = await selectView(context, group, options);
    const plan = await planRender(context, view, encoding, options.scalesToFit);
    await checkRenderPlan(context, plan);
    plans.push(plan);
  }

  const groupContexts = splitProgress(
    context,
    groups.map(({frameIds}) => frameIds.length),
  );
  const panoramas: StitchedPanorama[] = [];
  try {
    for (const [index, plan] of plans.entries()) {
      const path = await chooseOutputPath(
        context.files,
        outputDirectory,
        encoding.format,
      );
      const {geometry, bitDepth} = await renderPlan(
        groupContexts[index],
        plan,
        options,
        {outputPath: path, tileDirectory: null},
      );
      const {widthPx, heightPx, projection, hfovDeg, vfovDeg} = geometry;
      const framePaths = listSourcePaths(frames, groups[index].frameIds);
      panoramas.push({
        path,
        widthPx,
        heightPx,
        bitDepth,
        projection,
        hfovDeg,
        vfovDeg,
        framePaths,
      });
    }
    return panoramas;
  } catch (error) {
    await Promise.all(panoramas.map(({path}) => context.files.remove(path)));
    throw error;
  }
};

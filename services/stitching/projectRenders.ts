import {AppError} from '../../domain/errors';
import {FILE_EXTENSIONS} from '../../domain/presets';
import type {ModelOptions, Render} from '../../domain/stitching';
import type {PipelineContext} from './context';
import {renderPlan, type RenderOutput, type RenderPlan} from './pipeline';

/** Renders the full-size file and its viewer tiles into `directory`. */
export const createRender = async (
  context: PipelineContext,
  plan: RenderPlan,
  modelOptions: ModelOptions,
  {
    directory,
    ...listeners
  }: {directory: string} & Pick<
    RenderOutput,
    'onModelReady' | 'onRenderProgress'
  >,
): Promise<Render> => {
  const {encoding, view} = plan;
  const path = `${directory}/panorama.${FILE_EXTENSIONS[encoding.format]}`;
  const {tilePyramid, ...rendered} = await renderPlan(
    context,
    plan,
    modelOptions,
    {
      outputPath: path,
      tileDirectory: `${directory}/tiles`,
      ...listeners,
    },
  );
  if (!tilePyramid) {
    throw new AppError(
      'internal',
      `renderPanorama returned no tilePyramid for ${directory}`,
    );
  }
  return {...rendered, directory, path, edit: view.edit, encoding, tilePyramid};
};

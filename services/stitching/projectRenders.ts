import {AppError} from '../../domain/errors';
import {buildFileName} from '../../domain/fileNames';
import {FILE_EXTENSIONS} from '../../domain/presets';
import type {Project} from '../../domain/project';
import {getProjectPaths} from '../../domain/projectPaths';
import type {ModelOptions, Render} from '../../domain/stitching';
import type {PipelineContext} from './context';
import {renderPlan, type RenderOutput, type RenderPlan} from './pipeline';

interface RenderTarget
  extends Pick<RenderOutput, 'onModelReady' | 'onRenderProgress'> {
  project: Project;
  renderId: string;
}

/** Renders the full-size file and its viewer tiles. The file has the project's name, so that an export needs no copy. */
export const createRender = async (
  context: PipelineContext,
  plan: RenderPlan,
  modelOptions: ModelOptions,
  {project, renderId, ...listeners}: RenderTarget,
): Promise<Render> => {
  const {encoding, view} = plan;
  const {rendersDirectory} = getProjectPaths(project.id);
  const directory = `${rendersDirectory}/${renderId}`;
  const extension = FILE_EXTENSIONS[encoding.format];
  const path = `${directory}/${buildFileName(project.name, extension)}`;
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

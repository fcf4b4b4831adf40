import {array, boolean, number, object, string} from 'yup';
import {AppError} from './errors';
import {PROJECTIONS} from './panorama';
import {EXPORT_FORMATS} from './presets';
import {
  PROJECT_MODES,
  PROJECT_STATUSES,
  type ProjectDocument,
  type ProjectSummary,
} from './project';
import {deriveStatus} from './projectDocument';
import {JOB_STATES, type Panorama} from './stitching';

/** Raised with each change of the stored form; see docs/stored-data.md. */
const PROJECT_FORMAT_VERSION = 1;

const requiredText = string().required();
const requiredNumber = number().required();
const textList = array(requiredText).required();
const sizeFields = {widthPx: requiredNumber, heightPx: requiredNumber};

const geometrySchema = object({
  ...sizeFields,
  projection: requiredText.oneOf(PROJECTIONS),
  bounds: object().required(),
  hfovDeg: requiredNumber,
  vfovDeg: requiredNumber,
}).required();

export const tilePyramidSchema = object({
  directory: requiredText,
  geometry: geometrySchema,
  levels: array().required(),
}).required();

const frameSchema = object({
  ...sizeFields,
  id: requiredText,
  path: requiredText,
  thumbnailPath: requiredText,
  exposureIndex: requiredNumber,
  isExcluded: boolean().required(),
});

const alignmentSchema = object({
  directory: requiredText,
  frameIds: array().required(),
  groups: array(
    object({
      id: requiredText,
      modelDirectory: requiredText,
      frameIds: array().required(),
      brackets: array(textList).required(),
      poorlyAlignedFrameIds: textList,
      recommendedProjection: requiredText.oneOf(PROJECTIONS),
      projectionLimits: object().required(),
      gaps: array(object()).required(),
    }),
  ).required(),
  unusedFrameIds: textList,
  unreadableFrames: array(object({error: object().required()})).required(),
});

const panoramaSchema = object({
  id: requiredText,
  projection: requiredText.oneOf(PROJECTIONS),
  modelDirectory: requiredText,
  modelOptions: object().required(),
  framePaths: textList,
  render: object({
    directory: requiredText,
    path: requiredText,
    edit: object({corners: array().required().length(4)}).required(),
    encoding: object({format: requiredText.oneOf(EXPORT_FORMATS)}).required(),
    geometry: geometrySchema,
    tilePyramid: tilePyramidSchema,
  }).required(),
});

/** Checks the structure, identifiers and paths that the app relies on. */
const documentSchema = object({
  project: object({
    id: requiredText,
    name: requiredText,
    createdAt: requiredText.datetime(),
    mode: requiredText.oneOf(PROJECT_MODES),
    status: requiredText.oneOf(PROJECT_STATUSES),
  }).required(),
  captureSettings: object().defined().nullable(),
  targets: array(object({id: requiredText})).required(),
  frames: array(frameSchema).required(),
  alignment: alignmentSchema.defined().nullable(),
  jobs: array(
    object({id: requiredText, state: requiredText.oneOf(JOB_STATES)}),
  ).required(),
  panoramas: array(panoramaSchema).required(),
});

export const serializeProjectDocument = (document: ProjectDocument): string =>
  JSON.stringify({version: PROJECT_FORMAT_VERSION, ...document});

/** Throws `unsupportedFormat` for a later version and `damagedFile` for anything else that is invalid. */
export const parseProjectDocument = (text: string): ProjectDocument => {
  try {
    const {version, ...document} = JSON.parse(text);
    if (version > PROJECT_FORMAT_VERSION) {
      throw new AppError(
        'unsupportedFormat',
        `project.json has version ${version}, above ${PROJECT_FORMAT_VERSION}`,
      );
    }
    documentSchema.validateSync(document, {strict: true});
    document.project.status = deriveStatus(document);
    return document;
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('damagedFile', `project.json is invalid: ${error}`);
  }
};

export const serializePanoramaRecord = (panorama: Panorama): string =>
  JSON.stringify({version: PROJECT_FORMAT_VERSION, panorama});

/** Throws if `text` is invalid. */
export const parsePanoramaRecord = (text: string): Panorama => {
  const {panorama} = JSON.parse(text);
  panoramaSchema.required().validateSync(panorama, {strict: true});
  return panorama;
};

/** Runs for every project at launch, where a schema would be too slow. */
export const isProjectSummary = (value: unknown): value is ProjectSummary => {
  const summary: Partial<ProjectSummary> = Object(value);
  return (
    typeof summary.id === 'string' &&
    typeof summary.name === 'string' &&
    typeof summary.frameCount === 'number' &&
    !Number.isNaN(Date.parse(summary.createdAt ?? '')) &&
    PROJECT_MODES.some(mode => mode === summary.mode) &&
    PROJECT_STATUSES.some(status => status === summary.status) &&
    Array.isArray(summary.frameThumbnailPaths) &&
    Array.isArray(summary.panoramas) &&
    summary.panoramas.every(
      panorama => typeof panorama?.thumbnailPath === 'string',
    )
  );
};

import {getParentPath} from '../../domain/fileNames';
import {convertToDegrees} from '../../domain/geometry';
import type {PanoramaGeometry, TilePyramid} from '../../domain/panorama';
import type {ModelView} from '../../services/engine/compositingRequests';
import type {ImageInspection} from '../../services/engine/fileRequests';
import type {
  RequestParams,
  RequestResult,
  RequestType,
} from '../../services/engine/protocol';
import type {Files} from '../../services/files';
import {decodeFakeImage, encodeFakeImage} from './fakeImage';

export type EngineHandlers = {
  [Type in RequestType]: (
    params: RequestParams<Type>,
  ) => Promise<RequestResult<Type>>;
};

const PIXELS_PER_UNIT = 3000;
const CONTENT_BOUNDS = {left: -1.4, top: -0.6, width: 2.8, height: 1.2};
const FULLY_COVERED_BOUNDS = {left: -1.3, top: -0.5, width: 2.6, height: 1};
const FILE_BYTES = 10e6;
const VIDEO_FRAME_COUNT = 6;

const buildGeometry = ({
  projection,
  edit,
}: Partial<ModelView>): PanoramaGeometry => {
  const bounds = edit?.crop ?? CONTENT_BOUNDS;
  return {
    projection: projection ?? 'equirectangular',
    bounds,
    widthPx: Math.round(bounds.width * PIXELS_PER_UNIT),
    heightPx: Math.round(bounds.height * PIXELS_PER_UNIT),
    hfovDeg: convertToDegrees(bounds.width),
    vfovDeg: convertToDegrees(bounds.height),
    wraps: false,
  };
};

/** Answers each request as if all frames formed one partial arc, and writes small files where the engine would. */
export const createFakeEngineHandlers = (files: Files): EngineHandlers => {
  const writeFile = async (
    path: string,
    content = encodeFakeImage(),
  ): Promise<void> => {
    await files.makeDirectory(getParentPath(path));
    await files.writeText(path, content);
  };

  const inspectImage = async (
    path: string,
    thumbnailPath: string,
  ): Promise<ImageInspection> => {
    const image = decodeFakeImage(await files.readText(path));
    if (!image) {
      return {
        image: null,
        error: {code: 'damagedFile', message: `${path} is no fake image`},
      };
    }
    await writeFile(thumbnailPath);
    return {image, error: null};
  };

  const writeTilePyramid = async (
    directory: string,
    geometry: PanoramaGeometry,
  ): Promise<TilePyramid> => {
    await writeFile(`${directory}/base.jpg`);
    await writeFile(`${directory}/thumbnail.jpg`);
    const baseSize = {
      widthPx: 4096,
      heightPx: Math.round((4096 * geometry.heightPx) / geometry.widthPx),
    };
    return {directory, geometry, baseSize, tileSizePx: 1024, levels: []};
  };

  return {
    inspectImages: async params => ({
      inspections: await Promise.all(
        params.files.map(({path, thumbnailPath}) =>
          inspectImage(path, thumbnailPath),
        ),
      ),
    }),
    downscaleImage: async ({path, outputPath, longEdgePx}) => {
      const size = {
        widthPx: Math.round(longEdgePx * 0.75),
        heightPx: longEdgePx,
      };
      await writeFile(
        outputPath,
        encodeFakeImage({
          ...decodeFakeImage(await files.readText(path)),
          ...size,
        }),
      );
      return size;
    },
    extractVideoFrames: async ({outputDirectory}) => {
      const framePaths = Array.from(
        {length: VIDEO_FRAME_COUNT},
        (_, index) => `${outputDirectory}/${index}.jpg`,
      );
      await Promise.all(framePaths.map(path => writeFile(path)));
      return {framePaths, candidateCount: 10 * VIDEO_FRAME_COUNT};
    },
    buildTilePyramid: ({outputDirectory}) =>
      writeTilePyramid(outputDirectory, buildGeometry({})),
    registerFrames: async ({frames, outputDirectory}) => {
      const frameIds = frames.map(({id}) => id);
      if (frames.length < 2) {
        return {groups: [], unusedFrameIds: frameIds, unreadableFrames: []};
      }
      const modelDirectory = `${outputDirectory}/0`;
      await writeFile(`${modelDirectory}/alignment.json`);
      return {
        groups: [
          {
            modelDirectory,
            frameIds,
            brackets: [],
            motionModel: 'rotation',
            poorlyAlignedFrameIds: [],
          },
        ],
        unusedFrameIds: [],
        unreadableFrames: [],
      };
    },
    describeAlignment: async () => ({
      recommendedProjection: 'equirectangular',
      projectionLimits: {
        planar: 'tooWideForPlane',
        cylindrical: null,
        equirectangular: null,
      },
      gaps: [],
    }),
    estimateOutput: async params => ({
      geometry: buildGeometry(params),
      bitDepth: params.encoding.format === 'tiff16' ? 16 : 8,
      fileBytes: FILE_BYTES,
      temporaryBytes: FILE_BYTES,
      exceededLimitPx: null,
    }),
    findAutoCrop: async () => ({crop: FULLY_COVERED_BOUNDS}),
    buildModel: async () => ({}),
    renderPreview: async params => {
      await writeFile(params.outputPath);
      return {geometry: buildGeometry(params)};
    },
    renderPanorama: async params => {
      const geometry = buildGeometry(params);
      await writeFile(params.outputPath);
      return {
        geometry,
        bitDepth: params.encoding.format === 'tiff16' ? 16 : 8,
        fileBytes: await files.getSizeBytes(params.outputPath),
        tilePyramid: params.tileDirectory
          ? await writeTilePyramid(params.tileDirectory, geometry)
          : null,
      };
    },
  };
};

import type {ErrorDescription} from '../../domain/errors';
import type {PixelSize} from '../../domain/geometry';
import type {BitDepth, TilePyramid} from '../../domain/panorama';

export type ImageFormat = 'jpeg' | 'heic' | 'png' | 'tiff' | 'dng';

/** The size is that of the upright image. */
export interface ImageSummary extends PixelSize {
  /** Detected by signature, not by file name. */
  format: ImageFormat;
  bitDepth: BitDepth;
  exposureTimeS: number | null;
  /** log2(exposure time × ISO ÷ f-number²) from EXIF; larger is brighter. */
  exposureEv: number | null;
  evBias: number | null;
  /** Variance of Laplacian; null if no tile is textured. */
  sharpness: number | null;
}

export type ImageInspection =
  | {image: ImageSummary; error: null}
  | {image: null; error: ErrorDescription};

export interface FileRequests {
  /** Returns one entry a file, in order. Thumbnails are upright sRGB JPEG files of 512 px. */
  inspectImages: {
    params: {files: {path: string; thumbnailPath: string}[]};
    result: {inspections: ImageInspection[]};
  };
  /** Writes an area-downscaled JPEG that keeps the source's EXIF and profile. */
  downscaleImage: {
    params: {path: string; outputPath: string; longEdgePx: number};
    result: PixelSize;
  };
  /** Writes the sharpest overlapping frames of a video as upright JPEG files. */
  extractVideoFrames: {
    params: {videoPath: string; outputDirectory: string};
    result: {framePaths: string[]; candidateCount: number};
  };
  /**
   * Streams any image into viewer tiles, repairing stale or missing GPano.
   * `outputDirectory` appears only when it is complete.
   */
  buildTilePyramid: {
    params: {path: string; outputDirectory: string};
    result: TilePyramid;
  };
}

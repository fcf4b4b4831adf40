import type {
  BitDepth,
  PanoramaEdit,
  PanoramaGeometry,
  PlaneRect,
  Projection,
  TilePyramid,
} from '../../domain/panorama';
import type {
  AlignmentDescription,
  OutputEncoding,
} from '../../domain/stitching';

/** Selects a picture from a model. */
export interface ModelView {
  modelDirectory: string;
  projection: Projection;
  edit: PanoramaEdit;
}

export interface OutputEstimate {
  geometry: PanoramaGeometry;
  bitDepth: BitDepth;
  fileBytes: number;
  temporaryBytes: number;
  /** The format's limit in pixels a side if `geometry` exceeds it, else null. */
  exceededLimitPx: number | null;
}

export interface RenderedPanorama {
  geometry: PanoramaGeometry;
  bitDepth: BitDepth;
  fileBytes: number;
  tilePyramid: TilePyramid | null;
}

/** `renderPreview` and `renderPanorama` need `buildModel` first; the others only the alignment. */
export interface CompositingRequests {
  describeAlignment: {
    params: {modelDirectory: string};
    result: AlignmentDescription;
  };
  estimateOutput: {
    params: ModelView & {encoding: OutputEncoding};
    result: OutputEstimate;
  };
  /** Returns the largest rectangle without an empty pixel; `edit.crop` is ignored. */
  findAutoCrop: {
    params: ModelView;
    result: {crop: PlaneRect};
  };
  /** Fits exposures, seams and coarse blending levels, and saves them in `modelDirectory`. */
  buildModel: {
    params: {modelDirectory: string; deghost: boolean; exposureMatch: boolean};
    result: Record<string, never>;
  };
  /** Quickly writes an 8-bit sRGB PNG whose empty areas are transparent. */
  renderPreview: {
    params: ModelView & {
      outputPath: string;
      maxLongEdgePx: number;
      /** `middle` shows each bracket's middle exposure alone. */
      exposure: 'fused' | 'middle';
    };
    result: {geometry: PanoramaGeometry};
  };
  /** Streams the full result to `outputPath`, which appears only when it is complete. */
  renderPanorama: {
    params: ModelView & {
      encoding: OutputEncoding;
      outputPath: string;
      /** Created for the render and removed when it ends, however it ends. */
      temporaryDirectory: string;
      /** Also writes viewer tiles, unless null. */
      tileDirectory: string | null;
    };
    result: RenderedPanorama;
  };
}

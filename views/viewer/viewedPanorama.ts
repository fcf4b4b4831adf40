import type {TilePyramid} from '../../domain/panorama';

export interface ViewedPanorama {
  name: string;
  /** The full-size file, for sharing. */
  path: string;
  tilePyramid: TilePyramid;
}

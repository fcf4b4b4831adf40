import type {ImageSummary} from '../../services/engine/fileRequests';

/** Returns the content of a file that the fake stitcher reads as this image. */
export const encodeFakeImage = (
  overrides: Partial<ImageSummary> = {},
): string => {
  const image: ImageSummary = {
    format: 'jpeg',
    widthPx: 3024,
    heightPx: 4032,
    bitDepth: 8,
    exposureTimeS: 1 / 500,
    exposureEv: 0,
    evBias: 0,
    sharpness: 400,
    ...overrides,
  };
  return JSON.stringify(image);
};

/** Returns null for any other content. */
export const decodeFakeImage = (content: string): ImageSummary | null =>
  content.startsWith('{"format"') ? JSON.parse(content) : null;

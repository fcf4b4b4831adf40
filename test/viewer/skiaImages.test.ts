import {releaseSkiaImage, retainSkiaImage} from '../../components/skia/images';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an image that a canvas still draws outlives its owner, and is freed after the canvas', () => {
  const image = {dispose: jest.fn()};
  retainSkiaImage(image);

  releaseSkiaImage(image);
  jest.runAllTimers();
  expect(image.dispose).not.toHaveBeenCalled();

  releaseSkiaImage(image);
  jest.runAllTimers();
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

import {makeMutable} from 'react-native-reanimated';
import {NO_ROTATION} from '../../domain/rotation';
import {getSphereViewMatrix} from '../../domain/viewer/sphereView';
import {getTilePath, getTilePixelRect} from '../../domain/viewer/tiles';
import {compareDrawOrder, selectTiles} from '../../domain/viewer/tileSelection';
import {PanoramaDrawing} from '../../views/viewer/PanoramaDrawing';
import {createImage, drawElement, listDifferences} from '../support/skia';
import {ARC_BOUNDS, buildGeometry, buildPyramid, buildView} from './builders';

const VIEWPORT = {width: 100, height: 100};
const MIDDLE_ROW = [50 * VIEWPORT.width, 51 * VIEWPORT.width];

/** Changes by up to 60 levels from pixel to pixel, so that any hard tile edge would show. */
const getPatternLevel = (x, y) =>
  128 + 30 * Math.sin(2.1 * x) + 30 * Math.sin(1.3 * y);
const getViewMatrix = view =>
  getSphereViewMatrix(buildView(view), VIEWPORT, NO_ROTATION, NO_ROTATION);

const drawPanorama = (pyramid, baseImage, tiles, view) =>
  drawElement(
    <PanoramaDrawing
      pyramid={pyramid}
      baseImage={baseImage}
      tiles={tiles}
      viewMatrix={makeMutable(getViewMatrix(view))}
    />,
    VIEWPORT,
  );

const drawSingleImage = (geometry, getLevel, view) =>
  drawPanorama(
    buildPyramid(geometry),
    createImage(geometry.widthPx, geometry.heightPx, getLevel),
    [],
    view,
  );

/** The base image is of the pattern's mean, so only the tiles can supply the detail. */
const drawTiles = (geometry, view) => {
  const pyramid = buildPyramid(geometry, {
    tileSizePx: 32,
    maxBaseSidePx: geometry.widthPx / 2,
  });
  const tiles = selectTiles(pyramid, {
    viewMatrix: getViewMatrix(view),
    viewport: VIEWPORT,
    pixelRatio: 3,
  })
    .sort(compareDrawOrder)
    .map(address => {
      const {left, top, width, height} = getTilePixelRect(pyramid, address);
      const image = createImage(width, height, (x, y) =>
        getPatternLevel(left + x, top + y),
      );
      return {address, path: getTilePath(pyramid, address), image};
    });
  const baseImage = createImage(
    pyramid.baseSize.widthPx,
    pyramid.baseSize.heightPx,
    () => 128,
  );
  return drawPanorama(pyramid, baseImage, tiles, view);
};

describe('magnified tiles equal one large image', () => {
  test.each([
    ['across their edges', {yawDeg: 10, pitchDeg: 5, fovDeg: 60}],
    ['at the wrap', {yawDeg: 180, fovDeg: 60}],
    ['at the zenith', {pitchDeg: 90, fovDeg: 90}],
    ['at the nadir', {yawDeg: 40, pitchDeg: -80, fovDeg: 110}],
  ])('%s', async (_name, view) => {
    const geometry = buildGeometry({widthPx: 300});

    const differences = listDifferences(
      await drawTiles(geometry, view),
      await drawSingleImage(geometry, getPatternLevel, view),
    );

    // Only the few pixels where four tiles meet are approximated.
    expect(
      differences.filter(difference => difference > 2).length,
    ).toBeLessThan(30);
  });
});

test('known fault: a ring with a gain ramp shows no step or dark line where it wraps', async () => {
  const getLevel = x => 128 + 60 * Math.sin((2 * Math.PI * (x + 0.5)) / 64);

  const row = (
    await drawSingleImage(buildGeometry({widthPx: 64}), getLevel, {
      yawDeg: 180,
      fovDeg: 30,
    })
  ).slice(...MIDDLE_ROW);

  expect(Math.max(...listDifferences(row.slice(1), row))).toBeLessThanOrEqual(
    1,
  );
});

test('a partial panorama is drawn over its own span and nowhere else', async () => {
  const geometry = buildGeometry({bounds: ARC_BOUNDS, widthPx: 64});

  const row = (await drawSingleImage(geometry, () => 255, {fovDeg: 90})).slice(
    ...MIDDLE_ROW,
  );

  // 50 px · tan(0.5 rad) = 27.3 px on each side of the middle.
  expect([row.indexOf(255), row.lastIndexOf(255), row[0], row[99]]).toEqual([
    23, 76, 0, 0,
  ]);
});

test('a cylindrical panorama spaces its rows by the tangent of the pitch', async () => {
  const geometry = buildGeometry({
    projection: 'cylindrical',
    bounds: {left: -1, top: -1, width: 2, height: 2},
    widthPx: 200,
  });

  const levels = await drawSingleImage(geometry, (_x, y) => y, {fovDeg: 90});

  // With a focal length of 50 px, the screen's row 10 has the tangent −0.79, which is the image's row 20.5.
  expect(Math.abs(levels[10 * VIEWPORT.width + 50] - 20.5)).toBeLessThan(1);
});

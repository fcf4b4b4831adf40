import fc from 'fast-check';
import {invertMatrix, transformVector} from '../../domain/matrix';
import {convertDirectionToPlane} from '../../domain/projection';
import {NO_ROTATION} from '../../domain/rotation';
import {FITTED_VIEW, getFlatViewMatrix} from '../../domain/viewer/flatView';
import {getSphereViewMatrix} from '../../domain/viewer/sphereView';
import {getLevelPixelsPerUnit} from '../../domain/viewer/tiles';
import {getTextureBytes, selectTiles} from '../../domain/viewer/tileSelection';
import {anyNumberBetween} from '../support/arbitraries';
import {
  buildGeometry,
  buildPyramid,
  buildView,
  PHONE_VIEWPORT,
  SPHERE_BOUNDS,
} from './builders';

const SPHERE_739_MP = buildPyramid(buildGeometry({widthPx: 38446}));
const anyView = fc.record({
  yawDeg: anyNumberBetween(-180, 180),
  pitchDeg: anyNumberBetween(-90, 90),
  fovDeg: anyNumberBetween(30, 110),
});

const getViewMatrix = view =>
  getSphereViewMatrix(
    buildView(view),
    PHONE_VIEWPORT,
    NO_ROTATION,
    NO_ROTATION,
  );
const selectForView = (pyramid, view) =>
  selectTiles(pyramid, {
    viewMatrix: getViewMatrix(view),
    viewport: PHONE_VIEWPORT,
    pixelRatio: 3,
  });
const listLevelIndices = tiles => [
  ...new Set(tiles.map(({levelIndex}) => levelIndex)),
];

test('known fault: a panorama larger than the texture limit is shown from its full resolution at 30°', () => {
  expect(listLevelIndices(selectForView(SPHERE_739_MP, {fovDeg: 30}))).toEqual([
    0,
  ]);
});

test('a pyramid without its full-resolution level keeps the scale of the others', () => {
  const pyramid = {...SPHERE_739_MP, levels: SPHERE_739_MP.levels.slice(1)};

  expect(getLevelPixelsPerUnit(pyramid, 0)).toEqual(
    getLevelPixelsPerUnit(SPHERE_739_MP, 1),
  );
});

test('a 739 MP sphere needs under 200 MB of textures, even with the tiles of two views', () => {
  fc.assert(
    fc.property(anyView, view => {
      const tileBytes =
        selectForView(SPHERE_739_MP, view).length * 512 * 512 * 4;

      expect(
        getTextureBytes(SPHERE_739_MP.baseSize) + 2 * tileBytes,
      ).toBeLessThan(200e6);
    }),
  );
});

test('the selected tiles cover every point of the screen', () => {
  fc.assert(
    fc.property(
      anyView,
      anyNumberBetween(0, 430),
      anyNumberBetween(0, 932),
      (view, x, y) => {
        const tiles = selectForView(SPHERE_739_MP, view);
        const {levelIndex} = tiles[0];
        const point = convertDirectionToPlane(
          'equirectangular',
          transformVector(invertMatrix(getViewMatrix(view)), {x, y, z: 1}),
        );
        const pixelsPerUnit = getLevelPixelsPerUnit(SPHERE_739_MP, levelIndex);

        expect(tiles).toContainEqual({
          levelIndex,
          row: Math.floor(
            ((point.y - SPHERE_BOUNDS.top) * pixelsPerUnit.y) / 512,
          ),
          column: Math.floor(
            ((point.x - SPHERE_BOUNDS.left) * pixelsPerUnit.x) / 512,
          ),
        });
      },
    ),
  );
});

test('at a pole, where tiles crowd, the view at 30° gives up only one level', () => {
  expect(
    listLevelIndices(selectForView(SPHERE_739_MP, {pitchDeg: 90, fovDeg: 30})),
  ).toEqual([1]);
});

test('no tiles are selected while the base image is sharp enough', () => {
  const bounds = {left: -0.5, top: -0.25, width: 1, height: 0.5};

  expect(
    selectForView(buildPyramid(buildGeometry({bounds, widthPx: 8000})), {
      fovDeg: 90,
    }),
  ).toEqual([]);
});

test('a zoomed flat mosaic selects the full-resolution tiles in view', () => {
  const geometry = buildGeometry({
    projection: 'planar',
    bounds: {left: -5, top: -1, width: 10, height: 2},
    widthPx: 20000,
  });
  const layout = {
    content: geometry.bounds,
    viewport: PHONE_VIEWPORT,
    margin: 0,
    maxZoom: 50,
  };
  const viewMatrix = getFlatViewMatrix({...FITTED_VIEW, zoom: 46}, layout);

  const tiles = selectTiles(buildPyramid(geometry), {
    viewMatrix,
    viewport: PHONE_VIEWPORT,
    pixelRatio: 3,
  });

  expect(tiles).toContainEqual({levelIndex: 0, row: 3, column: 19});
  expect(tiles.length).toBeLessThan(12);
});

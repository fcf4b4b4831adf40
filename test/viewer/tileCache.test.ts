import {createFakeFiles} from '../../dev/fakes/fakeFiles';
import {getTilePath} from '../../domain/viewer/tiles';
import {createTileCache} from '../../views/viewer/tileCache';
import {stubSkiaFileLoading} from '../support/skia';
import {buildGeometry, buildPyramid} from './builders';

const PYRAMID = buildPyramid(buildGeometry({widthPx: 16384}));
const buildAddress = (levelIndex, column) => ({levelIndex, row: 0, column});

const createCache = existingAddresses => {
  const files = createFakeFiles();
  existingAddresses.forEach(address =>
    files.contents.set(getTilePath(PYRAMID, address), ''),
  );
  const published = [];
  const cache = createTileCache(files, PYRAMID, tiles => published.push(tiles));
  const requestTiles = async addresses => {
    cache.requestTiles(addresses);
    await jest.runAllTimersAsync();
    return published.at(-1);
  };
  return {requestTiles, published};
};

beforeEach(() => {
  jest.useFakeTimers();
  stubSkiaFileLoading();
});
afterEach(() => jest.useRealTimers());

test('the tiles of the previous level stay until those of the next have loaded', async () => {
  const coarse = buildAddress(1, 0);
  const fine = Array.from({length: 10}, (_, column) => buildAddress(0, column));
  const {requestTiles, published} = createCache([coarse, ...fine]);
  await requestTiles([coarse]);

  const tiles = await requestTiles(fine);

  expect(published[1][0].address).toEqual(coarse);
  expect(tiles.map(({address}) => address)).toEqual(fine);
});

test('a tile that leaves the view is disposed', async () => {
  const {requestTiles} = createCache([buildAddress(0, 0), buildAddress(0, 1)]);
  const [{image}] = await requestTiles([buildAddress(0, 0)]);
  const dispose = jest.spyOn(image, 'dispose');

  await requestTiles([buildAddress(0, 1)]);

  expect(dispose).toHaveBeenCalledTimes(1);
});

test('a missing tile file does not keep the others from showing', async () => {
  const {requestTiles} = createCache([buildAddress(0, 1)]);

  const tiles = await requestTiles([buildAddress(0, 0), buildAddress(0, 1)]);

  expect(tiles.map(({address}) => address)).toEqual([buildAddress(0, 1)]);
});

import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {SCENES_DIRECTORY} from '../../dev/node/paths';
import {openLibraryFile} from '../../store/viewer/libraryPanoramas';
import {selectLibraryPanorama} from '../../store/viewer/slice';
import {startRealEngine} from '../support/realEngine';
import {launchTestApp} from '../support/testApp';

/** Writes a scene of 1,000 px, changes its metadata with exiftool, and opens it. */
const openScene = async (bounds, exiftoolArguments) => {
  const {services, simulator, dataDirectory} = startRealEngine();
  const {store} = await launchTestApp(services);
  const file = {name: 'Scene.jpg', path: 'temporary/scene.jpg'};
  await simulator.runRequest('renderScene', {
    scenePath: path.join(SCENES_DIRECTORY, 'citadella'),
    outputPath: file.path,
    widthPx: 1000,
    bounds,
  });
  execFileSync('exiftool', [
    '-quiet',
    '-overwrite_original',
    ...exiftoolArguments,
    path.join(dataDirectory, file.path),
  ]);
  const id = await store.dispatch(openLibraryFile(file, () => {})).result;
  return selectLibraryPanorama(store.getState(), id).tilePyramid;
};

describe('known fault: a library photo is shown over its true span', () => {
  test('if it was resized and its GPano is stale', async () => {
    const staleSizes = {
      FullPanoWidthPixels: 12000,
      FullPanoHeightPixels: 6000,
      CroppedAreaImageWidthPixels: 4000,
      CroppedAreaImageHeightPixels: 2000,
      CroppedAreaLeftPixels: 4000,
      CroppedAreaTopPixels: 2000,
    };

    const {geometry} = await openScene(
      {
        left: -Math.PI / 3,
        top: -Math.PI / 6,
        width: (2 * Math.PI) / 3,
        height: Math.PI / 3,
      },
      Object.entries(staleSizes).map(
        ([name, value]) => `-XMP-GPano:${name}=${value}`,
      ),
    );

    expect(geometry).toMatchObject({
      hfovDeg: expect.closeTo(120, 0),
      vfovDeg: expect.closeTo(60, 0),
    });
  });

  test('if its XMP has no GPano', async () => {
    const {geometry} = await openScene(null, [
      '-XMP-GPano:all=',
      '-XMP-dc:Title=Sphere',
    ]);

    expect(geometry).toMatchObject({
      projection: 'equirectangular',
      wraps: true,
      vfovDeg: expect.closeTo(180, 0),
    });
  });
});

test('a library photo has the tilt of its GPano pose', async () => {
  const {tilt} = await openScene(null, [
    '-XMP-GPano:PosePitchDegrees=12.5',
    '-XMP-GPano:PoseRollDegrees=-4',
  ]);

  expect(tilt).toEqual({yawDeg: 0, pitchDeg: 12.5, rollDeg: -4});
});

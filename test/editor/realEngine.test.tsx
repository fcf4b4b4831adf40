import {act, fireEvent, screen} from '@testing-library/react-native';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {makeMutable} from 'react-native-reanimated';
import {SCENES_DIRECTORY} from '../../dev/node/paths';
import {buildSimulatedPhoto} from '../../dev/simulation/photos';
import {getScaleMatrix} from '../../domain/matrix';
import {NO_EDIT} from '../../domain/panorama';
import {NO_ROTATION} from '../../domain/rotation';
import {getBasePath} from '../../domain/viewer/tiles';
import {getSphereViewMatrix} from '../../domain/viewer/sphereView';
import {renderPreview} from '../../store/editor/previews';
import {startImport} from '../../store/importing/importFiles';
import {replacePanoramaRender} from '../../store/stitching/panoramaRenders';
import {EditedPicture} from '../../views/editor/EditedPicture';
import {PanoramaDrawing} from '../../views/viewer/PanoramaDrawing';
import {bindProject} from '../support/projects';
import {startRealEngine} from '../support/realEngine';
import {renderScreen} from '../support/renderScreen';
import {
  drawElement,
  listDifferences,
  readChannel,
  readImageFile,
  stubSkiaFileLoading,
} from '../support/skia';
import {launchTestApp} from '../support/testApp';
import {buildView} from '../viewer/builders';

const SCENE_PATH = path.join(SCENES_DIRECTORY, 'citadella');
const ENGINE_WAIT = {timeout: 45_000};
const ALPHA_CHANNEL = 3;

/** Three frames of 53° at uneven heights, which span about 113° and leave empty corners. */
const ARC_POSES = [
  {yawDeg: -30, pitchDeg: 4, rollDeg: 2},
  {yawDeg: 0, pitchDeg: -3, rollDeg: 0},
  {yawDeg: 30, pitchDeg: 2, rollDeg: -2},
];

const launchOnRealEngine = async () => {
  const {services, simulator, dataDirectory} = startRealEngine();
  return {
    ...(await launchTestApp(services)),
    simulator,
    resolvePath: filePath => path.join(dataDirectory, filePath),
  };
};

const stitchArc = async (options = {}) => {
  const app = await launchOnRealEngine();
  const photos = ARC_POSES.map((pose, index) =>
    buildSimulatedPhoto({
      scenePath: SCENE_PATH,
      outputPath: `temporary/${index}.jpg`,
      size: {widthPx: 384, heightPx: 512},
      pose,
      captureTimeS: 5 * index,
    }),
  );
  await app.simulator.runRequest('renderPhotos', {photos});
  const pickedFiles = photos.map(({outputPath}) => ({
    path: outputPath,
    name: outputPath,
  }));
  const {projectId} = await app.store.dispatch(
    startImport({source: 'photos', pickedFiles, onProgress: () => {}}),
  ).result;
  const project = bindProject(app, projectId);
  await project.stitch({
    projection: 'equirectangular',
    presetId: 'png',
    autoCrop: false,
    ...options,
  });
  return {...project, getPanorama: () => project.getDocument().panoramas[0]};
};

const openEditor = async project => {
  await renderScreen(
    'editor',
    {projectId: project.projectId, panoramaId: project.getPanorama().id},
    project.app,
  );
  await screen.findByLabelText('Auto-crop', {}, ENGINE_WAIT);
};

const pressWhenEnabled = async name => {
  const button = await screen.findByRole(
    /button|radio/,
    {name, disabled: false},
    ENGINE_WAIT,
  );
  await act(async () => fireEvent.press(button));
};

const readTags = filePath =>
  JSON.parse(execFileSync('exiftool', ['-json', '-n', filePath]).toString())[0];

const countEmptyPixels = ({resolvePath, getPanorama}) =>
  readChannel(
    readImageFile(resolvePath(getPanorama().render.path)),
    ALPHA_CHANNEL,
  ).filter(alpha => alpha < 255).length;

beforeEach(stubSkiaFileLoading);

test('acceptance check 7: a stitched partial arc covers only its span in the viewer, and the rest is blank', async () => {
  const {getPanorama, resolvePath} = await stitchArc();
  const {tilePyramid} = getPanorama().render;
  const viewport = {width: 32, height: 32};
  const measureCoverage = async view => {
    const viewMatrix = getSphereViewMatrix(
      buildView({fovDeg: 30, ...view}),
      viewport,
      NO_ROTATION,
      NO_ROTATION,
    );
    const baseImage = readImageFile(resolvePath(getBasePath(tilePyramid)));
    const levels = await drawElement(
      <PanoramaDrawing
        pyramid={tilePyramid}
        baseImage={baseImage}
        tiles={[]}
        viewMatrix={makeMutable(viewMatrix)}
      />,
      viewport,
    );
    return (
      Math.round(
        (10 * levels.filter(level => level > 0).length) / levels.length,
      ) / 10
    );
  };

  for (const yawDeg of [-35, 0, 35]) {
    expect(await measureCoverage({yawDeg})).toBe(1);
  }
  for (const view of [
    {yawDeg: -76},
    {yawDeg: 76},
    {yawDeg: 180},
    {pitchDeg: 60},
    {pitchDeg: -60},
  ]) {
    expect(await measureCoverage(view)).toBe(0);
  }
});

test("acceptance check 8: after the editor's Auto-crop button, no empty pixel remains", async () => {
  const project = await stitchArc();
  expect(countEmptyPixels(project)).toBeGreaterThan(0);
  await openEditor(project);

  await pressWhenEnabled('Auto-crop');
  await pressWhenEnabled('Save');
  await screen.findByText('Changes saved', {}, ENGINE_WAIT);

  expect(countEmptyPixels(project)).toBe(0);
});

test('acceptance check 9: a TIFF 16 export has GPano tags with the right projection and the original GPS', async () => {
  const project = await stitchArc();
  const {services, resolvePath} = project;
  const libraryPath = resolvePath('library.tif');
  services.photoLibrary.saveImage = async filePath => {
    fs.copyFileSync(resolvePath(filePath), libraryPath);
    return 'asset';
  };
  await openEditor(project);

  await pressWhenEnabled('Export');
  await pressWhenEnabled('TIFF 16-bit');
  await pressWhenEnabled('Save to library');
  await screen.findByText('Saved to your photo library', {}, ENGINE_WAIT);

  const original = readTags(resolvePath(project.getDocument().frames[0].path));
  const tags = readTags(libraryPath);
  expect(original.GPSLatitude).toEqual(expect.any(Number));
  expect(tags).toMatchObject({
    FileType: 'TIFF',
    BitsPerSample: expect.stringMatching(/^16 16 16/),
    ProjectionType: 'equirectangular',
    CroppedAreaImageWidthPixels: tags.ImageWidth,
    CroppedAreaImageHeightPixels: tags.ImageHeight,
    GPSLatitude: original.GPSLatitude,
    GPSLongitude: original.GPSLongitude,
  });
  expect((360 * tags.ImageWidth) / tags.FullPanoWidthPixels).toBeCloseTo(
    project.getPanorama().render.geometry.hfovDeg,
    0,
  );
});

test.each(['equirectangular', 'cylindrical', 'planar'])(
  'known fault: after an edit, the %s export equals the preview',
  async projection => {
    const {store, projectId, getPanorama, resolvePath} = await stitchArc({
      projection,
    });
    const {id: panoramaId, modelDirectory, render} = getPanorama();
    const corners = [
      {x: 0.05, y: 0.04},
      {x: -0.03, y: -0.06},
      {x: 0.04, y: 0.02},
      {x: 0, y: -0.05},
    ];
    const edit = {
      ...NO_EDIT,
      horizonDeg: 7,
      corners,
      crop: {left: -0.6, top: -0.3, width: 1.1, height: 0.55},
    };
    const preview = await store.dispatch(
      renderPreview(
        {projectId, panoramaId, modelDirectory, projection},
        'fused',
        async previewPath => readImageFile(resolvePath(previewPath)),
        () => {},
      ),
    ).result;

    const {path: exportPath, geometry} = await store.dispatch(
      replacePanoramaRender({
        projectId,
        panoramaId,
        edit,
        encoding: render.encoding,
        scalesToFit: false,
        onProgress: () => {},
      }),
    ).result;

    const scale = geometry.widthPx / geometry.bounds.width;
    const shown = await drawElement(
      <EditedPicture
        preview={preview}
        edit={makeMutable(edit)}
        viewMatrix={makeMutable(
          getScaleMatrix(scale, {
            x: -geometry.bounds.left * scale,
            y: -geometry.bounds.top * scale,
          }),
        )}
      />,
      {width: geometry.widthPx, height: geometry.heightPx},
    );
    const differences = listDifferences(
      shown,
      readChannel(readImageFile(resolvePath(exportPath))),
    );
    // A shift of one pixel gives a mean difference of about 5.
    expect(
      differences.reduce((sum, difference) => sum + difference) /
        differences.length,
    ).toBeLessThan(3);
  },
);

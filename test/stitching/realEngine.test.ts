import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {SCENES_DIRECTORY} from '../../dev/node/paths';
import {buildSimulatedPhoto} from '../../dev/simulation/photos';
import {getFileName} from '../../domain/fileNames';
import {startImport} from '../../store/importing/importFiles';
import {bindProject} from '../support/projects';
import {startRealEngine} from '../support/realEngine';
import {launchTestApp} from '../support/testApp';

const FRAME_SIZE = {widthPx: 360, heightPx: 480};
const YAW_STEP_DEG = 30;

/** Renders a row of overlapping photos and returns their paths. */
const renderRow = async (
  {simulator},
  sceneName,
  count,
  directory = 'photos',
) => {
  const photos = Array.from({length: count}, (_, index) =>
    buildSimulatedPhoto({
      scenePath: path.join(SCENES_DIRECTORY, sceneName),
      outputPath: `${directory}/${index}-${sceneName}.jpg`,
      pose: {yawDeg: index * YAW_STEP_DEG, pitchDeg: 0, rollDeg: 0},
      size: FRAME_SIZE,
      captureTimeS: 5 * index,
    }),
  );
  await simulator.runRequest('renderPhotos', {photos});
  return photos.map(({outputPath}) => outputPath);
};

const importAndStitch = async ({services}, source, filePaths) => {
  const app = await launchTestApp(services);
  const pickedFiles = filePaths.map(filePath => ({
    path: filePath,
    name: getFileName(filePath),
  }));
  const {projectId} = await app.store.dispatch(
    startImport({source, pickedFiles, onProgress: () => {}}),
  ).result;
  const project = bindProject(app, projectId);
  await project.stitch();
  await app.persistor.flush();
  return project.getDocument();
};

const runAutomation = ({dataDirectory}, args) => {
  const {status, stdout, stderr} = spawnSync(
    'npm',
    ['run', '-s', 'run-automation', '--', ...args],
    {
      encoding: 'utf8',
      env: {...process.env, CYCLORA_DATA_DIRECTORY: dataDirectory},
    },
  );
  return {status, stderr, output: JSON.parse(stdout)};
};

test('acceptance check 6: 20 photos of two scenes give two groups and two panoramas', async () => {
  const engine = startRealEngine();
  const filePaths = [
    ...(await renderRow(engine, 'citadella', 10)),
    ...(await renderRow(engine, 'park', 10)),
  ];

  const {alignment, frames, panoramas} = await importAndStitch(
    engine,
    'photos',
    filePaths,
  );

  const listScenes = ({id}) =>
    frames
      .filter(({groupId}) => groupId === id)
      .map(({originalName}) => originalName.split('-')[1]);
  expect(alignment.groups.map(listScenes)).toEqual([
    Array(10).fill('citadella.jpg'),
    Array(10).fill('park.jpg'),
  ]);
  expect(
    panoramas.map(({render}) => Math.round(render.geometry.hfovDeg / 10)),
  ).toEqual([32, 32]);
});

test('acceptance check 10: frames of a 10 s pan video are extracted and stitched', async () => {
  const engine = startRealEngine();
  await engine.simulator.runRequest('renderPanVideo', {
    scenePath: path.join(SCENES_DIRECTORY, 'citadella'),
    outputPath: 'pan.mp4',
    size: {widthPx: 270, heightPx: 480},
    durationS: 10,
    yawKeyframesDeg: [0, 120],
  });

  const {frames, panoramas} = await importAndStitch(engine, 'video', [
    'pan.mp4',
  ]);

  expect(frames.length).toBeLessThan(30);
  expect(panoramas).toMatchObject([
    {framePaths: frames.map(frame => frame.path)},
  ]);
  expect(panoramas[0].render.geometry.hfovDeg).toBeGreaterThan(120);
});

test('acceptance check 11: the automation Stitch of 5 photos returns a file and reports progress', async () => {
  const engine = startRealEngine();
  const filePaths = await renderRow(
    engine,
    'citadella',
    5,
    path.join(engine.dataDirectory, 'café 100% 山'),
  );
  const outputDirectory = path.join(engine.dataDirectory, 'output');

  const {output, stderr} = runAutomation(engine, [
    'stitch',
    '--output-directory',
    outputDirectory,
    ...filePaths.map(filePath => pathToFileURL(filePath).href),
  ]);

  expect(output).toMatchObject({
    panoramas: [{bitDepth: 8, framePaths: filePaths}],
    unusedFramePaths: [],
  });
  expect(fs.readdirSync(outputDirectory)).toEqual([
    path.basename(output.panoramas[0].path),
  ]);
  expect(fs.readdirSync(path.join(engine.dataDirectory, 'temporary'))).toEqual(
    [],
  );
  expect(stderr).toMatch(/^\d+% matching$.*^\d+% blending$.*^100% saving$/ms);
});

test("a failed automation command prints the user's message and exits with 1", async () => {
  const engine = startRealEngine();
  const filePaths = await renderRow(
    engine,
    'citadella',
    1,
    engine.dataDirectory,
  );

  const {status, output} = runAutomation(engine, [
    'stitch',
    '--output-directory',
    engine.dataDirectory,
    ...filePaths,
  ]);

  expect(output).toEqual({
    error: {code: 'noOverlap', message: "Frames don't overlap"},
  });
  expect(status).toBe(1);
});

test('a setting that the command line sets is read by its next run', () => {
  const engine = startRealEngine();

  runAutomation(engine, ['set-setting', 'overlapPct', '40']);

  expect(runAutomation(engine, ['get-setting', 'overlapPct']).output).toBe(40);
});

test('a project is stitched again after the data directory has moved', async () => {
  const engine = startRealEngine();
  const {project} = await importAndStitch(
    engine,
    'photos',
    await renderRow(engine, 'citadella', 3),
  );
  const moved = startRealEngine();
  fs.renameSync(
    path.join(engine.dataDirectory, 'projects'),
    path.join(moved.dataDirectory, 'projects'),
  );
  const {stitch, getDocument} = bindProject(
    await launchTestApp(moved.services),
    project.id,
  );

  await stitch({deghost: false});

  expect(getDocument().jobs).toMatchObject([{state: 'done'}]);
});

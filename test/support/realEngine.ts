import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {startEngineProcess} from '../../dev/node/engineProcess';
import {createNodeFiles} from '../../dev/node/nodeFiles';
import {SCENES_DIRECTORY} from '../../dev/node/paths';
import {buildSimulatedPhoto} from '../../dev/simulation/photos';
import {createSimulator} from '../../dev/simulation/simulator';
import {createStitcher} from '../../services/stitcher';

const cleanUps = [];

afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));

/** The built engine and real files in a directory that lasts for one test; the other services are fakes. */
export const startRealEngine = () => {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cyclora-test-'));
  const engine = startEngineProcess(dataDirectory);
  cleanUps.push(async () => {
    await engine.stop();
    fs.rmSync(dataDirectory, {recursive: true});
  });
  return {
    dataDirectory,
    engine,
    simulator: createSimulator(engine),
    services: {
      ...createFakeServices(createNodeFiles(dataDirectory)),
      stitcher: createStitcher(engine),
    },
  };
};

const FRAME_SIZE = {widthPx: 360, heightPx: 480};
const YAW_STEP_DEG = 30;

/** Renders a row of overlapping photos and returns their paths. */
export const renderRow = async (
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

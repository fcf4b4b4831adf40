import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {startEngineProcess} from '../../dev/node/engineProcess';
import {createNodeFiles} from '../../dev/node/nodeFiles';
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

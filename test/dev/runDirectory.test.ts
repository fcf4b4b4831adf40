import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  createRunDirectory,
  registerStagingDirectory,
  removeAbandonedRuns,
} from '../../dev/cli/runDirectory';

let dataDirectory;

beforeEach(() => {
  dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cyclora-test-'));
});

afterEach(() => fs.rmSync(dataDirectory, {recursive: true}));

const stageOutput = async runDirectory => {
  const stagingDirectory = await registerStagingDirectory(
    runDirectory,
    path.join(dataDirectory, 'output'),
  );
  fs.mkdirSync(stagingDirectory, {recursive: true});
  return stagingDirectory;
};

const createAbandonedRun = () => {
  const endedProcessId = spawnSync('true').pid;
  const runDirectory = path.join(dataDirectory, `runs/${endedProcessId}-abc`);
  fs.mkdirSync(runDirectory, {recursive: true});
  return runDirectory;
};

test('the directories of a run whose process has ended are removed', async () => {
  const runDirectory = createAbandonedRun();
  const stagingDirectory = await stageOutput(runDirectory);

  removeAbandonedRuns(dataDirectory);

  expect([runDirectory, stagingDirectory].filter(fs.existsSync)).toEqual([]);
});

test('the other files in the output directory of such a run stay', async () => {
  await stageOutput(createAbandonedRun());
  const panoramaPath = path.join(dataDirectory, 'output/panorama.jpg');
  fs.writeFileSync(panoramaPath, '');

  removeAbandonedRuns(dataDirectory);

  expect(fs.existsSync(panoramaPath)).toBe(true);
});

test('the directories of a run in progress stay', async () => {
  const runDirectory = createRunDirectory(dataDirectory);
  const directories = [runDirectory, await stageOutput(runDirectory)];

  removeAbandonedRuns(dataDirectory);

  expect(directories.filter(fs.existsSync)).toEqual(directories);
});

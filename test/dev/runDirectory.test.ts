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

const ENDED_PROCESS_ID = spawnSync('true').pid;

const createRunsEntry = name => {
  const directory = path.join(dataDirectory, 'runs', name);
  fs.mkdirSync(directory, {recursive: true});
  return directory;
};

const createAbandonedRun = (hostName = os.hostname()) =>
  createRunsEntry(`stitch-${hostName}-${ENDED_PROCESS_ID}-aB3dE6`);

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

test('the directory of a run on another host stays', () => {
  const runDirectory = createAbandonedRun('another-host');

  removeAbandonedRuns(dataDirectory);

  expect(fs.existsSync(runDirectory)).toBe(true);
});

test("a user's directory stays although its name starts with a number", () => {
  const directory = createRunsEntry(`${ENDED_PROCESS_ID}-photos`);

  removeAbandonedRuns(dataDirectory);

  expect(fs.existsSync(directory)).toBe(true);
});

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {pathToFileURL} from 'node:url';
import {renderRow, startRealEngine} from '../support/realEngine';

const startAutomation = ({dataDirectory}, args) =>
  spawn('npm', ['run', '-s', 'run-automation', '--', ...args], {
    env: {...process.env, CYCLORA_DATA_DIRECTORY: dataDirectory},
  });

const runAutomation = async (engine, args) => {
  const child = startAutomation(engine, args);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return {status, stderr, output: JSON.parse(stdout)};
};

/** Calls `interrupt` with the process of a stitch at its first progress report, and resolves once it has ended. */
const interruptStitch = async interrupt => {
  const engine = startRealEngine();
  const {dataDirectory} = engine;
  const outputDirectory = path.join(dataDirectory, 'output');
  const child = startAutomation(engine, [
    'stitch',
    '--output-directory',
    outputDirectory,
    ...(await renderRow(engine, 'citadella', 3, dataDirectory)),
  ]);
  child.stderr.once('data', () => interrupt(child));
  const output = JSON.parse(await text(child.stdout));
  return {output, outputNames: fs.readdirSync(outputDirectory)};
};

test('acceptance check 11: the automation Stitch of 5 photos returns a file and reports progress', async () => {
  const engine = startRealEngine();
  const filePaths = await renderRow(
    engine,
    'citadella',
    5,
    path.join(engine.dataDirectory, 'café 100% 山'),
  );
  const outputDirectory = path.join(engine.dataDirectory, 'output');

  const {output, stderr} = await runAutomation(engine, [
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
  expect(fs.readdirSync(path.join(engine.dataDirectory, 'runs'))).toEqual([]);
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

  const {status, output} = await runAutomation(engine, [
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

test('a setting that the command line sets is read by its next run', async () => {
  const engine = startRealEngine();

  await runAutomation(engine, ['set-setting', 'overlapPct', '40']);

  const {output} = await runAutomation(engine, ['get-setting', 'overlapPct']);
  expect(output).toBe(40);
});

test('SIGTERM cancels a stitch, which leaves no file', async () => {
  const {output, outputNames} = await interruptStitch(child => child.kill());

  expect(output.error.code).toBe('cancelled');
  expect(outputNames).toEqual([]);
});

test('a stitch finishes although its progress stream is closed', async () => {
  const {output, outputNames} = await interruptStitch(child =>
    child.stderr.destroy(),
  );

  expect(outputNames).toEqual([path.basename(output.panoramas[0].path)]);
});

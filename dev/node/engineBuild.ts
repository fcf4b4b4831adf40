import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  ENGINE_BUILD_DIRECTORY,
  ENGINE_HOST_PATH,
  PROJECT_DIRECTORY,
} from './paths';

const SOURCE_DIRECTORIES = ['engine', 'dev/engine'];
const STAMP_PATH = path.join(ENGINE_BUILD_DIRECTORY, 'host.stamp');
const PREREQUISITES_HINT = 'See "What to have first" in README.md.';

/** Its output goes to standard error, which keeps standard output free for results. */
const runCmake = (cmakeArguments: string[], failureMessage: string): void => {
  const {error, status} = spawnSync('cmake', cmakeArguments, {
    stdio: ['ignore', process.stderr.fd, process.stderr.fd],
  });
  if (error) {
    throw new Error(`CMake is not installed. ${PREREQUISITES_HINT}`);
  }
  if (status !== 0) {
    throw new Error(failureMessage);
  }
};

/** A unity build parses OpenCV's and Ceres's headers once a directory, not once a file. */
export const configureEngineBuild = (): void => {
  runCmake(
    [
      '-S',
      'dev/engine',
      '-B',
      ENGINE_BUILD_DIRECTORY,
      '-G',
      'Ninja',
      '-DCMAKE_UNITY_BUILD=ON',
    ],
    `The engine needs the tool or library that CMake names above. ${PREREQUISITES_HINT}`,
  );
};

export const buildEngineTargets = (targets: string[]): void => {
  if (!fs.existsSync(path.join(ENGINE_BUILD_DIRECTORY, 'build.ninja'))) {
    configureEngineBuild();
  }
  const startTime = new Date();
  const jobCount =
    process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(os.availableParallelism());
  runCmake(
    [
      '--build',
      ENGINE_BUILD_DIRECTORY,
      '--parallel',
      jobCount,
      '--target',
      'cyclora_host',
      ...targets,
    ],
    'The engine did not compile.',
  );
  fs.writeFileSync(STAMP_PATH, '');
  fs.utimesSync(STAMP_PATH, startTime, startTime);
};

const listSourcePaths = (): string[] =>
  SOURCE_DIRECTORIES.flatMap(name => {
    const directory = path.join(PROJECT_DIRECTORY, name);
    return fs
      .readdirSync(directory, {recursive: true, encoding: 'utf8'})
      .map(entry => path.join(directory, entry));
  });

/** Compares modification times itself, since even an idle CMake build would slow the command line's start. */
export const buildEngineIfStale = (): void => {
  const buildTimeMs =
    fs.statSync(STAMP_PATH, {throwIfNoEntry: false})?.mtimeMs ?? 0;
  if (
    !fs.existsSync(ENGINE_HOST_PATH) ||
    listSourcePaths().some(source => fs.statSync(source).mtimeMs > buildTimeMs)
  ) {
    buildEngineTargets([]);
  }
};

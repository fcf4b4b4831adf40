// Each stitch keeps its temporary files in `runs/stitch-<host name>-<process id>-<suffix>`, so that a later run can remove those of a killed one.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {throwWriteError} from '../node/writeError';

const RUNS_DIRECTORY = 'runs';
/** A process id means nothing on another host, such as a container that shares the data directory. */
const NAME_PREFIX = `stitch-${os.hostname()}-`;
/** Holds the path of the run's output directory. */
const OUTPUT_RECORD_NAME = 'output-directory.txt';

const getStagingDirectory = (
  runDirectory: string,
  outputDirectory: string,
): string =>
  path.join(outputDirectory, `.automation-${path.basename(runDirectory)}`);

export const createRunDirectory = (dataDirectory: string): string => {
  const runsDirectory = path.join(dataDirectory, RUNS_DIRECTORY);
  try {
    fs.mkdirSync(runsDirectory, {recursive: true});
    return fs.mkdtempSync(
      path.join(runsDirectory, `${NAME_PREFIX}${process.pid}-`),
    );
  } catch (error) {
    return throwWriteError(error as NodeJS.ErrnoException);
  }
};

/** Returns the path of a hidden directory in `outputDirectory`, which is removed with the run. */
export const registerStagingDirectory = async (
  runDirectory: string,
  outputDirectory: string,
): Promise<string> => {
  await fs.promises
    .writeFile(path.join(runDirectory, OUTPUT_RECORD_NAME), outputDirectory)
    .catch(throwWriteError);
  return getStagingDirectory(runDirectory, outputDirectory);
};

const removeDirectory = (directory: string): void => {
  // `force` alone would throw if a parent is a file.
  if (fs.existsSync(directory)) {
    fs.rmSync(directory, {recursive: true, force: true});
  }
};

export const removeRunDirectory = (runDirectory: string): void => {
  const recordPath = path.join(runDirectory, OUTPUT_RECORD_NAME);
  if (fs.existsSync(recordPath)) {
    removeDirectory(
      getStagingDirectory(runDirectory, fs.readFileSync(recordPath, 'utf8')),
    );
  }
  removeDirectory(runDirectory);
};

const hasProcessEnded = (processId: number): boolean => {
  try {
    // Signal 0 only tests for the process.
    process.kill(processId, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
};

/** False for any name that `createRunDirectory` has not chosen on this host. */
const isAbandonedRun = (name: string): boolean => {
  const match = name.match(/^(.*-)(\d+)-\w{6}$/);
  return match?.[1] === NAME_PREFIX && hasProcessEnded(Number(match[2]));
};

export const removeAbandonedRuns = (dataDirectory: string): void => {
  const runsDirectory = path.join(dataDirectory, RUNS_DIRECTORY);
  for (const name of fs.readdirSync(runsDirectory).filter(isAbandonedRun)) {
    try {
      removeRunDirectory(path.join(runsDirectory, name));
    } catch (error) {
      // Another run may be removing it too; this run does not depend on it.
      console.warn(`Could not remove the files of run ${name}: ${error}`);
    }
  }
};

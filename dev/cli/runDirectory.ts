// Each stitch keeps its temporary files in `runs/<process id>-<suffix>`, so that a later run can remove those of a killed one.
import fs from 'node:fs';
import path from 'node:path';
import {throwWriteError} from '../node/writeError';

const RUNS_DIRECTORY = 'runs';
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
    return fs.mkdtempSync(path.join(runsDirectory, `${process.pid}-`));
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

export const removeAbandonedRuns = (dataDirectory: string): void => {
  const runsDirectory = path.join(dataDirectory, RUNS_DIRECTORY);
  for (const name of fs.readdirSync(runsDirectory)) {
    try {
      if (hasProcessEnded(Number.parseInt(name, 10))) {
        removeRunDirectory(path.join(runsDirectory, name));
      }
    } catch (error) {
      // Another run may be removing it too; this run does not depend on it.
      console.warn(`Could not remove the files of run ${name}: ${error}`);
    }
  }
};

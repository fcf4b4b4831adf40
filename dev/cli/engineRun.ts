import type {EngineTransport} from '../../services/engine/protocol';
import {buildEngineIfStale} from '../node/engineBuild';
import {startEngineProcess} from '../node/engineProcess';
import {DEV_DATA_DIRECTORY} from '../node/paths';
import {
  createRunDirectory,
  removeAbandonedRuns,
  removeRunDirectory,
} from './runDirectory';

export interface EngineRun {
  engine: EngineTransport;
  /** The data directory of `engine`, which no other process uses. */
  directory: string;
}

/** Provides an engine process and a directory for as long as `work` runs. */
export const runWithEngine = async <Result>(
  work: (run: EngineRun) => Promise<Result>,
): Promise<Result> => {
  buildEngineIfStale();
  const directory = createRunDirectory(DEV_DATA_DIRECTORY);
  const engine = startEngineProcess(directory);
  try {
    removeAbandonedRuns(DEV_DATA_DIRECTORY);
    return await work({engine, directory});
  } finally {
    await engine.stop();
    removeRunDirectory(directory);
  }
};

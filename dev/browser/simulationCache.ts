import type {Files} from '../../services/files';
import {SIMULATION_CACHE_PATH} from '../simulation/scenes';

export type RenderFiles = (directory: string) => Promise<unknown>;

/** Returns the cached directory `name`, which `renderFiles` fills the first time. */
export type SimulationCache = (
  name: string,
  renderFiles: RenderFiles,
) => Promise<string>;

export const createSimulationCache = (files: Files): SimulationCache => {
  const directories = new Map<string, Promise<string>>();

  const prepareDirectory = async (
    name: string,
    renderFiles: RenderFiles,
  ): Promise<string> => {
    const directory = `${SIMULATION_CACHE_PATH}/${name}`;
    if (!(await files.exists(directory))) {
      const partialDirectory = `${directory}.partial`;
      await files.remove(partialDirectory);
      await files.makeDirectory(partialDirectory);
      await renderFiles(partialDirectory);
      await files.move(partialDirectory, directory);
    }
    return directory;
  };

  return (name, renderFiles) => {
    const directory =
      directories.get(name) ?? prepareDirectory(name, renderFiles);
    directories.set(name, directory);
    return directory;
  };
};

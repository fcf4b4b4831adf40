import fs from 'node:fs';
import path from 'node:path';
import {BUILD_DIRECTORY, SCENES_DIRECTORY} from '../node/paths';
import {
  CUSTOM_SCENE_PATH,
  SCENE_LINK_PATH,
  SIMULATION_CACHE_PATH,
} from '../simulation/scenes';

const replaceLink = (targetPath: string, linkPath: string): void => {
  fs.rmSync(linkPath, {force: true});
  fs.symlinkSync(targetPath, linkPath);
};

/** Links what the simulation reads into the data directory, to which all requests are confined. */
export const prepareDataDirectory = (
  dataDirectory: string,
  sceneFile: string | undefined,
): void => {
  const cacheDirectory = path.join(BUILD_DIRECTORY, 'simulation');
  fs.mkdirSync(cacheDirectory, {recursive: true});
  fs.mkdirSync(dataDirectory, {recursive: true});
  replaceLink(cacheDirectory, path.join(dataDirectory, SIMULATION_CACHE_PATH));
  replaceLink(SCENES_DIRECTORY, path.join(dataDirectory, SCENE_LINK_PATH));
  fs.rmSync(path.join(dataDirectory, CUSTOM_SCENE_PATH), {force: true});
  if (sceneFile) {
    fs.copyFileSync(sceneFile, path.join(dataDirectory, CUSTOM_SCENE_PATH));
  }
};

/** Removes all that the app has stored. */
export const resetDataDirectory = (dataDirectory: string): void => {
  const keptNames = [CUSTOM_SCENE_PATH, SCENE_LINK_PATH, SIMULATION_CACHE_PATH];
  for (const name of fs
    .readdirSync(dataDirectory)
    .filter(entry => !keptNames.includes(entry))) {
    fs.rmSync(path.join(dataDirectory, name), {recursive: true, force: true});
  }
};

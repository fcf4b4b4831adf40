import path from 'node:path';

/** npm runs every script from the project's root. */
export const PROJECT_DIRECTORY = process.cwd();
/** Where the user typed the command. */
export const CALLER_DIRECTORY = process.env.INIT_CWD ?? PROJECT_DIRECTORY;

export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const ENGINE_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'engine');
export const ENGINE_HOST_PATH = path.join(
  ENGINE_BUILD_DIRECTORY,
  'cyclora_host',
);

/** Holds what the preview and the command line store. */
export const DEV_DATA_DIRECTORY = process.env.CYCLORA_DATA_DIRECTORY
  ? path.resolve(CALLER_DIRECTORY, process.env.CYCLORA_DATA_DIRECTORY)
  : path.join(PROJECT_DIRECTORY, '.dev-data');

/** Cube maps by Emil Persson, CC BY 3.0, one directory a scene. */
export const SCENES_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/online-3d-viewer/website/assets/envmaps',
);

// Runs one automation action through the app's own code; see docs/automation.md.
import fs from 'node:fs';
import path from 'node:path';
import {AutomationError} from '../../automation/errors';
import {getExportPresets} from '../../automation/presets';
import {getSetting, setSetting} from '../../automation/settings';
import {startStitch} from '../../automation/stitch';
import {convertToPath} from '../../automation/stitchInput';
import {getErrorCode} from '../../domain/errors';
import type {Services} from '../../services/services';
import {createStitcher} from '../../services/stitcher';
import {createStore} from '../../store/createStore';
import type {App} from '../../store/launchApp';
import {createFakeServices} from '../fakes/fakeServices';
import {createFileStorage} from '../fakes/fileStorage';
import {buildEngineIfStale} from '../node/engineBuild';
import {startEngineProcess} from '../node/engineProcess';
import {createNodeFiles} from '../node/nodeFiles';
import {DEV_DATA_DIRECTORY} from '../node/paths';
import {parseStitchArguments} from './stitchArguments';

const USAGE = `Usage: npm run -s run-automation -- ACTION
  stitch --output-directory DIR [--projection planar|cylindrical|equirectangular] [--preset-id ID]
         [--deghost|--no-deghost] [--auto-crop|--no-auto-crop] [--poses-file FILE] FILE...
  get-setting KEY
  set-setting KEY VALUE
  get-export-presets`;

/** Skips the recovery of `launchApp`, which would remove the temporary files of a run beside this one. */
const openApp = async (overrides: Partial<Services> = {}): Promise<App> => {
  const files = createNodeFiles(DEV_DATA_DIRECTORY);
  const services = {
    ...createFakeServices(files),
    // Loading the state also stores it again, which could undo the change of another run.
    keyValueStorage: {...createFileStorage(files), setItem: async () => {}},
    ...overrides,
  };
  return {services, ...(await createStore(services))};
};

const runStitch = async (args: string[]): Promise<unknown> => {
  buildEngineIfStale();
  const engine = startEngineProcess(DEV_DATA_DIRECTORY);
  try {
    const app = await openApp({stitcher: createStitcher(engine)});
    // npm runs scripts from the project's root and names the caller's directory in INIT_CWD.
    const request = parseStitchArguments(args, uri =>
      path.resolve(process.env.INIT_CWD ?? '', convertToPath(app, uri)),
    );
    const task = startStitch(app, request, ({stage, fraction}) =>
      console.error(`${Math.round(fraction * 100)}% ${stage}`),
    );
    process.on('SIGINT', task.cancel).on('SIGTERM', task.cancel);
    const {skippedFiles, ...result} = await task.result;
    skippedFiles.forEach(({message}) => console.error(`Skipped ${message}`));
    return result;
  } finally {
    await engine.stop();
  }
};

const runAction = async ([action, ...args]: string[]): Promise<unknown> => {
  fs.mkdirSync(DEV_DATA_DIRECTORY, {recursive: true});
  if (action === 'stitch') {
    return runStitch(args);
  }
  if (action === 'get-setting' && args.length === 1) {
    return getSetting(await openApp(), args[0]);
  }
  if (action === 'set-setting' && args.length === 2) {
    const keyValueStorage = createFileStorage(
      createNodeFiles(DEV_DATA_DIRECTORY),
    );
    return setSetting(await openApp({keyValueStorage}), args[0], args[1]);
  }
  if (action === 'get-export-presets' && args.length === 0) {
    return getExportPresets(await openApp());
  }
  throw new AutomationError('invalidRequest', USAGE);
};

runAction(process.argv.slice(2)).then(
  result => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(
      error instanceof AutomationError ? error.detail : error.message,
    );
    console.log(
      JSON.stringify({
        error: {code: getErrorCode(error), message: error.message},
      }),
    );
    process.exitCode = 1;
  },
);

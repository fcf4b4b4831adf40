import path from 'node:path';
import {
  AutomationError,
  convertToAutomationError,
} from '../../automation/errors';
import {getExportPresets} from '../../automation/presets';
import {getSetting, setSetting} from '../../automation/settings';
import {startStitch} from '../../automation/stitch';
import {convertToPath} from '../../automation/stitchInput';
import type {Services} from '../../services/services';
import {createStitcher} from '../../services/stitcher';
import {createStore} from '../../store/createStore';
import type {App} from '../../store/launchApp';
import {createFakeServices} from '../fakes/fakeServices';
import {createFileStorage} from '../fakes/fileStorage';
import {createNodeFiles} from '../node/nodeFiles';
import {CALLER_DIRECTORY, DEV_DATA_DIRECTORY} from '../node/paths';
import type {EngineRun} from './engineRun';
import {registerStagingDirectory} from './runDirectory';
import {parseStitchArguments} from './stitchArguments';

const USAGE = `Usage: npm run -s run-automation -- ACTION
  stitch --output-directory DIR [--projection planar|cylindrical|equirectangular] [--preset-id ID]
         [--deghost|--no-deghost] [--auto-crop|--no-auto-crop] [--poses-file FILE] FILE...
  get-setting KEY
  set-setting KEY VALUE
  get-export-presets`;

const CANCEL_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];

const dataFiles = createNodeFiles(DEV_DATA_DIRECTORY);
const keyValueStorage = createFileStorage(dataFiles);

/** Skips the recovery of `launchApp`, which would remove the temporary files of a running preview. */
const openApp = async (overrides: Partial<Services> = {}): Promise<App> => {
  const services = {
    ...createFakeServices(dataFiles),
    // Loading the state also stores it again, which could undo the change of another run.
    keyValueStorage: {...keyValueStorage, setItem: async () => {}},
    ...overrides,
  };
  return {services, ...(await createStore(services))};
};

export const runStitchAction = async (
  {engine, directory}: EngineRun,
  args: string[],
): Promise<unknown> => {
  const app = await openApp({
    files: createNodeFiles(directory),
    stitcher: createStitcher(engine),
  });
  const request = parseStitchArguments(args, uri =>
    path.resolve(CALLER_DIRECTORY, convertToPath(app, uri)),
  );
  const stagingDirectory = await registerStagingDirectory(
    directory,
    request.outputDirectory,
  ).catch(error => {
    throw convertToAutomationError(app, error);
  });
  const task = startStitch(
    app,
    {...request, stagingDirectory},
    ({stage, fraction}) =>
      console.error(`${Math.round(fraction * 100)}% ${stage}`),
  );
  CANCEL_SIGNALS.forEach(signal => process.on(signal, task.cancel));
  const {skippedFiles, ...result} = await task.result;
  skippedFiles.forEach(({message}) => console.error(`Skipped ${message}`));
  return result;
};

export const runSettingsAction = async (
  action: string,
  args: string[],
): Promise<unknown> => {
  if (action === 'get-setting' && args.length === 1) {
    return getSetting(await openApp(), args[0]);
  }
  if (action === 'set-setting' && args.length === 2) {
    return setSetting(await openApp({keyValueStorage}), args[0], args[1]);
  }
  if (action === 'get-export-presets' && args.length === 0) {
    return getExportPresets(await openApp());
  }
  throw new AutomationError('invalidRequest', USAGE);
};

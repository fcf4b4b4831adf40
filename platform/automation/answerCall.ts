import {Platform} from 'react-native';
import {
  convertToAutomationError,
  translateMessage,
} from '../../automation/errors';
import {getExportPresets} from '../../automation/presets';
import {getSetting, setSetting} from '../../automation/settings';
import {startStitch, type StitchResult} from '../../automation/stitch';
import {AppError} from '../../domain/errors';
import {getFileName} from '../../domain/fileNames';
import {stageMessages} from '../../i18n/messages';
import type {AutomationCall} from '../../modules/cyclora-native/src';
import type {App} from '../../store/launchApp';
import {selectSetting} from '../../store/settings';
import {runWrite} from '../errors';
import {makeTemporaryDirectory} from '../files';
import {resolvePath} from '../paths';
import {
  parseStitchParameters,
  type CallRequest,
  type StitchChoices,
} from './callRequest';

/** Names files as the caller knows them, since their paths end with the call. */
const describeStitchResult = ({
  panoramas,
  unusedFramePaths,
  skippedFiles,
}: StitchResult) => ({
  panoramas: panoramas.map(({path, framePaths, ...panorama}) => ({
    ...panorama,
    name: getFileName(path),
    frameNames: framePaths.map(getFileName),
  })),
  unusedFrameNames: unusedFramePaths.map(getFileName),
  warnings: skippedFiles.map(({message}) => message),
});

/** Shortcuts takes the files themselves; an Android intent can only refer to them, in the photo library. */
const deliverFiles = async (
  {services}: App,
  paths: string[],
): Promise<string[]> =>
  Platform.OS === 'android'
    ? Promise.all(paths.map(services.photoLibrary.saveImage))
    : paths.map(resolvePath);

const answerStitch = async (
  app: App,
  call: AutomationCall,
  choices: StitchChoices,
): Promise<void> => {
  const directory = await makeTemporaryDirectory();
  try {
    const inputPaths = await runWrite(
      () => call.copyInputFiles(resolvePath(directory)),
      'fileNotFound',
    );
    const task = startStitch(
      app,
      {
        ...choices,
        files: inputPaths.map(uri => ({uri})),
        outputDirectory: directory,
      },
      ({fraction, stage}) =>
        call.reportProgress(
          fraction,
          translateMessage(app, stageMessages[stage]),
        ),
    );
    call.setCancelListener(task.cancel);
    const result = await task.result;
    const outputFiles = await deliverFiles(
      app,
      result.panoramas.map(({path}) => path),
    );
    call.succeed(JSON.stringify(describeStitchResult(result)), outputFiles);
  } finally {
    await app.services.files.remove(directory).catch(console.warn);
  }
};

const dispatchCall = async (app: App, call: AutomationCall): Promise<void> => {
  // Android can deliver a call that started while its copy of the setting was stale.
  if (
    app.services.device.automationAccess &&
    !selectSetting(app.store.getState(), 'automationEnabled')
  ) {
    throw new AppError('permissionDenied', 'automationEnabled is false');
  }
  const request: CallRequest = JSON.parse(call.requestJson);
  const succeed = (result: unknown): void =>
    call.succeed(JSON.stringify(result), []);
  switch (request.action) {
    case 'stitch':
      return answerStitch(app, call, parseStitchParameters(app, request));
    case 'getSetting':
      return succeed(getSetting(app, request.key ?? ''));
    case 'setSetting':
      return succeed(await setSetting(app, request.key ?? '', request.value));
    case 'getExportPresets':
      return succeed(getExportPresets(app));
  }
};

/** Runs the requested action and ends the call with its result or error. */
export const answerCall = async (
  app: App,
  call: AutomationCall,
): Promise<void> => {
  // iOS suspends the process soon after the call ends, which could be before the files are removed.
  const lock = app.services.backgroundTime.acquireLock();
  try {
    await dispatchCall(app, call);
  } catch (error) {
    const {code, message} = convertToAutomationError(app, error);
    call.fail(code, message);
  } finally {
    lock.remove();
  }
};

// Runs one automation action through the app's own code; see docs/automation.md.
import type {AutomationError} from '../../automation/errors';
import {getErrorCode} from '../../domain/errors';

/** The imports are late so that a stitch's engine loads its libraries while Node loads the app. */
const runAction = async ([action, ...args]: string[]): Promise<unknown> => {
  if (action !== 'stitch') {
    const {runSettingsAction} = await import('./actions');
    return runSettingsAction(action, args);
  }
  const {runWithEngine} = await import('./engineRun');
  return runWithEngine(async run => {
    const {runStitchAction} = await import('./actions');
    return runStitchAction(run, args);
  });
};

// A reader that closes the progress stream, such as `head`, must not crash the stitch.
process.stderr.on('error', () => {});

runAction(process.argv.slice(2)).then(
  result => console.log(JSON.stringify(result)),
  (error: Error & Partial<AutomationError>) => {
    console.error(error.detail ?? error.message);
    console.log(
      JSON.stringify({
        error: {code: getErrorCode(error), message: error.message},
      }),
    );
    process.exitCode = 1;
  },
);

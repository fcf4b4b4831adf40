import {parseArgs} from 'node:util';
import {string} from 'yup';
import {AutomationError} from '../../automation/errors';
import type {StitchRequest} from '../../automation/stitch';
import {PROJECTIONS} from '../../domain/panorama';
import {attachPoses} from './posesFile';

const OPTIONS = {
  'output-directory': {type: 'string'},
  projection: {type: 'string'},
  'preset-id': {type: 'string'},
  deghost: {type: 'boolean'},
  'no-deghost': {type: 'boolean'},
  'auto-crop': {type: 'boolean'},
  'no-auto-crop': {type: 'boolean'},
  'poses-file': {type: 'string'},
} as const;

/** Reads the pair `--NAME` and `--no-NAME`; undefined if neither is given. */
const parseSwitch = (
  name: string,
  isOn?: boolean,
  isOff?: boolean,
): boolean | undefined => {
  if (isOn && isOff) {
    throw new Error(`--${name} and --no-${name} exclude each other`);
  }
  return isOff ? false : isOn;
};

const parseRequest = (
  args: string[],
  resolvePath: (uri: string) => string,
): StitchRequest => {
  const {values, positionals} = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  const outputDirectory = string()
    .label('--output-directory')
    .required()
    .validateSync(values['output-directory']);
  const filePaths = positionals.map(resolvePath);
  const posesPath = values['poses-file'];
  return {
    files:
      posesPath === undefined
        ? filePaths.map(uri => ({uri}))
        : attachPoses(filePaths, resolvePath(posesPath)),
    outputDirectory: resolvePath(outputDirectory),
    projection: string()
      .label('--projection')
      .oneOf(PROJECTIONS)
      .validateSync(values.projection),
    presetId: values['preset-id'],
    deghost: parseSwitch('deghost', values.deghost, values['no-deghost']),
    autoCrop: parseSwitch(
      'auto-crop',
      values['auto-crop'],
      values['no-auto-crop'],
    ),
  };
};

/** `resolvePath` turns a path or URI as the user typed it into an absolute path. */
export const parseStitchArguments = (
  args: string[],
  resolvePath: (uri: string) => string,
): StitchRequest => {
  try {
    return parseRequest(args, resolvePath);
  } catch (error) {
    throw new AutomationError('invalidRequest', (error as Error).message);
  }
};

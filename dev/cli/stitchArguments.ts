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
    files: posesPath
      ? attachPoses(filePaths, resolvePath(posesPath))
      : filePaths.map(uri => ({uri})),
    outputDirectory: resolvePath(outputDirectory),
    projection: string()
      .label('--projection')
      .oneOf(PROJECTIONS)
      .validateSync(values.projection),
    presetId: values['preset-id'],
    deghost: values['no-deghost'] ? false : values.deghost,
    autoCrop: values['no-auto-crop'] ? false : values['auto-crop'],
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

import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {array, number, object, string} from 'yup';
import {AutomationError} from '../../automation/errors';
import type {StitchRequest} from '../../automation/stitch';
import type {InputFile} from '../../automation/stitchInput';
import {PROJECTIONS} from '../../domain/panorama';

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

const posesSchema = array(
  object({
    file: string().required(),
    targetId: string(),
    yaw: number().required(),
    pitch: number().required(),
    roll: number().required(),
  }),
).required();

/** Adds what the poses file says of each photo, which it names by file name. */
const attachPoses = (filePaths: string[], posesPath: string): InputFile[] => {
  const entries = posesSchema.validateSync(
    JSON.parse(fs.readFileSync(posesPath, 'utf8')),
  );
  const entriesByName = new Map(
    entries.map(entry => [path.basename(entry.file), entry]),
  );
  return filePaths.map(uri => {
    const entry = entriesByName.get(path.basename(uri));
    return entry
      ? {
          uri,
          targetId: entry.targetId,
          pose: {yawDeg: entry.yaw, pitchDeg: entry.pitch, rollDeg: entry.roll},
        }
      : {uri};
  });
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

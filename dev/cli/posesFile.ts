import fs from 'node:fs';
import path from 'node:path';
import {array, number, object, string} from 'yup';
import type {InputFile} from '../../automation/stitchInput';

const posesSchema = array(
  object({
    file: string().required(),
    targetId: string().nullable(),
    yaw: number().required(),
    pitch: number().required(),
    roll: number().required(),
  }),
)
  .required()
  .typeError('the content must be a list of poses');

/** Accepts either separator, and either spelling of an accent. */
const getNameKey = (filePath: string): string =>
  path.win32.basename(filePath).normalize();

/** Two photos of one name would get one pose and become a bracket. */
const checkNamesAreUnique = (names: string[]): void => {
  const repeatedName = names.find((name, index) => names.indexOf(name) < index);
  if (repeatedName) {
    throw new Error(`the file name "${repeatedName}" occurs more than once`);
  }
};

const matchPoses = (filePaths: string[], posesText: string): InputFile[] => {
  const entries = posesSchema.validateSync(JSON.parse(posesText));
  const entriesByName = new Map(
    entries.map(entry => [getNameKey(entry.file), entry]),
  );
  const posedNames = filePaths
    .map(getNameKey)
    .filter(name => entriesByName.has(name));
  if (posedNames.length === 0) {
    throw new Error('no entry names one of the photos');
  }
  checkNamesAreUnique(posedNames);
  checkNamesAreUnique(entries.map(({file}) => getNameKey(file)));
  return filePaths.map(uri => {
    const entry = entriesByName.get(getNameKey(uri));
    return entry
      ? {
          uri,
          targetId: entry.targetId || undefined,
          pose: {yawDeg: entry.yaw, pitchDeg: entry.pitch, rollDeg: entry.roll},
        }
      : {uri};
  });
};

/** Adds what the poses file says of each photo, which it names by file name. */
export const attachPoses = (
  filePaths: string[],
  posesPath: string,
): InputFile[] => {
  try {
    const decoder = new TextDecoder('utf-8', {fatal: true});
    return matchPoses(filePaths, decoder.decode(fs.readFileSync(posesPath)));
  } catch (error) {
    throw new Error(`--poses-file ${posesPath}: ${(error as Error).message}`);
  }
};

import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {BUILD_DIRECTORY} from '../../node/paths';

export const MODULE_DIRECTORY = 'modules/cyclora-native';

const MAX_OUTPUT_BYTES = 64 * 2 ** 20;
/** Directories that a phone build leaves in the source tree. */
const BUILD_OUTPUT_PATTERN = /(^|\/)(build|Pods|\.cxx|\.gradle)\//;

/** Resolves with the standard output; rejects with the standard error. */
export const runTool = async (
  command: string,
  toolArguments: string[],
  cwd?: string,
): Promise<string> =>
  (
    await promisify(execFile)(command, toolArguments, {
      cwd,
      maxBuffer: MAX_OUTPUT_BYTES,
    })
  ).stdout;

export const makeOutputDirectory = (name: string): string => {
  const directory = path.join(BUILD_DIRECTORY, 'phone-check', name);
  fs.rmSync(directory, {recursive: true, force: true});
  fs.mkdirSync(directory, {recursive: true});
  return directory;
};

/** Returns the sorted paths of the source files below `directories` that match `pattern`. */
export const listFiles = (directories: string[], pattern = /./): string[] =>
  directories
    .flatMap(directory =>
      fs
        .readdirSync(directory, {recursive: true, encoding: 'utf8'})
        .filter(
          entry => pattern.test(entry) && !BUILD_OUTPUT_PATTERN.test(entry),
        )
        .map(entry => path.join(directory, entry)),
    )
    .filter(filePath => fs.statSync(filePath).isFile())
    .sort();

export const readText = (filePath: string): string =>
  fs.readFileSync(filePath, 'utf8');

export const assertNoProblems = (summary: string, problems: string[]): void => {
  if (problems.length > 0) {
    throw new Error([`${summary}:`, ...problems].join('\n  '));
  }
};

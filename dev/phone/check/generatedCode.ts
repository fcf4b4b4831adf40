import fs from 'node:fs';
import path from 'node:path';
import {
  assertNoProblems,
  listFiles,
  makeOutputDirectory,
  MODULE_DIRECTORY,
  readText,
  runTool,
} from './support';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: {ios: object | null; android: object | null}} | undefined
  >;
}

export const checkNitrogen = async (): Promise<void> => {
  const outputDirectory = makeOutputDirectory('nitrogen');
  await runTool('nitrogen', [`--out=${outputDirectory}`], MODULE_DIRECTORY);
  const directories = [
    outputDirectory,
    `${MODULE_DIRECTORY}/nitrogen/generated`,
  ];
  const names = directories.flatMap(directory =>
    listFiles([directory]).map(file => path.relative(directory, file)),
  );
  assertNoProblems(
    'Generated files are stale; run "npm run nitrogen"',
    [...new Set(names)].filter(name => {
      const [expected, committed] = directories
        .map(directory => path.join(directory, name))
        .map(file => (fs.existsSync(file) ? readText(file) : null));
      return expected !== committed;
    }),
  );
};

const hasNativeCode = (packageName: string): boolean =>
  packageName !== 'react-native' &&
  fs
    .readdirSync(`node_modules/${packageName}`)
    .some(name => name.endsWith('.podspec'));

export const checkAutolinking = async (): Promise<void> => {
  const config: AutolinkingConfig = JSON.parse(
    await runTool('react-native', ['config']),
  );
  const packageNames = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  );
  assertNoProblems(
    'Native packages are not autolinked on both platforms',
    [...packageNames.filter(hasNativeCode), 'cyclora-native'].filter(name => {
      const platforms = config.dependencies[name]?.platforms;
      return !platforms?.ios || !platforms.android;
    }),
  );
};

export const checkCodegen = async (): Promise<void> => {
  const outputDirectory = makeOutputDirectory('codegen');
  await runTool('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
};

import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../node/paths';
import {
  assertNoProblems,
  makeOutputDirectory,
  readText,
  runTool,
} from './support';

const HERMES_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

/** `uilib-native` is not autolinked, so its JavaScript would fail on a phone. */
const UNSHIPPED_PATTERN =
  /^(dev|test|bench|node_modules\/(react-native-web|react-dom|uilib-native))\//;

const checkBundle = async (platform: 'ios' | 'android'): Promise<void> => {
  const bundlePath = path.join(makeOutputDirectory(platform), 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  await runTool('react-native', [
    'bundle',
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const {sources}: {sources: string[]} = JSON.parse(readText(sourceMapPath));
  assertNoProblems(
    `The ${platform} bundle holds code that must not ship`,
    sources
      .map(source => path.relative(PROJECT_DIRECTORY, source))
      .filter(source => UNSHIPPED_PATTERN.test(source)),
  );
  await runTool(HERMES_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
};

export const checkBundles = async (): Promise<void> => {
  await checkBundle('ios');
  await checkBundle('android');
};

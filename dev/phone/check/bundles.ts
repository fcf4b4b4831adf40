import path from 'node:path';
import {INDIRECT_PACKAGES, SHIPPED_PACKAGES} from '../../../licences/packages';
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

/** Captures the path of the innermost package, below the project's node_modules. */
const PACKAGE_PATTERN =
  /^node_modules\/((?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+)/;

/** Returns the paths of the bundle's sources. */
const checkBundle = async (platform: 'ios' | 'android'): Promise<string[]> => {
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
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  assertNoProblems(
    `The ${platform} bundle holds code that must not ship`,
    sourcePaths.filter(source => UNSHIPPED_PATTERN.test(source)),
  );
  await runTool(HERMES_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  return sourcePaths;
};

const checkNotices = (sourcePaths: string[]): void => {
  const bundledPackages = new Set(
    sourcePaths.flatMap(source => source.match(PACKAGE_PATTERN)?.[1] ?? []),
  );
  assertNoProblems('INDIRECT_PACKAGES in licences/packages.ts is stale', [
    ...[...bundledPackages]
      .filter(name => !SHIPPED_PACKAGES.includes(name))
      .map(name => `add ${name}`),
    ...INDIRECT_PACKAGES.filter(name => !bundledPackages.has(name)).map(
      name => `remove ${name}`,
    ),
  ]);
};

export const checkBundles = async (): Promise<void> => {
  checkNotices([
    ...(await checkBundle('ios')),
    ...(await checkBundle('android')),
  ]);
};

import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  assertNoProblems,
  listFiles,
  makeOutputDirectory,
  MODULE_DIRECTORY,
  readText,
  runTool,
} from './support';

const COMPILER = process.env.CYCLORA_CLANG ?? 'clang++';
/** For systems on which libc++ cannot be installed next to Ceres; see docs/phone-builds.md. */
const LIBCXX_INCLUDE_DIRECTORY = process.env.CYCLORA_LIBCXX_INCLUDE_DIRECTORY;
const GENERATED_DIRECTORY = `${MODULE_DIRECTORY}/nitrogen/generated/shared/c++`;
const APPLE_INTEGERS_PATH = path.resolve('dev/phone/check/apple_integers.hpp');
const PKG_CONFIG_NAMES = [
  'opencv4',
  'eigen3',
  'libraw_r',
  'lcms2',
  'libtiff-4',
  'libpng',
  'libjpeg',
  'libhwy',
];

const listFlags = async (outputDirectory: string): Promise<string[]> => {
  await runTool('cmake', [
    `-DINCLUDE_DIRECTORY=${outputDirectory}`,
    '-P',
    'dev/phone/binding/link_nitro_headers.cmake',
  ]);
  const libraryFlags = await runTool('pkg-config', [
    '--cflags-only-I',
    ...PKG_CONFIG_NAMES,
  ]);
  const systemDirectories = [
    ...libraryFlags
      .trim()
      .split(/\s+/)
      .map(flag => flag.slice('-I'.length)),
    outputDirectory,
    path.join(outputDirectory, 'NitroModules'),
    'node_modules/react-native/ReactCommon/jsi',
    GENERATED_DIRECTORY,
  ];
  return [
    ...['-std=c++20', '-Wall', '-Wextra', '-Wno-missing-field-initializers'],
    ...(LIBCXX_INCLUDE_DIRECTORY
      ? ['-nostdinc++', `-isystem${LIBCXX_INCLUDE_DIRECTORY}`]
      : ['-stdlib=libc++']),
    ...[
      '-Iengine',
      `-I${MODULE_DIRECTORY}/cpp/binding`,
      `-I${MODULE_DIRECTORY}/cpp/codecs`,
    ],
    ...systemDirectories.map(directory => `-isystem${directory}`),
  ];
};

/** Returns a file that includes all of `sourcePaths`, so that their common headers are parsed once. */
const writeUnitySource = (
  outputDirectory: string,
  sourcePaths: string[],
): string => {
  const unityPath = path.join(outputDirectory, 'generated.cpp');
  fs.writeFileSync(
    unityPath,
    sourcePaths.map(source => `#include "${path.resolve(source)}"\n`).join(''),
  );
  return unityPath;
};

/** On iOS the binding compiles in a pod, which has the engine's headers but not those of its libraries. */
const checkBindingIncludes = async (flags: string[]): Promise<void> => {
  const dependencies = await runTool(COMPILER, [
    ...flags,
    '-M',
    ...listFiles([`${MODULE_DIRECTORY}/cpp/binding`], /\.cpp$/),
  ]);
  assertNoProblems(
    'The binding includes headers that its pod lacks',
    dependencies.match(/\S*(opencv2\/core|nlohmann\/json\w*)\.hpp/g) ?? [],
  );
};

/** Parses the binding and the engine with the compiler and the standard library that both phones use. */
export const checkCpp = async (): Promise<void> => {
  const outputDirectory = makeOutputDirectory('cpp');
  const flags = await listFlags(outputDirectory);
  await checkBindingIncludes(flags);
  // Parsing this header is most of the time of most files.
  const headerPath = path.join(outputDirectory, 'opencv.hpp');
  fs.writeFileSync(
    headerPath,
    `#include "${APPLE_INTEGERS_PATH}"\n#include <opencv2/core.hpp>\n`,
  );
  await runTool(COMPILER, [
    ...flags,
    '-fpch-instantiate-templates',
    headerPath,
    '-o',
    `${headerPath}.pch`,
  ]);

  const pendingPaths = [
    writeUnitySource(
      outputDirectory,
      listFiles([GENERATED_DIRECTORY], /\.cpp$/),
    ),
    ...listFiles(
      [`${MODULE_DIRECTORY}/cpp`, `${MODULE_DIRECTORY}/ios`],
      /\.cpp$/,
    ),
    ...listFiles(['engine'], /^(?!tests\/).*\.cpp$/),
  ];
  const problems: string[] = [];
  const checkPendingFiles = async (): Promise<void> => {
    for (let source = pendingPaths.pop(); source; source = pendingPaths.pop()) {
      const headerFlags = source.startsWith('engine/')
        ? ['-include-pch', `${headerPath}.pch`]
        : ['-include', APPLE_INTEGERS_PATH];
      await runTool(COMPILER, [
        ...flags,
        ...headerFlags,
        '-fsyntax-only',
        source,
      ]).catch(error => problems.push(error.stderr));
    }
  };
  const jobCount = Number(
    process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? os.availableParallelism(),
  );
  await Promise.all(Array.from({length: jobCount}, checkPendingFiles));
  assertNoProblems('clang reports errors with libc++', problems);
};

/** The vcpkg port of each package that engine/CMakeLists.txt finds; null if the toolchain provides it. */
const VCPKG_PORTS: Record<string, string | null> = {
  Ceres: 'ceres',
  hwy: 'highway',
  JPEG: 'libjpeg-turbo',
  LibRaw: 'libraw',
  LittleCms: 'lcms',
  nlohmann_json: 'nlohmann-json',
  OpenCV: 'opencv4',
  PkgConfig: null,
  PNG: 'libpng',
  pugixml: 'pugixml',
  Threads: null,
  TIFF: 'tiff',
  ZLIB: 'zlib',
};

export const checkVcpkgManifest = (): void => {
  const {dependencies}: {dependencies: (string | {name: string})[]} =
    JSON.parse(readText(`${MODULE_DIRECTORY}/vcpkg/vcpkg.json`));
  const ports = dependencies.map(entry =>
    typeof entry === 'string' ? entry : entry.name,
  );
  const calls = readText('engine/CMakeLists.txt').matchAll(
    /^(?:find_package|pkg_check_modules)\((\w+)/gm,
  );
  assertNoProblems(
    'The engine finds packages that vcpkg.json or VCPKG_PORTS lacks',
    [...calls]
      .map(([, name]) => name)
      .filter(
        name =>
          VCPKG_PORTS[name] !== null && !ports.includes(VCPKG_PORTS[name]),
      ),
  );
};

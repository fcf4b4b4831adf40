export interface NativeWork {
  name: string;
  /** An SPDX identifier, where the licence has one. */
  licence: string;
  /** Files of `texts/`, without their extension. */
  textNames: string[];
  /** Present if the licence requires telling users where the source code is. */
  sourceUrl?: string;
}

const defineWork = (
  name: string,
  licence: string,
  ...textNames: string[]
): NativeWork => ({name, licence, textNames});

const defineApacheWork = (name: string): NativeWork =>
  defineWork(name, 'Apache-2.0', 'apache-2.0');

/** modules/cyclora-native/vcpkg/vcpkg.json, and what its ports link. */
const ENGINE_WORKS = [
  ...['cpu_features', 'Highway', 'OpenCV'].map(defineApacheWork),
  defineWork('Ceres Solver', 'BSD-3-Clause', 'ceres'),
  {
    ...defineWork('Eigen', 'MPL-2.0', 'mpl-2.0'),
    sourceUrl: 'https://gitlab.com/libeigen/eigen',
  },
  defineWork('JasPer', 'JasPer-2.0', 'jasper'),
  defineWork('JSON for Modern C++', 'MIT', 'nlohmann-json'),
  defineWork('libjpeg-turbo', 'BSD-3-Clause AND IJG', 'libjpeg-turbo'),
  defineWork('libpng', 'libpng-2.0', 'libpng'),
  {
    ...defineWork('LibRaw', 'CDDL-1.0', 'libraw', 'cddl-1.0'),
    sourceUrl: 'https://github.com/LibRaw/LibRaw',
  },
  defineWork('LibTIFF', 'libtiff', 'libtiff'),
  defineWork('Little CMS', 'MIT', 'little-cms'),
  defineWork('pugixml', 'MIT', 'pugixml'),
  defineWork('zlib', 'Zlib', 'zlib'),
];

/** React Native's third-party-podspecs/ and ReactAndroid/build.gradle.kts. */
const REACT_NATIVE_WORKS = [
  ...['fbjni', 'Folly', 'OkHttp and Okio', 'SoLoader'].map(defineApacheWork),
  defineWork('Boost', 'BSL-1.0', 'bsl-1.0'),
  defineWork('double-conversion', 'BSD-3-Clause', 'double-conversion'),
  defineWork('fast_float', 'BSL-1.0', 'bsl-1.0'),
  defineWork('fmt', 'MIT', 'fmt'),
  defineWork('Fresco', 'MIT', 'meta-mit'),
  defineWork('glog', 'BSD-3-Clause', 'glog'),
  defineWork('Hermes', 'MIT', 'meta-mit'),
  defineWork('SocketRocket', 'BSD-3-Clause', 'socket-rocket'),
];

/** The contents of React Native Skia's prebuilt archives, besides libjpeg-turbo, libpng and zlib. */
const SKIA_WORKS = [
  ...['piex', 'Wuffs'].map(defineApacheWork),
  defineWork('Adobe DNG SDK', 'DNG SDK License', 'dng-sdk'),
  defineWork('css-color-parser', 'MIT', 'css-color-parser'),
  defineWork('Expat', 'MIT', 'expat'),
  defineWork('FreeType', 'FTL', 'freetype'),
  defineWork('HarfBuzz', 'MIT-Modern-Variant', 'harfbuzz'),
  defineWork('ICU', 'Unicode-3.0', 'icu'),
  defineWork('libgrapheme', 'ISC', 'libgrapheme'),
  defineWork('libwebp', 'BSD-3-Clause', 'libwebp'),
  defineWork('Skia', 'BSD-3-Clause', 'skia'),
];

/** What the Gradle files and podspecs of the other native packages declare. */
const PLATFORM_WORKS = [
  ...[
    'AHBottomNavigation',
    'AndroidX',
    'BlurView',
    'EventBus',
    'FloatingActionButton',
    'Guava',
    'Kotlin',
    'Material Components',
    'ReflowAnimator',
  ].map(defineApacheWork),
  defineWork('Apache Commons Lang', 'Apache-2.0', 'commons-lang', 'apache-2.0'),
  defineWork('HMSegmentedControl', 'MIT', 'hm-segmented-control'),
  defineWork('libyuv', 'BSD-3-Clause', 'libyuv'),
];

/** The shipped work that is no npm package. */
export const NATIVE_WORKS: NativeWork[] = [
  ...ENGINE_WORKS,
  ...REACT_NATIVE_WORKS,
  ...SKIA_WORKS,
  ...PLATFORM_WORKS,
];

/** Libraries that only work on a phone; `platform/` wraps each in a service. */
const NATIVE_ONLY_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-camera-roll/*',
  '@sayem314/*',
  'react-native-background-timer',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-navigation',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-vision-camera*',
];

const UI_LIBRARIES = ['react-native', 'react-native-*', '@shopify/*'];
const UI_DIRECTORIES = ['views', 'components', 'helpers'];
const PHONE_DIRECTORIES = ['platform', 'modules'];

/** Forbids `files` to import `libraries`, the top-level `directories`, and anything that is not shipped. */
const restrictImports = (files, directories, libraries) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...directories, 'dev', 'test', 'bench'].flatMap(name =>
              ['./', '../', '../../', '../../../'].map(
                prefix => `${prefix}${name}/*`,
              ),
            ),
            message:
              'Imports run views → store → services → domain; see docs/architecture.md.',
          },
          {
            group: [...libraries, 'node:*', 'react-dom', 'react-native-web'],
            allowTypeImports: true,
          },
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'build/', 'generated/', 'ios/', '.dev-data/'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['dev/**', 'bench/**'], env: {browser: true, node: true}},
    restrictImports(['index.ts', 'platform/**', 'modules/**'], [], []),
    restrictImports(['views/**'], PHONE_DIRECTORIES, NATIVE_ONLY_LIBRARIES),
    restrictImports(
      ['components/**', 'helpers/**'],
      [...PHONE_DIRECTORIES, 'views'],
      NATIVE_ONLY_LIBRARIES,
    ),
    restrictImports(
      ['store/**', 'automation/**'],
      [...PHONE_DIRECTORIES, ...UI_DIRECTORIES],
      [...NATIVE_ONLY_LIBRARIES, ...UI_LIBRARIES],
    ),
    restrictImports(
      ['services/**', 'i18n/**'],
      [...PHONE_DIRECTORIES, ...UI_DIRECTORIES, 'store', 'automation'],
      [...NATIVE_ONLY_LIBRARIES, ...UI_LIBRARIES],
    ),
    restrictImports(
      ['domain/**'],
      [
        ...PHONE_DIRECTORIES,
        ...UI_DIRECTORIES,
        'store',
        'automation',
        'services',
        'i18n',
      ],
      [...NATIVE_ONLY_LIBRARIES, ...UI_LIBRARIES, 'react'],
    ),
  ],
};

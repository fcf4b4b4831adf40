import fs from 'node:fs';
import {parseStitchArguments} from '../../dev/cli/stitchArguments';

const parseArguments = text =>
  parseStitchArguments(text.split(' '), uri => `/photos/${uri}`);

const parseWithPoses = (posesText, fileNames = 'a.jpg b.jpg') => {
  jest.spyOn(fs, 'readFileSync').mockReturnValueOnce(Buffer.from(posesText));
  return parseArguments(
    `--output-directory out --poses-file poses.json ${fileNames}`,
  );
};

const buildPosesText = (...fileNames) =>
  JSON.stringify(
    fileNames.map(file => ({file, targetId: '7', yaw: 30, pitch: 5, roll: -1})),
  );

afterEach(() => jest.restoreAllMocks());

test('each option reaches the request', () => {
  expect(
    parseArguments(
      '--output-directory out --projection planar --preset-id png --no-deghost --auto-crop a.jpg',
    ),
  ).toEqual({
    files: [{uri: '/photos/a.jpg'}],
    outputDirectory: '/photos/out',
    projection: 'planar',
    presetId: 'png',
    deghost: false,
    autoCrop: true,
  });
});

test('the poses file applies to the photos that it names', () => {
  const {files} = parseWithPoses(buildPosesText('b.jpg'));

  expect(files).toEqual([
    {uri: '/photos/a.jpg'},
    {
      uri: '/photos/b.jpg',
      targetId: '7',
      pose: {yawDeg: 30, pitchDeg: 5, rollDeg: -1},
    },
  ]);
});

test.each([
  ['a.jpg', '--output-directory'],
  ['--output-directory out --projection flat a.jpg', '--projection'],
  ['--output-directory out --fast a.jpg', '--fast'],
  ['--output-directory out --poses-file missing.json a.jpg', 'missing.json'],
  ['--output-directory out --deghost --no-deghost', '--no-deghost'],
  ['--output-directory out --poses-file= a.jpg', '--poses-file'],
])('"%s" is refused with a message that names %s', (text, expectedName) => {
  expect(() => parseArguments(text)).toThrow(
    expect.objectContaining({
      code: 'invalidRequest',
      message: expect.stringContaining(expectedName),
    }),
  );
});

test.each([
  ['a byte order mark', `\uFEFF${buildPosesText('a.jpg')}`],
  ['Windows paths', buildPosesText('C:\\frames\\a.jpg')],
])('a poses file with %s is read', (_description, posesText) => {
  expect(parseWithPoses(posesText).files[0].pose.yawDeg).toBe(30);
});

test.each([
  ['names none of the photos', ['c.jpg'], 'a.jpg b.jpg', 'no entry'],
  ['names a photo twice', ['a.jpg', 'a.jpg'], 'a.jpg b.jpg', '"a.jpg"'],
  ['has one name for two photos', ['a.jpg'], '1/a.jpg 2/a.jpg', '"a.jpg"'],
])(
  'a poses file that %s is refused',
  (_description, posedNames, fileNames, expectedText) => {
    expect(() =>
      parseWithPoses(buildPosesText(...posedNames), fileNames),
    ).toThrow(expectedText);
  },
);

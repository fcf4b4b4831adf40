import fs from 'node:fs';
import {parseStitchArguments} from '../../dev/cli/stitchArguments';

const parseArguments = text =>
  parseStitchArguments(text.split(' '), uri => `/photos/${uri}`);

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
  jest
    .spyOn(fs, 'readFileSync')
    .mockReturnValueOnce(
      JSON.stringify([
        {file: 'b.jpg', targetId: '7', yaw: 30, pitch: 5, roll: -1},
      ]),
    );

  const {files} = parseArguments(
    '--output-directory out --poses-file poses.json a.jpg b.jpg',
  );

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
])('"%s" is refused with a message that names %s', (text, expectedName) => {
  expect(() => parseArguments(text)).toThrow(
    expect.objectContaining({
      code: 'invalidRequest',
      message: expect.stringContaining(expectedName),
    }),
  );
});

import fc from 'fast-check';
import {buildFileName} from '../../domain/fileNames';

test.each([
  ['Harbour at 5.30', 'Harbour at 5.30.jpg'],
  ['Café 100% 山 🌄', 'Café 100% 山 🌄.jpg'],
  ['North/South: day 2', 'North-South- day 2.jpg'],
  ['.hidden', 'hidden.jpg'],
  ['..', 'panorama.jpg'],
  ['Lake.JPEG', 'Lake.jpg'],
])('the file of "%s" is named "%s"', (name, expectedFileName) => {
  expect(buildFileName(name, 'jpg')).toBe(expectedFileName);
});

test('a long name fits into 255 bytes and ends in a whole character', () => {
  const fileName = buildFileName(`a${'🌄'.repeat(200)}`, 'heic');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/🌄\.heic$/u);
});

test('any name gives one visible path segment', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), name => {
      expect(buildFileName(name, 'jpg')).toMatch(/^[^./\0][^/\0]*\.jpg$/);
    }),
  );
});

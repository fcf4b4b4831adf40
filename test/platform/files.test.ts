import {switchToAndroid} from './support/mockLibraries';
import fc from 'fast-check';
import {
  getFreeDiskStorage,
  getFreeDiskStorageOld,
} from 'react-native-device-info';
import {files, prepareDataDirectory} from '../../platform/files';
import {convertUriToPath, DATA_DIRECTORY} from '../../platform/paths';
import {blobUtilMock, resetSandbox} from './support/blobUtilMock';

beforeEach(async () => {
  resetSandbox();
  await prepareDataDirectory();
});

test('the data directory is excluded from iCloud backup', () => {
  expect(blobUtilMock.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    DATA_DIRECTORY,
  );
});

test('writeText replaces a file and leaves no partial one', async () => {
  await files.writeText('project.json', 'first');

  await files.writeText('project.json', 'zweite Größe');

  expect(await files.readText('project.json')).toBe('zweite Größe');
  expect(await files.listDirectory('temporary')).toEqual([]);
});

test('a write to a full disk rejects with notEnoughStorage and keeps the old text', async () => {
  await files.writeText('project.json', 'first');
  blobUtilMock.fs.writeFile.mockRejectedValueOnce(
    new Error('Kein Speicherplatz'),
  );
  getFreeDiskStorage.mockResolvedValueOnce(0);

  await expect(files.writeText('project.json', 'second')).rejects.toMatchObject(
    {code: 'notEnoughStorage'},
  );
  expect(await files.readText('project.json')).toBe('first');
});

test('a write into a missing directory rejects with writeFailed and leaves no partial file', async () => {
  await expect(files.writeText('missing/a.json', '')).rejects.toMatchObject({
    code: 'writeFailed',
  });
  expect(await files.listDirectory('temporary')).toEqual([]);
});

test('reading a missing file rejects with fileNotFound', async () => {
  await expect(files.readText('missing.json')).rejects.toMatchObject({
    code: 'fileNotFound',
  });
});

test('makeDirectory accepts an existing directory', async () => {
  await Promise.all([files.makeDirectory('a/b'), files.makeDirectory('a/b')]);

  expect(await files.listDirectory('a')).toEqual(['b']);
});

test('a missing path is empty, and removing it is no error', async () => {
  await files.remove('missing');

  expect(await files.listDirectory('missing')).toEqual([]);
  expect(await files.getSizeBytes('missing')).toBe(0);
});

test('getSizeBytes sums the files of nested directories', async () => {
  await files.makeDirectory('a/b');
  await files.writeText('a/one', '123');
  await files.writeText('a/b/two', '4567');

  expect(await files.getSizeBytes('a')).toBe(7);
});

test('a URI holds only characters that both systems parse, and decodes to its path', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), name => {
      const uri = files.getUri(`frames/${name}`);

      expect(uri).toMatch(/^file:\/\/\/[\w./()%-]+$/);
      expect(convertUriToPath(uri)).toBe(`${DATA_DIRECTORY}/frames/${name}`);
    }),
  );
});

test("free space on Android is that of the app's own partition", async () => {
  switchToAndroid();

  expect(await files.getFreeBytes()).toBe(await getFreeDiskStorageOld());
});

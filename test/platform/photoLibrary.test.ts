import {switchToAndroid} from './support/mockLibraries';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import {files} from '../../platform/files';
import {DATA_DIRECTORY} from '../../platform/paths';
import {photoLibrary} from '../../platform/photoLibrary';
import {
  blobUtilMock,
  resetSandbox,
  writeCacheFile,
} from './support/blobUtilMock';
import {hybridObjects} from './support/nitroMock';

const buildAsset = (cacheName, fileName = cacheName) => ({
  uri: pathToFileURL(writeCacheFile(cacheName, fileName)).href,
  fileName,
});

beforeEach(resetSandbox);

test('picked photos move to the temporary directory, in order and with their names', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      buildAsset('1.jpg', 'IMG_1.HEIC'),
      buildAsset('2.jpg', 'IMG_2.HEIC'),
    ],
  });

  const picked = await photoLibrary.pickPhotos();

  expect(picked.map(({name}) => name)).toEqual(['IMG_1.HEIC', 'IMG_2.HEIC']);
  expect(picked[1].path).toMatch(/^temporary\//);
  expect(await files.readText(picked[1].path)).toBe('IMG_2.HEIC');
});

test('the picker is asked for unchanged bytes, without a limit', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await photoLibrary.pickPhotos();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 0,
    assetRepresentationMode: 'current',
    quality: 1,
  });
});

test('a cancelled picker gives nothing', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await photoLibrary.pickPhoto()).toBeNull();
});

test('a video with an unusual name keeps its extension', async () => {
  launchImageLibrary.mockResolvedValue({assets: [buildAsset('全景 100%.MOV')]});

  expect((await photoLibrary.pickVideo()).path).toMatch(/\.MOV$/);
});

test("the picker's permission error is permissionDenied", async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

  await expect(photoLibrary.pickVideo()).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test("the Android picker's extra copies are removed, and other cache files stay", async () => {
  switchToAndroid();
  writeCacheFile('rn_image_picker_lib_temp_1.mp4');
  writeCacheFile('other');
  launchImageLibrary.mockResolvedValue({
    assets: [buildAsset('rn_image_picker_lib_temp_2.mp4')],
  });

  await photoLibrary.pickVideo();

  expect(fs.readdirSync(blobUtilMock.fs.dirs.CacheDir)).toEqual(['other']);
});

test('Android imports originals, after asking for their location', async () => {
  switchToAndroid();
  hybridObjects.OriginalPhotoPicker.pickPhotos.mockImplementation(
    async directory => {
      fs.writeFileSync(`${directory}/copy`, 'with GPS');
      return [{path: `${directory}/copy`, name: 'PXL_1.jpg'}];
    },
  );

  const [{path}] = await photoLibrary.pickPhotos();

  expect(request).toHaveBeenCalledWith(
    PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION,
  );
  expect(await files.readText(path)).toBe('with GPS');
});

test("saveImage passes the file's URI and returns the asset's", async () => {
  const assetId = await photoLibrary.saveImage('temporary/Lake view.tif');

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
    `file://${DATA_DIRECTORY}/temporary/Lake%20view.tif`,
    {type: 'photo'},
  );
  expect(assetId).toBe('content://media/1');
});

import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {nanoid} from '@reduxjs/toolkit';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  launchImageLibrary,
  type Asset,
  type MediaType,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import {AppError} from '../domain/errors';
import {createOriginalPhotoPicker} from '../modules/cyclora-native/src';
import {TEMPORARY_DIRECTORY} from '../services/files';
import type {PhotoLibrary, PickedFile} from '../services/photoLibrary';
import {runWrite} from './errors';
import {files} from './files';
import {convertPathToUri, convertUriToPath, resolvePath} from './paths';
import {ANDROID_10_API_LEVEL} from './permissions';

const UNLIMITED_SELECTION = 0;
const PICKER_CACHE_PREFIX = 'rn_image_picker_lib_temp_';

/** Keeps the extension, by which iOS recognises a video. */
const moveToTemporaryDirectory = async (
  sourcePath: string,
  name: string,
): Promise<PickedFile> => {
  const extension = sourcePath.match(/\.\w+$/)?.[0] ?? '';
  const path = `${TEMPORARY_DIRECTORY}/${nanoid()}${extension}`;
  await files.move(sourcePath, path);
  return {path, name};
};

const takeAsset = async ({uri, fileName = ''}: Asset): Promise<PickedFile> => {
  if (!uri) {
    throw new AppError(
      'fileNotFound',
      `the picker returned no file for "${fileName}"`,
    );
  }
  return moveToTemporaryDirectory(convertUriToPath(uri), fileName);
};

/** On Android the picker writes up to three copies of a file and returns one. */
const removePickerCopies = async (): Promise<void> => {
  const {CacheDir} = ReactNativeBlobUtil.fs.dirs;
  const names = await files.listDirectory(CacheDir);
  await Promise.all(
    names
      .filter(name => name.startsWith(PICKER_CACHE_PREFIX))
      .map(name => files.remove(`${CacheDir}/${name}`)),
  );
};

const pickWithSystemPicker = async (
  mediaType: MediaType,
  selectionLimit: number,
): Promise<PickedFile[]> => {
  await files.makeDirectory(TEMPORARY_DIRECTORY);
  try {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType,
      selectionLimit,
      // Any other values make the library re-encode the file and drop its metadata.
      assetRepresentationMode: 'current',
      quality: 1,
    });
    if (errorCode) {
      throw new AppError(
        errorCode === 'permission' ? 'permissionDenied' : 'internal',
        errorMessage ?? errorCode,
      );
    }
    return await Promise.all(assets.map(takeAsset));
  } finally {
    await removePickerCopies();
  }
};

const pickAndroidOriginals = async (): Promise<PickedFile[]> => {
  if (Number(Platform.Version) >= ANDROID_10_API_LEVEL) {
    // After a refusal the photos still arrive, without GPS.
    await request(PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION);
  }
  await files.makeDirectory(TEMPORARY_DIRECTORY);
  const copies = await runWrite(() =>
    createOriginalPhotoPicker().pickPhotos(resolvePath(TEMPORARY_DIRECTORY)),
  );
  return Promise.all(
    copies.map(({path, name}) => moveToTemporaryDirectory(path, name)),
  );
};

const pickOneFile = async (mediaType: MediaType): Promise<PickedFile | null> =>
  (await pickWithSystemPicker(mediaType, 1))[0] ?? null;

export const photoLibrary: PhotoLibrary = {
  pickPhotos: () =>
    Platform.OS === 'android'
      ? pickAndroidOriginals()
      : pickWithSystemPicker('photo', UNLIMITED_SELECTION),
  pickPhoto: () => pickOneFile('photo'),
  pickVideo: () => pickOneFile('video'),
  saveImage: async path => {
    const {node} = await runWrite(() =>
      CameraRoll.saveAsset(convertPathToUri(path), {type: 'photo'}),
    );
    return node.image.uri;
  },
};

import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {
  addToCache,
  MAX_CACHE_BYTES,
  MAX_CACHED_PANORAMA_COUNT,
} from '../../domain/viewer/libraryPanorama';
import {
  openLibraryFile,
  reopenLibraryPanorama,
} from '../../store/viewer/libraryPanoramas';
import {selectLibraryPanoramas} from '../../store/viewer/slice';
import {launchTestApp} from '../support/testApp';

const openPhoto = async ({store, services: {photoLibrary}}, name) => {
  await photoLibrary.selectFiles({[name]: encodeFakeImage()});
  return store.dispatch(
    openLibraryFile(await photoLibrary.pickPhoto(), () => {}),
  ).result;
};
const listNames = ({store}) =>
  selectLibraryPanoramas(store.getState()).map(({name}) => name);
const listCachedIds = ({services}) =>
  services.files.listDirectory('viewer-cache');
const relaunch = async ({persistor, services}) => {
  await persistor.flush();
  return launchTestApp(services);
};

test('an opened photo is still there after a relaunch', async () => {
  const app = await launchTestApp();
  await openPhoto(app, 'Lake.jpg');

  expect(listNames(await relaunch(app))).toEqual(['Lake.jpg']);
});

test('the files of the oldest photo go when the cache is full', async () => {
  const app = await launchTestApp();
  const oldestId = await openPhoto(app, 'Oldest.jpg');

  for (let index = 0; index < MAX_CACHED_PANORAMA_COUNT; index++) {
    await openPhoto(app, `${index}.jpg`);
  }

  expect(await listCachedIds(app)).toHaveLength(MAX_CACHED_PANORAMA_COUNT);
  expect(await listCachedIds(app)).not.toContain(oldestId);
});

test('a photo that is opened again becomes the most recent', async () => {
  const app = await launchTestApp();
  const id = await openPhoto(app, 'Lake.jpg');
  await openPhoto(app, 'Ridge.jpg');

  await app.store.dispatch(reopenLibraryPanorama(id));

  expect(listNames(app)).toEqual(['Lake.jpg', 'Ridge.jpg']);
});

test('a photo larger than the whole cache stays alone', () => {
  const huge = {name: 'Huge.tif', sizeBytes: 2 * MAX_CACHE_BYTES};

  expect(addToCache([{name: 'Lake.jpg', sizeBytes: 10}], huge)).toEqual([huge]);
});

test('the same photo opened twice is kept once', async () => {
  const app = await launchTestApp();
  await openPhoto(app, 'Lake.jpg');

  const id = await openPhoto(app, 'Lake.jpg');

  expect(await listCachedIds(app)).toEqual([id]);
});

test('the launch removes the files of a preparation that was killed', async () => {
  const app = await launchTestApp();
  await app.services.files.writeText('viewer-cache/killed/tiles/base.jpg', '');

  expect(await listCachedIds(await relaunch(app))).toEqual([]);
});

test('the launch forgets a photo whose files are gone', async () => {
  const app = await launchTestApp();
  await openPhoto(app, 'Lake.jpg');
  await app.services.files.remove('viewer-cache');

  expect(listNames(await relaunch(app))).toEqual([]);
});

test('damaged entries in the stored list are dropped', async () => {
  const {services} = await launchTestApp();
  const entries = JSON.stringify([null, {id: 'a', name: 7}]);
  await services.keyValueStorage.setItem(
    'persist:libraryPanoramas',
    JSON.stringify({entries}),
  );

  expect(listNames(await launchTestApp(services))).toEqual([]);
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {openLibraryFile} from '../../store/viewer/libraryPanoramas';
import {importTestProject, listFilePaths} from '../support/projects';
import {pressControl, renderScreen} from '../support/renderScreen';
import {launchTestApp} from '../support/testApp';

const renderDenied = async () => {
  const app = await launchTestApp();
  app.services.permissions.statuses.photos = 'denied';
  return renderScreen('viewerHome', {}, app);
};

test('the empty start screen offers the library and a capture', async () => {
  await renderScreen('viewerHome');

  expect(screen.getByLabelText('Open from library')).toBeOnTheScreen();
  expect(screen.getByLabelText('Capture a panorama')).toBeOnTheScreen();
});

test('a picked photo opens in the viewer, once for a double tap', async () => {
  const {services, navigator} = await renderScreen('viewerHome');
  await services.photoLibrary.selectFiles({'Lake.jpg': encodeFakeImage()});
  const pickPhoto = jest.spyOn(services.photoLibrary, 'pickPhoto');

  await act(async () => {
    fireEvent.press(screen.getByLabelText('Open from library'));
    fireEvent.press(screen.getByLabelText('Open from library'));
  });

  expect(pickPhoto).toHaveBeenCalledTimes(1);
  expect(navigator.push).toHaveBeenCalledWith({
    name: 'tabViewer',
    params: {
      source: expect.objectContaining({kind: 'library', name: 'Lake.jpg'}),
    },
  });
});

test('a stitched panorama is listed and opens', async () => {
  const project = await importTestProject();
  await project.stitch();
  const {navigator} = await renderScreen('viewerHome', {}, project.app);

  await pressControl(project.getDocument().project.name);

  expect(navigator.push.mock.calls[0][0].params.source).toMatchObject({
    kind: 'project',
    projectId: project.projectId,
  });
});

test('clearing the library photos removes their copies', async () => {
  const app = await launchTestApp();
  const {photoLibrary} = app.services;
  await photoLibrary.selectFiles({'Lake.jpg': encodeFakeImage()});
  await app.store.dispatch(
    openLibraryFile(await photoLibrary.pickPhoto(), () => {}),
  ).result;
  await renderScreen('viewerHome', {}, app);

  await pressControl('Clear library photos from Recent');

  expect(screen.queryByLabelText('Lake.jpg')).toBeNull();
  expect(listFilePaths(app.services, 'viewer-cache')).toEqual([]);
});

test('denied photo access is explained, with a link to the system settings', async () => {
  const {services} = await renderDenied();

  await pressControl('Open Settings');

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('access granted in the system settings takes effect on return', async () => {
  const {services} = await renderDenied();

  await act(async () => services.appLifecycle.setInForeground(false));
  services.permissions.statuses.photos = 'limited';
  await act(async () => services.appLifecycle.setInForeground(true));

  expect(screen.getByLabelText('Open from library')).toBeOnTheScreen();
});

import {act, screen} from '@testing-library/react-native';
import {updateProject} from '../../store/projects/documents';
import {setFramesExcluded} from '../../store/projects/management';
import {progressChanged} from '../../store/stitching/slice';
import {arrangeGroups, listRequests} from '../support/projects';
import {pressControl} from '../support/renderScreen';
import {renderDetail} from './support/detailScreen';

const holdRender = ({services}) =>
  services.stitcher.holdRequests('renderPanorama');

describe('during the stitch', () => {
  test('the forming panorama, the stage and the time left are shown', async () => {
    const {store, projectId} = await renderDetail(holdRender);
    await pressControl('Stitch');

    await act(async () =>
      store.dispatch(progressChanged({projectId, remainingMs: 38_000})),
    );

    expect(screen.getByLabelText('The panorama so far')).toBeOnTheScreen();
    expect(
      screen.getByRole('progressbar', {name: 'Blending'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('About 40 seconds left')).toBeOnTheScreen();
  });

  test('Cancel stops it only after confirmation', async () => {
    const {services} = await renderDetail(holdRender);
    await pressControl('Stitch');

    await pressControl('Cancel');
    expect(listRequests(services, 'renderPanorama')).toMatchObject([
      {state: 'running'},
    ]);

    await pressControl('Stop stitching');
    expect(screen.getByLabelText('Stitch')).toBeOnTheScreen();
  });
});

describe('after the stitch', () => {
  test('the Editor opens if the user is watching', async () => {
    const {navigator, projectId, getDocument} = await renderDetail();

    await pressControl('Stitch');

    expect(navigator.push.mock.calls).toEqual([
      [
        {
          name: 'editor',
          params: {projectId, panoramaId: getDocument().panoramas[0].id},
        },
      ],
    ]);
  });

  test('the Editor does not open for a result that was there before', async () => {
    const {navigator} = await renderDetail(({stitch}) => stitch());

    expect(navigator.push).not.toHaveBeenCalled();
  });

  test('the Editor does not open over another screen', async () => {
    const {navigator, stitch} = await renderDetail();
    await act(async () => navigator.setVisible(false));

    await act(stitch);

    expect(navigator.push).not.toHaveBeenCalled();
  });

  test('each group shows its own result', async () => {
    await renderDetail(({services}) =>
      arrangeGroups(services, [
        [0, 1],
        [2, 3],
      ]),
    );

    await pressControl('Stitch 2 panoramas');

    expect(screen.getAllByLabelText('Edit and export')).toHaveLength(2);
  });

  test('a result whose frames have changed since says so', async () => {
    await renderDetail(async ({store, projectId, stitch, getDocument}) => {
      await stitch();
      await store.dispatch(
        setFramesExcluded(projectId, [getDocument().frames[0].id], true),
      );
    });

    expect(screen.getByText('The frames have changed')).toBeOnTheScreen();
  });

  test('stitching an edited panorama again asks first', async () => {
    const {services} = await renderDetail(
      async ({store, projectId, stitch}) => {
        await stitch();
        await store.dispatch(
          updateProject(projectId, ({panoramas}) => {
            panoramas[0].isEdited = true;
          }),
        );
      },
    );

    await pressControl('Stitch again');
    expect(listRequests(services, 'renderPanorama')).toHaveLength(1);

    await pressControl('Replace');
    expect(listRequests(services, 'renderPanorama')).toHaveLength(2);
  });

  test('acceptance check 12: with full storage the stitch is refused with "Not enough storage"', async () => {
    const {services, getDocument} = await renderDetail();
    services.files.freeBytes = 0;

    await pressControl('Stitch');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(getDocument().project.status).toBe('failed');
    expect(listRequests(services, 'renderPanorama')).toEqual([]);
  });

  test('frames that do not overlap fail with the offer to add photos', async () => {
    const {navigator, projectId} = await renderDetail(({services}) =>
      arrangeGroups(services, []),
    );

    await pressControl('Stitch');
    await pressControl('Add photos');

    expect(screen.getByText("Frames don't overlap")).toBeOnTheScreen();
    expect(navigator.push).toHaveBeenCalledWith({
      name: 'import',
      params: {source: 'photos', projectId},
    });
  });
});

import {act, screen} from '@testing-library/react-native';
import {getProjectPaths} from '../../domain/projectPaths';
import {updateProject} from '../../store/projects/documents';
import {setFramesExcluded} from '../../store/projects/management';
import {progressChanged} from '../../store/stitching/slice';
import {
  arrangeFormatLimit,
  arrangeGroups,
  convertToCapture,
  importTestProject,
  listRequests,
} from '../support/projects';
import {pressControl, renderScreen} from '../support/renderScreen';
import {launchTestApp} from '../support/testApp';

const renderDetail = async (arrange = _project => {}, photoCount = 4) => {
  const project = await importTestProject({photoCount});
  await arrange(project);
  const {navigator} = await renderScreen(
    'projectDetail',
    {projectId: project.projectId},
    project.app,
  );
  return {...project, navigator};
};

const holdRender = ({services}) =>
  services.stitcher.holdRequests('renderPanorama');

describe('before the stitch', () => {
  test('the result size is shown', async () => {
    await renderDetail();

    expect(screen.getByText('8,400 × 3,600 · about 10 MB')).toBeOnTheScreen();
  });

  test('the progress of the alignment is shown', async () => {
    await renderDetail(({services}) =>
      services.stitcher.holdRequests('registerFrames'),
    );

    expect(screen.getByText('Matching frames · 16 %')).toBeOnTheScreen();
  });

  test('the fitting projection is preselected, and an unfit one disabled with the reason', async () => {
    await renderDetail();

    expect(screen.getByRole('radio', {name: 'Spherical'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'Planar'})).toBeDisabled();
    expect(
      screen.getByText(/too wide for a planar projection/),
    ).toBeOnTheScreen();
  });

  test('all five options reach the job', async () => {
    const {getDocument} = await renderDetail();

    for (const label of [
      'Cylindrical',
      'Ghost reduction',
      'Exposure matching',
      'Auto-crop',
      'Export preset',
      'PNG',
      'Stitch',
    ]) {
      await pressControl(label);
    }

    expect(getDocument().jobs).toMatchObject([
      {
        projection: 'cylindrical',
        deghost: false,
        exposureMatch: false,
        autoCrop: true,
        presetId: 'png',
      },
    ]);
  });

  test('groups and unused frames are shown', async () => {
    await renderDetail(
      ({services}) =>
        arrangeGroups(services, [
          [0, 1],
          [2, 3],
        ]),
      5,
    );

    expect(screen.getByText('Group 2 · 2 frames')).toBeOnTheScreen();
    expect(screen.getByText('1 frame is unused')).toBeOnTheScreen();
  });

  test('an imported bracket is one stack', async () => {
    await renderDetail(({services}) =>
      arrangeGroups(services, [[0, 1, 2, 3]], ids => ({
        brackets: [ids.slice(0, 3)],
      })),
    );

    expect(
      screen
        .getAllByLabelText(/^Frame \d/)
        .map(({props}) => props.accessibilityLabel),
    ).toEqual(['Frame 1, 3 exposures', 'Frame 2']);
  });

  test.each([
    ['Use TIFF', {format: 'tiff16', maxLongEdge: null}],
    ['Scale to fit', {format: 'jpeg', maxLongEdge: 65500}],
  ])(
    'a result beyond the format limit is stitched only after "%s"',
    async (label, expectedEncoding) => {
      const {getDocument} = await renderDetail(({services}) =>
        arrangeFormatLimit(services),
      );
      expect(screen.queryByLabelText('Stitch')).toBeNull();

      await pressControl(label);
      await pressControl('Stitch');

      expect(getDocument().panoramas[0].render.encoding).toMatchObject(
        expectedEncoding,
      );
    },
  );
});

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

describe('a capture', () => {
  const arrangeGap = ({services}) => {
    const {handlers} = services.stitcher;
    const {describeAlignment} = handlers;
    handlers.describeAlignment = async params => ({
      ...(await describeAlignment(params)),
      gaps: [
        {
          nearestFrameId: listRequests(services, 'registerFrames')[0].params
            .frames[2].id,
        },
      ],
    });
  };

  test.each([
    [
      'a poorly aligned target',
      ({services}) =>
        arrangeGroups(services, [[0, 1, 2, 3]], ids => ({
          poorlyAlignedFrameIds: [ids[2]],
        })),
    ],
    ['the target next to a gap', arrangeGap],
  ])('offers to retake %s', async (_description, arrangeFlaw) => {
    const {navigator, projectId} = await renderDetail(project => {
      arrangeFlaw(project);
      return convertToCapture(project);
    });

    await pressControl('Retake');

    expect(navigator.push).toHaveBeenCalledWith({
      name: 'capture',
      params: {projectId, retakeTargetId: 'target-2'},
    });
  });

  test('that is unfinished can be continued', async () => {
    const {navigator, projectId} = await renderDetail(project =>
      convertToCapture(project, {status: 'capturing', pendingCount: 8}),
    );

    await pressControl('Continue capture');

    expect(screen.getByText(/4 of 12 targets are done/)).toBeOnTheScreen();
    expect(navigator.push).toHaveBeenCalledWith({
      name: 'capture',
      params: {projectId},
    });
  });

  test('that is unfinished can be stitched as it is', async () => {
    await renderDetail(project =>
      convertToCapture(project, {status: 'capturing', pendingCount: 8}),
    );

    await pressControl('Finish here');

    expect(screen.getByLabelText('Stitch')).toBeOnTheScreen();
  });

  test('with Rig Guide prompts for the import', async () => {
    const {navigator, projectId} = await renderDetail(project =>
      convertToCapture(project, {mode: 'rig', status: 'draft'}),
    );

    await pressControl('Import photos');

    expect(screen.getByText(/You marked 4 positions/)).toBeOnTheScreen();
    expect(navigator.push).toHaveBeenCalledWith({
      name: 'import',
      params: {source: 'photos', projectId},
    });
  });
});

test('deleting the project leaves its screen', async () => {
  const {navigator} = await renderDetail();

  for (const label of ['Project menu', 'Delete project', 'Delete']) {
    await pressControl(label);
  }

  expect(navigator.pop).toHaveBeenCalledTimes(1);
});

test('a project that no longer exists says so', async () => {
  await renderScreen('projectDetail', {projectId: 'missing'});

  expect(screen.getByText('This project was deleted')).toBeOnTheScreen();
});

test('a damaged project can be rebuilt and stitched', async () => {
  const {services, projectId} = await importTestProject();
  await services.files.writeText(getProjectPaths(projectId).documentPath, '');
  await renderScreen(
    'projectDetail',
    {projectId},
    await launchTestApp(services),
  );

  await pressControl('Rebuild from frames');

  expect(screen.getByText('4 frames')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stitch')).toBeOnTheScreen();
});

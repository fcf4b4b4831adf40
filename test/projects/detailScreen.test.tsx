import {screen} from '@testing-library/react-native';
import {getProjectPaths} from '../../domain/projectPaths';
import {
  arrangeFormatLimit,
  arrangeGroups,
  convertToCapture,
  importTestProject,
  listRequests,
} from '../support/projects';
import {pressControl, renderScreen} from '../support/renderScreen';
import {launchTestApp} from '../support/testApp';
import {renderDetail} from './support/detailScreen';

const arrangeBracket = ({services}) =>
  arrangeGroups(services, [[0, 1, 2, 3]], ids => ({
    brackets: [ids.slice(0, 3)],
  }));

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
    await renderDetail(arrangeBracket);

    expect(
      screen
        .getAllByLabelText(/^Frame \d/)
        .map(({props}) => props.accessibilityLabel),
    ).toEqual(['Frame 1, 3 exposures', 'Frame 2']);
  });

  test.each([
    ['HEIC', /tone-mapped to the 8 bits of HEIC/],
    ['TIFF 16-bit', /one 16-bit panorama/],
  ])(
    'an HDR project says how many bits the preset "%s" keeps',
    async (presetName, expectedText) => {
      await renderDetail(arrangeBracket);

      await pressControl('Export preset');
      await pressControl(presetName);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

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

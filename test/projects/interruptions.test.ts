// Each test repeats one operation, with a fault at its first file operation, then its second, and so on.
import {createFakeFiles} from '../../dev/fakes/fakeFiles';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {AppError} from '../../domain/errors';
import {NO_EDIT} from '../../domain/panorama';
import {getProjectPaths, listReferencedPaths} from '../../domain/projectPaths';
import {INDEX_JOURNAL_DIRECTORY} from '../../services/projectFiles';
import {createCaptureProject} from '../../store/capture/captureProject';
import {exportToLibrary, exportToShareSheet} from '../../store/editor/exports';
import {startImport} from '../../store/importing/importFiles';
import {loadProject} from '../../store/projects/documents';
import {deleteProject} from '../../store/projects/management';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {replacePanoramaRender} from '../../store/stitching/panoramaRenders';
import {buildPose, buildSphericalPlan} from '../capture/support/builders';
import {openSession} from '../capture/support/session';
import {
  buildPhotos,
  importTestProject,
  listFilePaths,
  settlePromises,
} from '../support/projects';
import {launchTestApp} from '../support/testApp';

const FAULTS = {
  'a kill': {
    operations: ['writeText', 'makeDirectory', 'move', 'copy', 'remove'],
    fail: () => new Promise(() => {}),
  },
  'a full disk': {
    operations: ['writeText', 'makeDirectory', 'copy'],
    fail: () =>
      Promise.reject(new AppError('notEnoughStorage', 'disk is full')),
  },
};

/** After `allowOperations(count)`, that many operations succeed and all later ones meet the fault. */
const createFaultyFiles = (files, {operations, fail}) => {
  let remainingCount = Infinity;
  const faultyFiles = {
    ...files,
    allowOperations: count => (remainingCount = count),
    hasFailed: () => remainingCount < 0,
  };
  for (const name of operations) {
    faultyFiles[name] = (...args) =>
      --remainingCount < 0 ? fail() : files[name](...args);
  }
  return faultyFiles;
};

/** Returns the relaunched app and its documents after each interruption of the operation that `arrange` returns. */
const interruptAtEachStep = async (fault, arrange) => {
  const outcomes = [];
  for (let stepCount = 0; ; stepCount++) {
    const files = createFakeFiles();
    const faultyFiles = createFaultyFiles(files, FAULTS[fault]);
    const app = await launchTestApp(createFakeServices(faultyFiles));
    const runOperation = await arrange(app);
    // As after a launch, the journal names no project when the operation starts.
    await files.remove(INDEX_JOURNAL_DIRECTORY);
    await app.persistor.flush();
    const keyValueItems = new Map(app.services.keyValueStorage.items);

    faultyFiles.allowOperations(stepCount);
    runOperation().catch(() => {});
    await settlePromises();
    if (!faultyFiles.hasFailed()) {
      expect(outcomes.length).toBeGreaterThan(0);
      return outcomes;
    }

    // The index is lost back to the start of the operation, which is the worst case.
    const services = createFakeServices(files);
    keyValueItems.forEach((value, key) =>
      services.keyValueStorage.items.set(key, value),
    );
    const {store} = await launchTestApp(services);
    await settlePromises();
    const summaries = selectProjectSummaries(store.getState());
    const documents = await Promise.all(
      summaries.map(({id}) => store.dispatch(loadProject(id))),
    );
    outcomes.push({
      services,
      summaries,
      documents,
      interruptedSummaries: selectProjectSummaries(app.store.getState()),
    });
  }
};

/** Every file that a document refers to exists, and there is no other. */
const expectConsistentFiles = ({services, documents}) => {
  const referencedPaths = documents.flatMap(document => [
    getProjectPaths(document.project.id).documentPath,
    ...listReferencedPaths(document),
  ]);
  const paths = [
    ...listFilePaths(services, 'projects'),
    ...listFilePaths(services, 'temporary'),
  ];
  expect(
    referencedPaths.filter(
      referenced => !paths.some(path => path.startsWith(referenced)),
    ),
  ).toEqual([]);
  expect(
    paths.filter(
      path => !referencedPaths.some(referenced => path.startsWith(referenced)),
    ),
  ).toEqual([]);
};

const arrangeImport = async (
  {store, services: {photoLibrary}},
  projectId = undefined,
) => {
  await photoLibrary.selectFiles(buildPhotos(3));
  const pickedFiles = await photoLibrary.pickPhotos();
  return () =>
    store.dispatch(
      startImport({
        source: 'photos',
        pickedFiles,
        projectId,
        onProgress: () => {},
      }),
    ).result;
};

const arrangeAddition = async app =>
  arrangeImport(app, (await importTestProject({app})).projectId);

const arrangeStitch = async app => (await importTestProject({app})).stitch;

const arrangeRestitch = async app => {
  const {stitch} = await importTestProject({app});
  await stitch();
  return () => stitch({deghost: false});
};

/** Runs a save or an export of an edited panorama. */
const arrangeRender = thunk => async app => {
  const {projectId, stitch, getDocument} = await importTestProject({app});
  await stitch();
  const [
    {
      id: panoramaId,
      render: {encoding},
    },
  ] = getDocument().panoramas;
  const request = {
    projectId,
    panoramaId,
    encoding,
    edit: {...NO_EDIT, horizonDeg: 2},
    scalesToFit: false,
    onProgress: () => {},
  };
  return () => app.store.dispatch(thunk(request)).result;
};

const arrangeCapture = async app => {
  const plan = buildSphericalPlan({hdr: true});
  const projectId = await app.store.dispatch(createCaptureProject(plan));
  const {holdAt} = await openSession(app, projectId);
  await holdAt(buildPose());
  return () => holdAt(buildPose(36));
};

const arrangeRepair = async app => {
  const runSave = await arrangeRender(replacePanoramaRender)(app);
  jest
    .spyOn(app.services.stitcher.handlers, 'buildModel')
    .mockRejectedValueOnce(new AppError('damagedFile', 'no alignment'));
  return runSave;
};

const arrangeDeletion = async app => {
  const {projectId} = await importTestProject({app});
  return () => app.store.dispatch(deleteProject(projectId));
};

describe.each(Object.keys(FAULTS))('after %s at any step', fault => {
  test('a capture keeps its earlier bracket and all or none of the next', async () => {
    for (const outcome of await interruptAtEachStep(fault, arrangeCapture)) {
      expect([3, 6]).toContain(outcome.documents[0].frames.length);
      expectConsistentFiles(outcome);
    }
  });

  test('an import leaves a whole project or none', async () => {
    for (const outcome of await interruptAtEachStep(fault, arrangeImport)) {
      expect([[], [3]]).toContainEqual(
        outcome.documents.map(({frames}) => frames.length),
      );
      expectConsistentFiles(outcome);
    }
  });

  test('adding photos to a project adds all of them or none', async () => {
    for (const outcome of await interruptAtEachStep(fault, arrangeAddition)) {
      expect([4, 7]).toContain(outcome.documents[0].frames.length);
      expectConsistentFiles(outcome);
    }
  });

  test('a stitch has not begun or is finished by the next launch', async () => {
    for (const outcome of await interruptAtEachStep(fault, arrangeStitch)) {
      expect(['ready', 'stitched']).toContain(outcome.summaries[0].status);
      expectConsistentFiles(outcome);
    }
  });

  test.each([
    ['a restitch', arrangeRestitch],
    ['saving an edit', arrangeRender(replacePanoramaRender)],
    ['an export', arrangeRender(exportToLibrary)],
    ['sharing', arrangeRender(exportToShareSheet)],
  ])('%s leaves one whole panorama', async (_description, arrange) => {
    for (const outcome of await interruptAtEachStep(fault, arrange)) {
      expect(outcome.documents[0].panoramas).toHaveLength(1);
      expectConsistentFiles(outcome);
    }
  });

  test("repairing an alignment keeps the panorama's file", async () => {
    for (const outcome of await interruptAtEachStep(fault, arrangeRepair)) {
      const [{render}] = outcome.documents[0].panoramas;
      expect(listFilePaths(outcome.services, 'projects')).toContain(
        render.path,
      );
    }
  });

  test('a deletion leaves a whole project or none', async () => {
    (await interruptAtEachStep(fault, arrangeDeletion)).forEach(
      expectConsistentFiles,
    );
  });
});

test('a stitch that fills the disk before its panorama is stored shows as failed at once', async () => {
  for (const {interruptedSummaries} of await interruptAtEachStep(
    'a full disk',
    arrangeStitch,
  )) {
    const [{status, panoramas}] = interruptedSummaries;
    expect(status).toBe(panoramas.length === 0 ? 'failed' : 'stitched');
  }
});

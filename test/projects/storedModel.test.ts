// Every later release must render from the engine's files of version 1, so the fixture never changes.
import fs from 'node:fs';
import path from 'node:path';
import {renderPreview} from '../../store/editor/previews';
import {loadProject} from '../../store/projects/documents';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {renderPanoramaFile} from '../../store/stitching/panoramaRenders';
import {startRealEngine} from '../support/realEngine';
import {listDifferences, readChannel, readImageFile} from '../support/skia';
import {launchTestApp} from '../support/testApp';

const FIXTURE_DIRECTORY = path.join(
  __dirname,
  '../fixtures/stitched-project-v1',
);
const EXPORT_PATH = 'temporary/export.jpg';
/** Of 255; leaves room for later changes to resampling and blending. */
const MAX_MEAN_DIFFERENCE = 4;

const launchOnFixture = async () => {
  const {services, dataDirectory} = startRealEngine();
  fs.cpSync(FIXTURE_DIRECTORY, dataDirectory, {recursive: true});
  const {store} = await launchTestApp(services);
  const [{id: projectId}] = selectProjectSummaries(store.getState());
  const {panoramas} = await store.dispatch(loadProject(projectId));
  const [panorama] = panoramas;
  const readLevels = filePath =>
    readChannel(readImageFile(path.join(dataDirectory, filePath)));
  return {store, files: services.files, projectId, panorama, readLevels};
};

const exportSavedEdit = ({store, projectId, panorama}) =>
  store.dispatch(
    renderPanoramaFile(
      {
        projectId,
        panoramaId: panorama.id,
        edit: panorama.render.edit,
        encoding: panorama.render.encoding,
        scalesToFit: false,
        onProgress: () => {},
      },
      EXPORT_PATH,
    ),
  ).result;

/** Renders the saved edit again, and compares the result with the saved file. */
const measureMeanDifference = async project => {
  await exportSavedEdit(project);
  const differences = listDifferences(
    project.readLevels(project.panorama.render.path),
    project.readLevels(EXPORT_PATH),
  );
  return differences.reduce((sum, value) => sum + value) / differences.length;
};

const launchDamaged = async fileNames => {
  const project = await launchOnFixture();
  const {files, panorama} = project;
  for (const name of fileNames) {
    await files.writeText(`${panorama.modelDirectory}/${name}`, 'damaged');
  }
  return project;
};

test('an edited panorama of version 1 renders as it did', async () => {
  const project = await launchOnFixture();

  expect(await measureMeanDifference(project)).toBeLessThan(
    MAX_MEAN_DIFFERENCE,
  );
});

test('an export rebuilds an unreadable model and keeps the edit', async () => {
  const project = await launchDamaged(['model.bin']);

  expect(await measureMeanDifference(project)).toBeLessThan(
    MAX_MEAN_DIFFERENCE,
  );
});

// A later engine aligns slightly differently, so the pixels are not compared.
test.each([[['alignment.cbor']], [['model.bin', '0.proxy']]])(
  'an export aligns the frames again and keeps the crop if %j is damaged',
  async fileNames => {
    const project = await launchDamaged(fileNames);

    const {geometry} = await exportSavedEdit(project);

    const {crop} = project.panorama.render.edit;
    expect(geometry.bounds).toMatchObject({
      left: expect.closeTo(crop.left, 1),
      width: expect.closeTo(crop.width, 1),
    });
  },
);

test.each(['model.bin', 'alignment.cbor', '0.proxy'])(
  "the editor's preview is rendered although %s is damaged",
  async fileName => {
    const {store, projectId, panorama, readLevels} = await launchDamaged([
      fileName,
    ]);
    const {id: panoramaId, modelDirectory, projection} = panorama;

    const preview = await store.dispatch(
      renderPreview(
        {projectId, panoramaId, modelDirectory, projection},
        'fused',
        async filePath => readLevels(filePath),
        () => {},
      ),
    ).result;

    expect(Math.max(...preview.image)).toBeGreaterThan(0);
  },
);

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
  const damageModel = () =>
    services.files.writeText(`${panorama.modelDirectory}/model.bin`, 'damaged');
  return {store, projectId, panorama, readLevels, damageModel};
};

/** Renders the saved edit again, and compares the result with the saved file. */
const measureMeanDifference = async ({
  store,
  projectId,
  panorama,
  readLevels,
}) => {
  const {edit, encoding, path: savedPath} = panorama.render;
  const outputPath = 'temporary/export.jpg';
  await store.dispatch(
    renderPanoramaFile(
      {
        projectId,
        panoramaId: panorama.id,
        edit,
        encoding,
        scalesToFit: false,
        onProgress: () => {},
      },
      outputPath,
    ),
  ).result;
  const differences = listDifferences(
    readLevels(savedPath),
    readLevels(outputPath),
  );
  return differences.reduce((sum, value) => sum + value) / differences.length;
};

test('an edited panorama of version 1 renders as it did', async () => {
  const project = await launchOnFixture();

  expect(await measureMeanDifference(project)).toBeLessThan(
    MAX_MEAN_DIFFERENCE,
  );
});

test('an export rebuilds an unreadable model and keeps the edit', async () => {
  const project = await launchOnFixture();

  await project.damageModel();

  expect(await measureMeanDifference(project)).toBeLessThan(
    MAX_MEAN_DIFFERENCE,
  );
});

test("the editor's preview rebuilds an unreadable model", async () => {
  const {store, panorama, readLevels, damageModel} = await launchOnFixture();
  const {modelDirectory, modelOptions, projection} = panorama;
  await damageModel();

  const preview = await store.dispatch(
    renderPreview(
      {modelDirectory, modelOptions, projection},
      'fused',
      async path => readLevels(path),
      () => {},
    ),
  ).result;

  expect(Math.max(...preview.image)).toBeGreaterThan(0);
});

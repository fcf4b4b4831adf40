import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {SCENES_DIRECTORY} from '../../dev/node/paths';
import {getFileName} from '../../domain/fileNames';
import {startImport} from '../../store/importing/importFiles';
import {renameProject} from '../../store/projects/management';
import {bindProject} from '../support/projects';
import {renderRow, startRealEngine} from '../support/realEngine';
import {launchTestApp} from '../support/testApp';

const importFiles = async ({services}, source, filePaths) => {
  const app = await launchTestApp(services);
  const pickedFiles = filePaths.map(filePath => ({
    path: filePath,
    name: getFileName(filePath),
  }));
  const {projectId, skippedFiles} = await app.store.dispatch(
    startImport({source, pickedFiles, onProgress: () => {}}),
  ).result;
  return {...bindProject(app, projectId), skippedFiles};
};

const importAndStitch = async (engine, source, filePaths) => {
  const project = await importFiles(engine, source, filePaths);
  await project.stitch();
  await project.persistor.flush();
  return project.getDocument();
};

test('acceptance check 6: 20 photos of two scenes give two groups and two panoramas', async () => {
  const engine = startRealEngine();
  const filePaths = [
    ...(await renderRow(engine, 'citadella', 10)),
    ...(await renderRow(engine, 'park', 10)),
  ];

  const {alignment, frames, panoramas} = await importAndStitch(
    engine,
    'photos',
    filePaths,
  );

  const listScenes = ({id}) =>
    frames
      .filter(({groupId}) => groupId === id)
      .map(({originalName}) => originalName.split('-')[1]);
  expect(alignment.groups.map(listScenes)).toEqual([
    Array(10).fill('citadella.jpg'),
    Array(10).fill('park.jpg'),
  ]);
  expect(
    panoramas.map(({render}) => Math.round(render.geometry.hfovDeg / 10)),
  ).toEqual([32, 32]);
});

test('acceptance check 10: frames of a 10 s pan video are extracted and stitched', async () => {
  const engine = startRealEngine();
  await engine.simulator.runRequest('renderPanVideo', {
    scenePath: path.join(SCENES_DIRECTORY, 'citadella'),
    outputPath: 'pan.mp4',
    size: {widthPx: 270, heightPx: 480},
    durationS: 10,
    yawKeyframesDeg: [0, 120],
  });

  const {frames, panoramas} = await importAndStitch(engine, 'video', [
    'pan.mp4',
  ]);

  expect(frames.length).toBeLessThan(30);
  expect(panoramas).toMatchObject([
    {framePaths: frames.map(frame => frame.path)},
  ]);
  expect(panoramas[0].render.geometry.hfovDeg).toBeGreaterThan(120);
});

test('a project is stitched again after the data directory has moved', async () => {
  const engine = startRealEngine();
  const {project} = await importAndStitch(
    engine,
    'photos',
    await renderRow(engine, 'citadella', 3),
  );
  const moved = startRealEngine();
  fs.renameSync(
    path.join(engine.dataDirectory, 'projects'),
    path.join(moved.dataDirectory, 'projects'),
  );
  const {stitch, getDocument} = bindProject(
    await launchTestApp(moved.services),
    project.id,
  );

  await stitch({deghost: false});

  expect(getDocument().jobs).toMatchObject([{state: 'done'}]);
});

/** Sets the size in the start-of-frame segment of a baseline JPEG file to 65,500 px a side. */
const enlargeHeader = jpeg => {
  const content = Buffer.from(jpeg);
  const segmentOffset = content.indexOf('ffc0001108', 'hex');
  content.write('ffdcffdc', segmentOffset + 5, 'hex');
  return content;
};

test('bad files are refused by name and the other photos are stitched', async () => {
  const engine = startRealEngine();
  const filePaths = await renderRow(engine, 'citadella', 2);
  const jpeg = fs.readFileSync(path.join(engine.dataDirectory, filePaths[0]));
  const badContents = {
    'empty.jpg': '',
    'huge.jpg': enlargeHeader(jpeg),
    'text.jpg': 'not a photo',
    'truncated.jpg': jpeg.subarray(0, 4000),
  };
  for (const [name, content] of Object.entries(badContents)) {
    fs.writeFileSync(path.join(engine.dataDirectory, name), content);
  }

  const project = await importFiles(engine, 'photos', [
    ...filePaths,
    ...Object.keys(badContents),
  ]);
  await project.stitch();

  expect(project.skippedFiles).toEqual([
    {name: 'empty.jpg', code: 'emptyFile'},
    {name: 'huge.jpg', code: 'imageTooLarge'},
    {name: 'text.jpg', code: 'unsupportedFormat'},
    {name: 'truncated.jpg', code: 'damagedFile'},
  ]);
  expect(project.getDocument().project.status).toBe('stitched');
});

test('a frame whose file is lost fails one stitch and is left out of the next', async () => {
  const engine = startRealEngine();
  const filePaths = await renderRow(engine, 'citadella', 3);
  const {stitch, getDocument} = await importFiles(engine, 'photos', filePaths);
  await stitch();
  await engine.services.files.remove(getDocument().frames[2].path);

  await stitch();
  expect(getDocument().jobs).toMatchObject([{errorCode: 'fileNotFound'}]);
  await stitch();

  expect(getDocument().panoramas[0].framePaths).toHaveLength(2);
});

test("a project's name stays text in the name of its file", async () => {
  const engine = startRealEngine();
  const filePaths = await renderRow(engine, 'citadella', 2);
  const project = await importFiles(engine, 'photos', filePaths);
  await project.store.dispatch(
    renameProject(project.projectId, '../<b>&%s $(山)'),
  );

  await project.stitch();

  const {directory} = project.getDocument().panoramas[0].render;
  expect(await engine.services.files.listDirectory(directory)).toContain(
    '--b-&%s $(山).jpg',
  );
});

test("markup in a photo's EXIF stays text and leaves the XMP intact", async () => {
  const artist = '</rdf:RDF><b a="&amp;">]]>';
  const engine = startRealEngine();
  const runExiftool = args =>
    execFileSync('exiftool', args, {
      cwd: engine.dataDirectory,
      encoding: 'utf8',
    });
  const filePaths = await renderRow(engine, 'citadella', 2);
  runExiftool(['-overwrite_original', `-Artist=${artist}`, ...filePaths]);

  const {panoramas} = await importAndStitch(engine, 'photos', filePaths);

  expect(
    JSON.parse(runExiftool(['-json', panoramas[0].render.path])),
  ).toMatchObject([{Artist: artist, ProjectionType: expect.any(String)}]);
});

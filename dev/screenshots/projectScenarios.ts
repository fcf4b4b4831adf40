import fs from 'node:fs';
import path from 'node:path';
import {createTargets} from '../../domain/capture/targets';
import type {ProjectDocument} from '../../domain/project';
import {
  parseProjectDocument,
  serializeProjectDocument,
} from '../../domain/projectFormat';
import {getProjectPaths, PROJECTS_DIRECTORY} from '../../domain/projectPaths';
import {dragFinger, liftFinger} from '../driver/gestures';
import {importAlbum} from '../driver/importSteps';
import type {Phone} from '../driver/phone';
import type {Scenario} from './scenario';

const LONG_NAME =
  'The ridge above the glacier, an hour before the storm came in';
const TARGET_COUNT = 12;

const scrollTo = (phone: Phone, label: string): Promise<void> =>
  phone.page
    .getByLabel(label)
    .filter({visible: true})
    .last()
    .scrollIntoViewIfNeeded();

/** Rewrites the only project's `project.json`, and relaunches the app. */
const rewriteDocument = async (
  phone: Phone,
  rewriteText: (text: string) => string,
): Promise<void> => {
  const [projectId] = fs.readdirSync(
    path.join(phone.dataDirectory, PROJECTS_DIRECTORY),
  );
  const documentPath = path.join(
    phone.dataDirectory,
    getProjectPaths(projectId).documentPath,
  );
  fs.writeFileSync(
    documentPath,
    rewriteText(fs.readFileSync(documentPath, 'utf8')),
  );
  await phone.relaunch();
  await phone.openTab('projects', {name: 'projectDetail', params: {projectId}});
};

const changeDocument = (
  phone: Phone,
  changeDraft: (document: ProjectDocument) => void,
): Promise<void> =>
  rewriteDocument(phone, text => {
    const document = parseProjectDocument(text);
    changeDraft(document);
    return serializeProjectDocument(document);
  });

/** Makes imported frames those of a capture that had one gap and one poorly aligned target. */
const convertToFlawedCapture = (document: ProjectDocument): void => {
  const {project, frames, alignment} = document;
  project.mode = 'spherical';
  document.targets = createTargets(
    project.id,
    Array(TARGET_COUNT).fill({
      rowIndex: 0,
      yawDeg: 0,
      pitchDeg: 0,
      offsetX: 0,
      offsetY: 0,
    }),
  );
  frames.forEach((frame, index) => {
    const target = document.targets[index];
    target.state = 'captured';
    Object.assign(frame, {
      targetId: target.id,
      source: 'capture',
      originalName: undefined,
    });
  });
  for (const group of alignment?.groups ?? []) {
    group.gaps = [{yawDeg: 0, pitchDeg: 0, nearestFrameId: frames[0].id}];
    group.poorlyAlignedFrameIds = [frames[1].id];
  }
};

/** No simulated album reaches the limit of JPEG, so the estimate is enlarged. */
const exceedFormatLimit = (phone: Phone): Promise<void> =>
  phone.page.evaluate(() => {
    const {stitcher} = window.cyclora.app.services;
    const {startRequest} = stitcher;
    stitcher.startRequest = (type, params, onProgress) => {
      const task = startRequest(type, params, onProgress);
      const changes = {
        exceededLimitPx: 65500,
        fileBytes: 420e6,
        geometry: {widthPx: 81240, heightPx: 14800},
      };
      return type === 'estimateOutput'
        ? {
            ...task,
            result: task.result.then(result => ({...result, ...changes})),
          }
        : task;
    };
  });

export const PROJECT_SCENARIOS: Scenario[] = [
  {
    name: 'projects',
    run: async (phone, takeScreenshot) => {
      await takeScreenshot('projects-empty');
      await importAlbum(phone, 'mosaic');
      await phone.waitForText(' · about ');
      await importAlbum(phone, 'brackets');
      await phone.waitForText(' · about ');
      await takeScreenshot('detail-brackets');
      await phone.tap('Frame 2, 3 exposures');
      await phone.page.getByRole('img', {name: 'Panorama'}).waitFor();
      await takeScreenshot('frame-bracket');
      await phone.tap('Back');
      await phone.tap('Auto-crop');
      await phone.tap('Stitch');
      await phone.waitForText('Open in viewer');
      await phone.tap('Back');
      await takeScreenshot('detail-stitched');

      await phone.setControls({
        engineHold: {type: 'renderPanorama', fraction: 0.6},
      });
      await importAlbum(phone, 'arc');
      await phone.waitForText(' · about ');
      await takeScreenshot('detail-ready');
      await phone.tap('Project menu');
      await takeScreenshot('detail-menu');
      await phone.tap('Rename');
      await phone.page.getByRole('textbox').fill(LONG_NAME);
      await takeScreenshot('detail-rename');
      await phone.tap('Save');
      await phone.tap('Stitch');
      await phone.waitForText(/^([6-9]\d|100)\s%$/);
      await takeScreenshot('detail-stitching');
      await phone.tap('Cancel');
      await takeScreenshot('detail-stitching-cancel');
      await phone.tap('Keep going');
      await phone.tap('Back');
      await takeScreenshot('projects-list');

      await phone.tap('Panorama 1');
      await phone.tap('Stitch');
      await takeScreenshot('detail-waiting');
      await phone.openTab('projects');
      await phone.tap('New panorama');
      await takeScreenshot('projects-new');
      await phone.tap('Close');
      await phone.page.getByLabel(LONG_NAME, {exact: true}).hover();
      await dragFinger(phone, {x: 330, y: 200}, {x: 150, y: 200});
      await liftFinger(phone);
      await takeScreenshot('projects-swipe');
      await phone.tap(`Delete ${LONG_NAME}`);
      await takeScreenshot('projects-delete');
    },
  },
  {
    name: 'import',
    options: {controls: {photosPermission: 'denied'}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Import photos');
      await takeScreenshot('import-denied');
      await phone.tap('Back');
      await phone.setControls({photosPermission: 'limited'});
      await phone.tap('Import photos');
      await phone.tap('Close picker');
      await takeScreenshot('import-limited');

      await phone.setControls({
        photosPermission: 'granted',
        engineFailure: {type: 'inspectImages', code: 'notEnoughStorage'},
      });
      await importAlbum(phone, 'withDamagedFile');
      await phone.waitForText('Not enough storage');
      await takeScreenshot('import-failed');
      await phone.setControls({engineFailure: null});
      await importAlbum(phone, 'withDamagedFile');
      await phone.waitForText('photos imported');
      await takeScreenshot('import-skipped');
      await phone.tap('Continue');
      await phone.waitForText('is unused');
      await takeScreenshot('detail-unused');

      await phone.setControls({
        engineHold: {type: 'extractVideoFrames', fraction: 0.4},
      });
      await importAlbum(phone, 'panVideo');
      await phone.waitForText('Picking frames');
      await phone.waitForText(/^[3-9]\d\s%$/);
      await takeScreenshot('import-video-progress');
      await phone.setControls({engineHold: null});
      await phone.waitForText('frames kept');
      await takeScreenshot('import-video');
    },
  },
  {
    name: 'detail-groups',
    run: async (phone, takeScreenshot) => {
      await importAlbum(phone, 'twoScenes');
      await phone.waitForText(' · about ');
      await takeScreenshot('detail-groups');
      await scrollTo(phone, 'Export preset');
      await takeScreenshot('detail-groups-options');
      await phone.tap('Stitch 2 panoramas');
      await phone.waitForText('Stitch again');
      await takeScreenshot('detail-groups-stitched');
      await phone.tap('Show all frames');
      await takeScreenshot('frames');
      await phone.tap('Frame 3');
      await phone.tap('Exclude');
      await takeScreenshot('frame-excluded');
    },
  },
  {
    name: 'detail-problems',
    run: async (phone, takeScreenshot) => {
      await importAlbum(phone, 'noOverlap');
      await phone.tap('Stitch');
      await phone.waitForText("Frames don't overlap");
      await takeScreenshot('detail-failed');
      await phone.tap('Project menu');
      await phone.tap('Delete project');
      await phone.tap('Delete');
      await phone.waitForText('No panoramas yet');

      await phone.setControls({freeBytes: 1e6});
      await importAlbum(phone, 'arc');
      await phone.waitForText(' · about ');
      await phone.tap('Stitch');
      await phone.waitForText('This stitch needs');
      await takeScreenshot('detail-no-storage');
      await changeDocument(phone, document => {
        document.jobs = [];
        document.project.status = 'ready';
      });
      await exceedFormatLimit(phone);
      await phone.tap('Auto-crop');
      await phone.waitForText('too large for this format');
      await takeScreenshot('detail-format-limit');

      await changeDocument(phone, convertToFlawedCapture);
      await scrollTo(phone, 'Retake');
      await takeScreenshot('detail-retake');
      await changeDocument(
        phone,
        ({project}) => (project.status = 'capturing'),
      );
      await takeScreenshot('detail-unfinished');
      await changeDocument(phone, ({project}) =>
        Object.assign(project, {mode: 'rig', status: 'draft'}),
      );
      await takeScreenshot('detail-rig-import');
      await rewriteDocument(phone, text => text.slice(0, 100));
      await takeScreenshot('detail-damaged');
    },
  },
];

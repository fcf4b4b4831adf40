import type {AlbumId} from '../browser/library/albums';
import {
  aimPhone,
  captureTargets,
  startFirstCapture,
  waitForLiveView,
} from '../driver/captureSteps';
import {dragFinger, getControlPoint, liftFinger} from '../driver/gestures';
import {importAlbum} from '../driver/importSteps';
import type {Phone} from '../driver/phone';
import type {Scenario} from './scenario';

/** The targets around the one in view, after the first at yaw -36°. */
const CAPTURED_POSES = [
  {yawDeg: 0, pitchDeg: 45},
  {yawDeg: 36, pitchDeg: -45},
  {yawDeg: 0, pitchDeg: -45},
  {yawDeg: 0, pitchDeg: 0},
];

/** Ends in the editor. */
const stitchNamedProject = async (
  phone: Phone,
  albumId: AlbumId,
  name: string,
): Promise<void> => {
  await importAlbum(phone, albumId);
  await phone.waitForText(' · about ');
  await phone.tap('Project menu');
  await phone.tap('Rename');
  await phone.page.getByRole('textbox').fill(name);
  await phone.tap('Save');
  await phone.tap('Auto-crop');
  await phone.tap('Stitch');
  await phone.waitForText('Open in viewer');
};

/** The screens of docs/images/screens.jpg, numbered from left to right. */
export const README_SCENARIOS: Scenario[] = [
  {
    name: 'readme-capture',
    options: {controls: {scene: 'teide', freeBytes: 41e9}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await aimPhone(phone, {yawDeg: 44, pitchDeg: 19});
      await phone.tap('HDR');
      await phone.tap('48\u00a0MP');
      await waitForLiveView(phone);
      await takeScreenshot('readme-1-setup');
      await phone.tap('12\u00a0MP');
      await aimPhone(phone, {yawDeg: -36, pitchDeg: 0});
      await startFirstCapture(phone);
      await captureTargets(phone, 1);
      for (const [index, pose] of CAPTURED_POSES.entries()) {
        await aimPhone(phone, pose);
        await phone.waitForText(`${index + 2} of 32`);
      }
      await aimPhone(phone, {yawDeg: 33, pitchDeg: -1});
      await takeScreenshot('readme-2-capture');
    },
  },
  {
    name: 'readme-results',
    options: {controls: {isScreenReaderOn: true}},
    run: async (phone, takeScreenshot) => {
      await stitchNamedProject(phone, 'ring', 'Teide');
      await stitchNamedProject(phone, 'arc', 'Mountain valley');
      await stitchNamedProject(phone, 'brackets', "Fisherman's Bastion");
      const ruler = await getControlPoint(phone, 'Horizon');
      await dragFinger(phone, ruler, {x: ruler.x + 24, y: ruler.y});
      await takeScreenshot('readme-4-editor');
      await liftFinger(phone);
      await phone.tap('Reset');
      await phone.openTab('projects');
      await takeScreenshot('readme-3-projects');

      await phone.tap('Viewer');
      await phone.tap('Open from library');
      await phone.pickAlbum('sphere');
      await phone.waitForText('360° × 180°');
      await takeScreenshot('readme-5-viewer');
    },
  },
];

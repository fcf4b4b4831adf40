import type {Point} from '../../domain/geometry';
import type {AlbumId} from '../browser/library/albums';
import {dragFinger, getControlPoint, liftFinger} from '../driver/gestures';
import {importAlbum} from '../driver/importSteps';
import type {Phone} from '../driver/phone';
import type {Scenario} from './scenario';

const SIZE_READOUT = /^[\d,]+ × [\d,]+( · \d+° × \d+°)?$/;

const stitchAlbum = async (phone: Phone, albumId: AlbumId): Promise<void> => {
  await importAlbum(phone, albumId);
  await phone.waitForText(' · about ');
  await phone.tap('Stitch');
  await phone.waitForText('Open in viewer');
};

const dragBy = (phone: Phone, from: Point, offset: Point): Promise<void> =>
  dragFinger(phone, from, {x: from.x + offset.x, y: from.y + offset.y});

/** The size readout lies just below the picture, which fills the width but for a margin. */
const getBottomRightCorner = async ({page}: Phone): Promise<Point> => {
  const box = await page.getByText(SIZE_READOUT).last().boundingBox();
  return {x: 390 - 24, y: (box?.y ?? 0) - 16};
};

const exportToLibrary = async (phone: Phone): Promise<void> => {
  await phone.tap('Export');
  await phone.tap('Save to library');
};

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor-arc',
    run: async (phone, takeScreenshot) => {
      await stitchAlbum(phone, 'brackets');
      await phone.waitForText('Hold to compare');
      await takeScreenshot('editor-unedited');
      await phone.tap('Corners');
      await dragBy(phone, await getBottomRightCorner(phone), {x: -24, y: -18});
      await takeScreenshot('editor-corners');
      await liftFinger(phone);
      await phone.tap('Reset corners');

      await phone.tap('Horizon');
      await phone.tap('Auto-crop');
      await dragBy(phone, await getControlPoint(phone, 'Horizon'), {
        x: 30,
        y: 0,
      });
      await takeScreenshot('editor-horizon');
      await liftFinger(phone);
      await takeScreenshot('editor-landscape', {isLandscape: true});
      await phone.tap('Crop');
      await dragBy(
        phone,
        await getControlPoint(phone, 'Preview of the panorama'),
        {x: 0, y: 0},
      );
      await takeScreenshot('editor-compare');
      await liftFinger(phone);
      await phone.tap('Back');
      await takeScreenshot('editor-unsaved');
      await phone.tap('Keep editing');

      await phone.tap('Export');
      await takeScreenshot('editor-export');
      await phone.setControls({
        engineHold: {type: 'renderPanorama', fraction: 0.4},
      });
      await phone.tap('Save to library');
      await phone.waitForText(/^[3-9]\d\s%$/);
      await takeScreenshot('editor-exporting');
      await phone.setControls({engineHold: null});
      await phone.waitForText('Saved to your photo library');
      await takeScreenshot('editor-exported');

      await phone.setControls({freeBytes: 1000});
      await exportToLibrary(phone);
      await phone.waitForText('Not enough storage');
      await takeScreenshot('editor-storage');
      await phone.setControls({
        freeBytes: null,
        engineFailure: {type: 'estimateOutput', code: 'formatLimitExceeded'},
      });
      await phone.tap('Try again');
      await phone.waitForText('Scale to fit');
      await takeScreenshot('editor-format-limit');
      await phone.setControls({
        engineFailure: null,
        photosPermission: 'denied',
      });
      await phone.tap('Use TIFF');
      await phone.waitForText('Open Settings');
      await takeScreenshot('editor-denied');
    },
  },
  {
    name: 'editor-ring',
    run: async (phone, takeScreenshot) => {
      await stitchAlbum(phone, 'ring');
      await phone.tap('Heading');
      await takeScreenshot('editor-360');
      await takeScreenshot('editor-360-landscape', {isLandscape: true});
      await phone.tap('Corners');
      await takeScreenshot('editor-360-corners');
    },
  },
  {
    name: 'editor-mosaic',
    run: async (phone, takeScreenshot) => {
      await stitchAlbum(phone, 'mosaic');
      await phone.tap('Crop');
      await takeScreenshot('editor-mosaic');
      await phone.setControls({isScreenReaderOn: true});
      await phone.tap('Open in viewer');
      await phone.waitForText(/ · [\d.]+\sMP$/);
      await takeScreenshot('viewer-mosaic');
      await phone.tap('Back');
      await phone.tap('Back');

      await phone.setControls({
        engineFailure: {type: 'renderPreview', code: 'notEnoughStorage'},
      });
      await phone.tap('Edit and export');
      await phone.waitForText('Try again');
      await takeScreenshot('editor-preview-failed');
      await phone.setControls({
        engineFailure: null,
        engineHold: {type: 'renderPreview', fraction: 0.3},
      });
      await phone.tap('Try again');
      await takeScreenshot('editor-loading');
      await phone.openTab('projects', {
        name: 'editor',
        params: {projectId: 'deleted', panoramaId: 'deleted'},
      });
      await takeScreenshot('editor-missing');
    },
  },
];

import type {AlbumId} from '../browser/library/albums';
import {dragFinger, liftFinger} from '../driver/gestures';
import type {Phone} from '../driver/phone';
import type {Scenario} from './scenario';

const openFromLibrary = async (
  phone: Phone,
  albumId: AlbumId,
): Promise<void> => {
  await phone.tap('Open from library');
  await phone.pickAlbum(albumId);
};

export const VIEWER_SCENARIOS: Scenario[] = [
  {
    name: 'viewer-library',
    // The controls stay in view for a screen reader.
    options: {controls: {isScreenReaderOn: true}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Viewer');
      await takeScreenshot('viewer-home-empty');
      await phone.setControls({
        engineHold: {type: 'buildTilePyramid', fraction: 0.3},
      });
      await openFromLibrary(phone, 'sphere');
      await phone.waitForText('takes a moment');
      await takeScreenshot('viewer-preparing');
      await phone.setControls({engineHold: null});
      await phone.waitForText('360° × 180°');
      await takeScreenshot('viewer-sphere');
      await takeScreenshot('viewer-landscape', {isLandscape: true});
      await phone.tap('Full screen');
      await phone.tap('Motion');
      await phone.page.mouse.dblclick(195, 420);
      await takeScreenshot('viewer-zoomed');
      await phone.tap('Back');

      await phone.setControls({isMotionAvailable: false});
      await openFromLibrary(phone, 'partialPanorama');
      await phone.waitForText('Drag to look around');
      await takeScreenshot('viewer-partial');
      await dragFinger(phone, {x: 195, y: 250}, {x: 195, y: 500});
      await liftFinger(phone);
      await takeScreenshot('viewer-partial-edge');
      await phone.tap('Back');
      await takeScreenshot('viewer-home');

      await phone.setControls({
        engineFailure: {type: 'buildTilePyramid', code: 'damagedFile'},
      });
      await openFromLibrary(phone, 'partialPanorama');
      await phone.waitForText('Choose another photo');
      await takeScreenshot('viewer-failed');
      await phone.setControls({photosPermission: 'denied'});
      await phone.tap('Back');
      await takeScreenshot('viewer-home-denied-with-recents');
    },
  },
  {
    name: 'viewer-denied',
    options: {controls: {photosPermission: 'denied'}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Viewer');
      await takeScreenshot('viewer-home-denied');
    },
  },
];

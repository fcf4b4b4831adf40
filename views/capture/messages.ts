import type {Hint} from '../../domain/capture/guidance';
import type {Rejection} from '../../domain/capture/verdict';
import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('capture', {
  progress: '{count, number} of {total, number}',
  retake: 'Retake',
  raw: 'DNG',
  hdr: 'HDR',
  focalLength: '{focalMm, number}\u00a0mm',
  reducedResolution: 'The camera delivered {delivered} instead of {requested}',
  undo: 'Undo last',
  finish: 'Finish',
  addRow: 'Add a row',
  lineUpAgain: 'Line up again',
  markNext: 'Mark the next dot',
  coverageMap: 'Coverage map',
  steadiness: 'Steadiness',
  exposure: 'Exposure {number} of {total}',
  bracket: '{total} exposures per target',
  starting: 'Starting the camera…',
  exposing: 'Hold still',
  saving: 'Saving…',
  complete: 'All done. Tap ✓ to finish',
  rigHold: 'Steady. Fire your camera',
  rigAim: 'Aim at the dot, then fire',
  planarAim: 'Slide to the dot',
});

export const hintMessages = defineMessages<Hint>('capture.hint', {
  aim: 'Aim at the bright dot',
  hold: 'Steady. Hold there',
  slowDown: 'Hold steadier',
  rolled: 'Hold the phone upright',
  leaveTarget: 'Move off the dot and back to redo it',
  tilted: 'Keep the phone parallel',
  tooNear: 'Too close. Move back',
  tooFar: 'Too far. Move closer',
  trackingLost: 'Lost track. Slide back slowly',
});

export const rejectionMessages = defineMessages<Rejection>(
  'capture.rejection',
  {
    drifted: 'Moved during the shot. Try again',
    blurred: 'Blurred. Try again',
    flatBracket: "Exposures didn't differ. Try again",
  },
);

export const accessMessages = defineMessages('capture.access', {
  undeterminedTitle: 'Ready to shoot?',
  deniedTitle: 'Camera access is off',
  body: 'Cyclora needs the camera to shoot a panorama. Your photos stay on this phone.',
  unavailableTitle: 'No camera found',
  unavailableBody:
    "The camera isn't responding. Close other apps that use it, then try again.",
  noMotionTitle: 'No motion sensor',
  noMotionBody:
    "Guided capture needs a gyroscope, and this phone doesn't report one. Take overlapping photos with your camera app and stitch them here.",
  missingTitle: "This capture can't be opened",
  missingBody: 'Its project has been deleted or is damaged.',
  continue: 'Continue',
  importInstead: 'Import photos instead',
});

export const promptMessages = defineMessages('capture.prompt', {
  interruptedTitle: 'Capture paused',
  interruptedBody:
    'A call or another app is using the camera. Your frames are saved.',
  lineUpTitle: 'Line up with this frame',
  lineUpBody: 'From the same spot, match the faint photo to the view.',
  rigLineUpTitle: 'Find your last shot',
  rigLineUpBody: 'Aim your camera where you took the last photo.',
  linedUp: 'Lined up',
  rigStartTitle: 'Aim at the first shot',
  rigStartBody: 'The grid starts here and runs to the right.',
  planarStartTitle: 'Face the surface',
  planarStartBody: 'Hold the phone parallel to it, where the mosaic begins.',
  tilted: 'The phone is tilted. Hold it parallel to the surface.',
  startHere: 'Start here',
  cameraFailedBody: 'Your frames are saved. Try again to restart the camera.',
  notEnoughStorageBody:
    'Every frame so far is saved. Free up space to go on, or finish with what you have.',
  saveFailedTitle: "That couldn't be saved",
  saveFailedBody: 'Your earlier frames are safe.',
  bracketFailedTitle: "HDR isn't working here",
  bracketFailedBody:
    'The camera took all three exposures alike. The scene may be too bright or too dark.',
  withoutHdr: 'Continue without HDR',
  repeatedRejectionTitle: 'This one is tricky',
  repeatedRejectionBody:
    'Three attempts were blurred or shaken. Keep the best of them, or try again.',
  keepBest: 'Keep the best attempt',
});

export const exitMessages = defineMessages('capture.exit', {
  leaveTitle: 'Leave this capture?',
  leaveBody:
    '{count, plural, one {# target is} other {# targets are}} done. You can pick it up again from Projects.',
  saveForLater: 'Save for later',
  discard: 'Discard capture',
  keepShooting: 'Keep shooting',
  tooFewTitle: 'Not enough to stitch yet',
  tooFewBody: 'A panorama needs at least two overlapping frames.',
});

export const introMessages = defineMessages('capture.intro', {
  sphericalTitle: 'Step around the phone',
  sphericalTip1:
    'Keep the lens over one spot as you turn, so that near things line up.',
  sphericalTip2: 'Hold the ring on each dot. The photo takes itself.',
  planarTitle: "Slide, don't turn",
  planarTip1: 'Keep the phone parallel to the surface and at one distance.',
  planarTip2:
    'Move slowly, and hold the ring on each dot. The photo takes itself.',
  rigTitle: 'Pivot on the lens',
  rigTip1: "Mount the phone on your camera, and pivot about the camera's lens.",
  rigTip2:
    'Fire your camera at each dot. Hold there for a second, or tap the dot, to mark it.',
  gotIt: 'Got it',
});

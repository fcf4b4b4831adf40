import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('projectDetail', {
  menu: 'Project menu',
  addPhotos: 'Add photos',
  showAll: 'Show all',
  showAllFrames: 'Show all frames',

  missingTitle: 'This project was deleted',
  missingBody: 'Anything you exported is still in your photo library.',
  damagedTitle: "This project can't be opened",
  damagedBody:
    'The project file is damaged. Cyclora can rebuild it from the frames and panoramas on this phone.',
  rebuild: 'Rebuild from frames',
  rebuilding: 'Rebuilding…',
  newerVersionBody:
    'It was saved by a newer version of Cyclora. Update the app to open it.',

  rigTitle: "Import your camera's photos",
  rigBody:
    '{count, plural, one {You marked # position.} other {You marked # positions.}} Copy the photos to your library, then choose them all. With one photo or a bracket of three for each position, the positions guide the stitch.',
  importPhotos: 'Import photos',

  unfinishedTitle: "This capture isn't finished",
  unfinishedBody:
    '{capturedCount} of {targetCount} targets are done. Everything you shot is saved.',
  continueCapture: 'Continue capture',
  finishCapture: 'Finish here',

  analysing: 'Matching frames · {percent}',
  groupsFound: '{count} panoramas found',
  groupsFoundBody: 'Each group of frames is stitched into its own panorama.',
  unusedTitle:
    '{count, plural, one {# frame is unused} other {# frames are unused}}',
  unusedBody:
    '{count, plural, one {It matches no other frame, so it is left out.} other {They match no other frame, so they are left out.}}',
  unreadableTitle:
    "{count, plural, one {# frame can't be read} other {# frames can't be read}}",
  unreadableFrame: '{name}: {cause}',
  gapsTitle:
    '{count, plural, one {The panorama has a gap} other {The panorama has # gaps}}',
  gapsPendingBody: 'Shoot the remaining targets to fill it in.',
  gapsRetakeBody: 'Retake a frame next to it, or use auto-crop.',
  gapsImportedBody: 'Add photos of the missing part, or use auto-crop.',
  poorlyAlignedTitle:
    '{count, plural, one {# frame is poorly aligned} other {# frames are poorly aligned}}',
  poorlyAlignedRetakeBody: 'Seams may show there. A retake can help.',
  poorlyAlignedImportedBody:
    'Seams may show there. Excluding the frame can help.',
  retake: 'Retake',

  failedGroup: 'Group {number}: {cause}',
  overlapAdvice:
    'Each frame has to share about a third of its picture with another one.',
  tooFewFramesAdvice: 'A panorama needs at least two frames.',
  storageAdvice:
    'Free up space, or choose a smaller export preset. Your frames are safe.',
  storageFigures:
    'This stitch needs {required}, and {free} is free. Free up space, or choose a smaller export preset.',
  formatLimitFigures:
    'It would be {size}\u00a0px, and this format allows up to {limit}\u00a0px a side.',
  useTiff: 'Use TIFF',
  scaleToFit: 'Scale to fit',
  projectionAdvice: 'Choose another projection and stitch again.',
  frameAdvice: 'Exclude the frames concerned and stitch again.',
  fileAdvice: "Stitch again. Frames that can't be read are then left out.",
  retryAdvice: 'Your frames are safe. Try stitching again.',

  outdatedTitle: 'The frames have changed',
  outdatedBody: 'Stitch again to bring the panorama up to date.',
  resultPicture: 'Open {name} in the viewer',
  edit: 'Edit and export',
  view: 'View',
  stitchGroup: 'Stitch only this group',

  projection: 'Projection',
  sphericalOnly: 'Too wide for a plane, too tall for a cylinder.',
  automatic: 'Automatic',
  automaticHint: 'The one that fits each panorama',
  deghost: 'Ghost reduction',
  exposureMatch: 'Exposure matching',
  autoCrop: 'Auto-crop',
  preset: 'Export preset',
  hdrKept: 'The exposures are fused into one 16-bit panorama.',
  hdrToneMapped:
    'The exposures are fused, then tone-mapped to the 8 bits of {format}. TIFF and PNG keep all 16.',
  estimate: '{size} · about {bytes}',
  scaledEstimate: 'Scaled to {size} · about {bytes}',
  groupsEstimate: '{count} panoramas · about {bytes}',
  stitch: 'Stitch',
  stitchAgain: 'Stitch again',
  stitchAll: 'Stitch {count} panoramas',
  replaceTitle: 'Replace the edited panorama?',
  replaceBody:
    'The new result starts without your crop and corrections. Exported copies stay in your photo library.',
  replace: 'Replace',

  waiting: 'Waiting',
  waitingHint: 'Starts when the current job is done',
  estimatingTime: 'Estimating the time left…',
  secondsLeft:
    '{count, plural, one {About # second left} other {About # seconds left}}',
  minutesLeft:
    '{count, plural, one {About # minute left} other {About # minutes left}}',
  jobNumber: 'Panorama {number} of {count}',
  formingPanorama: 'The panorama so far',
  cancelTitle: 'Stop stitching?',
  cancelBody:
    'Your frames and finished panoramas stay. You can stitch again at any time.',
  cancelConfirm: 'Stop stitching',
  cancelDismiss: 'Keep going',
});

import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('editor', {
  title: 'Editor',
  reset: 'Reset',
  openInViewer: 'Open in viewer',
  export: 'Export',

  loadingPreview: 'Loading the preview',
  previewFailedBody: 'You can still view the panorama and export it as it is.',
  missingBody: 'This panorama is no longer part of the project.',

  autoCrop: 'Auto-crop',
  autoCropFailed: "Auto-crop didn't work. Try again.",
  horizon: 'Horizon',
  corners: 'Corners',
  crop: 'Crop',
  angle: 'Angle to adjust',
  horizonDeg: 'Horizon',
  pitchDeg: 'Pitch',
  headingDeg: 'Heading',
  cornersHint: 'Drag a corner until straight lines look straight.',
  cornersUnavailable:
    'A full 360° panorama has no corners to move, because its two ends have to meet.',
  cropHint: 'Drag the edges to crop. Pinch to zoom.',
  resetCorners: 'Reset corners',
  resetCrop: 'Show everything',

  preview: 'Preview of the panorama',
  leftEdge: 'Left edge of the crop',
  topEdge: 'Top edge of the crop',
  rightEdge: 'Right edge of the crop',
  bottomEdge: 'Bottom edge of the crop',
  topLeftCorner: 'Top left corner',
  topRightCorner: 'Top right corner',
  bottomRightCorner: 'Bottom right corner',
  bottomLeftCorner: 'Bottom left corner',
  moveLeft: 'Move left',
  moveRight: 'Move right',
  moveUp: 'Move up',
  moveDown: 'Move down',

  compareHint: 'HDR · Hold to compare',
  middleExposure: 'Single exposure',

  exportPreset: 'Export preset',
  estimate: '{pixelSize} · {bitDepth} · about {fileSize}',
  tooLargeForPreset: 'Too large for this format',
  saveToLibrary: 'Save to library',
  share: 'Share',

  saving: 'Saving',
  exporting: 'Exporting',
  waiting: 'Getting ready',
  saved: 'Changes saved',
  exported: 'Saved to your photo library',

  deniedTitle: 'Photo access is off',
  deniedBody:
    'Allow Cyclora to access your photos in Settings to export to your library. You can share the panorama without it.',
  storageBody:
    'Free up space, then try again. Your panorama and your changes are still here.',
  formatLimitBody:
    'Keep the full size as a TIFF file, or scale the panorama down to the largest size that this format allows.',
  useTiff: 'Use TIFF',
  scaleToFit: 'Scale to fit',
  failedBody: 'Your panorama and your changes are still here.',

  unsavedTitle: 'Save your changes?',
  leaveBody: "If you leave without saving, you'll lose them.",
  viewBody: 'The viewer shows the panorama as it was last saved.',
  saveAndLeave: 'Save and leave',
  saveAndView: 'Save and view',
  viewSaved: 'View without changes',
});

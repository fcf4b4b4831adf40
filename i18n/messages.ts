import type {ErrorCode} from '../domain/errors';
import type {Projection} from '../domain/panorama';
import type {ProjectionLimit} from '../domain/stitching';
import {defineMessages} from './defineMessages';

export const commonMessages = defineMessages('common', {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  keepEditing: 'Keep editing',
  openSettings: 'Open Settings',
  save: 'Save',
  tryAgain: 'Try again',
});

export const tabMessages = defineMessages('tab', {
  capture: 'Capture',
  projects: 'Projects',
  viewer: 'Viewer',
  settings: 'Settings',
});

export const captureModeMessages = defineMessages('captureMode', {
  spherical: 'Spherical',
  planar: 'Planar',
  rig: 'Rig Guide',
});

export const unitMessages = defineMessages('unit', {
  bits: '{value}-bit',
  kilobytes: '{value}\u00a0KB',
  megabytes: '{value}\u00a0MB',
  gigabytes: '{value}\u00a0GB',
  megapixels: '{value}\u00a0MP',
  percent: '{value}\u00a0%',
});

export const dayMessages = defineMessages('day', {
  today: 'Today',
  yesterday: 'Yesterday',
});

/** The names of the built-in export presets, by id. */
export const presetMessages = defineMessages<string>('preset', {
  'jpeg-full': 'JPEG, full size',
  'jpeg-share': 'JPEG for sharing',
  heic: 'HEIC',
  png: 'PNG',
  tiff16: 'TIFF 16-bit',
});

export const presetSummaryMessages = defineMessages('presetSummary', {
  quality: 'quality {quality}',
  lossless: 'lossless',
  fullSize: 'full size',
  longEdge: 'up to {maxLongEdge, number}\u00a0px',
});

/** The cause of each error, in the user's words. */
export const errorMessages = defineMessages<ErrorCode>('error', {
  cancelled: 'Cancelled',
  noOverlap: "Frames don't overlap",
  notEnoughStorage: 'Not enough storage',
  fileNotFound: 'The file is missing',
  emptyFile: 'The file is empty',
  damagedFile: 'The file is damaged or incomplete',
  unsupportedFormat: "This file format isn't supported",
  imageTooLarge: 'The image is too large',
  tooManyFrames: 'Too many frames',
  projectionUnavailable: "This projection can't hold the panorama",
  formatLimitExceeded: 'The panorama is too large for this format',
  writeFailed: "The file couldn't be saved",
  invalidRequest: "These options aren't valid",
  permissionDenied: 'Access is off',
  cameraFailed: "The camera isn't responding",
  internal: 'Something went wrong',
});

/** One for each `EngineStage`. */
export const stageMessages = defineMessages('stage', {
  reading: 'Reading frames',
  matching: 'Matching frames',
  aligning: 'Aligning',
  fusing: 'Fusing exposures',
  seaming: 'Finding seams',
  blending: 'Blending',
  saving: 'Saving',
});

export const projectionMessages = defineMessages<Projection>('projection', {
  planar: 'Planar',
  cylindrical: 'Cylindrical',
  equirectangular: 'Spherical',
});

export const projectionLimitMessages = defineMessages<ProjectionLimit>(
  'projectionLimit',
  {
    tooWideForPlane: 'The panorama is too wide for a planar projection.',
    tooTallForCylinder:
      'The panorama reaches too far up or down for a cylindrical projection.',
    flatMosaic: 'A mosaic of a flat surface can only be planar.',
  },
);

export const projectNameMessages = defineMessages('projectName', {
  panorama: 'Panorama {number}',
  mosaic: 'Mosaic {number}',
  recovered: 'Recovered project',
});

export const notificationMessages = defineMessages('stitchNotification', {
  channel: 'Finished panoramas',
  done: '{count, plural, one {Your panorama is ready} other {Your # panoramas are ready}}',
});

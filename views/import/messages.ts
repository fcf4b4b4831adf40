import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('import', {
  photosTitle: 'Import photos',
  videoTitle: 'Import video',
  photosHeading: 'Choose overlapping photos',
  photosBody:
    'Any order works, with brackets and even several panoramas at once. Your originals stay untouched.',
  videoHeading: 'Choose a slow pan',
  videoBody:
    'Cyclora keeps the sharpest frames and drops the blurred and repeated ones.',
  choosePhotos: 'Choose photos',
  chooseVideo: 'Choose a video',
  openingLibrary: 'Waiting for your library…',
  limitedTitle: 'Limited photo access',
  limitedBody: 'Cyclora sees only the photos you pick.',
  deniedTitle: 'Photo access is off',
  deniedBody:
    'Allow Cyclora to access your photos in Settings. They never leave this phone.',
  photosProgress: 'Importing',
  photosProgressHint:
    '{count, plural, one {Checking # photo} other {Checking # photos}}',
  videoProgress: 'Picking frames',
  videoProgressHint: 'Looking for the sharpest frames',
  photosDone:
    '{count, plural, one {# photo imported} other {# photos imported}}',
  videoDone: '{count, plural, one {# frame kept} other {# frames kept}}',
  videoDoneBody:
    '{count, plural, one {# blurred or near-duplicate frame was dropped.} other {# blurred or near-duplicate frames were dropped.}}',
  skippedBody:
    "{count, plural, one {# file couldn't be used.} other {# files couldn't be used.}}",
  skippedFiles: 'Skipped',
  nothingImported: 'Nothing was imported',
  continue: 'Continue',
  storageAdvice: 'Free up space, then try again.',
  videoOverlapAdvice:
    'The video needs to pan across the scene. Choose one that turns slowly and steadily.',
  failureAdvice: 'Nothing was changed. Try again, or choose something else.',
});

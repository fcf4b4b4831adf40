import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('projects', {
  title: 'Projects',
  emptyTitle: 'No panoramas yet',
  emptyBody: 'Follow the dots to shoot one, or stitch photos you already have.',
  newProject: 'New panorama',
  capture: 'Capture',
  importPhotos: 'Import photos',
  importVideo: 'Import video',
  frameCount: '{count, plural, one {# frame} other {# frames}}',
  panoramaCount: '{count, plural, one {# panorama} other {# panoramas}}',
  hdr: 'HDR',
  statusDraft: 'Needs photos',
  statusCapturing: 'Unfinished',
  statusReady: 'Ready to stitch',
  statusQueued: 'Waiting',
  statusStitching: 'Stitching {percent}',
  statusFailed: 'Failed',
  rename: 'Rename',
  name: 'Name',
  nameRequired: 'Enter a name',
  deleteNamed: 'Delete {name}',
  deleteProject: 'Delete project',
  deleteTitle: 'Delete “{name}”?',
  deleteBody:
    'Its frames and panoramas are removed from this phone for good. Anything in your photo library stays.',
});

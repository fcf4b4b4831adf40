import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('presetForm', {
  newTitle: 'New preset',
  editTitle: 'Edit preset',
  name: 'Name',
  nameError: 'Enter a name',
  format: 'Format',
  quality: 'Quality',
  fullSize: 'Full size',
  fullSizeHint: 'Keeps every pixel of the frames',
  longEdge: 'Long edge',
  longEdgeError: 'Enter a whole number from {min, number} to {max, number}',
  restore: 'Restore original',
  deletePreset: 'Delete preset',
  deleteTitle: 'Delete “{name}”?',
  deleteBody: 'Panoramas made with this preset stay as they are.',
  discardTitle: 'Discard your changes?',
});

import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('framePreview', {
  position: '{number} of {count}',
  previous: 'Previous frame',
  next: 'Next frame',
  exposure: 'Exposure',
  exposureBias: '{bias} EV',
  exposureNumber: 'Photo {number}',
  exclude: 'Exclude',
  include: 'Include again',
  retake: 'Retake',
});

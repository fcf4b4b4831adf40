import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('presetList', {
  title: 'Export presets',
  add: 'New preset',
  footnote:
    'TIFF and PNG keep all 16 bits of an HDR or raw panorama. Every format carries the 360° metadata.',
});

import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('viewerHome', {
  openLibrary: 'Open from library',
  capture: 'Capture a panorama',
  recent: 'Recent',
  fromLibrary: 'Library',
  clearLibrary: 'Clear library photos from Recent',
  emptyTitle: 'Step inside a panorama',
  emptyBody:
    'Open any panorama from your photo library and look around. The ones you stitch appear here too.',
  deniedTitle: 'Photo access is off',
  deniedBody:
    'Allow Cyclora to access your photos in Settings to open panoramas from your library.',
});

import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('about', {
  title: 'About Cyclora',
  version: 'Version {version}',
  privacy: 'Privacy',
  privacyStatement:
    'Capture, stitching and viewing all happen on this phone. Cyclora has no account, collects no data and never goes online. A panorama leaves the app only when you export or share it, and it then carries the location of its photos, if they have one.',
  licences: 'Open-source licences',
  licence: 'Licence',
  sourceCode: 'Source code',
  credits:
    'This software is based in part on the work of the Independent JPEG Group and of the FreeType Team.',
});

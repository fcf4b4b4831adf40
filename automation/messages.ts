import {defineMessages} from '../i18n/defineMessages';

export const messages = defineMessages('automation', {
  unknownSetting: 'There is no setting "{key}". The settings are: {keys}.',
  readOnlySetting: '"{key}" can be changed only in the app\'s Settings.',
  expectedBoolean: '"{key}" must be true or false.',
  expectedRange: '"{key}" must be a number from {min} to {max}.',
  expectedChoice: '"{key}" must be one of: {choices}.',
  unknownPreset:
    'There is no export preset "{presetId}". The presets are: {presetIds}.',
  invalidUri: '"{uri}" is not a valid file address.',
  fileError: '{name}: {cause}',
  formatLimit:
    'The panorama is too large for this format. Use the TIFF preset, or a preset with a smaller long edge.',
});

import type {Scenario} from './scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    options: {controls: {locationPermission: 'denied'}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Settings');
      await takeScreenshot('settings');
      await phone.tap('Save location');
      await takeScreenshot('settings-location-denied');
      await phone.tap('Close');
      await phone.tap('Export preset');
      await takeScreenshot('settings-preset-choice');
      await phone.tap('Close');
      await phone.tap('About Cyclora');
      await takeScreenshot('settings-about');
      await phone.tap('Open-source licences');
      await takeScreenshot('settings-licences');
      await phone.tap('Back');
      await phone.tap('Back');
      await phone.page.getByLabel('About Cyclora').scrollIntoViewIfNeeded();
      await takeScreenshot('settings-end');
    },
  },
  {
    name: 'settings-licence-text',
    run: async (phone, takeScreenshot) => {
      await phone.openTab('settings', {
        name: 'licenceText',
        params: {name: 'LibRaw'},
      });
      await takeScreenshot('settings-licence-text');
    },
  },
  {
    name: 'settings-presets',
    run: async (phone, takeScreenshot) => {
      await phone.openTab('settings', {name: 'presetList', params: {}});
      await takeScreenshot('settings-presets');
      await phone.tap('JPEG for sharing');
      await takeScreenshot('settings-preset-form');
      await phone.page.getByLabel('Name').fill('');
      await phone.page.getByLabel('Long edge').fill('12');
      await phone.tap('Save');
      await takeScreenshot('settings-preset-invalid');
      await phone.tap('Back');
      await takeScreenshot('settings-preset-discard');
    },
  },
];

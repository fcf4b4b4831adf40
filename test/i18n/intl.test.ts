import {createAppIntl} from '../../i18n/intl';

test("numbers follow the device's region if its language is the app's", () => {
  expect(createAppIntl('system', 'de-CH').formatNumber(1.5)).toBe('1.5');
});

test('a device language without a catalogue gives English', () => {
  expect(createAppIntl('system', 'ja-JP').locale).toBe('en');
});

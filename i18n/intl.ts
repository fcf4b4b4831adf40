import {createIntl, createIntlCache, type IntlShape} from 'react-intl';
import {LANGUAGES, type Language, type Settings} from '../domain/settings';
import de from './de.json';
import es from './es.json';
import fr from './fr.json';

/** English is each message's default text. */
const CATALOGUES: Record<Language, Record<string, string>> = {
  en: {},
  de,
  es,
  fr,
};

const formatterCache = createIntlCache();

const getLanguage = (locale: string): Language =>
  LANGUAGES.find(language => language === locale.split('-')[0]) ?? 'en';

/** Keeps the device's region for dates and numbers when its language is the app's. */
const resolveLocale = (
  setting: Settings['language'],
  deviceLocale: string,
): string => {
  const language = setting === 'system' ? getLanguage(deviceLocale) : setting;
  return deviceLocale.split('-')[0] === language ? deviceLocale : language;
};

export const createAppIntl = (
  setting: Settings['language'],
  deviceLocale: string,
): IntlShape => {
  const locale = resolveLocale(setting, deviceLocale);
  return createIntl(
    {locale, defaultLocale: locale, messages: CATALOGUES[getLanguage(locale)]},
    formatterCache,
  );
};

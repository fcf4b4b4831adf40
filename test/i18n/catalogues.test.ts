import fs from 'node:fs';
import path from 'node:path';
import de from '../../i18n/de.json';
import es from '../../i18n/es.json';
import fr from '../../i18n/fr.json';
import {createAppIntl} from '../../i18n/intl';

const SOURCE_DIRECTORIES = [
  'automation',
  'components',
  'i18n',
  'platform',
  'store',
  'views',
];

const englishTexts = Object.fromEntries(
  SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(directory, {recursive: true})
      .map(entry => path.resolve(directory, entry)),
  )
    .filter(file => path.basename(file) === 'messages.ts')
    .flatMap(file => Object.values(require(file)))
    .flatMap(messages => Object.values(messages))
    .map(({id, defaultMessage}) => [id, defaultMessage]),
);

/** The lookbehind skips the braces that open a plural branch. */
const listPlaceholders = text =>
  [...new Set(text.match(/(?<!(one|other|=\d) )\{\w+(?=[,}])/g))].sort();

const mapTexts = (texts, mapText) =>
  Object.fromEntries(
    Object.entries(texts).map(([id, text]) => [id, mapText(text, id)]),
  );

describe.each(Object.entries({de, es, fr}))(
  'the %s catalogue',
  (language, catalogue) => {
    test('holds exactly the declared messages', () => {
      expect(Object.keys(catalogue).sort()).toEqual(
        Object.keys(englishTexts).sort(),
      );
    });

    test("keeps each message's placeholders", () => {
      expect(mapTexts(catalogue, listPlaceholders)).toEqual(
        mapTexts(englishTexts, listPlaceholders),
      );
    });

    test('has valid ICU syntax in every message', () => {
      const intl = createAppIntl(language, 'en-US');
      const formatText = (text, id) =>
        intl.formatMessage(
          {id},
          Object.fromEntries(
            (text.match(/(?<=\{)\w+/g) ?? []).map(name => [name, 2]),
          ),
        );

      expect(
        Object.values(mapTexts(catalogue, formatText)).filter(text =>
          /[{}]/.test(text),
        ),
      ).toEqual([]);
    });
  },
);

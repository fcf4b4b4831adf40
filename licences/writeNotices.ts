// Collects the licence of everything that ships, for the About screens. `npm ci` runs this.
import fs from 'node:fs';
import path from 'node:path';
import type {LicenceNotice} from '../views/about/notices';
import {NATIVE_WORKS, type NativeWork} from './nativeWorks';
import {MISSING_TEXT_NAMES, SHIPPED_PACKAGES} from './packages';
import {splitIntoParagraphs} from './paragraphs';

const OUTPUT_PATH = 'views/about/generated/notices.json';
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copyright|notice)/i;

const getTextPath = (textName: string): string =>
  `licences/texts/${textName}.txt`;

const readParagraphs = (textPaths: string[]): string[] =>
  textPaths.flatMap(textPath =>
    splitIntoParagraphs(fs.readFileSync(textPath, 'utf8')),
  );

const readNativeNotice = ({textNames, ...work}: NativeWork): LicenceNotice => ({
  ...work,
  paragraphs: readParagraphs(textNames.map(getTextPath)),
});

const readPackageNotice = (packagePath: string): LicenceNotice => {
  const directory = path.join('node_modules', packagePath);
  const {name, license}: {name: string; license: string} = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const missingTextName = MISSING_TEXT_NAMES[name];
  const textPaths = [
    ...fs
      .readdirSync(directory)
      .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
      .map(fileName => path.join(directory, fileName)),
    ...(missingTextName ? [getTextPath(missingTextName)] : []),
  ];
  if (textPaths.length === 0) {
    throw new Error(
      `${directory} has no licence file; add one to MISSING_TEXT_NAMES`,
    );
  }
  return {name, licence: license, paragraphs: readParagraphs(textPaths)};
};

const getSortKey = ({name}: LicenceNotice): string => name.replace(/^@/, '');

/** Two versions of one package give one notice. */
const listNotices = (): LicenceNotice[] => {
  const notices = [
    ...NATIVE_WORKS.map(readNativeNotice),
    ...SHIPPED_PACKAGES.map(readPackageNotice),
  ];
  const noticesByName = new Map(notices.map(notice => [notice.name, notice]));
  return [...noticesByName.values()].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second), 'en'),
  );
};

fs.mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
fs.writeFileSync(OUTPUT_PATH, JSON.stringify(listNotices()));

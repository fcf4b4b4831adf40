import notices from './generated/notices.json';

export interface LicenceNotice {
  name: string;
  licence: string;
  sourceUrl?: string;
  paragraphs: string[];
}

/** Sorted by name, which is unique. `npm run write-notices` generates the file. */
export const LICENCE_NOTICES: LicenceNotice[] = notices;

import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('frames', {
  title: 'Frames',
  frameCount: '{frameCount, plural, one {# frame} other {# frames}}',
  bracketCount:
    '{stackCount, plural, one {# bracket} other {# brackets}} · {frameCount, plural, one {# frame} other {# frames}}',
  group:
    'Group {number} · {frameCount, plural, one {# frame} other {# frames}}',
  leftOut: 'Left out · {frameCount, plural, one {# frame} other {# frames}}',
  frame: 'Frame {number}',
  bracket: 'Frame {number}, {count} exposures',
  stackSize: '×{count}',
  excluded: 'Excluded',
  unreadable: 'Unreadable',
  unused: 'Unused',
  poorlyAligned: 'Poorly aligned',
  nearGap: 'Next to a gap',
});

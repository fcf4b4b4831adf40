/** A line of a frame drawn with asterisks. */
const FRAMED_LINE_PATTERN = /^\* {2}(.*)\*$/;
/** A rule, an underline or a code fence. */
const DECORATION_PATTERN = /^[-=*_~`]{3,}$/;
/** Markdown's headings, emphasis and line breaks. */
const MARKUP_PATTERN = /^#+ |\*\*|\\$/g;
/** A list item or a copyright line, which keeps its own line. */
const LINE_START_PATTERN = /^([-*•] |\(?[a-z]\) |\d+\. |Copyright )/;

const stripDecoration = (line: string): string => {
  const content = line.trim().replace(FRAMED_LINE_PATTERN, '$1').trim();
  return DECORATION_PATTERN.test(content)
    ? ''
    : content.replace(MARKUP_PATTERN, '').replace(/\s+/g, ' ').trim();
};

const joinLines = (paragraph: string): string =>
  paragraph
    .split('\n')
    .reduce(
      (text, line) =>
        text + (LINE_START_PATTERN.test(line) ? '\n' : ' ') + line,
    );

/** Undoes the wrapping at a fixed column, which reads badly on a narrow screen. The words stay unchanged. */
export const splitIntoParagraphs = (text: string): string[] =>
  text
    .split('\n')
    .map(stripDecoration)
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map(joinLines);

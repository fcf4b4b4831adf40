import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {assertNoProblems, listFiles, readText} from './support';

const NATIVE_DIRECTORIES = ['android', 'ios', 'modules'];

const listSyntaxErrors = (language: string, pattern: RegExp): string[] =>
  listFiles(NATIVE_DIRECTORIES, pattern)
    .filter(file => !file.includes('/nitrogen/'))
    .flatMap(file =>
      parse(language, readText(file))
        .root()
        // A token that tree-sitter had to insert has no text.
        .findAll({
          rule: {
            any: [{kind: 'ERROR'}, {all: [{regex: '^$'}, {pattern: '$_'}]}],
          },
        })
        .map(
          node =>
            `${file}:${node.range().start.line + 1}: ${
              node.text().split('\n')[0]
            }`,
        ),
    );

const listParseFailures = (
  pattern: RegExp,
  parseText: (text: string) => unknown,
): string[] =>
  listFiles(NATIVE_DIRECTORIES, pattern).flatMap(file => {
    try {
      parseText(readText(file));
      return [];
    } catch (error) {
      return [`${file}: ${error}`];
    }
  });

const parseXml = (text: string): unknown =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    text,
    'text/xml',
  );

export const checkNativeSyntax = (): void => {
  registerDynamicLanguage({kotlin, swift});
  assertNoProblems('Native files do not parse', [
    ...listSyntaxErrors('swift', /\.swift$/),
    ...listSyntaxErrors('kotlin', /\.kt$/),
    ...listParseFailures(
      /\.(xml|plist|xcprivacy|xcscheme|storyboard)$/,
      parseXml,
    ),
    ...listParseFailures(/\.(json|xcstrings)$/, JSON.parse),
  ]);
};

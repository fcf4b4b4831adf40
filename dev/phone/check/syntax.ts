import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {assertNoProblems, listFiles, readText} from './support';

const NATIVE_DIRECTORIES = ['android', 'ios', 'modules'];

/** A token that tree-sitter had to insert is a node without text. */
const listErrorNodes = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(listErrorNodes);

const listSyntaxErrors = (language: string, pattern: RegExp): string[] =>
  listFiles(NATIVE_DIRECTORIES, pattern)
    .filter(file => !file.includes('/nitrogen/'))
    .flatMap(file =>
      listErrorNodes(parse(language, readText(file)).root()).map(
        node => `${file}:${node.range().start.line + 1}: ${node.kind()}`,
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

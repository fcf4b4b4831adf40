// The browser and Jest run worklets as plain functions, which hides the mistakes that this check finds.
import ts from 'typescript';
import {assertNoProblems, listFiles} from './support';

const SOURCE_DIRECTORIES = [
  'components',
  'domain',
  'helpers',
  'platform',
  'services',
  'store',
  'views',
];
/** The Babel plugin turns the function arguments of these calls into worklets. */
const HOOK_PATTERN =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|scheduleOnUI|with(Timing|Spring|Decay))$/;
const GESTURE_CALLBACK_PATTERN = /^Gesture\.(?!.*runOnJS).*\.on[A-Z]\w+$/s;

const isWorklet = (node: ts.Node): node is ts.FunctionLikeDeclaration => {
  if (!ts.isFunctionLike(node) || !('body' in node) || !node.body) {
    return false;
  }
  const callee = ts.isCallExpression(node.parent)
    ? node.parent.expression.getText()
    : '';
  return (
    /^\{\s*'worklet';/.test(node.body.getText()) ||
    HOOK_PATTERN.test(callee) ||
    GESTURE_CALLBACK_PATTERN.test(callee)
  );
};

/** Leaves out types, which do not exist at run time. */
const listDescendants = (node: ts.Node): ts.Node[] =>
  node
    .getChildren()
    .filter(child => !ts.isTypeNode(child))
    .flatMap(child => [child, ...listDescendants(child)]);

const isInside = (node: ts.Node, ancestor: ts.Node): boolean =>
  ts.findAncestor(node, candidate => candidate === ancestor) !== undefined;

const findVariable = (
  checker: ts.TypeChecker,
  identifier: ts.Identifier,
): ts.VariableDeclaration | undefined => {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  const isImport = symbol && symbol.declarations?.some(ts.isImportSpecifier);
  const target = isImport ? checker.getAliasedSymbol(symbol) : symbol;
  return target?.declarations?.find(ts.isVariableDeclaration);
};

const getEnclosingScope = (node: ts.Node): ts.Node =>
  ts.findAncestor(node.parent, ts.isFunctionLike) ?? node.getSourceFile();

const isScheduledOnJs = ({parent}: ts.Identifier): boolean =>
  ts.isCallExpression(parent) && parent.expression.getText() === 'scheduleOnRN';

const describeCaptureProblem = (
  worklet: ts.FunctionLikeDeclaration,
  identifier: ts.Identifier,
  variable: ts.VariableDeclaration,
): string | undefined => {
  const value = variable.initializer;
  if (
    value &&
    ts.isFunctionLike(value) &&
    !isWorklet(value) &&
    !isScheduledOnJs(identifier)
  ) {
    return 'is not a worklet';
  }
  if (
    getEnclosingScope(variable) === getEnclosingScope(worklet) &&
    variable.pos > worklet.pos
  ) {
    return 'is defined after the worklet that captures it';
  }
  if (worklet.parameters.some(parameter => isInside(identifier, parameter))) {
    return 'is not yet captured when a default parameter reads it';
  }
};

const listWorkletProblems = (
  checker: ts.TypeChecker,
  worklet: ts.FunctionLikeDeclaration,
): string[] =>
  listDescendants(worklet)
    .filter(ts.isIdentifier)
    .flatMap(identifier => {
      const variable = findVariable(checker, identifier);
      const problem =
        variable &&
        !isInside(variable, worklet) &&
        describeCaptureProblem(worklet, identifier, variable);
      const file = identifier.getSourceFile();
      const {line} = file.getLineAndCharacterOfPosition(identifier.getStart());
      return problem
        ? `${file.fileName}:${line + 1}: ${identifier.text} ${problem}`
        : [];
    });

export const checkWorklets = (): void => {
  const program = ts.createProgram(listFiles(SOURCE_DIRECTORIES, /\.tsx?$/), {
    jsx: ts.JsxEmit.Preserve,
    noLib: true,
    noResolve: true,
    types: [],
  });
  const checker = program.getTypeChecker();
  assertNoProblems(
    'Worklets would fail on their own thread',
    program
      .getSourceFiles()
      .flatMap(listDescendants)
      .filter(isWorklet)
      .flatMap(worklet => listWorkletProblems(checker, worklet)),
  );
};

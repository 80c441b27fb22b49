/**
 * On a phone a worklet runs in another runtime, with copies of what it captured
 * where it was defined. A browser has one runtime, so it forgives two mistakes:
 * calling a plain function, and capturing something that is defined further down.
 */
import {
  parseSync,
  transformFileSync,
  traverse,
  type NodePath,
  type types,
} from '@babel/core';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Problems } from '../problems';

const WORKLET_PACKAGES = [
  '@shopify/react-native-skia',
  'react-native-reanimated',
  'react-native-worklets',
];

type Binding = NonNullable<ReturnType<NodePath['scope']['getBinding']>>;
/** The Babel plugin turns a worklet into `function nameFactory({ captured }) {…}({ captured })`. */
type Factory = NodePath<types.CallExpression>;
type Module = { program: NodePath; factories: Factory[] };
type Kind = 'worklet' | 'plain function' | 'unknown';

const modules = new Map<string, Module>();

export function checkWorklets(files: string[]): Problems {
  files.forEach(compile);
  const problems = files.flatMap(file =>
    compile(file).factories.flatMap(factory =>
      mistakesIn(factory, file).map(mistake => `${file}: a worklet ${mistake}`),
    ),
  );
  return [...new Set(problems)];
}

function compile(file: string): Module {
  if (!modules.has(file)) {
    const { code } = transformFileSync(file, {
      configFile: false,
      plugins: [
        ['@babel/plugin-transform-typescript', { isTSX: file.endsWith('x') }],
        'react-native-worklets/plugin',
      ],
    })!;
    const factories: Factory[] = [];
    traverse(
      parseSync(code!, {
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
      })!,
      {
        Program(program) {
          modules.set(file, { program, factories });
        },
        CallExpression(call) {
          if (isFactory(call.node)) {
            factories.push(call);
          }
        },
      },
    );
  }
  return modules.get(file)!;
}

function isFactory(node: types.Node): boolean {
  return (
    node.type === 'CallExpression' &&
    node.callee.type === 'FunctionExpression' &&
    !!node.callee.id?.name.endsWith('Factory')
  );
}

function mistakesIn(factory: Factory, file: string): string[] {
  // The outer worklet captures for an inner one, and is checked itself.
  const outer = factory.findParent(({ node }) => isFactory(node));
  const captured = Object.values(factory.get('callee').scope.bindings).filter(
    ({ kind }) => kind === 'param',
  );
  return captured.flatMap(({ identifier: { name }, referencePaths }) => {
    const definition = (outer ?? factory).scope.getBinding(name);
    if (!definition) {
      return [];
    }
    if (isDefinedAfter(definition, factory)) {
      return `captures ${name} before it is defined`;
    }
    const kind = kindOf(definition, file);
    const runsIt =
      kind === 'unknown'
        ? referencePaths.some(({ key }) => key === 'callee') &&
          !isNameOfWorklet(name)
        : kind === 'plain function' && referencePaths.some(isCalledHere);
    return runsIt ? `calls ${name}, which is not a worklet` : [];
  });
}

function isDefinedAfter(
  { path, scope, kind }: Binding,
  factory: Factory,
): boolean {
  return (
    kind !== 'hoisted' &&
    kind !== 'module' &&
    scope.getFunctionParent() === factory.scope.getFunctionParent() &&
    path.node.end! > factory.node.start!
  );
}

function isCalledHere({ parent }: NodePath): boolean {
  return parent.type === 'CallExpression' && !isCallOf('scheduleOnRN', parent);
}

/** A function that arrives as a prop or an argument can only be judged by its name. */
function isNameOfWorklet(name: string): boolean {
  return [...modules].some(([file, { factories }]) =>
    factories.some(({ scope }) => {
      const definition = scope.getBinding(name);
      return definition && kindOf(definition, file) === 'worklet';
    }),
  );
}

function isCallOf(
  name: string,
  node: types.Node,
): node is types.CallExpression {
  return (
    node.type === 'CallExpression' &&
    node.callee.type === 'Identifier' &&
    node.callee.name === name
  );
}

function kindOf({ path: { node, parent } }: Binding, file: string): Kind {
  if (node.type === 'ImportSpecifier' && parent.type === 'ImportDeclaration') {
    return kindOfImport(
      (node.imported as types.Identifier).name,
      parent.source.value,
      file,
    );
  }
  const assigned = (node.type === 'VariableDeclarator' && node.init) || node;
  const value = isCallOf('useCallback', assigned)
    ? assigned.arguments[0]
    : assigned;
  if (isFactory(value)) {
    return 'worklet';
  }
  return value.type.includes('Function') ? 'plain function' : 'unknown';
}

function kindOfImport(name: string, source: string, importer: string): Kind {
  if (WORKLET_PACKAGES.includes(source)) {
    return 'worklet';
  }
  const file = ['.ts', '.tsx']
    .map(extension => join(dirname(importer), source + extension))
    .find(existsSync);
  const definition = file && compile(file).program.scope.getBinding(name);
  return definition ? kindOf(definition, file) : 'unknown';
}

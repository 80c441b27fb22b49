import { parseSync, traverse, type NodePath } from '@babel/core';

const words = (text: string): string[] => text.trim().split(/\s+/);

const HERMES = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
  DataView Date Error EvalError Float32Array Float64Array Function HermesInternal
  Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object
  Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol
  SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite
  isNaN parseFloat parseInt undefined unescape`);

/** From react-native/Libraries/Core/InitializeCore.js. */
const REACT_NATIVE = words(`
  AbortController AbortSignal Blob File FileReader FormData Headers Request
  Response URL URLSearchParams WebSocket XMLHttpRequest ErrorUtils alert
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global navigator performance process queueMicrotask
  requestAnimationFrame requestIdleCallback self setImmediate setInterval
  setTimeout window`);

const PRESENT = new Set([...HERMES, ...REACT_NATIVE]);
/** What Metro and the libraries install for themselves. */
const INSTALLED = /^(_|RN\$|native[A-Z]|Skia(View)?Api$|REACT_NAVIGATION_)/;

/** What browsers and Node add to objects that React Native does have. */
const MISSING_MEMBERS = new Set(
  words(`
    DisplayNames ListFormat PluralRules RelativeTimeFormat Segmenter fromAsync
    isWellFormed throwIfAborted toSorted toWellFormed`),
);

type Use = { name: string; line: number; column: number };

/** A name passes in a module that tests for it with `typeof`. */
export function findMissingGlobals(bundle: string): Use[] {
  const uses: (Use & { key: string })[] = [];
  const tested = new Set<string>();

  function note(path: NodePath, name: string): void {
    // Each of a bundle's modules is one top-level statement.
    const module = path.find(({ parentPath }) => parentPath!.isProgram())!;
    const key = `${module.key} ${name}`;
    if (path.parentPath!.isUnaryExpression({ operator: 'typeof' })) {
      tested.add(key);
    }
    const { line, column } = path.node.loc!.start;
    uses.push({ key, name, line, column });
  }

  traverse(parseSync(bundle, { configFile: false, sourceType: 'script' })!, {
    Identifier(path) {
      const { name } = path.node;
      const isMissingMember =
        path.key === 'property' && MISSING_MEMBERS.has(name);
      const isUnknown =
        !PRESENT.has(name) &&
        !INSTALLED.test(name) &&
        !path.scope.getBinding(name);
      if (isMissingMember || (isUnknown && path.isReferencedIdentifier())) {
        note(path, name);
      }
    },
  });
  return uses.filter(({ key }) => !tested.has(key));
}

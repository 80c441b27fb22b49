import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { checkWorklets } from '../checks/worklets';

const HELPERS = `
  export function plain() { return 1; }
  export function marked() { 'worklet'; return 1; }`;
const IMPORTS = `
  import { useDerivedValue } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
  import { marked, plain } from './helpers';`;

function mistakesIn(code: string): string[] {
  const folder = mkdtempSync(`${tmpdir()}/worklets-`);
  writeFileSync(`${folder}/helpers.ts`, HELPERS);
  writeFileSync(`${folder}/main.ts`, IMPORTS + code);
  const problems = checkWorklets([`${folder}/main.ts`]);
  rmSync(folder, { recursive: true });
  return problems.map(problem => problem.split(': a worklet ')[1]);
}

test.each([
  [
    "function f() { 'worklet'; plain(); }",
    'calls plain, which is not a worklet',
  ],
  [
    'useDerivedValue(() => [1].map(plain));',
    'calls plain, which is not a worklet',
  ],
  [
    'const useX = onSeek => useDerivedValue(() => onSeek());',
    'calls onSeek, which is not a worklet',
  ],
  [
    "function f() { 'worklet'; g(); } function g() { 'worklet'; }",
    'captures g before it is defined',
  ],
  [
    "function f() { 'worklet'; return GAP; } const GAP = 1;",
    'captures GAP before it is defined',
  ],
])('%s is caught', (code, mistake) => {
  expect(mistakesIn(code)).toEqual([mistake]);
});

test('a worklet may call worklets, and send a plain function back', () => {
  expect(
    mistakesIn("function f() { 'worklet'; scheduleOnRN(plain, marked()); }"),
  ).toEqual([]);
});

import { findMissingGlobals } from '../checks/missingGlobals';

function missingIn(...modules: string[]): string[] {
  const bundle = modules
    .map(code => `__d(function () { ${code} });`)
    .join('\n');
  return findMissingGlobals(bundle).map(({ name }) => name);
}

test('globals and methods that React Native lacks are found', () => {
  expect(
    missingIn('new TextDecoder(); [].toSorted(); new Intl.Segmenter();'),
  ).toEqual(['TextDecoder', 'toSorted', 'Segmenter']);
});

test('its own globals, local names and properties pass', () => {
  expect(
    missingIn('var crypto = {}; setTimeout(crypto.document, Math.PI);'),
  ).toEqual([]);
});

test('a test for a global excuses only its own module', () => {
  expect(
    missingIn(
      "if (typeof document === 'object') document.title;",
      'document.title;',
    ),
  ).toEqual(['document']);
});

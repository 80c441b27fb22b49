import fc from 'fast-check';
import { uniqueName, withoutExtension } from '../names';

test.each([
  ['Song', [], 'Song'],
  ['Song', ['Song'], 'Song (2)'],
  ['  song ', ['SONG'], 'song (2)'],
  ['Song', ['Song', 'Song (3)'], 'Song (2)'],
  ['Song', ['Song', 'song (2)'], 'Song (3)'],
  ['Song (2)', ['Song'], 'Song (2)'],
  ['Song (2)', ['Song (2)'], 'Song (3)'],
  ['Song (2)', ['Song', 'Song (2)'], 'Song (3)'],
  ['Live (1999)', ['Live (1999)'], 'Live (1999) (2)'],
  ['A\u0301guas', ['ÁGUAS'], 'Águas (2)'],
  ['Aguas', ['Águas'], 'Aguas'],
  ['Two\nlines\0', [], 'Two lines'],
  [' ', [], 'Untitled'],
  ['', ['Untitled'], 'Untitled (2)'],
])('%j beside %j is named %j', (wanted, taken, name) => {
  expect(uniqueName(wanted, taken)).toBe(name);
});

test('a long name loses the end of its base, never its number', () => {
  const first = uniqueName('a'.repeat(300), []);
  expect(first).toBe('a'.repeat(100));
  expect(uniqueName('a'.repeat(300), [first])).toBe(`${'a'.repeat(96)} (2)`);
});

test.each(['👍🏽', '🇧🇷', '👩‍🎤', 'q\u0301'])(
  'the cut does not split %s',
  character => {
    const base = 'a'.repeat(99);
    expect(uniqueName(base + character, [])).toBe(base);
  },
);

test('an emoji counts as one character', () => {
  expect(uniqueName('🎸'.repeat(101), [])).toBe('🎸'.repeat(100));
});

test('any text gives distinct, whole names of 1 to 100 characters', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 150, size: 'max' }),
      wanted => {
        const first = uniqueName(wanted, []);
        const second = uniqueName(wanted, [first]);
        expect(second).not.toBe(first);
        expect(first).toMatch(/^\P{Cs}{1,100}$/u);
        expect(second).toMatch(/^\P{Cs}{1,100}$/u);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['Song.mp3', 'Song'],
  ['Song.AIFF', 'Song'],
  ['Mr. Blue.take.2.m4a', 'Mr. Blue.take.2'],
  ['Mr. Blue', 'Mr. Blue'],
  ['Symphony No.5', 'Symphony No.5'],
  ['.wav', ''],
])('the file %j gives %j', (fileName, name) => {
  expect(withoutExtension(fileName)).toBe(name);
});

import { chord, key } from '../../../test/notation';
import { PITCH_CLASSES } from '../chords';
import {
  displayChord,
  displayKey,
  recordedKeyNote,
  type ChordDisplay,
} from '../display';
import { keyName } from '../names';
import { relativeKey } from '../scales';
import { spellTonic } from '../spelling';
import type { Shift } from '../types';

const UNSHIFTED = { capo: 0, transpose: 0 };

function show(
  name: string,
  inKey: string,
  shift: Partial<Shift> = {},
): ChordDisplay {
  return displayChord(chord(name), key(inKey), { ...UNSHIFTED, ...shift });
}

describe('capo and transposition', () => {
  test.each([
    ['F', 'F', 0, 1, 'E', 'F'],
    ['C', 'C', 2, 0, 'D', null],
    ['C', 'C', 2, 2, 'C', 'D'],
    ['C', 'C', -11, 11, 'D', 'D♭'],
    ['D/F♯', 'D', 0, 2, 'C/E', 'D/F♯'],
    ['Dm', 'F', 0, 1, 'C♯m', 'Dm'],
    ['E/G♯', 'E', 0, 3, 'D♭/F', 'E/G♯'],
  ])(
    '%s in %s, transposed %i at capo %i, is %s and sounds as %s',
    (recorded, inKey, transpose, capo, name, soundsAs) => {
      expect(show(recorded, inKey, { capo, transpose })).toMatchObject({
        name,
        soundsAs,
      });
    },
  );

  test('the key and the tones follow the shape', () => {
    expect(displayKey(key('F'), { capo: 1, transpose: 0 })).toBe('E major');
    expect(show('F', 'F', { capo: 1 }).tones).toEqual(['E', 'G♯', 'B']);
  });

  test('only a transposition names the recorded key', () => {
    const upTwo = { capo: 0, transpose: 2 };
    expect(recordedKeyNote(key('C'), upTwo)).toBe('Recording is in C');
    expect(recordedKeyNote(key('Am'), upTwo)).toBe('Recording is in A minor');
    expect(recordedKeyNote(key('C'), { capo: 3, transpose: 0 })).toBeNull();
  });
});

describe('spelling', () => {
  test.each([
    ['major', 'C D♭ D E♭ E F F♯ G A♭ A B♭ B'],
    ['minor', 'C C♯ D E♭ E F F♯ G G♯ A B♭ B'],
  ] as const)('the %s keys are %s', (mode, tonics) => {
    expect(
      PITCH_CLASSES.map(root => spellTonic({ root, mode })).join(' '),
    ).toBe(tonics);
  });

  test.each([
    ['♭VII', 'C', 'B♭'],
    ['♭III', 'G', 'B♭'],
    ['♭VI', 'G', 'E♭'],
    ['♯i°', 'C', 'C♯dim'],
    ['♯vii°', 'Dm', 'C♯dim'],
    ['C♭', 'E♭m', 'B'],
    ['F♭', 'D♭', 'E'],
    ['E♯dim', 'F♯', 'Fdim'],
    ['B♯dim', 'C♯m', 'Cdim'],
    ['B double flat', 'D♭', 'A'],
    ['II over its third', 'C', 'D/F♯'],
    ['I over ♭7', 'C', 'C/B♭'],
  ])('%s in %s is written %s', (_degree, inKey, name) => {
    expect(show(name, inKey).name).toBe(name);
  });

  test.each([
    ['D', 'D♭', 'D F♯ A'],
    ['D', 'B♭m', 'D F♯ A'],
    ['Gm', 'E', 'G B♭ D'],
    ['C♯7', 'F♯', 'C♯ E♯ G♯ B'],
    ['E♭maj7', 'B♭', 'E♭ G B♭ D'],
    ['Bdim', 'C', 'B D F'],
    ['Baug', 'E', 'B D♯ G'],
    ['Fsus4', 'C', 'F B♭ C'],
  ])('%s in %s has the tones %s', (name, inKey, tones) => {
    expect(show(name, inKey).tones.join(' ')).toBe(tones);
  });
});

test.each([
  [
    'C',
    'C D♭ D E♭ E F G♭ G A♭ A B♭ B',
    'I ♭II II ♭III III IV ♭V V ♭VI VI ♭VII VII',
  ],
  [
    'Am',
    'A B♭ B C C♯ D E♭ E F F♯ G G♯',
    'I ♭II II III ♯III IV ♭V V VI ♯VI VII ♯VII',
  ],
  ['C', 'C♯dim D♯dim F♯dim G♯dim A♯dim Bdim', '♯i° ♯ii° ♯iv° ♯v° ♯vi° vii°'],
  ['Am', 'Am Bdim C Dm Em E F G', 'i ii° III iv v V VI VII'],
  ['C', 'D Fm', 'II iv'],
  ['C', 'G7 Cmaj7 Dm7 Caug Gsus4 G/B', 'V7 Imaj7 ii7 I+ Vsus4 V'],
])('in %s, %s is %s', (inKey, names, numerals) => {
  const shown = names.split(' ').map(name => show(name, inKey).numeral);
  expect(shown.join(' ')).toBe(numerals);
});

test('no chord, no key and a numeral without a key are dashes', () => {
  expect(displayChord(null, key('C'), { capo: 2, transpose: 0 })).toMatchObject(
    {
      name: '—',
      numeral: '—',
      soundsAs: null,
    },
  );
  expect(displayKey(null, UNSHIFTED)).toBe('—');
  expect(displayChord(chord('B♭'), null, UNSHIFTED)).toMatchObject({
    name: 'B♭',
    numeral: '—',
  });
});

test('a narrow block loses the bass first, and never the minor', () => {
  expect(show('F♯m7/A', 'D').shortNames).toEqual(['F♯m7', 'F♯m']);
  expect(show('Dsus4', 'D').shortNames).toEqual(['D']);
  expect(show('Em', 'D').shortNames).toEqual([]);
});

test('a screen reader gets words', () => {
  expect(show('Am', 'C').spoken).toBe('A minor');
  expect(show('B♭7', 'F').spoken).toBe('B flat seventh');
  expect(show('D/F♯', 'G').spoken).toBe('D major over F sharp');
});

test('relative keys share their notes', () => {
  expect(keyName(relativeKey(key('C')))).toBe('A minor');
  expect(keyName(relativeKey(key('B♭m')))).toBe('D♭ major');
});

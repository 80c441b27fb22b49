import { chart, rehearsal } from '../../../test/notation';
import { chordTimes } from '../../chart/chordTimes';
import { keyOf } from '../../chart/lookups';
import type { Chart } from '../../chart/types';
import type { Shift } from '../../theory/types';
import { suggestCapo } from '../capoAdvice';

function advice(
  song: Chart,
  shift: Partial<Shift> = {},
  partIndex = 0,
): string | null {
  const part = song.parts[partIndex];
  const times = chordTimes(song.segments, part);
  const given = suggestCapo(times, keyOf(part), {
    capo: 0,
    transpose: 0,
    ...shift,
  });
  return given && `capo ${given.capo}: ${given.shapeNames.join(' ')}`;
}

const IN_F = chart('F B♭ C Dm', { key: 'F' });

test('F, B♭, C and Dm become C, F, G and Am at capo 5', () => {
  expect(advice(IN_F)).toBe('capo 5: C F G Am');
});

test('the advice goes once it is taken, and open songs get none', () => {
  expect(advice(IN_F, { capo: 5 })).toBeNull();
  expect(advice(chart('G C D Em'))).toBeNull();
});

test('it is judged at the current capo and transposition', () => {
  const inG = chart('G C D Em', { key: 'G' });
  expect(advice(inG, { transpose: 1 })).toBe('capo 1: G C D Em');
  expect(advice(IN_F, { capo: 2 })).toBe('capo 5: C F G Am');
});

test('time without a chord is left out', () => {
  expect(advice(chart('N:100 F B♭ C Dm', { key: 'F' }))).toBe(
    'capo 5: C F G Am',
  );
  expect(advice(chart('N'))).toBeNull();
});

test('ties go to the lowest fret', () => {
  expect(advice(chart('B♭ E♭ F', { key: 'B♭' }))).toBe('capo 1: A D E');
});

test.each([
  ['40% barre-only', 'B♭:40 C:30 Dm:30', 'B♭:39.9 C:30.1 Dm:30'],
  ['80% open', 'B♭:80 Bdim:20', 'B♭:79.9 Bdim:20.1'],
  ['20 points better', 'B♭:20 F:80', 'B♭:19.9 F:80.1'],
])('exactly %s is enough', (_threshold, enough, short) => {
  expect(advice(chart(enough))).not.toBeNull();
  expect(advice(chart(short))).toBeNull();
});

test('passing chords are not named', () => {
  const song = chart('A♭ Fm7:0.5 D♭ E♭ Fm B♭m E♭/G', { key: 'A♭' });
  expect(advice(song)).toBe('capo 1: G C D Em Am');
});

test('each part of a rehearsal gets its own', () => {
  const both = rehearsal(chart('G C D Em N:12', { key: 'G' }), IN_F);
  expect(advice(both, {}, 0)).toBeNull();
  expect(advice(both, {}, 1)).toBe('capo 5: C F G Am');
});

import { chart, rehearsal } from '../../../test/notation';
import { headerNotes } from '../headerNotes';

const song = chart('C F G');
const UNSHIFTED = { capo: 0, transpose: 0 };

test('a transposition names the recorded key, and a capo does not', () => {
  expect(headerNotes(song, 0, { capo: 0, transpose: 2 })).toEqual([
    'Recording is in C',
  ]);
  expect(headerNotes(song, 0, { capo: 2, transpose: 0 })).toEqual([]);
});

test.each([
  [-30.2, ['≈ 30 cents flat']],
  [16, ['≈ 16 cents sharp']],
  [-15, []],
  [null, []],
])('a tuning of %p cents adds %p', (tuningCents, notes) => {
  expect(headerNotes({ ...song, tuningCents }, 0, UNSHIFTED)).toEqual(notes);
});

test('a rehearsal names the part, and the key is that of the part', () => {
  const both = rehearsal(song, chart('D G A', { key: 'D' }));
  expect(headerNotes(both, 1, { capo: 0, transpose: -1 })).toEqual([
    'Part 2',
    'Recording is in D',
  ]);
});

import { Chord as TonalChord } from 'tonal';
import { chord, note } from '../../../test/notation';
import { PITCH_CLASSES, sameChord } from '../chords';
import { displayChord, displayKey } from '../display';
import { recordedChord } from '../shift';
import { withPlainAccidentals } from '../spelling';
import { QUALITIES, type Chord, type Key } from '../types';

const UNSHIFTED = { capo: 0, transpose: 0 };
const KEYS = PITCH_CLASSES.flatMap((root): Key[] => [
  { root, mode: 'major' },
  { root, mode: 'minor' },
]);
const SHIFTS = PITCH_CLASSES.flatMap(capo =>
  Array.from({ length: 23 }, (_, step) => ({ capo, transpose: step - 11 })),
);
const CHORDS = PITCH_CLASSES.flatMap(root =>
  QUALITIES.map((quality): Chord => ({ root, quality, bass: null })),
);
const AWKWARD_NOTE = /[CF]♭|[EB]♯|[♭♯]{2}|[b#]/;

function moved({ root, quality, bass }: Chord, semitones: number): Chord {
  const move = (pitch: number): number => (pitch + semitones + 24) % 12;
  return { root: move(root), quality, bass: bass === null ? null : move(bass) };
}

test('every chord in every key has a plain name, whose notes are its tones', () => {
  for (const key of KEYS) {
    const shown = CHORDS.map(each => displayChord(each, key, UNSHIFTED));
    expect(shown.map(({ name }) => chord(name))).toEqual(CHORDS);
    expect(shown.filter(({ name }) => AWKWARD_NOTE.test(name))).toEqual([]);
    expect(shown.map(({ tones }) => tones.map(note))).toEqual(
      shown.map(({ name }) =>
        TonalChord.get(withPlainAccidentals(name)).notes.map(note),
      ),
    );
    expect(new Set(shown.map(({ numeral }) => numeral)).size).toBe(
      CHORDS.length,
    );
  }
});

test('in every key, capo and transposition, names move and numerals stay', () => {
  let turn = 0;
  const faults = KEYS.flatMap(key =>
    SHIFTS.flatMap(shift => {
      const { capo, transpose } = shift;
      const [tonic, mode] = displayKey(key, shift).split(' ');
      return PITCH_CLASSES.flatMap(root => {
        // Qualities and basses take turns, in cycles that share no factor with 12.
        turn += 1;
        const quality = QUALITIES[(turn % 13) % QUALITIES.length];
        const bass = turn % 5 ? null : (root + 1 + (turn % 11)) % 12;
        const recorded = { root, quality, bass };
        const { name, soundsAs, numeral } = displayChord(recorded, key, shift);
        const holds =
          sameChord(chord(name), moved(recorded, transpose - capo)) &&
          sameChord(chord(soundsAs ?? name), moved(recorded, transpose)) &&
          sameChord(recordedChord(chord(name), shift), recorded) &&
          (soundsAs === null) === (capo === 0) &&
          !AWKWARD_NOTE.test(name) &&
          numeral === displayChord(recorded, key, UNSHIFTED).numeral &&
          note(tonic) === (key.root + transpose - capo + 24) % 12 &&
          mode === key.mode;
        return holds ? [] : [{ key, shift, recorded, name, soundsAs, numeral }];
      });
    }),
  );
  expect(turn).toBe(24 * 12 * 23 * 12);
  expect(faults.slice(0, 3)).toEqual([]);
});

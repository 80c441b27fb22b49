/** How a recorded chord or key reads under a capo and a transposition. */
import { isSuspended, triadOf } from './chords';
import { chordName, keyName, NONE } from './names';
import { romanNumeral } from './numerals';
import {
  fingeredChord,
  fingeredKey,
  transposeChord,
  transposeKey,
} from './shift';
import { spellTones, spellTonic } from './spelling';
import { spokenChord } from './spoken';
import type { Chord, Key, Shift } from './types';

export type ChordDisplay = {
  name: string;
  /** Ever shorter names, for where the full one does not fit. */
  shortNames: string[];
  /** Null without a capo. */
  soundsAs: string | null;
  tones: string[];
  numeral: string;
  spoken: string;
  fingered: Chord | null;
};

const NO_CHORD: ChordDisplay = {
  name: NONE,
  shortNames: [],
  soundsAs: null,
  tones: [],
  numeral: NONE,
  spoken: 'No chord',
  fingered: null,
};

/** A song repeats a few chords thousands of times. */
const displays = new Map<string, ChordDisplay>();

export function displayChord(
  recorded: Chord | null,
  recordedKey: Key | null,
  shift: Shift,
): ChordDisplay {
  if (!recorded) {
    return NO_CHORD;
  }
  const fingered = fingeredChord(recorded, shift);
  const key = fingeredKey(recordedKey, shift);
  const { root, quality, bass } = fingered;
  const id = `${root} ${quality} ${bass} ${key?.root} ${key?.mode} ${shift.capo}`;
  const display = displays.get(id) ?? describe(fingered, key, shift.capo);
  displays.set(id, display);
  return display;
}

export function displayKey(recorded: Key | null, shift: Shift): string {
  return keyName(fingeredKey(recorded, shift));
}

/** Warns that what is shown no longer sounds like the audio. */
export function recordedKeyNote(
  recorded: Key | null,
  { transpose }: Shift,
): string | null {
  if (!recorded || transpose === 0) {
    return null;
  }
  const name =
    recorded.mode === 'major' ? spellTonic(recorded) : keyName(recorded);
  return `Recording is in ${name}`;
}

function describe(
  fingered: Chord,
  key: Key | null,
  capo: number,
): ChordDisplay {
  const [name, ...shortNames] = new Set(
    abridgements(fingered).map(chord => chordName(chord, key)),
  );
  return {
    name,
    shortNames,
    soundsAs:
      capo > 0
        ? chordName(transposeChord(fingered, capo), transposeKey(key, capo))
        : null,
    tones: spellTones(fingered, key),
    numeral: romanNumeral(fingered, key),
    spoken: spokenChord(fingered, key),
    fingered,
  };
}

/** The chord, then without its bass, then without its seventh or suspension. */
function abridgements(chord: Chord): Chord[] {
  const triad = triadOf(chord);
  return [
    chord,
    { ...chord, bass: null },
    isSuspended(triad) ? { ...triad, quality: 'maj' } : triad,
  ];
}

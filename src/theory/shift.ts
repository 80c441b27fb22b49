/**
 * A chord has three pitches: recorded, sounding (plus the transposition) and
 * fingered (less the capo).
 */
import { pitchClass } from './chords';
import type { Chord, Key, Shift } from './types';

export function transposeChord(chord: Chord, semitones: number): Chord {
  return {
    root: pitchClass(chord.root + semitones),
    quality: chord.quality,
    bass: chord.bass === null ? null : pitchClass(chord.bass + semitones),
  };
}

export function transposeKey(key: Key | null, semitones: number): Key | null {
  return key && { root: pitchClass(key.root + semitones), mode: key.mode };
}

export function fingeredChord(recorded: Chord, shift: Shift): Chord {
  return transposeChord(recorded, semitonesToFingers(shift));
}

export function fingeredKey(recorded: Key | null, shift: Shift): Key | null {
  return transposeKey(recorded, semitonesToFingers(shift));
}

export function recordedChord(fingered: Chord, shift: Shift): Chord {
  return transposeChord(fingered, -semitonesToFingers(shift));
}

export function recordedKey(fingered: Key, shift: Shift): Key {
  return {
    ...fingered,
    root: pitchClass(fingered.root - semitonesToFingers(shift)),
  };
}

function semitonesToFingers({ capo, transpose }: Shift): number {
  return transpose - capo;
}

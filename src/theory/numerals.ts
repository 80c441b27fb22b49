import { INTERVALS } from './chords';
import { NONE, SUFFIXES } from './names';
import { degreeOf } from './scales';
import type { Key, PlayableChord, PlayableQuality } from './types';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const PREFIXES = { [-1]: '♭', 0: '', 1: '♯' };

/** The case of the numeral already says minor. */
const NUMERAL_SUFFIXES: Record<PlayableQuality, string> = {
  ...SUFFIXES,
  min: '',
  m7: '7',
  dim: '°',
  aug: '+',
  madd9: '(add9)',
};

export function romanNumeral(chord: PlayableChord, key: Key | null): string {
  if (!key) {
    return NONE;
  }
  const { step, alteration } = degreeOf(chord, key);
  const isMinor = INTERVALS[chord.quality].includes('3m');
  const numeral = isMinor ? NUMERALS[step].toLowerCase() : NUMERALS[step];
  return PREFIXES[alteration] + numeral + NUMERAL_SUFFIXES[chord.quality];
}

import { spellBass, spellRoot, spellTonic } from './spelling';
import type { Key, PlayableChord, PlayableQuality } from './types';

/** Stands for a chord, numeral, key or tempo that is not there. */
export const NONE = '—';

export const SUFFIXES: Record<PlayableQuality, string> = {
  maj: '',
  min: 'm',
  '7': '7',
  maj7: 'maj7',
  m7: 'm7',
  dim: 'dim',
  aug: 'aug',
  sus2: 'sus2',
  sus4: 'sus4',
  add9: 'add9',
  madd9: 'm(add9)',
};

export function chordName(chord: PlayableChord, key: Key | null): string {
  const name = spellRoot(chord, key) + SUFFIXES[chord.quality];
  return chord.bass === null
    ? name
    : `${name}/${spellBass(chord.bass, chord, key)}`;
}

export function keyName(key: Key | null): string {
  return key ? `${spellTonic(key)} ${key.mode}` : NONE;
}

import { isSuspended } from '../theory/chords';
import { isInKey, keyTriadOn } from '../theory/scales';
import type {
  Chord,
  Key,
  PlayableChord,
  PlayableQuality,
  Quality,
} from '../theory/types';

const OFFERS: Record<Quality, PlayableQuality[]> = {
  maj: ['sus2', 'sus4', 'add9', 'maj7', '7'],
  min: ['m7', 'sus2', 'sus4', 'madd9'],
  '7': ['sus2', 'sus4', 'add9', 'maj'],
  maj7: ['sus2', 'sus4', 'add9', 'maj'],
  m7: ['madd9', 'sus2', 'sus4', 'min'],
  sus2: ['sus4'],
  sus4: ['sus2'],
  dim: [],
  aug: [],
};

/** Chords to play in place of this one, those inside the key first. */
export function variationsOf(chord: Chord, key: Key | null): PlayableChord[] {
  const { root } = chord;
  const ofKeyTriad = isSuspended(chord) ? OFFERS[keyTriadOn(root, key)] : [];
  const variations = [...new Set([...OFFERS[chord.quality], ...ofKeyTriad])]
    .filter(quality => quality !== chord.quality)
    .map(quality => ({ root, quality, bass: null }));
  return [
    ...variations.filter(variation => isInKey(variation, key)),
    ...variations.filter(variation => !isInKey(variation, key)),
  ];
}

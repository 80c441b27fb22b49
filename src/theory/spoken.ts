/** Words for screen readers, which skip ♭ and ♯ and read "Am" as a verb. */
import { spellBass, spellRoot } from './spelling';
import type { Key, PlayableChord, PlayableQuality } from './types';

export const SPOKEN_QUALITIES: Record<PlayableQuality, string> = {
  maj: 'major',
  min: 'minor',
  '7': 'seventh',
  maj7: 'major seventh',
  m7: 'minor seventh',
  dim: 'diminished',
  aug: 'augmented',
  sus2: 'sus 2',
  sus4: 'sus 4',
  add9: 'add 9',
  madd9: 'minor add 9',
};

export function speak(text: string): string {
  return text.replace(/♭/g, ' flat').replace(/♯/g, ' sharp');
}

export function spokenChord(chord: PlayableChord, key: Key | null): string {
  const name = `${spellRoot(chord, key)} ${SPOKEN_QUALITIES[chord.quality]}`;
  return speak(
    chord.bass === null
      ? name
      : `${name} over ${spellBass(chord.bass, chord, key)}`,
  );
}

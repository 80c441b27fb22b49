import { Chord, Note } from 'tonal';

const LOW_E = 40;
const UPPER_STRINGS = 5;

/** MIDI notes from low to high: the bass, then the chord's tones stacked above. */
export function voice(symbol: string): number[] {
  const tones = Chord.get(symbol).notes.map(name => Note.get(name).chroma);
  if (tones.length === 0) {
    throw new Error(`"${symbol}" is not a chord`);
  }
  const bass = LOW_E + ((tones[0] - (LOW_E % 12) + 12) % 12);
  const notes = [bass];
  const count = Math.min(UPPER_STRINGS, 2 * tones.length - 2) + 1;
  for (let note = bass + 7; notes.length < count; note++) {
    if (tones.includes(note % 12)) {
      notes.push(note);
    }
  }
  return notes;
}

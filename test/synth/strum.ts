import { Note } from 'tonal';
import { DEFAULT_SAMPLE_RATE, silence, type Pcm } from './pcm';
import { seededNoise } from './random';
import { pluck } from './string';
import { voice } from './voicing';

const STRING_GAP_SECONDS = 0.006;
const DAMPING_SECONDS = 0.015;
const ACCENT_GAIN = 0.22;
const STRUM_GAIN = 0.15;
const MELODY_GAIN = 0.25;

export type StrumOptions = {
  bpm?: number;
  beatsPerChord?: number;
  repeat?: number;
  sampleRate?: number;
  /** The offset from A = 440 Hz. */
  cents?: number;
  /** Notes such as `'B4 C5 D5'`, played one a beat and repeated. */
  melody?: string;
  seed?: number;
};

/**
 * A guitar strumming `'G C D/F# Em7'` once a beat, in mono. `N` is a rest. By
 * default a chord lasts 2 s: four beats at 120 BPM.
 */
export function strum(
  chords: string,
  {
    bpm = 120,
    beatsPerChord = 4,
    repeat = 1,
    sampleRate = DEFAULT_SAMPLE_RATE,
    cents = 0,
    melody,
    seed = 1,
  }: StrumOptions = {},
): Pcm {
  const voicings = words(chords).map(symbol =>
    symbol === 'N' ? [] : voice(symbol),
  );
  const tune = melody ? words(melody).map(name => Note.get(name).height) : [];
  const beats = voicings.length * beatsPerChord * repeat;
  const beatSeconds = 60 / bpm;
  const song = silence(beats * beatSeconds, sampleRate);
  const noise = seededNoise(seed);

  function play(note: number, from: number, to: number, gain: number): void {
    const hertz = 440 * 2 ** ((note - 69 + cents / 100) / 12);
    const start = Math.round(from * sampleRate);
    const length = Math.round(to * sampleRate) - start;
    const string = pluck(hertz, length, sampleRate, noise);
    const damping = DAMPING_SECONDS * sampleRate;
    const [samples] = song.channels;
    for (let i = 0; i < length; i++) {
      const left = length - i;
      samples[start + i] +=
        gain * string[i] * (left < damping ? left / damping : 1);
    }
  }

  for (let beat = 0; beat < beats; beat++) {
    const from = beat * beatSeconds;
    const to = from + beatSeconds;
    const gain = beat % beatsPerChord === 0 ? ACCENT_GAIN : STRUM_GAIN;
    voicings[Math.floor(beat / beatsPerChord) % voicings.length].forEach(
      (note, string) =>
        play(note, from + string * STRING_GAP_SECONDS, to, gain),
    );
    if (tune.length > 0) {
      play(tune[beat % tune.length], from, to, MELODY_GAIN);
    }
  }
  return song;
}

function words(text: string): string[] {
  return text.trim().split(/\s+/);
}

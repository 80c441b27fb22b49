/** A chart is what was heard in a recording. Every pitch is the recorded one. */
import type { Chord, Mode, PitchClass, Quality } from '../theory/types';

export type Segment = {
  startMs: number;
  endMs: number;
  /** Null is no chord, with quality `maj` and no bass. */
  root: PitchClass | null;
  quality: Quality;
  bass: PitchClass | null;
  confidence: number;
  /** The next likeliest chords, best first. */
  alternatives: Chord[];
};

export type KeyAndTempo = {
  keyRoot: PitchClass | null;
  keyMode: Mode | null;
  tempoBpm: number | null;
};

/** One piece of a rehearsal, from where the playing starts to where it stops. */
export type Part = KeyAndTempo & {
  startMs: number;
  endMs: number;
  /** Null until the user names it. */
  name: string | null;
};

/** Its own key and tempo are those of its longest part. */
export type Chart = KeyAndTempo & {
  /** In order and gapless, from 0 to the end of the audio. */
  segments: Segment[];
  /** In order. A song has one; a recording without chords has none. */
  parts: Part[];
  /** Beat times, left out wherever the pulse is unsure. */
  beatsMs: number[];
  /** Each beat's place in its bar from 1, or 0 where the bar is unsure. */
  beatPlaces: number[];
  /** The offset from A = 440 Hz; negative is flat. */
  tuningCents: number | null;
};

import { MIN_TEMPO_BPM } from '../../chart/limits';
import { partAt } from '../../chart/lookups';
import type { Chart } from '../../chart/types';
import { lastIndexAtMost } from '../../common/numbers';
import { framesIn } from './samples';

const DEFAULT_BEATS_PER_BAR = 4;
/** A chord is often detected this much after the beat that it falls on. */
const LATE_CHORD_MS = 120;
/** Anything longer is a gap in the pulse. */
const BEAT_AT_SLOWEST_TEMPO_MS = 60_000 / MIN_TEMPO_BPM;
const BEATS_SAMPLED = 8;

/** A time stretcher fades in, and would swallow a click at the very start. */
const SILENCE_FIRST_MS = 150;
const CLICK_MS = 40;
const CLICK_GAIN = 0.6;
const FIRST_CLICK_HZ = 1760;
const CLICK_HZ = 1320;

/** One bar of clicks, in song time. The music enters at `lengthMs`. */
export type CountIn = { beats: number; beatMs: number; lengthMs: number };

/** The clicks lead up to the song's next beat. Without a tempo there are none. */
export function countInAt(chart: Chart, positionMs: number): CountIn | null {
  const { beatsMs, beatPlaces } = chart;
  const next =
    1 +
    lastIndexAtMost(
      beatsMs.length,
      index => beatsMs[index],
      positionMs - LATE_CHORD_MS,
    );
  const ahead = beatsMs.slice(next, next + BEATS_SAMPLED);
  const gapsMs = ahead
    .slice(1)
    .map((timeMs, index) => timeMs - ahead[index])
    .filter(gapMs => gapMs <= BEAT_AT_SLOWEST_TEMPO_MS);
  const beatMs = gapsMs.reduce((sum, gapMs) => sum + gapMs, 0) / gapsMs.length;
  const waitMs = ahead[0] - positionMs;
  if (gapsMs.length === 0 || waitMs > BEAT_AT_SLOWEST_TEMPO_MS) {
    return countInAtTempo(chart, positionMs);
  }
  const placesNearby = beatPlaces.slice(
    Math.max(0, next - BEATS_SAMPLED),
    next + BEATS_SAMPLED,
  );
  const beats = Math.max(...placesNearby) || DEFAULT_BEATS_PER_BAR;
  const toPulseMs = ((waitMs + LATE_CHORD_MS) % beatMs) - LATE_CHORD_MS;
  return { beats, beatMs, lengthMs: beats * beatMs - toPulseMs };
}

function countInAtTempo(chart: Chart, positionMs: number): CountIn | null {
  const { tempoBpm } = partAt(chart, positionMs) ?? chart;
  if (tempoBpm === null) {
    return null;
  }
  const beatMs = 60_000 / tempoBpm;
  return {
    beats: DEFAULT_BEATS_PER_BAR,
    beatMs,
    lengthMs: DEFAULT_BEATS_PER_BAR * beatMs,
  };
}

export function renderCountIn(
  { beats, beatMs, lengthMs }: CountIn,
  sampleRate: number,
): Float32Array {
  const frameAt = (ms: number): number =>
    framesIn(SILENCE_FIRST_MS + ms, sampleRate);
  const samples = new Float32Array(frameAt(lengthMs));
  const click = renderClick(CLICK_HZ, sampleRate);
  samples.set(renderClick(FIRST_CLICK_HZ, sampleRate), frameAt(0));
  for (let beat = 1; beat < beats; beat++) {
    samples.set(click, frameAt(beat * beatMs));
  }
  return samples;
}

function renderClick(hertz: number, sampleRate: number): Float32Array {
  const length = framesIn(CLICK_MS, sampleRate);
  return Float32Array.from(
    { length },
    (_, frame) =>
      CLICK_GAIN *
      (1 - frame / length) ** 2 *
      Math.sin((2 * Math.PI * hertz * frame) / sampleRate),
  );
}
